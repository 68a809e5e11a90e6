import { parseDirective } from '@/core/setList/line/parseDirective';
import { readTerms } from '@/core/setList/terms/readTerms';

it.each([
  ['Superset A', 'group'],
  ['Core (3 rounds)', 'group'],
  ['Repeat 3 times', 'group'],
  ['superset with', 'link'],
  ['Take a 90 second break between sets', 'rest'],
  ['12 min AMRAP', 'interval'],
  ['Calves 3 sets', null],
  ['3x10, rest 60s', null],
])('reads %j as %s', (text, expectedKind) => {
  expect(parseDirective(readTerms(text))?.kind ?? null).toBe(expectedKind);
});
