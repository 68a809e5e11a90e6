import { parseRows } from '../outline';

it('reads reps and a load after the label of a numbered set', () => {
  const rows = parseRows('Rudern\n1. Satz: 12 Wdh. 20 kg\n2. Satz: 10 Wdh. 22,5 kg');

  expect(rows).toEqual(['Rudern | 1x12 @20 kg', 'Rudern | 1x10 @22.5 kg']);
});

it('reads a starting weight as the load', () => {
  expect(parseRows('Squat 3x5\n- Starting weight: 95 lbs')).toEqual(['Squat | 3x5 @95 lb']);
});

it('reads a list of loads "for" reps', () => {
  expect(parseRows('Squat 315 for 5, 335 for 3')).toEqual(['Squat | 1x5 @315', 'Squat | 1x3 @335']);
});

it.each([
  ['10x leg raises', 'leg raises | 1x10'],
  ['3x side plank 30s', 'side plank | 3x30s'],
])('keeps the side word after the multiplier of %j in the name', (text, expectedRow) => {
  expect(parseRows(`Squat 3x5\n${text}`)[1]).toBe(expectedRow);
});

it('starts no worded product at the digits of a word', () => {
  expect(parseRows('Squat 3x5\n\nNew leggings, code JESS10 for 10% off')).toEqual(['Squat | 3x5']);
});
