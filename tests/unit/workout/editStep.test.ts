import {
  changeReps,
  changeStepKind,
  changeTargetMode,
  trimStepText,
} from '@/core/workout/editStep';

import { buildSetStep, buildWorkStep } from '../../support/steps';

const RANGE_SET = buildSetStep({ reps: 6, repsMax: 8 });

it.each([
  ['reps', { reps: 6, repsMax: 8 }],
  ['amrap', { reps: null, isAmrap: true }],
  ['time', { reps: null, durationSec: 30 }],
])('changeTargetMode to %s keeps only the fields of that mode', (mode, expectedFields) => {
  expect(changeTargetMode(RANGE_SET, mode)).toEqual(buildSetStep(expectedFields));
});

it.each([
  [7, { reps: 7, repsMax: 8 }],
  [8, { reps: 8 }],
  [0, { reps: null }],
])('changeReps to %i in the range 6–8 gives %j', (reps, expectedFields) => {
  expect(changeReps(RANGE_SET, reps)).toEqual(buildSetStep(expectedFields));
});

describe('changeStepKind', () => {
  it('gives a set a rep target', () => {
    expect(changeStepKind(buildWorkStep(), 'set')).toEqual(buildSetStep({ label: 'Burpees' }));
  });

  it.each([
    ['work', { restAfterSec: 60, restBeforeNextSec: 90 }],
    ['rest', {}],
  ])('to %s removes the fields that the kind does not show', (kind, expectedRests) => {
    const step = {
      ...RANGE_SET,
      load: '80 kg',
      isPerSide: true,
      restAfterSec: 60,
      restBeforeNextSec: 90,
    };

    expect(changeStepKind(step, kind)).toEqual(
      buildSetStep({ kind, reps: null, durationSec: 30, ...expectedRests }),
    );
  });
});

it('trimStepText removes optional text that is blank', () => {
  const step = buildSetStep({ label: ' Row ', load: ' ', note: ' RPE 8 ' });

  expect(trimStepText(step)).toEqual(buildSetStep({ label: 'Row', note: 'RPE 8' }));
});
