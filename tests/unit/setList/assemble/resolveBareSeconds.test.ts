import { parseEntries, parseRows } from '../outline';

it.each([
  'Glute bridge 10s 3x10',
  'Glute bridge (10s) 3x10',
  'Glute bridge 3x10 @ 10s',
  'Glute bridge\n10s 3x10',
])('flags the possible hold in %j instead of reading a load', (text) => {
  const [entry] = parseEntries(text);

  expect(entry.load).toBeUndefined();
  expect(entry).toMatchObject({ note: '10s', warnings: [{ code: 'unusedNumber', text: '10s' }] });
});

it.each([
  ['Front raises 10s 3x10', '10'],
  ['Lunges 35s 3x10', '35'],
  ['Lunges 3x10 with the 30s', '30'],
])('keeps the plural load of %j', (text, expectedLoad) => {
  expect(parseEntries(text)).toMatchObject([{ load: expectedLoad, warnings: [] }]);
});

it.each(['laterals 3x15 (20s)', 'laterals 3x15 20s', 'laterals\n3x15 (20s)'])(
  'reads the plural after the sets in %j as dumbbells',
  (text) => {
    expect(parseRows(text)).toEqual(['laterals | 3x15 @20']);
  },
);

it.each([
  ['a usual value', 'laterals 3x15 (45s)', 45],
  ['a spelled unit', 'laterals 3x15 (20 sec)', 20],
  ['a load of its own', 'laterals 3x15 8 kg (20s)', 20],
  ['the same notation for another exercise', 'laterals 3x15 (40s)\nSquat 3x5 (90s)', 40],
])('keeps the rest of a dumbbell lift with %s', (_, text, expectedRestSec) => {
  expect(parseEntries(text)[0].restSec).toBe(expectedRestSec);
});

it('flags the height of a box instead of reading a rest', () => {
  const [entry] = parseEntries('Box jumps 4x5 (24")');

  expect(entry.restSec).toBeUndefined();
  expect(entry).toMatchObject({ note: '24"', warnings: [{ code: 'unusedNumber', text: '24"' }] });
});

it('keeps a rest that is too large for the height of a box', () => {
  expect(parseRows('Step up 3x10 60"')).toEqual(['Step up | 3x10 r60']);
});

it('flags a plural after the sets that is as likely a rest as dumbbells', () => {
  const [{ load, restSec, warnings }] = parseEntries('Curls 3x10 (40s)');

  expect({ load, restSec, warnings }).toEqual({
    warnings: [{ code: 'unusedNumber', text: '40s' }],
  });
});

it('flags a shared hold once for each member of a superset', () => {
  const entries = parseEntries('Glute bridge + dead bug 10s 3x10');

  expect(entries.map(({ warnings }) => warnings.length)).toEqual([1, 1]);
});
