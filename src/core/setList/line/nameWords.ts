import { isWordOf, type Term } from '../terms/term';
import type { WordClass } from '../vocabulary/vocabulary';

const FIELD_CLASSES: WordClass[] = ['set', 'rep', 'load', 'duration', 'repeat', 'each'];
const MODIFIER_CLASSES: WordClass[] = ['all', 'last', 'setType', 'remark', 'effort'];
/** Words that join a name to its sets or to another name. */
export const CONNECTOR_CLASSES: WordClass[] = ['of', 'with', 'and', 'leadIn', 'superset'];
/** Words that mean nothing without the numbers beside them. */
export const FILLER_CLASSES = CONNECTOR_CLASSES.concat(FIELD_CLASSES);
/** Words that can surround a scheme without naming an exercise. */
const SCHEME_CLASSES = FILLER_CLASSES.concat(MODIFIER_CLASSES, 'to', 'or', 'movement');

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
