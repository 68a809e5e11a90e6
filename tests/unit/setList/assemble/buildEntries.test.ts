import { parseSetList } from '@/core/setList/parseSetList';

import { parseEntries, parseRows } from '../outline';

it('merges identical sets and their notes', () => {
  expect(parseEntries('Squat\n100kg x 5 RPE 7\n100kg x 5 RPE 9')).toMatchObject([
    { setCount: 2, note: 'RPE 7, RPE 9' },
  ]);
});

it.each([
  ['Squat 120 sets of 5', { code: 'valueTooLarge', field: 'setCount', value: 120, max: 99 }],
  ['Squat 3x1200', { code: 'valueTooLarge', field: 'reps', value: 1200, max: 999 }],
  ['Plank 1x130 min', { code: 'valueTooLarge', field: 'durationSec', value: 7800, max: 7200 }],
  ['Squat 3x5 rest 11 min', { code: 'valueTooLarge', field: 'restSec', value: 660, max: 600 }],
  [`${'a'.repeat(40)} squat 3x5`, { code: 'textTooLong', field: 'label', max: 40 }],
  [`Squat 3x5 (${'a'.repeat(81)})`, { code: 'textTooLong', field: 'note', max: 80 }],
  ['Squat 3x5, load "the two thick red bands"', { code: 'textTooLong', field: 'load', max: 16 }],
  ['Squat 3x5 100kg 110kg', { code: 'unusedNumber', text: '110 kg' }],
])('warns about %j', (text, expectedWarning) => {
  expect(parseEntries(text)[0].warnings).toEqual([expectedWarning]);
});

it('warns on the day about a long name', () => {
  const [day] = parseSetList(`Day 1 ${'a'.repeat(60)}\nSquat 3x5`).days;

  expect(day.warnings).toEqual([{ code: 'textTooLong', field: 'name', max: 60 }]);
});

it('counts a summary and its set lines once', () => {
  const text = 'Bench 2x8\n60 kg x 8\n60 kg x 7';

  expect(parseRows(text)).toEqual(['Bench | 1x8 @60 kg', 'Bench | 1x7 @60 kg']);
});

it('reads the number before a logged set as its index', () => {
  const text = 'Bench\n1 60 kg x 10\n2 70 kg x 8';

  expect(parseRows(text)).toEqual(['Bench | 1x10 @60 kg', 'Bench | 1x8 @70 kg']);
});

it('reads a distance and its time as one set', () => {
  const text = 'Squat 3x5\nRunning\nSet 1: 2 km | 12:30';

  expect(parseRows(text)).toEqual(['Squat | 3x5', 'Running | 1x750s']);
});
