import { isLoadUnit, type Quantity } from './quantity';
import { readQuantity } from './readQuantity';
import { getLast, type NonEmptyArray } from '../../collections';
import { hasAnyClass, hasClass, hasNumberNext, type Token } from '../tokens/token';

/** One operand of a product: a quantity, or a list with one quantity per set. */
export type Factor = NonEmptyArray<Quantity>;

/** A unitless first factor up to this value is a set count. */
export const MAX_USUAL_SET_COUNT = 12;
/** A unitless first factor over this value is a load. */
export const MAX_UNITLESS_SET_COUNT = 20;

const LIST_SEPARATORS = [',', '/', '-', '+', ';', '→'];

export function getNextIndex(factor: Factor): number {
  return getLast(factor).nextIndex;
}

/** Reads a product such as "3 x 10 x 60 kg" or "3 sets of 12/10/8". */
export function readFactors(
  tokens: readonly Token[],
  index: number,
  first: Quantity | null = readQuantity(tokens, index),
): NonEmptyArray<Factor> | null {
  let factor = readFactor(tokens, index, first);
  if (factor === null) return null;
  const factors: NonEmptyArray<Factor> = [factor];
  for (;;) {
    const signIndex = getNextIndex(factor);
    if (!isSign(tokens, signIndex, factor[0])) return factors;
    if (tokens[signIndex + 1]?.key === '(') {
      // Brackets do not nest, which bounds the recursion.
      const isNested = tokens[index - 1]?.key === '(';
      return isNested ? factors : [...factors, ...readBracketedFactors(tokens, signIndex + 1)];
    }
    factor = readNextFactor(tokens, signIndex + 1, factor[0]);
    if (factor === null) return factors;
    factors.push(factor);
  }
}

/** Reads a quantity and the list that it starts. A unit on the last item applies to all. */
export function readFactor(
  tokens: readonly Token[],
  index: number,
  first: Quantity | null = readQuantity(tokens, index),
): Factor | null {
  if (first === null) return null;
  const items: Factor = [first];
  if (!LIST_SEPARATORS.includes(tokens[first.nextIndex]?.key ?? '')) return items;
  const isAfterSign = tokens[index - 1]?.key === 'x';
  while (continuesList(tokens, first.nextIndex, getNextIndex(items))) {
    const item = readQuantity(tokens, getNextIndex(items) + 1);
    if (item === null || startsOtherTerm(tokens, index, items, item)) break;
    if (
      !hasListUnit(tokens, items, item) ||
      (isAfterSign && isLoadUnit(item.unit) && first.unit === 'none')
    ) {
      break;
    }
    items.push(item);
    if (first.unit === 'none' && item.unit !== 'none' && item.unit !== 'amrap') {
      for (const listItem of items) listItem.unit = item.unit;
      break;
    }
  }
  return items;
}

/** Every separator of a list is written like its first. */
function continuesList(tokens: readonly Token[], firstIndex: number, index: number): boolean {
  const first = tokens[firstIndex];
  const separator = tokens[index];
  return separator?.key === first?.key && separator?.isAttached === first?.isAttached;
}

/** Detects the "x" of "3x10" or the "of" of "3 sets of 10" at `index`. */
function isSign(tokens: readonly Token[], index: number, { unit }: Quantity): boolean {
  const token = tokens[index];
  if (token?.kind !== 'word') return token?.key === 'x';
  return (
    hasClass(token, 'of') &&
    unit !== 'rounds' &&
    unit !== '%' &&
    !hasClass(tokens[index + 1], 'bodyweight')
  );
}

function readNextFactor(
  tokens: readonly Token[],
  index: number,
  previous: Quantity,
): Factor | null {
  const factor = readFactor(tokens, tokens[index]?.key === '~' ? index + 1 : index);
  return factor?.length === 2 && endsWithField(tokens, previous, factor) ? [factor[0]] : factor;
}

