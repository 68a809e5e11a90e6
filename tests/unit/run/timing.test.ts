import fc from 'fast-check';

import { sessionSchema } from '@/core/history/session';
import { reduceRun } from '@/core/run/reduceRun';
import { getRemainingMs, getTotalElapsedMs, getTotalRemainingMs } from '@/core/run/selectors';
import { summarizeRun } from '@/core/run/summarizeRun';

import { buildSetStep, buildWorkStep } from '../../support/steps';
import { replayRun } from '../support/runs';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const stepFields = { repeat: fc.integer({ min: 1, max: 5 }), restAfterSec: fc.nat(60) };
const stepLists = fc.array(
  fc.oneof(
    fc.record({ ...stepFields, durationSec: fc.integer({ min: 1, max: 90 }) }).map(buildWorkStep),
    fc.record(stepFields).map(buildSetStep),
  ),
  { minLength: 1, maxLength: 5 },
);
const timesSec = fc.nat(600_000).map((timeMs) => timeMs / 1_000);
const userActions = fc.array(
  fc.tuple(
    timesSec,
    fc.constantFrom('pause', 'resume', 'skip', 'back', 'completeSet', 'adjustRest'),
    fc.constantFrom({ deltaSec: -15 }, { deltaSec: 15 }),
  ),
  { maxLength: 20, size: 'max' },
);
const ticks = fc.array(fc.tuple(timesSec, fc.constant('tick')), { maxLength: 100, size: 'max' });

function sortByTime(actions) {
  return actions.toSorted(([firstSec], [secondSec]) => firstSec - secondSec);
}

it('reaches the same state whenever ticks arrive', () => {
  fc.assert(
    fc.property(stepLists, userActions, ticks, (steps, actions, extraTicks) => {
      const withTicks = replayRun(steps, ...sortByTime([...actions, ...extraTicks]), [600, 'tick']);

      expect(withTicks).toEqual(replayRun(steps, ...sortByTime(actions), [600, 'tick']));
    }),
  );
});

it('does not drift over 200 segments with each tick 16 ms late', () => {
  const durationLists = fc.array(fc.integer({ min: 1, max: 400 }), {
    minLength: 200,
    maxLength: 200,
  });
  fc.assert(
    fc.property(durationLists, (durationsSec) => {
      const totalSec = durationsSec.reduce((sum, durationSec) => sum + durationSec);
      let runState = replayRun(durationsSec.map((durationSec) => buildWorkStep({ durationSec })));

      for (let tickCount = 0; tickCount <= 200; tickCount++) {
        runState = reduceRun(runState, { type: 'tick', nowMs: runState.deadlineMs + 16 });
      }

      expect(runState.outcome.endedAtMs).toBe(totalSec * 1_000);
      expect(summarizeRun(runState)).toMatchObject({ totalSec, roundsDone: 200 });
    }),
    { numRuns: 20 },
  );
});

it('has the exact position after a 10-minute gap', () => {
  const steps = [buildWorkStep({ durationSec: 45, repeat: 99 })];
  fc.assert(
    fc.property(fc.nat(3_000_000), (gapStartMs) => {
      const nowMs = gapStartMs + 600_000;

      const runState = replayRun(steps, [gapStartMs / 1_000, 'tick'], [nowMs / 1_000, 'tick']);

      expect(runState.segmentIndex).toBe(Math.floor(nowMs / 45_000));
      expect(getRemainingMs(runState, nowMs)).toBe(45_000 - (nowMs % 45_000));
      expect(getTotalElapsedMs(runState, nowMs)).toBe(nowMs);
    }),
  );
});

describe('with a clock that is set backwards', () => {
  it('never yields a negative time', () => {
    fc.assert(
      fc.property(stepLists, userActions, timesSec, (steps, unorderedActions, timeSec) => {
        const runState = replayRun(steps, ...unorderedActions);

        for (const getTimeMs of [getRemainingMs, getTotalElapsedMs, getTotalRemainingMs]) {
          expect(getTimeMs(runState, timeSec * 1_000) ?? 0).toBeGreaterThanOrEqual(0);
        }
      }),
    );
  });

  it('records a valid session that does not end before it starts', () => {
    fc.assert(
      fc.property(stepLists, userActions, (steps, unorderedActions) => {
        const runState = replayRun(steps, [0, 'tick'], ...unorderedActions, [-3_600, 'end']);

        const { startedAt, endedAt } = sessionSchema.parse(summarizeRun(runState));

        expect(Date.parse(endedAt)).toBeGreaterThanOrEqual(Date.parse(startedAt));
      }),
    );
  });

  it('keeps counting down', () => {
    const runState = replayRun([buildWorkStep()], [5, 'tick'], [-3_600, 'tick'], [-3_580, 'tick']);

    expect(runState.outcome).toMatchObject({ status: 'completed' });
  });
});
