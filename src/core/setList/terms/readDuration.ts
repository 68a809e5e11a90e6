import {
  hasAnyClass,
  hasClass,
  isAttachedKey,
  isTrailingRest,
  skipWord,
  type Match,
  type Token,
} from '../tokens/token';

/** From this value on, the unit "m" means metres. */
const MIN_METRES = 10;

/** Reads seconds from "90s", "1.5 min", "1:30", "1m30s" or "1'30". */
export function readDuration(tokens: readonly Token[], index: number): Match<number> | null {
  const number = tokens[index];
  if (number?.kind !== 'number') return null;
  if (isClockPart(tokens, index + 1)) return readClock(tokens, index, number.value);

  const unitIndex = isAttachedKey(tokens[index + 1], '-') ? index + 2 : index + 1;
  const unit = tokens[unitIndex];
  if (hasClass(unit, 'second') || isAttachedKey(unit, '"')) {
    return { value: Math.round(number.value), nextIndex: skipWord(tokens, unitIndex) };
  }
  const isMinutes =
    hasClass(unit, 'minute') ||
    isAttachedKey(unit, "'") ||
    (unit?.key === 'm' && number.value < MIN_METRES);
  if (!isMinutes) return null;
  const nextIndex = skipWord(tokens, unitIndex);
  const seconds = readTrailingSeconds(tokens, nextIndex);
  // "3 x 1 min 30s rest" is a target and a rest.
  const isOwnRest = tokens[index - 1]?.key === 'x' && isTrailingRest(tokens, seconds.nextIndex);
  if (isOwnRest) return { value: convertMinutes(number), nextIndex };
  return { value: convertMinutes(number) + seconds.value, nextIndex: seconds.nextIndex };
}

function isClockPart(tokens: readonly Token[], index: number): boolean {
  if (!isAttachedKey(tokens[index], ':')) return false;
  const digits = tokens[index + 1];
  return digits?.isAttached === true && /^[0-5]\d$/.test(digits.key);
}

function readClock(tokens: readonly Token[], index: number, firstPart: number): Match<number> {
  let value = firstPart;
  let nextIndex = index + 1;
  while (nextIndex < index + 5 && isClockPart(tokens, nextIndex)) {
    value = value * 60 + (tokens[nextIndex + 1]?.value ?? 0);
    nextIndex += 2;
  }
  if (hasAnyClass(tokens[nextIndex], ['minute', 'second'])) nextIndex = skipWord(tokens, nextIndex);
  return { value: Math.round(value), nextIndex };
}

/** "1,30 min" is written for 1:30, but "1,5 min" is a minute and a half. */
function convertMinutes({ key, value }: Token): number {
  const seconds = /[.,](15|30|45)$/.exec(key)?.[1];
  return seconds === undefined ? Math.round(value * 60) : Math.floor(value) * 60 + Number(seconds);
}

/** Reads the end of "1 min 30" or "1 minute and a half", unless it belongs to what follows. */
function readTrailingSeconds(tokens: readonly Token[], startIndex: number): Match<number> {
  if (hasClass(tokens[startIndex], 'half')) return { value: 30, nextIndex: startIndex + 1 };
  const index =
    hasClass(tokens[startIndex], 'and') &&
    !hasAnyClass(tokens[startIndex + 3], ['rest', 'pause', 'exercise', 'hold'])
      ? startIndex + 1
      : startIndex;
  const number = tokens[index];
  const next = tokens[index + 1];
  const none = { value: 0, nextIndex: startIndex };
  if (number === undefined || !/^[0-5]?\d$/.test(number.key)) return none;
  if (hasClass(next, 'second') || isAttachedKey(next, '"')) {
    return { value: number.value, nextIndex: skipWord(tokens, index + 1) };
  }
  const isUnitless =
    next?.kind === 'word'
      ? hasAnyClass(next, ['of', 'rest', 'pause', 'between', 'each', 'to'])
      : next?.key !== 'x' && next?.key !== '%';
  const isSeconds = number.isAttached || (isUnitless && number.key.length === 2);
  return isSeconds ? { value: number.value, nextIndex: index + 1 } : none;
}
