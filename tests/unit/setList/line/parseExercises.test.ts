import { parseOutline, parseRows } from '../outline';

it.each(['Bench 80', 'Leg press 200', 'Deadlift 315'])('flags %j, which has no reps', (line) => {
  expect(parseOutline(`Squat 3x5\n${line}`)).toEqual(['# -', 'Squat | 3x5', '? 2']);
});

it('gives a bare load to the reps on the next line', () => {
  expect(parseRows('Deadlift 315\n5, 5, 5')).toEqual(['Deadlift | 3x5 @315']);
});

it.each([
  ['Crunches 75', 'Crunches | 1x75'],
  ['Push-ups 150', 'Push-ups | 1x150'],
  ['Bench dips 40', 'Bench dips | 1x40'],
  ['120 squats', 'squats | 1x120'],
  ['Plank 120', 'Plank | 1x120s'],
])('keeps the target of %j', (text, expectedRow) => {
  expect(parseRows(text)).toEqual([expectedRow]);
});
