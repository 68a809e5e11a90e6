import { isLoadUnit, type Quantity } from './quantity';
import { readNumber } from './readNumber';
import {
  hasAnyClass,
  hasClass,
  isAttachedKey,
  isTrailingRest,
  skipWord,
  type Token,
} from '../tokens/token';
import type { WordClass } from '../vocabulary/vocabulary';

/** A number after one of these words numbers a heading. */
const NUMBERED_CLASSES: WordClass[] = [
  'superset',
  'circuit',
  'day',
  'session',
  'section',
  'split',
  'program',
];

/** Reads "8", "8-10 reps", "5+", "90 s", "+20 kg", "BW" or "AMRAP". */
export function readQuantity(tokens: readonly Token[], index: number): Quantity | null {
  const token = tokens[index];
  if (token === undefined) return null;
  if (token.kind === 'number') {
    const next = tokens[index + 1];
    const isBare = next === undefined || next.key === 'x';
    return isBare
      ? { value: token.value, unit: 'none', nextIndex: index + 1 }
      : readRange(tokens, index, readNumber(tokens, index));
  }
  if (token.kind === 'symbol') return readSignedLoad(tokens, index, token);
  if (hasClass(token, 'bodyweight')) return readBodyweight(tokens, index);
  if (!hasClass(token, 'amrap') && (token.key !== 'f' || tokens[index - 1]?.key !== 'x')) {
    return null;
  }
  const unitIndex = skipWord(tokens, index);
  const hasUnit = hasAnyClass(tokens[unitIndex], ['rep', 'duration']);
  return { value: 0, unit: 'amrap', nextIndex: hasUnit ? skipWord(tokens, unitIndex) : unitIndex };
}

/** Extends `lower`, which starts at `index`, to a range if an upper bound follows. */
function readRange(tokens: readonly Token[], index: number, lower: Quantity): Quantity {
  const connector = tokens[lower.nextIndex];
  const upperToken = tokens[lower.nextIndex + 1];
  const isWorded = hasClass(connector, hasClass(tokens[index - 1], 'between') ? 'and' : 'to');
  const isSymbol = connector?.key === '-' || isAttachedKey(connector, '~');
  if (!isSymbol && !isWorded && !hasClass(connector, 'or')) return lower;
  if (upperToken?.kind !== 'number') return lower;

  const upper = readNumber(tokens, lower.nextIndex + 1);
  const sharesUnit = lower.unit === 'none';
  const max = sharesUnit ? upperToken.value : upper.value;
  const isAscending = max > lower.value || (max === lower.value && upper.value > max);
  if (!isAscending || (!sharesUnit && upper.unit !== lower.unit)) return lower;
  if (isDashedNumber(tokens, upper.nextIndex, 1) || isDashedNumber(tokens, index - 1, -1)) {
    return lower;
  }
  if (!upperToken.isAttached && isSeparateField(tokens, index, lower, upper)) return lower;

  const isMinutes = sharesUnit && upper.unit === 'seconds' && upper.value >= max * 45;
  return { ...upper, value: isMinutes ? Math.round(lower.value * 60) : lower.value, max };
}

/** Detects the third number of a list such as "8-10-12". */
function isDashedNumber(tokens: readonly Token[], dashIndex: number, direction: 1 | -1): boolean {
  return (
    isAttachedKey(tokens[dashIndex], '-') &&
    tokens[dashIndex + 1]?.isAttached === true &&
    tokens[dashIndex + direction]?.kind === 'number'
  );
}

/** Tells "3x10 - 60 kg" and "Superset 1 - 4 rounds" from the range "3 x 8 - 10". */
function isSeparateField(
  tokens: readonly Token[],
  index: number,
  lower: Quantity,
  upper: Quantity,
): boolean {
  const ratio =
    (lower.unit === 'none' ? (tokens[lower.nextIndex + 1]?.value ?? 0) : upper.value) / lower.value;
  const previous = tokens[index - 1];
  const next = tokens[upper.nextIndex];
  const isTarget = previous?.key === 'x' || hasClass(tokens[index - 2], 'set');
  const endsList =
    previous?.isAttached === true &&
    tokens[index - 2]?.kind === 'number' &&
    tokens[index]?.isAttached === true;
  if (next?.key === 'x' || hasAnyClass(previous, NUMBERED_CLASSES) || (endsList && !isTarget)) {
    return true;
  }
  if (isLoadUnit(upper.unit)) {
    return lower.unit === 'none' && previous?.key !== '@' && (isTarget || ratio > 1.5);
  }
  const isRest = upper.unit === 'seconds' && isTrailingRest(tokens, upper.nextIndex);
  return (isTarget && isRest) || ratio > (isTarget && upper.unit === 'seconds' ? 2 : 3);
}

function readSignedLoad(tokens: readonly Token[], index: number, sign: Token): Quantity | null {
  const number = tokens[index + 1];
  if (number?.kind !== 'number') return null;
  const isPrefix = number.isAttached && (!sign.isAttached || tokens[index - 1]?.kind === 'symbol');
  if (sign.key !== '+' && (sign.key !== '-' || !isPrefix)) return null;
  const load = readRange(tokens, index + 1, readNumber(tokens, index + 1));
  if (isLoadUnit(load.unit)) return { ...load, sign: sign.key };
  const isAddedLoad = sign.key === '+' && isPrefix && load.unit === 'none' && load.value >= 5;
  return isAddedLoad ? { ...load, unit: 'load', sign: '+' } : null;
}

function readBodyweight(tokens: readonly Token[], index: number): Quantity {
  const sign = tokens[index + 1];
  const hasSign = sign?.key === '+' || isAttachedKey(sign, '-');
  if (!hasSign || tokens[index + 2]?.kind !== 'number') {
    return { value: 0, unit: 'load', nextIndex: index + 1 };
  }
  const load = readNumber(tokens, index + 2);
  return { ...load, unit: isLoadUnit(load.unit) ? load.unit : 'load', sign: sign?.key };
}
