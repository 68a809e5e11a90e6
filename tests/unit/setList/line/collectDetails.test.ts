import { collectDetails } from '@/core/setList/line/collectDetails';
import { readTerms } from '@/core/setList/terms/readTerms';

import { parseRows } from '../outline';

it.each([
  ['3x5 @ 100 kg, RPE 8 (belt on)', 'RPE 8, belt on'],
  ['3x8 tempo 3-1-1-0', 'tempo 3-1-1-0'],
  ['3x20 (10 per leg)', '10 per leg'],
  ['3x5 or leg press 3x10', 'or leg press 3x10'],
  ['3x40m', '3x40m'],
])('keeps the remarks of %j in the note', (text, expectedNote) => {
  expect(collectDetails(readTerms(text)).note).toBe(expectedNote);
});

it('flags the number in advice instead of reading it as a load', () => {
  const { warnings } = collectDetails(readTerms('3x5, add 2.5 kg when easy'));

  expect(warnings).toEqual([{ code: 'unusedNumber', text: '2.5 kg' }]);
});

it.each(['(seat on 3)', '(pin 9)'])('reads no set from the remark %j of a name', (remark) => {
  expect(parseRows(`Seated row ${remark}\n3 sets 12 reps`)).toEqual(['Seated row | 3x12']);
});
