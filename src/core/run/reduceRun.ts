import { OPENING_INDEX, type RunState } from './runState';
import {
  getActiveDeadlineMs,
  getCurrentSegment,
  getRunStatus,
  getSegmentElapsedMs,
  getUnrecordedMs,
} from './selectors';
import { isRestKind } from '../workout/step';

/** Back goes to the previous segment within this time, and restarts the current one after it. */
const BACK_THRESHOLD_MS = 3_000;

export type RunCommand =
  | { type: 'tick' | 'pause' | 'resume' | 'skip' | 'back' | 'end' }
  | { type: 'completeSet'; segmentIndex: number }
  | { type: 'adjustRest'; deltaSec: number };

export type RunAction = RunCommand & { nowMs: number };

/** Advances to `action.nowMs`, then applies the action. Returns `runState` if nothing changed. */
export function reduceRun(runState: RunState, action: RunAction): RunState {
  const { nowMs } = action;
  const state = advanceRun(runState, nowMs);
  if (state.outcome !== null) return state;

  switch (action.type) {
    case 'tick':
      return state;
    case 'pause':
      return state.pausedAtMs === null ? { ...state, pausedAtMs: nowMs } : state;
    case 'resume':
      if (state.pausedAtMs === null) return state;
      return { ...shiftSegment(state, nowMs - state.pausedAtMs), pausedAtMs: null };
    case 'skip':
      return moveToSegment(state, state.segmentIndex + 1, nowMs);
    case 'back':
      return moveBack(state, nowMs);
    case 'completeSet': {
      const isCurrentSet = action.segmentIndex === state.segmentIndex;
      if (!isCurrentSet || getRunStatus(state) !== 'awaiting_reps') return state;
      return completeSegment(state, nowMs);
    }
    case 'adjustRest':
      return adjustRest(state, action.deltaSec, nowMs);
    case 'end':
      return { ...recordTime(state, nowMs), outcome: { status: 'ended_early', endedAtMs: nowMs } };
  }
}

/** Starts each segment at the previous deadline, so the result is independent of tick timing. */
function advanceRun(runState: RunState, nowMs: number): RunState {
  if (runState.outcome !== null || runState.pausedAtMs !== null) return runState;
  // After the device clock is set backwards, continue from now instead of stalling.
  if (nowMs < runState.segmentStartMs) {
    return shiftSegment(runState, nowMs - runState.segmentStartMs);
  }
  const deadlineMs = getActiveDeadlineMs(runState);
  if (deadlineMs === null || deadlineMs > nowMs) return runState;
  return advanceRun(completeSegment(runState, deadlineMs), nowMs);
}

function shiftSegment(runState: RunState, offsetMs: number): RunState {
  return {
    ...runState,
    segmentStartMs: runState.segmentStartMs + offsetMs,
    deadlineMs: runState.deadlineMs === null ? null : runState.deadlineMs + offsetMs,
  };
}

function recordTime(runState: RunState, atMs: number): RunState {
  const segment = getCurrentSegment(runState);
  const spentMs = getUnrecordedMs(runState, atMs);
  return segment && isRestKind(segment.kind)
    ? { ...runState, restMs: runState.restMs + spentMs }
    : { ...runState, workMs: runState.workMs + spentMs };
}

/** Leaves the current segment at `atMs`. An index past the last segment finishes the run. */
function moveToSegment(runState: RunState, segmentIndex: number, atMs: number): RunState {
  const state = recordTime(runState, atMs);
  const segment = state.segments[segmentIndex];
  if (!segment) return { ...state, outcome: { status: 'completed', endedAtMs: atMs } };
  return {
    ...state,
    segmentIndex,
    entryCount: state.entryCount + 1,
    segmentStartMs: atMs,
    deadlineMs: segment.durationSec === null ? null : atMs + segment.durationSec * 1_000,
    pausedAtMs: state.pausedAtMs === null ? null : atMs,
  };
}

function completeSegment(runState: RunState, atMs: number): RunState {
  const { segmentIndex, completedSegmentIndexes } = runState;
  const state = moveToSegment(runState, segmentIndex + 1, atMs);
  if (segmentIndex === OPENING_INDEX || completedSegmentIndexes.includes(segmentIndex))
    return state;
  return { ...state, completedSegmentIndexes: [...completedSegmentIndexes, segmentIndex] };
}

function moveBack(runState: RunState, nowMs: number): RunState {
  const { segmentIndex, deadlineMs } = runState;
  if (segmentIndex === OPENING_INDEX) return runState;
  const shouldRestart =
    deadlineMs !== null && getSegmentElapsedMs(runState, nowMs) >= BACK_THRESHOLD_MS;
  const targetIndex = shouldRestart ? segmentIndex : Math.max(0, segmentIndex - 1);
  return moveToSegment(runState, targetIndex, nowMs);
}

function adjustRest(runState: RunState, deltaSec: number, nowMs: number): RunState {
  const segment = getCurrentSegment(runState);
  if (!segment || !isRestKind(segment.kind) || runState.deadlineMs === null) return runState;
  const deadlineMs = runState.deadlineMs + deltaSec * 1_000;
  const hasTimeLeft = deadlineMs > (runState.pausedAtMs ?? nowMs);
  return hasTimeLeft ? { ...runState, deadlineMs } : completeSegment(runState, nowMs);
}
