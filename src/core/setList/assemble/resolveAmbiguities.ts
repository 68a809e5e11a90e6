import { sumBy } from '../../collections';
import { isDumbbellLift } from '../line/dumbbellLoads';
import type { Name } from '../line/statement';
import { MAX_UNITLESS_SET_COUNT } from '../terms/readFactors';
import type { Scheme } from '../terms/scheme';

/** The smallest unitless target of a hold that is read as seconds. */
const MIN_HOLD_SEC = 15;
/** "10x40, 8x50, 8x55" is reps × load from this many pairs, with loads from this value. */
const MIN_PAIR_COUNT = 3;
const MIN_PAIR_LOAD = 20;
/** "60s x 10" is dumbbells × reps from this many reps, after the name of a dumbbell lift. */
const MIN_DUMBBELL_REPS = 5;

/** Applies the readings that depend on the exercise's name or on all of its schemes. */
export function resolveAmbiguities<S extends Scheme>(schemes: S[], name: Name): S[] {
  if (isRepsByLoad(schemes)) {
    return schemes.map((scheme) => ({
      ...scheme,
      setCount: 1,
      targets: [{ reps: scheme.setCount }],
      loads: [String(getUnitlessValue(scheme))],
      assumption: { code: 'repsByLoadAssumed' },
    }));
  }
  if (schemes.some(hasDumbbellReps) && isDumbbellLift(name)) return schemes.map(resolveDumbbells);
  return schemes.map((scheme) =>
    name.wordClass === 'hold' ? resolveHold(scheme) : resolveRange(scheme),
  );
}

function isRepsByLoad(schemes: readonly Scheme[]): boolean {
  if (schemes.length === 1) return !Number.isInteger(getUnitlessValue(schemes[0] ?? {}));
  const values = schemes.map(getUnitlessValue);
  if (values.includes(0)) return false;
  if (values.some((value) => !Number.isInteger(value))) return true;
  if (values.length < MIN_PAIR_COUNT || new Set(values).size === 1) return false;
  const totalSetCount = sumBy(schemes, ({ setCount = 0 }) => setCount);
  return totalSetCount > MAX_UNITLESS_SET_COUNT || values.every((value) => value >= MIN_PAIR_LOAD);
}

/** Returns the B of a unitless "A x B", or 0 for any other scheme. */
function getUnitlessValue({ setCount, targets, loads }: Scheme): number {
  const isPair = setCount !== undefined && loads === undefined && targets?.length === 1;
  return isPair ? (targets[0]?.unitlessValue ?? 0) : 0;
}

function hasDumbbellReps({ targets }: Scheme): boolean {
  return (targets?.[0]?.dumbbellScheme?.targets?.[0]?.reps ?? 0) >= MIN_DUMBBELL_REPS;
}

function resolveDumbbells<S extends Scheme>(scheme: S): S {
  const dumbbellScheme = scheme.targets?.[0]?.dumbbellScheme;
  if (dumbbellScheme?.targets === undefined) return scheme;
  return { ...scheme, assumption: { code: 'repsByLoadAssumed' }, ...dumbbellScheme };
}

function resolveHold<S extends Scheme>(scheme: S): S {
  const durations = scheme.targets?.map(({ unitlessValue = 0 }) => Math.round(unitlessValue)) ?? [];
  const [durationSec] = durations;
  if (durationSec === undefined || durations.some((value) => value < MIN_HOLD_SEC)) return scheme;
  const targets = durations.map((value) => ({ durationSec: value }));
  return { ...scheme, targets, assumption: { code: 'secondsAssumed', durationSec } };
}

/** Two numbers for more than two sets are the sides ("3x10/10") or a range ("3x8/10", "3x15/12"). */
function resolveRange<S extends Scheme>(scheme: S): S {
  const { setCount = 0, targets = [] } = scheme;
  const [first = 0, second = 0] = targets.map(({ reps }) => reps);
  if (setCount <= 2 || targets.length !== 2 || first === 0 || second === 0) return scheme;
  if (first === second) return { ...scheme, isPerSide: true };
  const range = { reps: Math.min(first, second), repsMax: Math.max(first, second) };
  const assumption = first > second ? { code: 'rangeAssumed', ...range } : scheme.assumption;
  return { ...scheme, targets: [range], assumption };
}
