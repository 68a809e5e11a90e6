import { splitName } from '@/core/setList/line/splitName';
import { readTerms } from '@/core/setList/terms/readTerms';
import { joinTerms } from '@/core/setList/terms/term';

import { parseRows } from '../outline';

it.each([
  ['90/90 hip switch 2x8', '90/90 hip switch'],
  ['Squat (Barbell) 100kg 3x5', 'Squat (Barbell)'],
  ['Dips (assisted if needed): 3x8', 'Dips'],
  ['Plank: hold for 30 seconds', 'Plank'],
  ['Pulldown - Close Grip 3x10', 'Pulldown - Close Grip'],
  ['3 sets of 12 Y-raises with 5 kg', 'Y-raises'],
  ['1 minute of bodyweight squats', 'bodyweight squats'],
  ['2 Bench press 3x10', 'Bench press'],
])('finds the name in %j', (text, expectedName) => {
  expect(joinTerms(splitName(readTerms(text)).nameTerms)).toBe(expectedName);
});

it.each([
  ['Figure 8 3x10', 'Figure 8 | 3x10'],
  ['3x10 figure 8s', 'figure 8s | 3x10'],
  ['Barbell 21s - 2 sets', 'Barbell 21s | 2x'],
  ['21s\n20 kg x 21', '21s | 1x21 @20 kg'],
  ['Hip 90/90 2x8', 'Hip 90/90 | 2x8'],
])('keeps the number that ends the name in %j', (text, row) => {
  expect(parseRows(text)).toEqual([row]);
});
