import { interpretProduct } from './interpretProduct';
import { isLoadUnit, type Quantity, type Unit } from './quantity';
import { getNextIndex, readFactor, readFactors, type Factor } from './readFactors';
import { getValueIndex, readPerSide } from './readModifier';
import { readQuantity } from './readQuantity';
import { convertToLoads, convertToTargets, type Scheme } from './scheme';
import type { TermValue } from './term';
import { getLast, type NonEmptyArray } from '../../collections';
import { hasAnyClass, hasClass, isAttachedKey, type Match, type Token } from '../tokens/token';
import type { WordClass } from '../vocabulary/vocabulary';

/** A unitless number after "@" is an RPE up to this value, and a load above it. */
const MAX_RPE = 10;

/** A smaller number before "s", as in "Pause squat 3s", is always seconds. */
const MIN_DUMBBELL_LOAD = 10;
/** "21s" is the name of an exercise. */
const CURL_VARIATION_NUMBER = 21;

/** The seconds of the four phases of a rep, such as "3010" or "31X1". */
const TEMPO_CODE = /^[1-5][0-3][0-3x][0-2]$/;

const UNIT_BY_FIELD: [WordClass, Unit][] = [
  ['set', 'sets'],
  ['rep', 'reps'],
  ['round', 'rounds'],
  ['load', 'load'],
  ['kilogram', 'kg'],
  ['pound', 'lb'],
];

/** Reads a quantity or a product: "10", "3x", "4 rounds", "3x10", "60 kg x 8". */
export function readProduct(
  tokens: readonly Token[],
  index: number,
  first: Quantity | null = readQuantity(tokens, index),
): Match<TermValue> | null {
  const factors = readFactors(tokens, index, first);
  if (factors === null) return null;
  const factor = factors[0];
  if (factor[0].unit === 'none') {
    const signIndex = getNextIndex(factor);
    const hasSign = tokens[signIndex]?.key === 'x';
    if (hasSign && factors.length === 1 && !readPerSide(tokens, signIndex)) {
      return { value: { kind: 'multiplier', factor }, nextIndex: signIndex + 1 };
    }
    if (!hasSign && isPartOfWord(tokens, index, signIndex)) {
      return { value: { kind: 'word' }, nextIndex: signIndex };
    }
  }
  const value = convertFactors(factors);
  const target =
    factor[0].unit === 'seconds' && value.kind === 'scheme' && value.scheme.targets?.[0];
  if (target) target.dumbbellScheme = readDumbbellScheme(tokens, index, factors);
  return { value, nextIndex: getNextIndex(getLast(factors)) };
}

/** Reads the product at `index` again with a first factor such as "35s" as its load. */
function readDumbbellScheme(
  tokens: readonly Token[],
  index: number,
  [first, ...others]: NonEmptyArray<Factor>,
): Scheme | undefined {
  const value = tokens[index]?.value ?? 0;
  const isPlural = isAttachedKey(tokens[index + 1], 's') && getNextIndex(first) <= index + 3;
  if (!isPlural || value < MIN_DUMBBELL_LOAD || value === CURL_VARIATION_NUMBER) return undefined;
  return interpretProduct([[{ ...first[0], value, unit: 'load' }], ...others]) ?? undefined;
}

/** Reads "x10" or "x10 x10 x8". */
export function readMultiplier(tokens: readonly Token[], index: number): Match<TermValue> | null {
  const factors = readFactors(tokens, index + 1);
  if (factors === null) return null;
  const nextIndex = getNextIndex(getLast(factors));
  if (factors.some((factor) => factor[0].unit !== 'none')) {
    return { value: convertFactors(factors), nextIndex };
  }
  if (factors.length === 1) return { value: { kind: 'multiplier', factor: factors[0] }, nextIndex };
  return { value: { kind: 'scheme', scheme: interpretMultipliers(factors) }, nextIndex };
}

/** "x10 x8" lists the reps of each set, but the much smaller 3 of "x20 x3" counts sets. */
function interpretMultipliers(factors: readonly Factor[]): Scheme {
  const targets = factors.flatMap(convertToTargets);
  const [reps = 0, setCount = 0] = targets.map((target) => target.reps);
  if (targets.length !== 2 || setCount === 0 || reps < setCount * 3) return { targets };
  const assumption = { code: 'factorOrderAssumed', reps, setCount } as const;
  return { setCount, targets: targets.slice(0, 1), assumption };
}

