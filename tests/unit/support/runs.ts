import { reduceRun } from '@/core/run/reduceRun';
import { createRunState } from '@/core/run/runState';

export const OPENING_MS = 3_000;

export function buildPlan(steps, fields = {}) {
  return {
    workoutId: null,
    workoutName: 'Push day',
    workoutType: 'custom',
    combosEnabled: false,
    steps,
    ...fields,
  };
}

/**
 * Applies `[timeSec, type, fields]` actions to a new run. Time 0 is the end of the opening 3-2-1.
 * `completeSet` applies to the segment that is current at its time, unless `fields` names another.
 */
export function replayRun(steps, ...actions) {
  return actions.reduce(
    (runState, [timeSec, type, fields]) => {
      const nowMs = Math.round(timeSec * 1_000);
      const { segmentIndex } = reduceRun(runState, { type: 'tick', nowMs });
      return reduceRun(runState, { type, nowMs, segmentIndex, ...fields });
    },
    createRunState(buildPlan(steps), 'session-1', -OPENING_MS),
  );
}
