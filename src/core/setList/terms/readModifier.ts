import type { Quantity } from './quantity';
import { readQuantity } from './readQuantity';
import { MIN_PAUSE_SEC } from './readRest';
import type { TermValue } from './term';
import {
  hasAnyClass,
  hasClass,
  isAttachedKey,
  skipWord,
  type Match,
  type Token,
} from '../tokens/token';

/** A larger second factor, as in "Superset 3 x10", counts reps. */
const MAX_ROUND_COUNT = 6;

/** Reads "each leg", "/side", "x lato", "e/s" or "per hand". */
export function readPerSide(tokens: readonly Token[], index: number): Match<TermValue> | null {
  const token = tokens[index];
  const next = tokens[index + 1];
  if (hasClass(token, 'perSide')) return createPerSide(false, index + 1);
  const isSign = token?.kind === 'symbol';
  if (!isSign && !hasClass(token, 'each')) return null;
  // In "Lunge / Leg press" and "10x leg raises" the word starts a name, unlike in "10/leg lunges".
  const isAfterCount = isAttachedKey(token, '/') && tokens[index - 1]?.kind === 'number';
  const startsName =
    isSign && !isAfterCount && hasAnyClass(tokens[index + 2], ['exercise', 'hold']);
  if (hasClass(next, 'side') && !startsName)
    return createPerSide(false, skipWord(tokens, index + 1));
  const isAfterLoad = hasAnyClass(tokens[index - 1], ['kilogram', 'pound']);
  if (hasClass(next, 'hand') && (isAfterLoad || !isSign)) return createPerSide(true, index + 2);
  const endsClause =
    next === undefined || next.kind === 'symbol' || hasAnyClass(next, ['rest', 'with']);
  return !isSign && endsClause ? createPerSide(true, skipWord(tokens, index)) : null;
}

function createPerSide(isImplicit: boolean, nextIndex: number): Match<TermValue> {
  return { value: { kind: 'perSide', isImplicit }, nextIndex };
}

/** Reads the word after `quantity` in "2 RIR" or "2s pause". */
export function readTrailingRemark(
  tokens: readonly Token[],
  quantity: Quantity,
): Match<TermValue> | null {
  const wordIndex = quantity.nextIndex;
  const isEffort =
    quantity.unit === 'none' &&
    hasClass(tokens[wordIndex], 'effort') &&
    !hasEffortValue(tokens, wordIndex);
  const isPause =
    quantity.unit === 'seconds' &&
    quantity.value < MIN_PAUSE_SEC &&
    hasClass(tokens[wordIndex], 'pause');
  // "12 tempo squats" counts reps.
  const isRemark = isPause || (isEffort && !hasClass(tokens[wordIndex + 1], 'exercise'));
  return isRemark ? { value: { kind: 'remark' }, nextIndex: wordIndex + 1 } : null;
}

/** Reads the count of "3x/week" or "3 times a week" as a word, so that it gives no sets. */
export function readFrequency(tokens: readonly Token[], count: Quantity): Match<TermValue> | null {
  const hasSign = tokens[count.nextIndex]?.key === 'x';
  if (!hasSign && count.unit !== 'times') return null;
  const nextIndex = hasSign ? count.nextIndex + 1 : count.nextIndex;
  const period = tokens[tokens[nextIndex]?.key === '/' ? nextIndex + 1 : nextIndex];
  return hasClass(period, 'frequency') ? { value: { kind: 'word' }, nextIndex } : null;
}

/** Reads "RPE 8" or "tempo 3-1-X-0". */
export function readRemark(tokens: readonly Token[], index: number): Match<TermValue> | null {
  if (!hasClass(tokens[index], 'effort') || !hasEffortValue(tokens, index)) return null;
  let nextIndex = getValueIndex(tokens, index) + 1;
  while (isEffortPart(tokens[nextIndex])) nextIndex++;
  return { value: { kind: 'remark' }, nextIndex };
}

/** Reads a label that only numbers a line, such as "Set 2:" or "Exercise 1:". */
export function readNumbering(tokens: readonly Token[], index: number): Match<TermValue> | null {
  if (!hasAnyClass(tokens[index], ['set', 'movement', 'round']) || tokens[index]?.key === 'sets') {
    return null;
  }
  const numberIndex = tokens[index + 1]?.key === '#' ? index + 2 : index + 1;
  const [number, next, afterNext] = tokens.slice(numberIndex, numberIndex + 3);
  if (number?.kind !== 'number') return null;
  const isDash = next?.key === '-' && !afterNext?.isAttached && !hasClass(afterNext, 'rep');
  const isLabel = isDash || next?.kind === 'number' || ':()=→'.includes(next?.key ?? ':');
  return isLabel ? { value: { kind: 'filler' }, nextIndex: numberIndex + 1 } : null;
}

/** Reads "Day 2" or "Week 1" as one word, so that its number is not taken for reps. */
export function readNumberedHeading(
  tokens: readonly Token[],
  index: number,
): Match<TermValue> | null {
  if (!hasAnyClass(tokens[index], ['day', 'session', 'program'])) return null;
  const number = readQuantity(tokens, index + 1);
  if (number?.unit !== 'none' || tokens[number.nextIndex]?.key === 'x') return null;
  return { value: { kind: 'word' }, nextIndex: number.nextIndex };
}

/** Reads the "Block 2" of "Block 2 x4" as one word, so that only "x4" counts the rounds. */
export function readNumberedGroup(tokens: readonly Token[]): Match<TermValue> | null {
  const isGroup = hasAnyClass(tokens[0], ['section', 'circuit', 'superset']);
  if (!isGroup || hasClass(tokens[0], 'setType')) return null;
  const [, number, sign, count] = tokens;
  if (number?.kind !== 'number' || sign?.key !== 'x' || sign.isAttached) return null;
  const isRoundCount =
    count?.kind === 'number' && count.isAttached && count.value <= MAX_ROUND_COUNT;
  return isRoundCount ? { value: { kind: 'word' }, nextIndex: 2 } : null;
}

/** Returns the index of the value after the field name at `index`, as in "Reps: 8". */
export function getValueIndex(tokens: readonly Token[], index: number): number {
  let valueIndex = skipWord(tokens, index);
  const key = tokens[valueIndex]?.key ?? ' ';
  if (':=|'.includes(key) || (key === '-' && !tokens[valueIndex + 1]?.isAttached)) valueIndex++;
  return tokens[valueIndex]?.key === '~' ? valueIndex + 1 : valueIndex;
}

function hasEffortValue(tokens: readonly Token[], index: number): boolean {
  const valueIndex = getValueIndex(tokens, index);
  const quantity = readQuantity(tokens, valueIndex);
  if (quantity?.unit !== 'none') return false;
  // "Tempo 3x10" is a scheme, but "tempo 30X0" is not.
  return tokens[quantity.nextIndex]?.key !== 'x' || quantity.value > 12;
}

function isEffortPart(token: Token | undefined): boolean {
  return token?.isAttached === true && (token.kind === 'number' || '-/:x'.includes(token.key));
}
