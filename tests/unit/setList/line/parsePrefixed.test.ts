import { parseOutline } from '../outline';

it('reads a day before its exercises', () => {
  const text = 'Mon - Squat 3x5, Dips 3x8';

  expect(parseOutline(text)).toEqual(['# Mon', 'Squat | 3x5', 'Dips | 3x8']);
});

it('drops a tag before one exercise', () => {
  const text = 'Chest: Bench press 3x5';

  expect(parseOutline(text)).toEqual(['# -', 'Bench press | 3x5']);
});

it('takes the prefix of a description as the name', () => {
  const text = 'Warm-up: 5 min bike\nSquat 3x5';

  expect(parseOutline(text)).toEqual(['# -', 'Warm-up | 1x300s', 'Squat | 3x5']);
});

it('ignores a figure about the workout', () => {
  const text = 'Squat 3x5\nBodyweight: 80 kg';

  expect(parseOutline(text)).toEqual(['# -', 'Squat | 3x5']);
});

it.each([
  ['Monday Squat 3x5', 'Monday'],
  ['Day 1, Squat 3x5', 'Day 1'],
  ['Leg day. Squat 3x5', 'Leg day'],
])('reads the day of %j without a colon', (text, expectedName) => {
  expect(parseOutline(text)).toEqual([`# ${expectedName}`, 'Squat | 3x5']);
});

it('keeps an exercise in a Markdown day heading as its name', () => {
  const text = '## Monday Squat 5x5\n- Squat 5x5';

  expect(parseOutline(text)).toEqual(['# Monday Squat 5x5', 'Squat | 5x5']);
});
