import { parseOutline, parseRows } from '../outline';

it('flags a muscle with a count and no list', () => {
  const text = 'Squat 3x5\nAbs x3\nDips 3x8';

  expect(parseOutline(text)).toEqual(['# -', 'Squat | 3x5', 'Dips | 3x8', '? 2']);
});

it('reads a muscle with a count above a list as rounds', () => {
  const text = 'Abs x3\n20 crunches\n30s plank';

  expect(parseRows(text)).toEqual(['crunches | 3x20 g1', 'plank | 3x30s g1']);
});

it('reads the flagged line once sets are added', () => {
  const text = 'Squat 3x5\nAbs x3 3x10';

  expect(parseRows(text)).toEqual(['Squat | 3x5', 'Abs | 3x10']);
});
