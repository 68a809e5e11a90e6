import type { Factor } from './readFactors';
import type { Rest } from './readRest';
import { hasSets, isComplete, type Scheme } from './scheme';
import { EXERCISE_CLASSES, hasAnyClass, type Token } from '../tokens/token';
import type { WordClass } from '../vocabulary/vocabulary';

export type TermValue =
  /** `isPossibleHold` is true for a load such as "10s" that could also be the hold of a rep. */
  | { kind: 'scheme'; scheme: Scheme; isPossibleHold?: boolean }
  /** A number or list without a unit, whose role depends on the rest of the line. */
  | { kind: 'number'; factor: Factor }
  /** "x3", "3x" or "3 times": sets beside a target, otherwise reps. */
  | { kind: 'multiplier'; factor: Factor }
  | { kind: 'rounds'; count: number }
  | { kind: 'rest'; rest: Rest }
  /** A bare "each" is implicit: after a load it describes the load. */
  | { kind: 'perSide'; isImplicit: boolean }
  /** A number that belongs in the note, such as "RPE 8". */
  | { kind: 'remark' }
  /** Text with no effect, such as "Set 2:". */
  | { kind: 'filler' }
  | { kind: 'word' }
  | { kind: 'symbol' };

/** One or more tokens with a meaning of their own. */
export type Term = TermValue & {
  /** The first token. */
  token: Token;
  /** The text as typed, after one space if a space preceded it. */
  text: string;
  /** True for brackets and the terms between them. */
  isBracketed: boolean;
};

export type SchemeTerm = Extract<Term, { kind: 'scheme' }>;

export function joinTerms(terms: readonly Term[]): string {
  return terms.reduce((text, term) => text + term.text, '').trim();
}

export function isWordOf(term: Term | undefined, wordClasses: readonly WordClass[]): boolean {
  return term?.kind === 'word' && hasAnyClass(term.token, wordClasses);
}

export function hasWordOf(terms: readonly Term[], wordClasses: readonly WordClass[]): boolean {
  return terms.some((term) => term.kind === 'word' && hasAnyClass(term.token, wordClasses));
}

export function hasExerciseWord(terms: readonly Term[]): boolean {
  return hasWordOf(terms, EXERCISE_CLASSES);
}

/** Returns true for a term that can give a set count or a target. */
export function givesSets(term: Term): boolean {
  if (term.kind === 'scheme') return hasSets(term.scheme);
  return term.kind === 'number' || term.kind === 'multiplier';
}

export function givesSetCount(term: Term | undefined): boolean {
  return term?.kind === 'scheme' && term.scheme.setCount !== undefined;
}

export function isCompleteScheme(term: Term): boolean {
  return term.kind === 'scheme' && isComplete(term.scheme);
}

/** Returns true for a target with a set count or a load: "3x10" or "60 kg x 10". */
export function isFullScheme(term: Term | undefined): boolean {
  return term?.kind === 'scheme' && isComplete(term.scheme) && term.scheme.targets !== undefined;
}

/** Returns true for a term that a rule has read, unlike a plain word or symbol. */
export function isValue(term: Term | undefined): boolean {
  return term !== undefined && term.kind !== 'word' && term.kind !== 'symbol';
}

export function isSymbol(term: Term | undefined, keys: string): boolean {
  return term?.kind === 'symbol' && keys.includes(term.token.key);
}

/** Returns true for punctuation that ends a clause, unlike the hyphen of "T-bar". */
export function isSeparator(terms: readonly Term[], index: number): boolean {
  const term = terms[index];
  if (term?.kind !== 'symbol') return false;
  if (isSymbol(term, ',;:|•→=!?')) return true;
  if (!isSymbol(term, '-/+.')) return false;
  const isAbbreviation = term.token.key === '.' && isShortWord(terms[index - 1]);
  return !isAbbreviation && !(term.token.isAttached && terms[index + 1]?.token.isAttached);
}

function isShortWord(term: Term | undefined): boolean {
  return term?.kind === 'word' && term.token.key.length <= 4;
}

/** Splits `terms` before each index for which `isBoundary` holds. */
export function splitTerms(
  terms: readonly Term[],
  isBoundary: (index: number) => boolean,
): Term[][] {
  const parts: Term[][] = [];
  let startIndex = 0;
  for (let index = 1; index <= terms.length; index++) {
    if (index < terms.length && !isBoundary(index)) continue;
    parts.push(terms.slice(startIndex, index));
    startIndex = index;
  }
  return parts;
}

/** Removes the terms for which `isTrimmed` holds from both ends. */
export function trimTerms(terms: readonly Term[], isTrimmed: (term: Term) => boolean): Term[] {
  const startIndex = terms.findIndex((term) => !isTrimmed(term));
  if (startIndex < 0) return [];
  return terms.slice(startIndex, terms.findLastIndex((term) => !isTrimmed(term)) + 1);
}