/** Reads the end of "4 x (12, 10, 8, 6)" or "3 x (8 x 20 kg)". */
function readBracketedFactors(tokens: readonly Token[], bracketIndex: number): Factor[] {
  const factors = readFactors(tokens, bracketIndex + 1);
  if (!factors || tokens[getNextIndex(getLast(factors))]?.key !== ')') return [];
  getLast(getLast(factors)).nextIndex++;
  return factors;
}

/** In "3x8, 135" the two numbers cannot be the reps of three sets. */
function endsWithField(tokens: readonly Token[], count: Quantity, factor: Factor): boolean {
  const [first, second] = factor;
  const isSetCount = !isLoadUnit(count.unit) && count.value <= MAX_USUAL_SET_COUNT;
  if (!isSetCount || second === undefined) return false;
  const isFieldSeparator =
    tokens[first.nextIndex]?.key === ',' || !isUnspaced(tokens, first.nextIndex);
  return isFieldSeparator && (count.value !== 2 || second.value > first.value * 2);
}

/** Detects an item that belongs to what follows it: "70x8", "3@110", "90s rest", "12 push-ups". */
function startsOtherTerm(
  tokens: readonly Token[],
  startIndex: number,
  items: Factor,
  item: Quantity,
): boolean {
  const sign = tokens[startIndex - 1]?.key;
  const next = tokens[item.nextIndex];
  if (next?.key === sign && (sign === 'x' || sign === '@')) return true;
  if (isUnspaced(tokens, getNextIndex(items))) return false;
  const isAddition = tokens[getNextIndex(items)]?.key === '+' && next?.kind === 'word';
  if (next?.key === 'x' || isAddition) return true;
  // The 155 of "135-10, 155-8", "135 for 10, 155 for 8" or "135x10, 155 3x5" is the next load.
  const precedesReps =
    next?.kind === 'number' ||
    hasClass(next, 'of') ||
    (next?.key !== ',' && isUnspaced(tokens, item.nextIndex));
  const isLoad =
    item.unit === 'none' && item.value > Math.max(MAX_UNITLESS_SET_COUNT, items[0].value * 2);
  if (precedesReps && isLoad) return true;

  const wordIndex = hasClass(next, 'of') ? item.nextIndex + 1 : item.nextIndex;
  const word = tokens[wordIndex];
  if (hasAnyClass(word, ['exercise', 'hold', 'cardio', 'between'])) return true;
  return hasAnyClass(word, ['rest', 'pause', 'effort']) && !hasNumberNext(tokens, wordIndex);
}

/** Returns true when the unit and size of `item` fit the items before it. */
function hasListUnit(tokens: readonly Token[], items: Factor, item: Quantity): boolean {
  const first = items[0];
  const previous = getLast(items);
  const isCertainList = items.length > 1 || isUnspaced(tokens, previous.nextIndex);
  if (item.unit === 'amrap') return previous.unit === 'none' && isCertainList;
  if (item.unit === 'sets' || item.unit === 'rounds' || item.sign !== first.sign) return false;
  if (item.unit === first.unit) {
    // "185 - 5/5/4" starts with a load.
    const isAfterLoad =
      item.unit === 'none' &&
      first.value > MAX_UNITLESS_SET_COUNT * 2 &&
      item.value * 4 < first.value;
    return items.length > 1 || !isAfterLoad;
  }
  if (previous.unit !== 'none' || !isCertainList || item.value > previous.value * 2) return false;
  if (!isLoadUnit(item.unit)) return item.unit === 'reps' || item.unit === 'seconds';
  // "12, 10, 8, 14 kg" lists reps before a load.
  return tokens[previous.nextIndex]?.key !== ',' || first.value > MAX_UNITLESS_SET_COUNT;
}

/** Returns true when the symbol at `index` has no space on either side. */
function isUnspaced(tokens: readonly Token[], index: number): boolean {
  return tokens[index]?.isAttached === true && tokens[index + 1]?.isAttached === true;
}
