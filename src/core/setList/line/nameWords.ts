import { isWordOf, type Term } from '../terms/term';
import type { WordClass } from '../vocabulary/vocabulary';

/** Words that can surround a scheme without naming an exercise. */
const SCHEME_CLASSES: WordClass[] = [
  'of',
  'to',
  'with',
  'and',
  'or',
  'leadIn',
  'set',
  'rep',
  'load',
  'duration',
  'each',
  'all',
  'repeat',
  'last',
  'setType',
  'remark',
  'movement',
  'superset',
  'effort',
];

export function isNameWord(term: Term): boolean {
  if (term.kind !== 'word' || term.isBracketed || term.token.kind === 'number') return false;
  return !isWordOf(term, SCHEME_CLASSES) || isWordOf(term, ['exercise', 'section']);
}

/** Detects the first word of "bodyweight squats" or "slow push-ups". */
export function isAdjective(term: Term | undefined): boolean {
  return (
    isWordOf(term, ['remark', 'effort', 'setType', 'load', 'duration']) ||
    (term?.token.classes.includes('bodyweight') === true && !/\d/.test(term.text))
  );
}
