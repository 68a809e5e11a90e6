import { summarizeRun } from '@/core/run/summarizeRun';
import { PRESETS } from '@/core/workout/presets';

import { buildSetStep, buildWorkStep } from '../../support/steps';
import { replayRun } from '../support/runs';

const TABATA = PRESETS.tabata.steps;
const FINAL_TICK = [9_000, 'tick'];

function summarizeActions(steps, ...actions) {
  return summarizeRun(replayRun(steps, ...actions));
}

describe('times', () => {
  it.each([
    ['tabata', 160, 80, 8],
    ['sprintIntervals', 840, 720, 8],
    ['boxingRounds', 540, 120, 3],
  ])(
    '%s records %i s of work, %i s of rest and %i rounds',
    (name, workSec, restSec, roundsDone) => {
      expect(summarizeActions(PRESETS[name].steps, FINAL_TICK)).toMatchObject({
        status: 'completed',
        totalSec: workSec + restSec,
        workSec,
        restSec,
        roundsDone,
        setsDone: 0,
      });
    },
  );

  it('excludes the 3-2-1 and pauses from a run that ends early', () => {
    const session = summarizeActions(
      TABATA,
      [5, 'pause'],
      [65, 'resume'],
      [84, 'pause'],
      [200, 'end'],
    );

    expect(session).toMatchObject({ status: 'ended_early', workSec: 20, restSec: 4 });
  });

  it('keeps totalSec equal to the sum of the rounded parts', () => {
    const session = summarizeActions(TABATA, [1.5, 'skip'], [3, 'end']);

    expect(session).toMatchObject({ workSec: 2, restSec: 2, totalSec: 4 });
  });

  it('records a rep set as work, up to 10 minutes each', () => {
    const steps = [buildSetStep({ repeat: 2 })];

    expect(summarizeActions(steps, [40, 'completeSet'], [9_000, 'completeSet']).workSec).toBe(640);
  });

  it('records nothing for End during the 3-2-1', () => {
    expect(summarizeActions(TABATA, [-1, 'end'])).toBeNull();
  });
});

describe('rounds', () => {
  it.each([
    ['a skipped interval', [5, 'skip'], 7],
    ['a skipped rest', [25, 'skip'], 8],
    ['an interval repeated with Back', [21, 'back'], 8],
    ['End during the third interval', [70, 'end'], 2],
  ])('counts Tabata with %s', (_name, action, expectedCount) => {
    expect(summarizeActions(TABATA, action, FINAL_TICK).roundsDone).toBe(expectedCount);
  });

  it('counts only whole passes through a circuit', () => {
    const circuit = ['A', 'B'].map((label) => buildWorkStep({ label, repeat: 3, groupId: 'g' }));

    expect(summarizeActions(circuit, [65, 'end'])).toMatchObject({
      roundsDone: 1,
      completedCounts: [2, 1],
    });
  });
});

describe('sets', () => {
  it('counts the completed sets of each step', () => {
    const pyramid = [buildSetStep({ repeat: 2 }), buildSetStep({ reps: 8 })];

    const session = summarizeActions(
      pyramid,
      [10, 'completeSet'],
      [20, 'skip'],
      [30, 'completeSet'],
    );

    expect(session).toMatchObject({ setsDone: 2, roundsDone: 0, completedCounts: [1, 1] });
  });

  it.each([
    ['both sides', [], 1],
    ['one side', [[5, 'skip']], 0],
  ])('counts a timed per-side set with %s completed', (_name, actions, expectedCount) => {
    const steps = [buildSetStep({ reps: null, durationSec: 30, isPerSide: true })];

    expect(summarizeActions(steps, ...actions, FINAL_TICK).setsDone).toBe(expectedCount);
  });
});
