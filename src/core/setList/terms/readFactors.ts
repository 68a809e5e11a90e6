import { isLoadUnit, readQuantity, type Quantity } from './readQuantity';
import { getLast, type NonEmptyArray } from '../../collections';
import { hasAnyClass, hasClass, type Token } from '../tokens/token';

/** One operand of a product: a quantity, or a list with one quantity per set. */
export type Factor = NonEmptyArray<Quantity>;

const LIST_SEPARATORS = [',', '/', '-', '+', ';', '→'];

export function getNextIndex(factor: Factor): number {
  return getLast(factor).nextIndex;
}

/** Reads a product such as "3 x 10 x 60 kg" or "3 sets of 12/10/8". */
export function readFactors(tokens: readonly Token[], index: number): NonEmptyArray<Factor> | null {
  const firstFactor = readFactor(tokens, index, true);
  if (firstFactor === null) return null;
  const factors: NonEmptyArray<Factor> = [firstFactor];
  for (;;) {
    const previous = getLast(factors);
    const signIndex = getNextIndex(previous);
    const sign = tokens[signIndex];
    const isWorded =
      hasClass(sign, 'of') && previous[0].unit !== 'rounds' && previous[0].unit !== '%';
    const factor = sign?.key === 'x' || isWorded ? readFactor(tokens, signIndex + 1, false) : null;
    if (factor === null) return factors;
    factors.push(isFollowedByField(tokens, previous[0], factor) ? [factor[0]] : factor);
  }
}

/** In "3x8, 135" the two numbers cannot be the reps of three sets. */
function isFollowedByField(tokens: readonly Token[], count: Quantity, factor: Factor): boolean {
  const isSetCount = !isLoadUnit(count.unit) && count.value <= 12;
  if (!isSetCount || factor.length !== 2) return false;
  const separator = tokens[factor[0].nextIndex];
  const isLoose = separator?.key === ',' || separator?.isAttached === false;
  return isLoose && (count.value !== 2 || getLast(factor).value > factor[0].value * 2);
}

/** Reads a quantity and the list that it starts. A unit on the last item applies to all. */
export function readFactor(
  tokens: readonly Token[],
  index: number,
  isFirst: boolean,
): Factor | null {
  const first = readQuantity(tokens, index);
  if (first === null) return null;
  const items: Factor = [first];
  while (LIST_SEPARATORS.includes(tokens[getNextIndex(items)]?.key ?? '')) {
    const item = readQuantity(tokens, getNextIndex(items) + 1);
    if (item === null || !isListItem(tokens, items, item, isFirst)) break;
    items.push(item);
    if (first.unit === 'none' && item.unit !== 'none' && item.unit !== 'amrap') {
      for (const listItem of items) listItem.unit = item.unit;
      break;
    }
  }
  return items;
}

function isListItem(
  tokens: readonly Token[],
  items: Factor,
  item: Quantity,
  isFirst: boolean,
): boolean {
  const previous = getLast(items);
  const separator = tokens[previous.nextIndex];
  const isTight =
    separator?.isAttached === true && tokens[previous.nextIndex + 1]?.isAttached === true;
  const next = tokens[item.nextIndex];

  const startsProduct =
    next?.key === 'x' ? !(isFirst && isTight) : next?.key === '@' && next.isAttached && !isTight;
  if (startsProduct || (!isTight && startsPhrase(tokens, item))) return false;
  if (!isTight && (separator?.key === '+' || item.sign !== undefined)) return false;
  if (item.unit === 'amrap') return previous.unit === 'none' && (isTight || items.length > 1);
  if (item.unit === items[0].unit) return item.unit !== 'sets' && item.unit !== 'rounds';
  if (previous.unit !== 'none' || item.value > previous.value * 2) return false;
  if (isLoadUnit(item.unit)) {
    return (
      isFirst &&
      (separator?.key === ','
        ? item.value >= previous.value && items.length > 1 && items[0].value > 20
        : isTight)
    );
  }
  return (item.unit === 'reps' || item.unit === 'seconds') && (isTight || items.length > 1);
}

/** Detects a number that belongs to the words after it: "90s rest", "2 RIR", "12 push-ups". */
function startsPhrase(tokens: readonly Token[], item: Quantity): boolean {
  const wordIndex = hasClass(tokens[item.nextIndex], 'of') ? item.nextIndex + 1 : item.nextIndex;
  const word = tokens[wordIndex];
  if (hasAnyClass(word, ['exercise', 'hold', 'cardio', 'between'])) return true;
  const hasOwnNumber = tokens
    .slice(wordIndex + 1, wordIndex + 3)
    .some(({ kind }) => kind === 'number');
  return hasAnyClass(word, ['rest', 'pause', 'effort']) && !hasOwnNumber;
}
