import { createName } from './classifyName';
import { collectDetails } from './collectDetails';
import type { NamedStatement } from './statement';
import { isSymbol, isWordOf, joinTerms, type Term } from '../terms/term';
import type { WordClass } from '../vocabulary/vocabulary';

const NAME_CLASSES: WordClass[] = ['exercise', 'equipment', 'muscle', 'side', 'hold'];

/**
 * The fast path for the most common line: a known exercise and its sets, with no other words, as
 * in "Bench press: 4x8 @ 80 kg, rest 90s". Returns null for any other line.
 */
export function parsePlainExercise(terms: readonly Term[]): NamedStatement | null {
  const nameLength = terms.findIndex((term) => !isNameTerm(term));
  const fields = terms.slice(isSymbol(terms[nameLength], ':-') ? nameLength + 1 : nameLength);
  const sets = fields[0];
  if (sets?.kind !== 'scheme' || sets.scheme.setCount === undefined) return null;
  if (terms[nameLength - 1]?.kind !== 'word' || !fields.every(isField)) return null;
  const name = createName(terms.slice(0, nameLength));
  if (name.kind !== 'exercise' || isWordOf(terms[0], ['duration'])) return null;
  return { kind: 'named', name, title: joinTerms(terms), details: collectDetails(fields) };
}

function isNameTerm(term: Term): boolean {
  const { key, isAttached, classes } = term.token;
  if (term.kind === 'symbol') return isAttached && (key === '-' || key === "'");
  return term.kind === 'word' && (classes.length === 0 || isWordOf(term, NAME_CLASSES));
}

function isField({ kind, token }: Term): boolean {
  return kind !== 'word' && (kind !== 'symbol' || token.key !== '+');
}
