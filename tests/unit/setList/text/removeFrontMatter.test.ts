import { parseOutline, parseRows } from '../outline';

it('ignores front matter', () => {
  const text = '---\ntitle: Notes\nweight: 20\ndate: 09:14\n---\nSquat 3x5';

  expect(parseOutline(text)).toEqual(['# -', 'Squat | 3x5']);
});

it('keeps sets between horizontal rules', () => {
  const text = '---\nSquat: 3x5\n---';

  expect(parseRows(text)).toEqual(['Squat | 3x5']);
});
