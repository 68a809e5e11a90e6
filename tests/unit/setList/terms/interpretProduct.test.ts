import { interpretProduct } from '@/core/setList/terms/interpretProduct';
import { readFactors } from '@/core/setList/terms/readFactors';
import { tokenize } from '@/core/setList/tokens/tokenize';

it.each([
  ['10 reps x 3', { setCount: 3, targets: [{ reps: 10 }] }],
  ['8-12 x 3', { setCount: 3, targets: [{ reps: 8, repsMax: 12 }] }],
  ['12.5 x 8', { loads: ['12.5'], targets: [{ reps: 8 }] }],
  ['3 x 10 x 60', { setCount: 3, loads: ['60'], targets: [{ reps: 10 }] }],
  ['2 x (12, 10)', { setCount: 2, targets: [{ reps: 12 }, { reps: 10 }] }],
])('assigns the roles in %j', (text, expected) => {
  expect(interpretProduct(readFactors(tokenize(text), 0))).toMatchObject(expected);
});

it('returns null for a size', () => {
  expect(interpretProduct(readFactors(tokenize('12 x 40 cm'), 0))).toBeNull();
});
