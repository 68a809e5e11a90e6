import { groupAdjacent } from '../collections';
import { OPENING_INDEX, type RunState } from './runState';
import type { Session } from '../history/session';
import type { Segment } from '../workout/expandWorkout';
import { isRestKind } from '../workout/step';

/** Returns the session of a finished run, or null if it is unfinished or ended during the 3-2-1. */
export function summarizeRun(runState: RunState): Session | null {
  const { plan, segments, outcome } = runState;
  if (outcome === null || runState.segmentIndex === OPENING_INDEX) return null;

  const completedSegments = new Set(
    runState.completedSegmentIndexes.map((index) => segments[index]),
  );
  const areAllCompleted = (group: Segment[]): boolean =>
    group.every((segment) => completedSegments.has(segment));

  const activeSegments = segments.filter((segment) => !isRestKind(segment.kind));
  const completedSteps = groupAdjacent(activeSegments, (_, current) => current.side === 'second')
    .filter(areAllCompleted)
    .map(([segment]) => segment.step);
  const rounds = groupAdjacent(
    activeSegments.filter((segment) => segment.roundIndex !== null),
    (previous, current) => previous.roundIndex === current.roundIndex,
  );
  const workSec = Math.round(runState.workMs / 1_000);
  const restSec = Math.round(runState.restMs / 1_000);

  return {
    ...plan,
    id: runState.sessionId,
    startedAt: new Date(runState.startedAtMs).toISOString(),
    endedAt: new Date(Math.max(outcome.endedAtMs, runState.startedAtMs)).toISOString(),
    totalSec: workSec + restSec,
    workSec,
    restSec,
    roundsDone: rounds.filter(areAllCompleted).length,
    setsDone: completedSteps.filter((step) => step.kind === 'set').length,
    status: outcome.status,
    note: '',
    completedCounts: plan.steps.map(
      (step) => completedSteps.filter((completedStep) => completedStep === step).length,
    ),
  };
}
