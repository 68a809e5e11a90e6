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

it('drops a day from the end of an introduction', () => {
  expect(parseRows('today is leg day squats 4x8')).toEqual(['squats | 4x8']);
});

it('ignores a scheme after an exclamation', () => {
  expect(parseRows('Squat 3x5\nwow! 3x5 again')).toEqual(['Squat | 3x5']);
});

it('keeps an unknown name that ends with an exclamation mark', () => {
  expect(parseRows('Squat 3x5\nZottmans! 3x10')).toEqual(['Squat | 3x5', 'Zottmans | 3x10']);
});

it.each([
  'Hinge at the hips, taking 3 seconds to lower the bar.',
  "Based on your 100 kg bench max, I'd structure it like this:",
])('ignores the explanation %j', (line) => {
  expect(parseRows(`Squat 3x5\n${line}\nLunge 3x8`)).toEqual(['Squat | 3x5', 'Lunge | 3x8']);
});

it('keeps a sentence whose first clause gives the set', () => {
  const text = 'Squat 3x5\nHold a plank for 45 seconds, keeping your hips level throughout.';

  expect(parseRows(text)).toEqual(['Squat | 3x5', 'Hold a plank | 1x45s']);
});

it.each(['Page 14', 'Page 3 of 12', 'Página 2', 'ADVERTISEMENT', 'Anzeige'])(
  'ignores the page boilerplate %j',
  (line) => {
    const text = `Legs\nSquat 3x5\n${line}\nLunge 3x8`;

    expect(parseOutline(text)).toEqual(['# Legs', 'Squat | 3x5', 'Lunge | 3x8']);
  },
);
