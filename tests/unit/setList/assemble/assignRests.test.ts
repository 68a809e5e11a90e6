import { parseEntries, parseRows } from '../outline';

it('applies the only rest on the last line to all', () => {
  const text = 'Squat 3x5\nDips 3x8\nRest 90s';

  expect(parseRows(text)).toEqual(['Squat | 3x5 r90', 'Dips | 3x8 r90']);
});

it('keeps the last rest local beside another rest', () => {
  const text = 'Squat 3x5 rest 3 min\nCurl 3x10\nDips 3x8\nRest 90s';

  expect(parseRows(text)).toEqual(['Squat | 3x5 r180', 'Curl | 3x10', 'Dips | 3x8 r90']);
});

it('keeps a nested rest between sets local', () => {
  const text = 'Squat 3x5\n  - Rest 3 min between sets\nDips 3x8';

  expect(parseRows(text)).toEqual(['Squat | 3x5 r180', 'Dips | 3x8']);
});

it('keeps repeated rests between sets local', () => {
  const text = 'Squat 3x5\nRest 3 min between sets\nDips 3x8\nRest 60s between sets';

  expect(parseRows(text)).toEqual(['Squat | 3x5 r180', 'Dips | 3x8 r60']);
});

it('prefers the rest of a section to a global one', () => {
  const text = 'Rest 2 min\nSquat 3x5\nAccessories (rest 60s)\nCurl 3x10';

  expect(parseRows(text)).toEqual(['Squat | 3x5 r120', 'Curl | 3x10 r60']);
});

it('gives a global rest to the last member of a group', () => {
  const text = 'A1 Curl 3x10\nA2 Dips 3x8\nRest 60s between sets';

  expect(parseRows(text)).toEqual(['Curl | 3x10 g1', 'Dips | 3x8 r60 g1']);
});

it('gives a rest below a group heading to the round', () => {
  const text = 'Superset\nRest 60s\nCurl 3x10\nDip 3x10\n\nSquat 3x5';

  expect(parseRows(text)).toEqual(['Curl | 3x10 g1', 'Dip | 3x10 r60 g1', 'Squat | 3x5']);
});

it('gives the rest after each round to the last member in Polish', () => {
  const text = '3 obwody:\npompki x 10\nbrzuszki x 20\n\nPo każdym obwodzie 2 minuty przerwy.';

  expect(parseEntries(text).map((entry) => entry.restSec)).toEqual([undefined, 120]);
});
