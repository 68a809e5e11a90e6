import { parseOutline, parseRows } from '../outline';

it('ignores the name and address below a closing sentence', () => {
  const outline = parseOutline('Squat 3x5\nDips 3x8\nKind regards,\nSam\nMill Lane 14');

  expect(outline).toEqual(['# -', 'Squat | 3x5', 'Dips | 3x8']);
});

it.each(['Zottmans 3x10', 'Burpees 20', '20 froggers'])('keeps %j below a sentence', (line) => {
  expect(parseRows(`Squat 3x5\nKeep it slow\n${line}`)).toHaveLength(2);
});
