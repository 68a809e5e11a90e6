import { parseRows } from '../outline';

it('splits exercises at punctuation', () => {
  const text = 'Squat 3x5; Zottmans 2x12';

  expect(parseRows(text)).toEqual(['Squat | 3x5', 'Zottmans | 2x12']);
});

it('splits exercises without punctuation', () => {
  const text = 'squat 3x5 bench 3x8';

  expect(parseRows(text)).toEqual(['squat | 3x5', 'bench | 3x8']);
});

it('keeps back-off sets with their exercise', () => {
  const text = 'Squat 1x3, back-off 2x8';

  expect(parseRows(text)).toEqual(['Squat | 1x3', 'Squat | 2x8']);
});

it('keeps a name with a conjunction whole', () => {
  const text = 'Clean and jerk 5x2';

  expect(parseRows(text)).toEqual(['Clean and jerk | 5x2']);
});

it('gives each member of a superset its own reps', () => {
  const text = 'Curl + Dips 3x10+15';

  expect(parseRows(text)).toEqual(['Curl | 3x10 g1', 'Dips | 3x15 g1']);
});

it('splits at a slash beside a scheme', () => {
  const text = 'Deadlift 1x5/Barbell row 4x5';

  expect(parseRows(text)).toEqual(['Deadlift | 1x5', 'Barbell row | 4x5']);
});

it('splits before each scheme when names come last', () => {
  const text = '3x5 squat 3x8 bench';

  expect(parseRows(text)).toEqual(['squat | 3x5', 'bench | 3x8']);
});

it.each([
  ['Rows 3x12 each arm. Plank, 3x30s. Curls, 3x10.', ['Rows', 'Plank', 'Curls']],
  ['Rows 3x12. Plank 3x30s. It should be quick.', ['Rows', 'Plank']],
])('ends a sentence at the period after a unit in %j', (text, expectedLabels) => {
  expect(parseRows(text).map((row) => row.split(' | ')[0])).toEqual(expectedLabels);
});
