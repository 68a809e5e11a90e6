import { parseOutline, parseRows } from '../outline';

it('ignores the counts of a summary', () => {
  const text = '## Push\nBench 3x8\n## Weekly summary\n- Chest: 12\n- Back: 10';

  expect(parseRows(text)).toEqual(['Bench | 3x8']);
});

it('keeps the exercises under a neutral heading', () => {
  const text = '## Push\nBench 3x8\n## Garage\n- Zottmans 10 reps';

  expect(parseRows(text)).toEqual(['Bench | 3x8', 'Zottmans | 1x10']);
});

it('does not name a day after a section of text', () => {
  const text = '## Background\n\nTake it slow.\n\n## Squat\n3x5';

  expect(parseOutline(text)).toEqual(['# -', 'Squat | 3x5']);
});

it('does not flag a title before the first day', () => {
  const text = 'Squat challenge\n\nMonday\nSquat 3x5';

  expect(parseOutline(text)).toEqual(['# Monday', 'Squat | 3x5']);
});

it('flags a listed exercise under a neutral heading', () => {
  const text = 'Bench 3x8\n\nAt home:\n- Push-ups';

  expect(parseOutline(text)).toEqual(['# -', 'Bench | 3x8', '? 4']);
});
