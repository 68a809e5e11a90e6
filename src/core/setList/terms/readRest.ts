import type { Quantity } from './quantity';
import { readQuantity } from './readQuantity';
import type { SchemeTerm, TermValue } from './term';
import {
  EXERCISE_CLASSES,
  hasAnyClass,
  hasClass,
  hasNumberNext,
  skipWord,
  type Match,
  type Token,
} from '../tokens/token';

/** What a rest separates, when the text says so. */
export type RestScope = 'sets' | 'exercises' | 'rounds';

export interface Rest {
  restSec: number;
  scope?: RestScope;
  /** The time, when only its position after the sets makes it a rest. */
  bareTerm?: SchemeTerm;
}

/** A unitless rest up to this value is in minutes. */
const MAX_UNITLESS_MINUTES = 5;
/** A "pause" that is shorter than this is part of a rep. */
export const MIN_PAUSE_SEC = 10;
/** The most tokens between a rest word and its time, as in "rest for about 90 s". */
const MAX_GAP_LENGTH = 4;
const GAP_SYMBOLS = [':', '=', '|', '~', '-', '(', ')', '.', '<', '→'];
const GAP_ENDING_CLASSES = EXERCISE_CLASSES.concat('day', 'and', 'or', 'leadIn', 'effort', 'pause');

function convertToRestSec({ unit, value }: Quantity): number {
  return Math.round(unit === 'none' && value <= MAX_UNITLESS_MINUTES ? value * 60 : value);
}

/** Reads "rest 90s", "rest between sets: 2 min", "r75" or "no rest". */
export function readRestBeforeTime(
  tokens: readonly Token[],
  index: number,
): Match<TermValue> | null {
  const word = tokens[index];
  if (hasClass(word, 'noRest')) return addScope(tokens, index + 1, 0);
  const isInitial = word?.key === 'r' || word?.key === 'p';
  if (!isInitial && !hasAnyClass(word, ['rest', 'pause', 'between'])) return null;
  const scopeIndex = hasClass(word, 'between') ? index : skipWord(tokens, index);
  const scope = readScope(tokens, scopeIndex);
  if (scopeIndex === index && scope === null) return null;

  const gapIndex = scope?.nextIndex ?? scopeIndex;
  let timeIndex = gapIndex;
  while (timeIndex < gapIndex + MAX_GAP_LENGTH && isGapToken(tokens, timeIndex)) timeIndex++;
  const hasWordInGap = tokens
    .slice(gapIndex, timeIndex)
    .some((token) => token.kind === 'word' && !hasAnyClass(token, ['second', 'minute']));
  const time = readQuantity(tokens, timeIndex);
  if (time === null || !isRestTime(tokens, time, word)) return null;
  if (hasWordInGap && (isInitial || time.unit === 'none')) return null;
  if (isInitial && time.value < MIN_PAUSE_SEC) return null;

  const restSec = convertToRestSec(time);
  if (scope === null) return addScope(tokens, time.nextIndex, restSec);
  return {
    value: { kind: 'rest', rest: { restSec, scope: scope.value } },
    nextIndex: time.nextIndex,
  };
}

/** Reads the words after `time` in "2 min rest" or "60s between rounds". */
export function readRestAfterTime(
  tokens: readonly Token[],
  time: Quantity,
): Match<TermValue> | null {
  const wordIndex = hasClass(tokens[time.nextIndex], 'of') ? time.nextIndex + 1 : time.nextIndex;
  const word = tokens[wordIndex];
  if (word?.kind !== 'word' || !isRestTime(tokens, time, word)) return null;
  if (time.unit === 'seconds' && readScope(tokens, wordIndex) !== null) {
    return addScope(tokens, wordIndex, convertToRestSec(time));
  }
  // In "plank 45s rest 30s" the word belongs to the time after it.
  if (!hasAnyClass(word, ['rest', 'pause']) || readRestBeforeTime(tokens, wordIndex)) return null;
  const isCount = time.value < MIN_PAUSE_SEC || hasClass(tokens[wordIndex + 1], 'exercise');
  if (time.unit === 'none' && isCount) return null;
  return addScope(tokens, skipWord(tokens, wordIndex), convertToRestSec(time));
}

function isGapToken(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (token?.kind !== 'word') return GAP_SYMBOLS.includes(token?.key ?? '');
  // The period of "rest. Warm up 5 min" ends a sentence, unlike that of "rec. completo 3 min".
  const startsSentence = tokens[index - 1]?.key === '.' && (tokens[index - 2]?.key.length ?? 0) > 3;
  return !startsSentence && !hasAnyClass(token, GAP_ENDING_CLASSES);
}

function isRestTime(tokens: readonly Token[], time: Quantity, word: Token | undefined): boolean {
  const next = tokens[time.nextIndex];
  const isOtherNumber =
    next?.key === 'x' || (hasClass(next, 'effort') && !hasNumberNext(tokens, time.nextIndex));
  if (time.unit !== 'seconds') return time.unit === 'none' && !isOtherNumber;
  return !hasClass(word, 'pause') || time.value >= MIN_PAUSE_SEC || time.value === 0;
}

function addScope(tokens: readonly Token[], index: number, restSec: number): Match<TermValue> {
  const scope = readScope(tokens, index);
  return {
    value: { kind: 'rest', rest: { restSec, scope: scope?.value } },
    nextIndex: scope?.nextIndex ?? index,
  };
}

/** Reads "between sets" or "after each round". */
function readScope(tokens: readonly Token[], index: number): Match<RestScope> | null {
  if (!hasClass(tokens[index], 'between')) return null;
  for (let nounIndex = index + 1; nounIndex <= index + 3; nounIndex++) {
    const noun = tokens[nounIndex];
    const nextIndex = nounIndex + 1;
    if (noun?.kind !== 'word') return null;
    if (hasClass(noun, 'set')) return { value: 'sets', nextIndex };
    if (hasClass(noun, 'movement')) return { value: 'exercises', nextIndex };
    if (hasAnyClass(noun, ['round', 'superset', 'circuit'])) return { value: 'rounds', nextIndex };
  }
  return null;
}
