import { formatSetList } from '@/core/setList/formatSetList';

import { buildSetStep, buildWorkStep } from '../../support/steps';

function buildStep(fields) {
  return buildSetStep({ repeat: 3, restAfterSec: 90, restBeforeNextSec: 90, ...fields });
}

function formatLines(steps, name = 'Push day') {
  return formatSetList({ name, steps }).split('\n');
}

it.each([
  [{ repsMax: 12, load: '80 kg', note: 'RPE 8' }, 'Bench press 3x10-12 @ 80 kg, rest 90s (RPE 8)'],
  [{ reps: null, isAmrap: true }, 'Bench press 3xAMRAP, rest 90s'],
  [{ reps: null }, 'Bench press 3 sets, rest 90s'],
  [{ repeat: 25 }, 'Bench press 25 sets x 10, rest 90s'],
  [
    { label: 'Side plank', reps: null, durationSec: 45, isPerSide: true },
    'Side plank 3x45s each side, rest 90s',
  ],
  [{ label: 'Plank', reps: 20 }, 'Plank 3x20 reps, rest 90s'],
  [{ label: 'Zottmans' }, 'Zottmans 3x10, rest 90s'],
  [
    { restAfterSec: 0, restBeforeNextSec: 150 },
    'Bench press 3x10, no rest, 2:30 before next exercise',
  ],
  [{ label: 'Row 2' }, 'Exercise "Row 2" 3x10, rest 90s'],
  [{ load: 'red band' }, 'Bench press 3x10, load "red band", rest 90s'],
  [{ note: 'each side' }, 'Bench press 3x10, rest 90s, note "each side"'],
])('formats %j', (fields, expectedLine) => {
  expect(formatLines([buildStep(fields)])).toEqual(['Push day', '', expectedLine]);
});

it('tags the members of a superset', () => {
  const steps = ['Curl', 'Dips'].map((label) => buildStep({ label, groupId: 'arms' }));

  expect(formatLines(steps).slice(2)).toEqual(['A1 Curl 3x10, rest 90s', 'A2 Dips 3x10, rest 90s']);
});

it('quotes a name that would not be read as a title', () => {
  expect(formatLines([buildStep({})], '5x5')[0]).toBe('Workout "5x5"');
});

it('leaves out steps that are not sets', () => {
  expect(formatLines([buildWorkStep(), buildStep({})]).slice(2)).toEqual([
    'Bench press 3x10, rest 90s',
  ]);
});
