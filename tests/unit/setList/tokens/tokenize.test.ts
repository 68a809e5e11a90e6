import { tokenize } from '@/core/setList/tokens/tokenize';

it.each([
  ['62,5 kg', [62.5]],
  ['8,5,5', [8, 5, 5]],
  ['100x8,5', [100, 8, 5]],
  ['60x8,75x6', [60, 8, 75, 6]],
  ['drei Sätze à zehn', [3, 10]],
  ['vier mal zwölf', [4, 12]],
  ['five by five', [5, 5]],
  ['three sets of eight to ten', [3, 8, 10]],
  ['forty-five seconds', [45]],
  ['3 sets of twenty five', [3, 25]],
  ['cuarenta y cinco segundos', [45]],
  ['quaranta secondi', [40]],
  ['3x10 a dos manos', [3, 10]],
  ['One-arm row', []],
])('reads the numbers of %j', (text, expected) => {
  const numbers = tokenize(text).filter((token) => token.kind === 'number');

  expect(numbers.map((token) => token.value)).toEqual(expected);
});

it.each(['Push-Ups', 'push up', 'SOULEVE DE TERRE', 'Kabelrudern', 'wioslowanie'])(
  'reads %j as one exercise word',
  (text) => {
    expect(tokenize(text)).toMatchObject([{ classes: ['exercise'] }]);
  },
);

it('separates a multiplication sign from the words beside it', () => {
  expect(tokenize('60kgx3xMax').map((token) => token.key)).toEqual([
    '60',
    'kg',
    'x',
    '3',
    'x',
    'max',
  ]);
});
