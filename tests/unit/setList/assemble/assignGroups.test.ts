import { parseRows } from '../outline';

it('makes no group of one tagged exercise', () => {
  const text = 'A1 Squat 3x5\nB1 Dips 3x8';

  expect(parseRows(text)).toEqual(['Squat | 3x5', 'Dips | 3x8']);
});

it('reads a plus sign on every line as a bullet', () => {
  const text = '+ Squat 3x5\n+ Dips 3x8';

  expect(parseRows(text)).toEqual(['Squat | 3x5', 'Dips | 3x8']);
});

it('ends a group where the indentation ends', () => {
  const text = 'Superset:\n  Curl 3x10\n  Dips 3x8\nSquat 3x5';

  expect(parseRows(text)).toEqual(['Curl | 3x10 g1', 'Dips | 3x8 g1', 'Squat | 3x5']);
});

it('links an exercise to the one that it names', () => {
  const text = 'Curls 3x10\nDips 3x8 (superset with curls)\nSquat 3x5';

  expect(parseRows(text)).toEqual(['Curls | 3x10 g1', 'Dips | 3x8 g1', 'Squat | 3x5']);
});

it('applies a round count below a list', () => {
  const text = '10 squats\n8 dips\nx3';

  expect(parseRows(text)).toEqual(['squats | 3x10 g1', 'dips | 3x8 g1']);
});

it('ends a group at the rest after its members', () => {
  const text = 'Superset\nCurl 3x10\nDip 3x10\nRest 60s\nSquat 3x5';

  expect(parseRows(text)).toEqual(['Curl | 3x10 g1', 'Dip | 3x10 r60 g1', 'Squat | 3x5']);
});

it('ends a group at a section prefix', () => {
  const text = '3 rounds:\nCurl x10\nDip x10\nFinisher: 50 push-ups';

  expect(parseRows(text)).toEqual(['Curl | 3x10 g1', 'Dip | 3x10 g1', 'push-ups | 1x50']);
});
