import { parseOutline } from '../outline';

it('flags an unknown name between exercises', () => {
  const text = 'Squat 3x5\nZottmans\nDips 3x8';

  expect(parseOutline(text)).toEqual(['# -', 'Squat | 3x5', 'Dips | 3x8', '? 2']);
});

it('does not flag a signature', () => {
  const text = 'Squat 3x5\nPriya';

  expect(parseOutline(text)).toEqual(['# -', 'Squat | 3x5']);
});

it('reads a timed section above its exercises as a heading', () => {
  const text = 'Warm-up (5 min)\n- Air squats 2x10';

  expect(parseOutline(text)).toEqual(['# -', 'Air squats | 2x10']);
});

it('reads a timed section without exercises as a set', () => {
  const text = 'Squat 3x5\nCool-down (5 min)';

  expect(parseOutline(text)).toEqual(['# -', 'Squat | 3x5', 'Cool-down | 1x300s']);
});

it('reads a title with a scheme as a title', () => {
  const text = 'StrongLifts 5x5\n\nSquat 5x5';

  expect(parseOutline(text)).toEqual(['# StrongLifts 5x5', 'Squat | 5x5']);
});

it('gives a scheme for all to the names above it', () => {
  const text = 'Squat\nDips\nall 3x10';

  expect(parseOutline(text)).toEqual(['# -', 'Squat | 3x10', 'Dips | 3x10']);
});

it('ignores schemes under a heading of tips', () => {
  const text = 'Squat 3x5\n## Progression\n- Squat 5x3';

  expect(parseOutline(text)).toEqual(['# -', 'Squat | 3x5']);
});
