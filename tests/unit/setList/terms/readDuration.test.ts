import { readDuration } from '@/core/setList/terms/readDuration';
import { tokenize } from '@/core/setList/tokens/tokenize';

it.each([
  ['45"', 45],
  ['30-second', 30],
  ['1:30', 90],
  ['0:01:15', 75],
  ['2m10s', 130],
  ["1'30", 90],
  ['1 min 30', 90],
  ['1,30 min', 90],
  ['1.5 minutes', 90],
  ['1 minuto y medio', 90],
  ['2 min 10 reps', 120],
])('reads %j as %i seconds', (text, expectedSec) => {
  expect(readDuration(tokenize(text), 0).value).toBe(expectedSec);
});
