import { PRESETS } from '@/core/workout/presets';
import { getWorkoutTotals } from '@/core/workout/totals';
import { workoutContentSchema } from '@/core/workout/workout';

import { buildSetStep, buildWorkStep } from '../../support/steps';

function getIssues(steps) {
  return workoutContentSchema.safeParse({ name: 'Test', type: 'custom', steps }).error?.issues;
}

describe('presets', () => {
  it.each([
    ['tabata', 240, 8],
    ['quickHiit', 600, 10],
    ['sprintIntervals', 1_560, 8],
    ['boxingRounds', 660, 3],
    ['longEndurance', 2_700, 1],
  ])('%s is valid, lasts %i s and has %i rounds', (presetName, totalSec, roundCount) => {
    const { steps } = workoutContentSchema.parse(PRESETS[presetName]);

    expect(getWorkoutTotals(steps)).toMatchObject({ totalSec, roundCount });
  });
});

describe('workoutContentSchema', () => {
  it.each([
    ['durationSec', buildWorkStep({ durationSec: null })],
    ['durationSec', buildWorkStep({ durationSec: 7_201 })],
    ['repeat', buildWorkStep({ repeat: 1e12 })],
    ['repeat', buildWorkStep({ repeat: -1 })],
    ['repsMax', buildSetStep({ reps: 10, repsMax: 8 })],
  ])('rejects an invalid %s', (fieldName, step) => {
    expect(getIssues([step])).toMatchObject([{ path: ['steps', 0, fieldName] }]);
  });

  it('accepts 200 segments', () => {
    const steps = [buildWorkStep({ repeat: 99, restAfterSec: 5 }), buildWorkStep({ repeat: 3 })];

    expect(getIssues(steps)).toBeUndefined();
  });

  it('counts rests toward the segment limit', () => {
    const steps = [buildWorkStep({ repeat: 99, restAfterSec: 5 }), buildWorkStep({ repeat: 4 })];

    expect(getIssues(steps)[0].message).toBe('segmentCount must be at most 200, received 201');
  });

  it('rejects a total above 24 hours', () => {
    const steps = [buildWorkStep({ durationSec: 7_200, repeat: 13 })];

    expect(getIssues(steps)[0].message).toBe('totalSec must be at most 86400, received 93600');
  });
});
