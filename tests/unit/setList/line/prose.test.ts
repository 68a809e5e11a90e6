import { parseOutline, parseRows } from '../outline';

it('drops the introduction of an exercise', () => {
  const text = 'ok so today do front squats 4x6';

  expect(parseRows(text)).toEqual(['front squats | 4x6']);
});

it('ignores a scheme in advice', () => {
  const text = "Squat 3x5\nIf you can't do pull-ups, do 3x10 pulldowns";

  expect(parseRows(text)).toEqual(['Squat | 3x5']);
});

it('keeps a name with one prose word', () => {
  const text = 'Dead stop row 3x8';

  expect(parseRows(text)).toEqual(['Dead stop row | 3x8']);
});

it('ignores a scheme in running text', () => {
  const text =
    'Squat 3x5\n\nSo after 4 sets of 5 I might try one more rep before I touch the plates again.';

  expect(parseRows(text)).toEqual(['Squat | 3x5']);
});

it('reads no sets from a frequency', () => {
  const text = 'Full body 3x/week\nSquat 3x5';

  expect(parseOutline(text)).toEqual(['# Full body 3x/week', 'Squat | 3x5']);
});

it.each(["I'm doing", "today we're doing"])('drops all of the introduction %j', (introduction) => {
  expect(parseRows(`${introduction} squats 4x8`)).toEqual(['squats | 4x8']);
});

it('keeps the first exercise of an introduced list of counts', () => {
  const text = 'Today we have 20 push ups and 30 squats';

  expect(parseRows(text)).toEqual(['push ups | 1x20', 'squats | 1x30']);
});

it.each([
  'My lifts are bench 205, squat 275',
  'My bench is 205 and my squat is 275',
  'Meine Werte sind Bankdrücken 100, Kniebeugen 140',
])('ignores the weights that %j states', (sentence) => {
  expect(parseOutline(`${sentence}\nDips 3x8`)).toEqual(['# -', 'Dips | 3x8']);
});
