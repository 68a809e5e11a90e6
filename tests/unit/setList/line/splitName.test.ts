import { splitName } from '@/core/setList/line/splitName';
import { readTerms } from '@/core/setList/terms/readTerms';
import { joinTerms } from '@/core/setList/terms/term';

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
