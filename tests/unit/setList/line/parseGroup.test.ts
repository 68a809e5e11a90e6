import { parseRows } from '../outline';

it('groups the names below a shared target and a repeat count', () => {
  const rows = parseRows('Do each exercise for 40 seconds. Repeat 3 times.\nSquats\nPlank');

  expect(rows).toEqual(['Squats | 3x40s g1', 'Plank | 3x40s g1']);
});
