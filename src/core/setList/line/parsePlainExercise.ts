import { createName } from './classifyName';
import { collectDetails } from './collectDetails';
import type { NamedStatement, StatementValue } from './statement';
import { givesSets, isFullScheme, isSymbol, isWordOf, joinTerms, type Term } from '../terms/term';
import type { WordClass } from '../vocabulary/vocabulary';

/** A name of more terms may be a sentence. */
const MAX_NAME_LENGTH = 10;
const NAME_CLASSES: WordClass[] = ['exercise', 'equipment', 'muscle', 'side', 'hold'];

/**
 * The fast path for the most common line: a known exercise and its sets, with no other words, as
 * in "Bench press: 4x8 @ 80 kg, rest 90s". Returns null for any other line.
 */
export function parsePlainExercise(terms: readonly Term[]): NamedStatement | null {
  const nameLength = terms.findIndex((term) => !isNameTerm(term));
  if (nameLength < 1 || nameLength > MAX_NAME_LENGTH) return null;
  const fields = terms.slice(isSymbol(terms[nameLength], ':-') ? nameLength + 1 : nameLength);
  const sets = fields[0];
  if (sets?.kind !== 'scheme' || sets.scheme.setCount === undefined) return null;
  if (terms[nameLength - 1]?.kind !== 'word' || !fields.every(isField)) return null;
  const name = createName(terms.slice(0, nameLength), 'exercise');
  const isKnown = name.wordClass === 'exercise' || name.wordClass === 'hold';
  if (!isKnown || isWordOf(terms[0], ['duration'])) return null;
  return { kind: 'named', name, title: joinTerms(terms), details: collectDetails(fields) };
}

/** The fast path for a line of a log, which has sets and no words, as in "Set 1: 80 kg x 8". */
export function parsePlainSets(terms: readonly Term[]): StatementValue | null {
  const isPlain = terms.every(({ kind }) => kind !== 'word' && kind !== 'rounds');
  const hasSets = isPlain && isFullScheme(terms.find(givesSets));
  return hasSets ? { kind: 'details', details: collectDetails(terms) } : null;
}

function isNameTerm(term: Term): boolean {
  const { key, isAttached, classes } = term.token;
  if (term.kind === 'symbol') return isAttached && (key === '-' || key === "'");
  return term.kind === 'word' && (classes.length === 0 || isWordOf(term, NAME_CLASSES));
}

function isField({ kind, token }: Term): boolean {
  return kind !== 'word' && (kind !== 'symbol' || token.key !== '+');
}
