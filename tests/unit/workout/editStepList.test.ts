import { randomUUID } from 'node:crypto';

import { groupIntoBlocks } from '@/core/workout/blocks';
import {
  addPyramidSet,
  deleteSteps,
  duplicateExercise,
  groupWithNextBlock,
  moveBlock,
  moveExercise,
  replaceStep,
  ungroupBlock,
} from '@/core/workout/editStepList';
import { expandWorkout } from '@/core/workout/expandWorkout';

import { buildSetStep, buildWorkStep } from '../../support/steps';

function buildSet(label, fields) {
  return buildSetStep({ id: randomUUID(), label, ...fields });
}

function buildInterval(label, fields) {
  return buildWorkStep({ id: randomUUID(), label, ...fields });
}

/** Lists each segment as its label, or as its duration if it has none. */
function describeSteps(steps) {
  return expandWorkout(steps)
    .map(({ label, durationSec }) => label || durationSec)
    .join(' ');
}

const bench = buildSet('Bench', { repeat: 2, restAfterSec: 120, restBeforeNextSec: 180 });
const row = buildSet('Row', { repeat: 2, restAfterSec: 60, restBeforeNextSec: 90 });
const curl = buildSet('Curl', { restBeforeNextSec: 45 });
const superset = [
  { ...bench, restAfterSec: 0, groupId: 'g' },
  { ...row, groupId: 'g' },
];
const pyramid = [buildSet('Squat'), buildSet('Squat', { reps: 5 })];
const intervalPair = [
  buildInterval('Sprint', { repeat: 2, groupId: 'g' }),
  buildInterval('Walk', { kind: 'rest', repeat: 2, groupId: 'g' }),
];

describe('moving', () => {
  it('takes the rest before the next step along', () => {
    expect(describeSteps(moveBlock([bench, curl], 1, 0))).toBe('Curl 45 Bench 120 Bench');
  });

  it('moves a pyramid as a unit', () => {
    expect(describeSteps(moveExercise([...pyramid, curl], pyramid, 1))).toBe('Curl 45 Squat Squat');
  });

  it('keeps the rests at the end of each superset round', () => {
    const steps = moveExercise([...superset, curl], [superset[0]], 1);

    expect(describeSteps(steps)).toBe('Row Bench 60 Row Bench 90 Curl');
  });

  it('moves the whole group from its edge', () => {
    expect(moveExercise([...superset, curl], [superset[1]], 1)).toEqual([curl, ...superset]);
  });
});

describe('replaceStep', () => {
  it('renames a whole pyramid and changes the reps of one step', () => {
    const steps = replaceStep(pyramid, { ...pyramid[0], label: 'Lunge', reps: 12 });

    expect(steps).toMatchObject([
      { label: 'Lunge', reps: 12 },
      { label: 'Lunge', reps: 5 },
    ]);
  });

  it('keeps the repeats of an interval pair equal', () => {
    const steps = replaceStep(intervalPair, { ...intervalPair[0], repeat: 3 });

    expect(describeSteps(steps)).toBe('Sprint Walk Sprint Walk Sprint Walk');
  });
});

describe('deleteSteps', () => {
  it('ungroups the only remaining member', () => {
    expect(deleteSteps(superset, [superset[0]])).toEqual([row]);
  });

  it("keeps a superset's rests when its last member goes", () => {
    const steps = deleteSteps([...superset, curl], [superset[1]]);

    expect(describeSteps(steps)).toBe('Bench 60 Bench 90 Curl');
  });

  it('keeps the rest before the next exercise when the last step of a pyramid goes', () => {
    const steps = addPyramidSet([bench, curl], [bench], randomUUID());

    expect(deleteSteps(steps, [steps[1]])).toEqual([bench, curl]);
  });
});

it.each([
  ['numbers a copied set, which would otherwise join the pyramid', pyramid, ['Squat 2', 'Squat 2']],
  ['keeps the label of an interval', [buildInterval('Sprint')], ['Sprint']],
])('duplicateExercise %s', (_name, exercise, expectedLabels) => {
  const steps = duplicateExercise([...exercise, curl], exercise, randomUUID);

  expect(steps.slice(exercise.length, -1).map(({ label }) => label)).toEqual(expectedLabels);
});

it.each([
  ['several sets', bench, 'Bench 120 Bench 120 Bench 180 Row 60 Row'],
  ['a single set', curl, 'Curl 45 Curl 45 Row 60 Row'],
])('addPyramidSet puts a rest before the set that it adds to %s', (_name, step, expected) => {
  expect(describeSteps(addPyramidSet([step, row], [step], randomUUID()))).toBe(expected);
});

describe('grouping', () => {
  const sprints = buildInterval('Sprint', { repeat: 2, restAfterSec: 10 });
  const jumps = buildInterval('Jump', { repeat: 2, restAfterSec: 30 });
  const walk = buildInterval('Walk', { kind: 'rest' });

  it.each([
    ['a superset', [bench, row, curl], 'Bench Row 60 Bench Row 90 Curl'],
    ['a timed circuit', [sprints, jumps], 'Sprint 10 Jump 30 Sprint 10 Jump'],
    ['an interval pair', [sprints, walk], 'Sprint Walk Sprint Walk'],
    ['a superset with a set that has no rest', [bench, curl], 'Bench Curl 120 Bench'],
  ])('forms %s', (_name, steps, expected) => {
    expect(describeSteps(groupWithNextBlock(steps, groupIntoBlocks(steps)[0], 'new'))).toBe(
      expected,
    );
  });

  it.each([
    ["gives each set the superset's rest", 60, 'Bench 60 Bench 60 Row 60 Row 90 Curl'],
    ['removes no rest', 0, 'Bench Bench 180 Row Row 90 Curl'],
  ])('ungroupBlock %s', (_name, restAfterSec, expected) => {
    const steps = [superset[0], { ...superset[1], restAfterSec }, curl];

    expect(describeSteps(ungroupBlock(steps, groupIntoBlocks(steps)[0]))).toBe(expected);
  });
});
