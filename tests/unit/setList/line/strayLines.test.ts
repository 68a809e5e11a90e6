import { parseDayNames, parseOutline, parseRows } from '../outline';

it.each([
  'Ci vediamo alle 19:00',
  'Studio 555-123-4567',
  'Tel. +48 600 12 34 56',
  'Tel 01 555 0142',
  'takes like 40 min',
  'dauert ca. 45 min',
])('reads no sets from %j', (line) => {
  expect(parseRows(`Squat 3x5\n${line}\nDips 3x8`)).toEqual(['Squat | 3x5', 'Dips | 3x8']);
});

it('flags an exercise whose only number is inside a remark', () => {
  expect(parseOutline('Dips 3x8\nFront squat - only 2 fingers on the bar')).toContain('? 2');
});

it('names no day after the remark that ends a log entry', () => {
  const text = '2026-03-02\nSquat 3x5\nWeak day\n\n2026-03-04\nDips 3x8';

  expect(parseDayNames(text)).toEqual([null, null]);
});

it.each([
  'Cześć, proszę o ocenę. Wiek 27, waga 81 kg, staż 1,5 roku.',
  'Alter 31, Gewicht 78 kg',
  'Age 27, weight 81 kg',
  '27M, 5\'10", 172 lbs',
  'Current maxes are 205 bench / 275 squat / 335 deadlift.',
  'Right now I squat 155, bench 95 and deadlift 205.',
  'I can do 20 push ups, 5 pull ups and 30 squats',
])('reads no sets from the introduction %j', (line) => {
  expect(parseRows(`${line}\n\nSquat 3x5`)).toEqual(['Squat | 3x5']);
});
