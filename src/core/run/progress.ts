import type { RunState } from './runState';
import type { Segment } from '../workout/expandWorkout';
import { isRestKind } from '../workout/step';

export type ProgressStatus = 'done' | 'current' | 'pending';

/** Returns one status for each round and for each exercise outside a round. */
export function listProgressStatuses({ segments, segmentIndex }: RunState): ProgressStatus[] {
  const currentKey = listUnitKeys(segments.slice(0, segmentIndex + 1)).at(-1);
  const pendingKeys = new Set(listUnitKeys(segments.slice(segmentIndex + 1)));
  return [...new Set(listUnitKeys(segments))].map((key) => {
    if (key === currentKey) return 'current';
    return pendingKeys.has(key) ? 'pending' : 'done';
  });
}

/** Returns the 1-based number of the current exercise. Rest steps are not exercises. */
export function getExercisePosition({ segments, segmentIndex }: RunState): {
  number: number;
  total: number;
} {
  const isExercise = (segment: Segment): boolean => !isRestKind(segment.kind);
  const exerciseIndexes = [
    ...new Set(segments.filter(isExercise).map(({ exerciseIndex }) => exerciseIndex)),
  ];
  const latestSegment = segments.slice(0, segmentIndex + 1).findLast(isExercise);
  return {
    number: latestSegment ? exerciseIndexes.indexOf(latestSegment.exerciseIndex) + 1 : 1,
    total: exerciseIndexes.length,
  };
}

function listUnitKeys(segments: Segment[]): string[] {
  return segments
    .filter((segment) => !isRestKind(segment.kind))
    .map(({ roundIndex, exerciseIndex }) =>
      roundIndex === null ? `exercise ${exerciseIndex}` : `round ${roundIndex}`,
    );
}
