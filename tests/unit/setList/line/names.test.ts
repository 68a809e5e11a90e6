import { parseRows } from '../outline';

it.each([
  '1 1/2 rep goblet squat',
  'Wyciskanie sztangi na ławce poziomej lub wyciskanie hantli na ławce skośnej głową w dół',
])('keeps the whole name %j', (name) => {
  expect(parseRows(`${name} 3x8`)).toEqual([`${name} | 3x8`]);
});

it('drops the words that lead up to a top set', () => {
  expect(parseRows('Deadlift worked up to 315x3')).toEqual(['Deadlift | 1x3 @315']);
});

it('groups the names below a shared target and a repeat count', () => {
  const rows = parseRows('Do each exercise for 40 seconds. Repeat 3 times.\nSquats\nPlank');

  expect(rows).toEqual(['Squats | 3x40s g1', 'Plank | 3x40s g1']);
});
