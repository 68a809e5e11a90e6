import { tokenize } from '@/core/setList/tokens/tokenize';

import { parseRows } from '../outline';

it.each([
  ['calf raies 4 stes 15 reps', 'calf raies | 4x15'],
  ['Squat 3 setts of 5 rpes', 'Squat | 3x5'],
  ['Sentadilla 4 seires de 10', 'Sentadilla | 4x10'],
  ['Burpees 3x30 secnods', 'Burpees | 3x30s'],
])('reads the misspelt unit in %j', (text, expectedRow) => {
  expect(parseRows(text)).toEqual([expectedRow]);
});

it.each(['4 seats', '48 sts', 'some stes'])('finds no unit in %j', (text) => {
  expect(tokenize(text)[1].classes).toEqual([]);
});
