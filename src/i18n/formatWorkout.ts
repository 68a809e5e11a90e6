import { formatDuration } from '@/core/duration';
import type { RunState } from '@/core/run/runState';
import { getCurrentSegment } from '@/core/run/selectors';
import { countRepetitions, type Block, type Exercise } from '@/core/workout/blocks';
import type { Segment } from '@/core/workout/expandWorkout';
import { WORKOUT_LIMITS } from '@/core/workout/limits';
import { isRestKind, type StepContent } from '@/core/workout/step';
import { findExceededLimit, type WorkoutTotals } from '@/core/workout/totals';

import { t } from '.';

/** Joins the parts that are present into one line of details. */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the label of a step or segment, or the name of its kind if it has none. */
export function formatLabel({ label, kind }: Pick<StepContent, 'label' | 'kind'>): string {
  return label || t(`kind.${kind}`);
}

/** Returns "8", "6–8", "5+", "max" or "0:45", or null for a set without a target. */
export function formatTarget({ durationSec, reps, repsMax, isAmrap }: StepContent): string | null {
  if (durationSec !== null) return formatDuration(durationSec);
  if (reps === null) return isAmrap ? t('workout.max') : null;
  const range = repsMax === undefined ? `${reps}` : `${reps}–${repsMax}`;
  return isAmrap ? `${range}+` : range;
}

/** Returns "4 × 6–8" or "5:00", or "3 sets" when there is no common target. */
export function formatScheme(exercise: Exercise): string {
  const count = countRepetitions(exercise);
  const target = formatTarget(exercise[0]);
  if (target === null || exercise.some((step) => formatTarget(step) !== target)) {
    return t('workout.setCount', { count });
  }
  return count === 1 && exercise[0].durationSec !== null ? target : `${count} × ${target}`;
}

/** Returns the load and "each side" as far as they apply to every step of `exercise`. */
export function formatSetDetails(exercise: Exercise): string {
  const [{ load }] = exercise;
  return joinDetails([
    exercise.every((step) => step.load === load) && load,
    exercise.every((step) => step.isPerSide) && t('workout.eachSide'),
  ]);
}

export function formatNotes(exercise: Exercise): string {
  return joinDetails([...new Set(exercise.map((step) => step.note))]);
}

/** Names a block of several members: "Superset", "Circuit" or "Intervals". */
export function formatGroupName(block: Block): string {
  const exercises = block.filter(([step]) => !isRestKind(step.kind));
  if (exercises.length < 2) return t('workout.intervals');
  const isSuperset = exercises.length === 2 && exercises.every(([step]) => step.kind === 'set');
  return t(isSuperset ? 'workout.superset' : 'workout.circuit');
}

export function formatRest(restSec: number): string {
  return restSec === 0
    ? t('workout.noRest')
    : t('workout.rest', { duration: formatDuration(restSec) });
}

/** Returns "Bench press, set 3 of 4" for a set, and the label for any other segment. */
export function formatSegmentPosition(segment: Segment): string {
  if (segment.kind !== 'set') return formatLabel(segment);
  return t(segment.label === '' ? 'workout.unlabeledSetPosition' : 'workout.setPosition', {
    label: segment.label,
    number: segment.repetitionIndex + 1,
    total: segment.repetitionCount,
  });
}

export function formatRunPosition(runState: RunState): string {
  const segment = getCurrentSegment(runState);
  return segment ? formatSegmentPosition(segment) : t('run.getReady');
}

/** Returns "16 sets", "8 rounds" or both. */
export function formatVolume({ setCount, roundCount }: WorkoutTotals): string {
  return joinDetails([
    setCount > 0 && t('workout.setCount', { count: setCount }),
    roundCount > 0 && t('workout.roundCount', { count: roundCount }),
  ]);
}

/** Explains the whole-workout limit that `totals` exceeds, or returns null. */
export function formatExceededLimit(totals: WorkoutTotals): string | null {
  const limitName = findExceededLimit(totals);
  if (limitName === null) return null;
  return t(`workout.limit.${limitName}`, {
    value: totals[limitName],
    max: WORKOUT_LIMITS[limitName],
  });
}
