import { changeWorkoutType, createDefaultStep, createNumberedName } from '@/core/workout/draft';
import { WORKOUT_TYPES, workoutSchema } from '@/core/workout/workout';

import { buildWorkout } from '../../support/records';

it.each(WORKOUT_TYPES)('creates a valid %s workout from the default step', (type) => {
  const workout = buildWorkout({ type, steps: [createDefaultStep(type)] });

  expect(workoutSchema.parse(workout)).toEqual(workout);
});

it('gives a copy of a workout its own ids and creation time', () => {
  const original = buildWorkout({}, 0);

  const copy = buildWorkout(original, 1_000);

  expect(copy.id).not.toBe(original.id);
  expect(copy.steps[0].id).not.toBe(original.steps[0].id);
  expect(Date.parse(copy.createdAt)).toBe(1_000);
});

it.each([
  ['takes the lowest free number', 'Legs', ['Legs', 'Legs 2', 'Legs 4'], 'Legs 3'],
  ['stays within maxLength', 'Hamstrings', [], 'Hamstrin 2'],
  ['does not split an emoji', 'Leg day💪', [], 'Leg day 2'],
])('createNumberedName %s', (_name, name, existingNames, expected) => {
  expect(createNumberedName(name, existingNames, 10)).toBe(expected);
});

it.each([
  ['replaces an unedited default step', {}, 'round'],
  ['keeps an edited step', { durationSec: 45 }, 'work'],
])('changeWorkoutType %s', (_name, editedFields, expectedKind) => {
  const workout = buildWorkout({ steps: [{ ...createDefaultStep('custom'), ...editedFields }] });

  expect(changeWorkoutType(workout, 'boxing')).toMatchObject({
    type: 'boxing',
    steps: [{ kind: expectedKind }],
  });
});

it('gives a new EMOM task as many rounds as the task before it', () => {
  const previousStep = { ...createDefaultStep('emom'), repeat: 6 };

  expect(createDefaultStep('emom', previousStep).repeat).toBe(6);
});
