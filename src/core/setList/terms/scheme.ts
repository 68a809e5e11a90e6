import type { Quantity } from './quantity';
import type { Factor } from './readFactors';
import type { Assumption } from '../types';

export const MAX_USUAL_REPS = 30;
const MAX_SHARED_DURATION_SEC = 120;
const MIN_WORKOUT_SEC = 1_500;

/** What one set asks for. An empty target waits for Done. */
export interface Target {
  reps?: number;
  repsMax?: number;
  durationSec?: number;
  isAmrap?: boolean;
  /** True for "5+": only the last of the sets is AMRAP. */
  isOpenEnded?: boolean;
  /** The number as typed, when no unit said that it counts reps. */
  unitlessValue?: number;
  isDistance?: boolean;
  /** The other reading of the seconds in "35s" or "35s x 10": a pair of dumbbells of that weight. */
  dumbbellScheme?: Scheme;
}

/** Any part of "3 × 10 @ 60 kg". A list has one item for all sets, or one per set. */
export interface Scheme {
  setCount?: number;
  targets?: Target[];
  /** Display texts. An empty text is bodyweight. */
  loads?: string[];
  isPerSide?: boolean;
  assumption?: Assumption;
}

/** Copies with every key present, because an interpreter reads objects of one shape faster. */
export function copyScheme({ setCount, targets, loads, assumption }: Scheme): Scheme {
  return { setCount, targets, loads, assumption };
}

/** Returns true when `scheme` is unmistakably sets: "3x10", "3 sets" or "60 kg x 10". */
export function isComplete({ setCount, targets, loads }: Scheme): boolean {
  return setCount !== undefined || (targets !== undefined && loads !== undefined);
}

export function hasSets({ setCount, targets }: Scheme): boolean {
  return setCount !== undefined || targets !== undefined;
}

export function isLoneDuration(scheme: Scheme): boolean {
  const { targets } = scheme;
  return !isComplete(scheme) && targets?.length === 1 && targets[0]?.durationSec !== undefined;
}

/** Returns true for a time that is too long to be meant for each set of several exercises. */
export function isBlockLength({ targets }: Scheme): boolean {
  return (targets?.[0]?.durationSec ?? 0) > MAX_SHARED_DURATION_SEC;
}

/** Returns true for a time that is more likely the length of a workout than of a set. */
export function isWorkoutLength({ targets }: Scheme): boolean {
  return (targets?.[0]?.durationSec ?? 0) >= MIN_WORKOUT_SEC;
}

export function convertToTargets(factor: Factor): Target[] {
  return factor.map(({ unit, value, max, isOpenEnded }) => {
    if (unit === 'amrap') return { isAmrap: true };
    if (unit === 'distance') return { isDistance: true };
    if (value < 1) return {};
    if (unit === 'seconds') return { durationSec: Math.round(value) };
    const repsMax = max === undefined ? undefined : Math.ceil(max);
    return {
      reps: Math.floor(value),
      repsMax,
      isOpenEnded,
      unitlessValue: unit === 'none' ? value : undefined,
    };
  });
}

export function convertToLoads(factor: Factor): string[] {
  return factor.map(formatLoad);
}

function formatLoad({ value, unit, sign = '' }: Quantity): string {
  if (value === 0) return '';
  // App exports hold converted weights such as 61.23496995.
  const number = `${sign}${Math.round(value * 100) / 100}`;
  if (unit === '%') return `${number}%`;
  return unit === 'kg' || unit === 'lb' ? `${number} ${unit}` : number;
}
