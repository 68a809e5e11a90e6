import {
  getRemainingMs,
  getRunStatus,
  getTotalElapsedMs,
  getTotalRemainingMs,
} from '@/core/run/selectors';

import { buildSetStep, buildWorkStep } from '../../support/steps';
import { replayRun } from '../support/runs';

/** Work 0–20 s, rest 20–50 s, work 50–70 s, rest 70–100 s, work 100–120 s. */
const INTERVALS = [buildWorkStep({ repeat: 3, restAfterSec: 30 })];
const SETS = [buildSetStep({ repeat: 3, restAfterSec: 90 })];

/** Returns "status segmentIndex remainingSec" at the time of the last action. */
function describeRun(steps, ...actions) {
  const runState = replayRun(steps, ...actions);
  const remainingMs = getRemainingMs(runState, actions.at(-1)[0] * 1_000);
  const remainingText = remainingMs === null ? 'untimed' : `${remainingMs / 1_000}s`;
  return `${getRunStatus(runState)} #${runState.segmentIndex} ${remainingText}`;
}

describe('time', () => {
  it.each([
    [-1, 'countdown #-1 1s'],
    [0, 'running #0 20s'],
    [19.999, 'running #0 0.001s'],
    [20, 'running #1 30s'],
    [120, 'finished #4 0s'],
  ])('at %d s the run is %s', (timeSec, expected) => {
    expect(describeRun(INTERVALS, [timeSec, 'tick'])).toBe(expected);
  });

  it.each([
    [-2, 0, 120_000],
    [55, 55_000, 65_000],
    [500, 120_000, 0],
  ])('at %d s, %d ms have elapsed and %d ms remain', (timeSec, elapsedMs, remainingMs) => {
    const runState = replayRun(INTERVALS, [timeSec, 'tick']);

    expect(getTotalElapsedMs(runState, timeSec * 1_000)).toBe(elapsedMs);
    expect(getTotalRemainingMs(runState, timeSec * 1_000)).toBe(remainingMs);
  });

  it('keeps the remaining time from the first pause until resume', () => {
    expect(describeRun(INTERVALS, [5, 'pause'], [9, 'pause'], [900, 'resume'])).toBe(
      'running #0 15s',
    );
  });

  it('ignores an action that arrives after the time has run out', () => {
    expect(replayRun(INTERVALS, [500, 'end']).outcome).toEqual({
      status: 'completed',
      endedAtMs: 120_000,
    });
  });
});

describe('Done', () => {
  it('is awaited without a time limit', () => {
    expect(describeRun(SETS, [9_000, 'tick'])).toBe('awaiting_reps #0 untimed');
  });

  it('starts the rest', () => {
    expect(describeRun(SETS, [40, 'completeSet'])).toBe('running #1 90s');
  });

  it('completes one set on a double tap', () => {
    const tap = [40, 'completeSet', { segmentIndex: 0 }];

    expect(describeRun([buildSetStep({ repeat: 3 })], tap, tap)).toBe('awaiting_reps #1 untimed');
  });

  it('has no effect on a timed segment', () => {
    expect(describeRun(INTERVALS, [5, 'completeSet'])).toBe('running #0 15s');
  });
});

describe('Back and Skip', () => {
  it.each([
    ['Back restarts a segment from 3 s in', [[23, 'back']], 'running #1 30s'],
    ['Back leaves a segment within its first 3 s', [[22.999, 'back']], 'running #0 20s'],
    ['Back restarts the first segment', [[1, 'back']], 'running #0 20s'],
    ['Back has no effect on the 3-2-1', [[-1, 'back']], 'countdown #-1 1s'],
    ['Skip starts the next segment in full', [[5, 'skip']], 'running #1 30s'],
    ['Skip ends the 3-2-1', [[-2, 'skip']], 'running #0 20s'],
  ])('%s', (_name, actions, expected) => {
    expect(describeRun(INTERVALS, ...actions)).toBe(expected);
  });

  it('Back leaves a rep set at any time', () => {
    expect(describeRun(SETS, [10, 'completeSet'], [160, 'back'])).toBe('running #1 90s');
  });

  it.each([
    ['back', 'paused #0 20s'],
    ['skip', 'paused #2 20s'],
  ])('%s keeps a paused run paused', (type, expected) => {
    expect(describeRun(INTERVALS, [21, 'pause'], [60, type], [99, 'tick'])).toBe(expected);
  });
});

describe('rest adjustment', () => {
  it.each([
    ['extends a rest', 25, 15, 'running #1 40s'],
    ['shortens a rest', 25, -15, 'running #1 10s'],
    ['ends a rest without shortening the next segment', 45, -15, 'running #2 20s'],
    ['has no effect on work', 5, 15, 'running #0 15s'],
  ])('%s', (_name, timeSec, deltaSec, expected) => {
    expect(describeRun(INTERVALS, [timeSec, 'adjustRest', { deltaSec }])).toBe(expected);
  });

  it('applies to the remaining time of a paused rest', () => {
    expect(describeRun(INTERVALS, [25, 'pause'], [900, 'adjustRest', { deltaSec: -15 }])).toBe(
      'paused #1 10s',
    );
  });

  it('leaves later rests unchanged', () => {
    expect(describeRun(INTERVALS, [25, 'adjustRest', { deltaSec: 15 }], [85, 'tick'])).toBe(
      'running #3 30s',
    );
  });
});
