import type { Quantity, Unit } from './quantity';
import { readDuration } from './readDuration';
import {
  hasAnyClass,
  hasClass,
  hasNumberNext,
  isAttachedKey,
  skipWord,
  type Token,
} from '../tokens/token';
import type { WordClass } from '../vocabulary/vocabulary';

const UNIT_BY_CLASS: [WordClass, Unit][] = [
  ['set', 'sets'],
  ['rep', 'reps'],
  ['round', 'rounds'],
  ['times', 'times'],
  ['kilogram', 'kg'],
  ['pound', 'lb'],
  ['distance', 'distance'],
  ['otherUnit', 'other'],
  ['movement', 'other'],
];

const UNIT_BY_KEY = new Map<string, Unit>([
  ['%', '%'],
  ['#', 'lb'],
  ['°', 'other'],
  ['m', 'distance'],
]);

/** The largest number whose "s" can mean sets. */
const MAX_ABBREVIATED_SET_COUNT = 6;

/** Reads the number at `index` with its unit, if it has one. */
export function readNumber(tokens: readonly Token[], index: number): Quantity {
  const value = tokens[index]?.value ?? 0;
  const letterUnit = getLetterUnit(tokens, index);
  if (letterUnit !== undefined)
    return { value, unit: letterUnit, nextIndex: skipWord(tokens, index + 1) };
  const duration = readDuration(tokens, index);
  if (duration !== null) {
    return { value: duration.value, unit: 'seconds', nextIndex: duration.nextIndex };
  }

  const afterPlus = tokens[index + 2];
  const isOpenEnded =
    isAttachedKey(tokens[index + 1], '+') &&
    !(afterPlus?.kind === 'number' && afterPlus.isAttached);
  const endIndex = isOpenEnded ? index + 2 : index + 1;
  // "2 warm-up sets", "50 total reps"
  const hasAdjective = hasAnyClass(tokens[endIndex], ['setType', 'remark', 'total']);
  const isUnitNext = hasAdjective && hasAnyClass(tokens[endIndex + 1], ['set', 'rep', 'round']);
  const unitIndex = isUnitNext ? endIndex + 1 : endIndex;
  const unit = getUnit(tokens[unitIndex]);
  // In "1x5 top set" the words describe the whole product.
  const isSetLabel =
    unit === 'sets' &&
    hasAdjective &&
    tokens[index - 1]?.key === 'x' &&
    tokens[index - 2]?.kind === 'number';
  return unit === 'none' || isSetLabel
    ? { value, unit: 'none', isOpenEnded, nextIndex: endIndex }
    : { value, unit, isOpenEnded, nextIndex: skipWord(tokens, unitIndex) };
}

/** Returns the units of "4s x 10r", whose letters mean seconds and rest in "Hold 4s x 10 r90". */
function getLetterUnit(tokens: readonly Token[], index: number): Unit | undefined {
  const letter = tokens[index + 1];
  const isAbbreviation = letter?.key === 's' && isAttachedKey(tokens[index + 2], '.');
  if (letter === undefined || (!letter.isAttached && !isAbbreviation)) return undefined;
  if (letter.key === 'r' || letter.key === 'p') {
    return hasNumberNext(tokens, index + 1) ? undefined : 'reps';
  }
  if (letter.key !== 's' || (tokens[index]?.value ?? 0) > MAX_ABBREVIATED_SET_COUNT)
    return undefined;
  const nextIndex = skipWord(tokens, index + 1);
  const next = tokens[nextIndex];
  const precedesReps =
    next?.key === 'x' || (next?.kind === 'number' && tokens[nextIndex + 1]?.key !== 'x');
  const isFirstNumber = tokens.findIndex(({ kind }) => kind === 'number') === index;
  return precedesReps && isFirstNumber && !tokens.some((token) => hasClass(token, 'hold'))
    ? 'sets'
    : undefined;
}

function getUnit(token: Token | undefined): Unit {
  if (token === undefined || (token.key === '#' && !token.isAttached)) return 'none';
  if (token.classes.length === 0) return UNIT_BY_KEY.get(token.key) ?? 'none';
  return UNIT_BY_CLASS.find((pair) => token.classes.includes(pair[0]))?.[1] ?? 'none';
}
