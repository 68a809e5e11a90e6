import { isLoadUnit, type Quantity, type Unit } from './quantity';
import { MAX_UNITLESS_SET_COUNT, MAX_USUAL_SET_COUNT, type Factor } from './readFactors';
import { convertToLoads, convertToTargets, type Scheme } from './scheme';

type Role = 'sets' | 'target' | 'load';

const MIN_PYRAMID_REPS = 6;

/** Gives each factor of a product its role. Returns null when the product describes no sets. */
export function interpretProduct(factors: readonly Factor[]): Scheme | null {
  const count = factors[0]?.[0];
  const reps = factors[1];
  // The most common product needs no search for roles.
  if (factors.length === 2 && count && isUsualSetCount(count) && reps?.[0].unit === 'none') {
    return { setCount: count.value, targets: convertToTargets(reps) };
  }
  if (factors.some((factor) => factor[0].unit === 'other')) return null;
  if (factors.length > 3 || isPyramid(factors)) return interpretChain(factors);
  const roles = listFactorRoles(factors);
  if (roles.some((role, index) => roles.indexOf(role) < index)) return null;

  const sets = factors[roles.indexOf('sets')]?.[0];
  const target = factors[roles.indexOf('target')];
  const load = factors[roles.indexOf('load')];
  if (sets && (!Number.isInteger(sets.value) || sets.value < 1)) return null;
  const scheme: Scheme = {
    setCount: sets?.value,
    targets: target && convertToTargets(target),
    loads: load && convertToLoads(load),
  };
  if (sets?.unit !== 'none' || target === undefined) return scheme;
  if (roles[0] === 'load' && target[0].unit === 'none') {
    scheme.assumption = { code: 'factorOrderAssumed', reps: target[0].value, setCount: sets.value };
  } else if (sets.value > MAX_USUAL_SET_COUNT) {
    scheme.assumption = { code: 'setCountAssumed', setCount: sets.value };
  } else if (load?.[0].unit === 'none' && isCount(load)) {
    scheme.assumption = { code: 'repsByLoadAssumed' };
  }
  return scheme;
}

/** Detects "12 x 10 x 8", whose factors are all too large to be the set count. */
function isPyramid(factors: readonly Factor[]): boolean {
  return (
    factors.length === 3 &&
    factors.every(
      (factor) =>
        factor[0].unit === 'none' && isCount(factor) && factor[0].value >= MIN_PYRAMID_REPS,
    )
  );
}

/** Reads "60 kg x10 x10 x8" as a load and the reps of each set. */
function interpretChain([first, ...others]: readonly Factor[]): Scheme | null {
  if (first === undefined || others.some((factor) => factor[0].unit !== 'none')) return null;
  if (!isLoadUnit(first[0].unit) && isCount(first)) {
    return { targets: [first, ...others].flatMap(convertToTargets) };
  }
  return { loads: convertToLoads(first), targets: others.flatMap(convertToTargets) };
}

/** Takes roles from units first, then from the size and order of the unitless factors. */
function listFactorRoles(factors: readonly Factor[]): Role[] {
  const roles = factors.map((factor) => getUnitRole(factor[0].unit));
  // The reps of "10 s x 5 reps" count the holds.
  if (factors[0]?.[0].unit === 'seconds' && factors[1]?.[0].unit === 'reps') roles[1] = 'sets';
  if (roles.every((role) => role !== null)) return roles;
  const loadIndex = roles.includes('load') ? -1 : findUnitlessLoadIndex(factors, roles);
  if (loadIndex >= 0) roles[loadIndex] = 'load';

  const hasOneOpenRole = roles.indexOf(null) === roles.lastIndexOf(null);
  const order: Role[] =
    hasOneOpenRole || roles[0] === 'load' || startsWithRepRange(factors)
      ? ['target', 'sets']
      : ['sets', 'target'];
  const openRoles = order.filter((role) => !roles.includes(role));
  return roles.map((role) => role ?? openRoles.shift() ?? 'load');
}

function findUnitlessLoadIndex(factors: readonly Factor[], roles: (Role | null)[]): number {
  if (factors.length === 3) {
    const values = factors.map((factor, index) => (roles[index] === null ? factor[0].value : -1));
    return roles.includes(null) ? values.lastIndexOf(Math.max(...values)) : -1;
  }
  const index = roles.indexOf(null);
  const factor = factors[index];
  return factor === undefined || roles.includes('sets') || isCount(factor) ? -1 : index;
}

/** Detects "8-12 x 3", unlike the set range of "3-4 x 10". */
function startsWithRepRange(factors: readonly Factor[]): boolean {
  const first = factors[0]?.[0];
  return (
    (first?.max ?? 0) >= MAX_USUAL_SET_COUNT && (factors[1]?.[0].value ?? 0) < (first?.value ?? 0)
  );
}

function isUsualSetCount({ value, unit, max }: Quantity): boolean {
  const isWhole = unit === 'none' && max === undefined && Number.isInteger(value);
  return isWhole && value >= 1 && value <= MAX_USUAL_SET_COUNT;
}

function isCount(factor: Factor): boolean {
  const { value } = factor[0];
  return Number.isInteger(value) && value >= 1 && value <= MAX_UNITLESS_SET_COUNT;
}

function getUnitRole(unit: Unit): Role | null {
  if (unit === 'none') return null;
  if (unit === 'sets' || unit === 'rounds' || unit === 'times') return 'sets';
  return isLoadUnit(unit) ? 'load' : 'target';
}