/** Reads the tempo in "@30X1", which would otherwise be a load. */
export function readTempoCode(tokens: readonly Token[], index: number): Match<TermValue> | null {
  const nextIndex = isAttachedKey(tokens[index + 2], 'x') ? index + 4 : index + 2;
  const code = tokens
    .slice(index + 1, nextIndex)
    .map(({ key }) => key)
    .join('');
  const isTempo = TEMPO_CODE.test(code) && !hasAnyClass(tokens[nextIndex], ['kilogram', 'pound']);
  return isTempo ? { value: { kind: 'remark' }, nextIndex } : null;
}

/** Reads "@ 135" as a load and "@ 8" as an RPE, and leaves "@ 2x24kg" to `readProduct`. */
export function readAtSign(tokens: readonly Token[], index: number): Match<TermValue> | null {
  const factor = readFactor(tokens, getValueIndex(tokens, index));
  if (factor === null || (factor[0].value === 2 && tokens[getNextIndex(factor)]?.key === 'x')) {
    return null;
  }
  const { unit, value } = factor[0];
  const nextIndex = getNextIndex(factor);
  if (unit === 'none' && value <= MAX_RPE) return { value: { kind: 'remark' }, nextIndex };
  if (unit !== 'none' && !isLoadUnit(unit)) return null;
  return { value: { kind: 'scheme', scheme: { loads: convertToLoads(factor) } }, nextIndex };
}

/** Reads a value after its name: "Sets: 4", "Reps 6-8", "Weight per set (kg): 70, 80". */
export function readField(tokens: readonly Token[], index: number): Match<TermValue> | null {
  const fieldUnit = getFieldUnit(tokens[index]);
  if (fieldUnit === undefined) return null;
  const isPerSet = hasClass(tokens[index + 1], 'each') && hasClass(tokens[index + 2], 'set');
  const lastIndex = isPerSet ? index + 2 : index;
  const ownUnit =
    tokens[lastIndex + 1]?.key === '(' ? getFieldUnit(tokens[lastIndex + 2]) : undefined;
  const unit = ownUnit ?? fieldUnit;
  const factors = readFactors(tokens, getValueIndex(tokens, ownUnit ? lastIndex + 3 : lastIndex));
  // The number after "top set" counts reps.
  if (!factors || (unit === 'sets' && hasAnyClass(tokens[index - 1], ['setType', 'last']))) {
    return null;
  }
  const factor = factors[0];
  let nextIndex = getNextIndex(getLast(factors));
  // In "Sets: 4 Reps: 8" the word after the value names the next field, unlike "Set: 8 reps 20 kg".
  const nextValueIndex = getValueIndex(tokens, nextIndex - 1);
  const hasNextField =
    ['sets', 'reps'].includes(factor[0].unit) &&
    factor[0].unit !== unit &&
    tokens[nextValueIndex]?.kind === 'number' &&
    !isLoadUnit(readQuantity(tokens, nextValueIndex)?.unit ?? 'none');
  if (factors.length === 1 && (hasNextField || factor[0].unit === 'none')) {
    if (hasNextField) nextIndex--;
    // "Sets: 12/10/8" lists the reps of each set.
    const itemUnit = unit === 'sets' && factor.length > 2 ? 'reps' : unit;
    for (const quantity of factor) if (quantity.unit !== 'amrap') quantity.unit = itemUnit;
  }
  const isNamePart = factor[0].unit === 'amrap' && unit !== 'reps';
  return isNamePart ? null : { value: convertFactors(factors), nextIndex };
}

function getFieldUnit(token: Token | undefined): Unit | undefined {
  return UNIT_BY_FIELD.find((pair) => hasClass(token, pair[0]))?.[1];
}

function convertFactors(factors: NonEmptyArray<Factor>): TermValue {
  const factor = factors[0];
  if (factors.length === 1) {
    const { unit, value } = factor[0];
    if (unit === 'none') return { kind: 'number', factor };
    if (unit === 'times') return { kind: 'multiplier', factor };
    if (unit === 'rounds' && value >= 1) return { kind: 'rounds', count: Math.floor(value) };
  }
  const scheme = interpretProduct(factors);
  return scheme === null ? { kind: 'word' } : { kind: 'scheme', scheme };
}

/** Detects the digits of "B2", "2nd" and "1-arm". */
function isPartOfWord(tokens: readonly Token[], index: number, nextIndex: number): boolean {
  if (tokens[index]?.isAttached && tokens[index - 1]?.kind === 'word') return true;
  const next = tokens[isAttachedKey(tokens[nextIndex], '-') ? nextIndex + 1 : nextIndex];
  return (
    next?.kind === 'word' &&
    next.isAttached &&
    !hasClass(next, 'each') &&
    !hasClass(next, 'perSide')
  );
}
