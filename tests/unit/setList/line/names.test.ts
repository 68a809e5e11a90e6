import { parseDayNames, parseRows } from '../outline';

it.each([
  '1 1/2 rep goblet squat',
  'Wyciskanie sztangi na ławce poziomej lub wyciskanie hantli na ławce skośnej głową w dół',
])('keeps the whole name %j', (name) => {
  expect(parseRows(`${name} 3x8`)).toEqual([`${name} | 3x8`]);
});

it('drops the words that lead up to a top set', () => {
  expect(parseRows('Deadlift worked up to 315x3')).toEqual(['Deadlift | 1x3 @315']);
});

it('names a day after the words in brackets beside its date', () => {
  expect(parseDayNames('2026-04-02 (legs)\nSquat 3x5')).toEqual(['legs']);
});

it('drops a one-letter conjunction between exercises', () => {
  expect(parseRows('remo 3x12 y plancha 3x40s')).toEqual(['remo | 3x12', 'plancha | 3x40s']);
});

it('keeps the letter that starts a name after a comma', () => {
  expect(parseRows('row 3x12, y raise 3x10')).toEqual(['row | 3x12', 'y raise | 3x10']);
});

it.each(['curl barra z', 'elevaciones en y'])('keeps the letter that ends %j', (name) => {
  expect(parseRows(`${name} 3x10`)).toEqual([`${name} | 3x10`]);
});

it('drops a one-letter connector before a load', () => {
  expect(parseRows('przysiad z 20 kg 3x10')).toEqual(['przysiad | 3x10 @20 kg']);
});

it('drops the article after a lead-in', () => {
  expect(parseRows('Rows 3x12, then a plank 3x30s')).toEqual(['Rows | 3x12', 'plank | 3x30s']);
});

it('reads a set type in the plural as further sets', () => {
  expect(parseRows('Bench 225x3, backoffs 3x6')).toEqual(['Bench | 1x3 @225', 'Bench | 3x6']);
});
