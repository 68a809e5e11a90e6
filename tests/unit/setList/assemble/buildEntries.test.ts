import { parseSetList } from '@/core/setList/parseSetList';

import { parseEntries } from '../outline';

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
