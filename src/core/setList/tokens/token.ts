import type { WordClass } from '../vocabulary/vocabulary';

export interface Token {
  kind: 'number' | 'word' | 'symbol';
  /** The folded text. Every dash is "-", and every multiplication sign is "x". */
  key: string;
  /** The value of a number; 0 for the other kinds. */
  value: number;
  classes: readonly WordClass[];
  /** Offsets into the tokenized text. */
  start: number;
  end: number;
  /** True when no space separates the token from the previous one. */
  isAttached: boolean;
}

/** A value read from tokens, with the index of the first token after it. */
export interface Match<Value> {
  value: Value;
  nextIndex: number;
}

export const EXERCISE_CLASSES: WordClass[] = ['exercise', 'hold', 'cardio'];

export function hasClass(token: Token | undefined, wordClass: WordClass): boolean {
  return token !== undefined && token.classes.includes(wordClass);
}

export function hasAnyClass(token: Token | undefined, wordClasses: readonly WordClass[]): boolean {
  if (token === undefined) return false;
  // The parser's most frequent call; an index loop allocates nothing.
  const { classes } = token;
  for (let index = 0, count = classes.length; index < count; index++) {
    const wordClass = classes[index];
    if (wordClass !== undefined && wordClasses.includes(wordClass)) return true;
  }
  return false;
}

export function isAttachedKey(token: Token | undefined, key: string): boolean {
  return token?.key === key && token.isAttached;
}

/** Returns the index after the word at `index` and the period that abbreviates it, if any. */
export function skipWord(tokens: readonly Token[], index: number): number {
  const isAbbreviated =
    isAttachedKey(tokens[index + 1], '.') && (tokens[index]?.key.length ?? 0) < 5;
  return isAbbreviated ? index + 2 : index + 1;
}

/** Returns true when the word at `index` has a number after it, as in "rest 90" or "rest: 90". */
export function hasNumberNext(tokens: readonly Token[], index: number): boolean {
  const next = tokens[index + 1];
  const isPunctuated = next?.key === ':' || next?.key === '.';
  return (isPunctuated ? tokens[index + 2] : next)?.kind === 'number';
}

/** Detects a rest word at `index` that belongs to the time before it, as in "30s rest". */
export function isTrailingRest(tokens: readonly Token[], index: number): boolean {
  return hasAnyClass(tokens[index], ['rest', 'pause']) && !hasNumberNext(tokens, index);
}
