import { readQuantity } from '@/core/setList/terms/readQuantity';
import { tokenize } from '@/core/setList/tokens/tokenize';

it.each([
  ['8 to 10 reps', { value: 8, max: 10, unit: 'reps' }],
  ['2-3 min', { value: 120, unit: 'seconds' }],
  ['90s-2min', { value: 90, unit: 'seconds' }],
  ['5+', { value: 5, isOpenEnded: true }],
  ['BW+20 lbs', { value: 20, sign: '+', unit: 'lb' }],
  ['40m', { value: 40, unit: 'distance' }],
  ['al fallo', { unit: 'amrap' }],
])('reads %j', (text, expected) => {
  expect(readQuantity(tokenize(text), 0)).toMatchObject(expected);
});
