import { sumBy } from '../collections';
import { countRepetitions, groupIntoExercises } from './blocks';
import { expandWorkout, type Segment } from './expandWorkout';
import { WORKOUT_LIMITS } from './limits';
import type { StepContent } from './step';

export interface WorkoutTotals {
  /** Timed segments only; a set that waits for Done counts as 0. */
  totalSec: number;
  hasRepSets: boolean;
  segmentCount: number;
  /** Exercises made of set steps. */
  exerciseCount: number;
  setCount: number;
  roundCount: number;
}

export type WorkoutLimitName = 'segmentCount' | 'totalSec';

export function getWorkoutTotals(steps: readonly StepContent[]): WorkoutTotals {
  const segments = expandWorkout(steps);
  const setExercises = groupIntoExercises(steps).filter(([step]) => step.kind === 'set');
  return {
    totalSec: sumBy(segments, (segment) => segment.durationSec ?? 0),
    hasRepSets: hasRepSets(steps),
    segmentCount: segments.length,
    exerciseCount: setExercises.length,
    setCount: sumBy(setExercises, countRepetitions),
    roundCount: countRounds(segments),
  };
}

/** Returns true if any step waits for Done, so that the finish time is unknown. */
export function hasRepSets(steps: readonly StepContent[]): boolean {
  return steps.some((step) => step.durationSec === null);
}

export function countRounds(segments: readonly Segment[]): number {
  return new Set(segments.flatMap((segment) => segment.roundIndex ?? [])).size;
}

/** Returns the name of the whole-workout limit that `totals` exceeds, or null. */
export function findExceededLimit(totals: WorkoutTotals): WorkoutLimitName | null {
  if (totals.segmentCount > WORKOUT_LIMITS.segmentCount) return 'segmentCount';
  if (totals.totalSec > WORKOUT_LIMITS.totalSec) return 'totalSec';
  return null;
}
