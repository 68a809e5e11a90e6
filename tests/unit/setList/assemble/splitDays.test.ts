import { parseDayNames } from '../outline';

it('prefers a day heading to a program title', () => {
  const text = 'Winter plan\nWeek 1\nPush\nDips 3x8';

  expect(parseDayNames(text)).toEqual(['Push']);
});

it('reads muscles as days', () => {
  const text = 'Chest\nDips 3x8\nBack\nPull-ups 3x8';

  expect(parseDayNames(text)).toEqual(['Chest', 'Back']);
});

it('reads muscles under a day as sections', () => {
  const text = 'Monday\nChest\nDips 3x8\nBack\nPull-ups 3x8';

  expect(parseDayNames(text)).toEqual(['Monday']);
});

it('names no day after a section', () => {
  const text = 'Warm-up\nAir squats 2x10\nWorkout\nSquat 3x5';

  expect(parseDayNames(text)).toEqual([null]);
});

it('starts a day at each date', () => {
  const text = '2026-04-06\nSquat 3x5\n2026-04-08 Push\nDips 3x8';

  expect(parseDayNames(text)).toEqual([null, 'Push']);
});

it('drops a rest day', () => {
  const text = 'Push\nDips 3x8\nRest day\nPull\nPull-ups 3x8';

  expect(parseDayNames(text)).toEqual(['Push', 'Pull']);
});

it('names no day after a sentence about the program', () => {
  const text = 'Update for week 6. Bodyweight 198.\n\nSquat 3x5';

  expect(parseDayNames(text)).toEqual([null]);
});
