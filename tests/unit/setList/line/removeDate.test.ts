import { removeDate } from '@/core/setList/line/removeDate';
import { tokenize } from '@/core/setList/tokens/tokenize';

it.each([
  ['Friday, Mar 13, 2026 at 6:40am', ''],
  ['Lunes 9 de febrero', ''],
  ['Mo, 12.01.2026 - Beine', 'Beine'],
  ['Push - 2026-04-06', 'Push'],
  ['Mon 3/9', ''],
  ['12/10', null],
  ['Squat 3x5 on 2026-04-06', null],
])('leaves of %j the text %j', (text, expected) => {
  expect(removeDate(text, tokenize(text), false)).toBe(expected);
});
