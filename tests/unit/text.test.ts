import { truncateText } from '@/core/text';

it.each([
  ['keeps text within the limit', 'Leg day', 'Leg day'],
  ['cuts text at the limit', 'Hamstrings', 'Hamstrin'],
  ['does not split an emoji', 'Leg day💪', 'Leg day'],
  ['removes a space at the cut', 'Leg day two', 'Leg day'],
])('truncateText %s', (_description, text, expected) => {
  expect(truncateText(text, 8)).toBe(expected);
});
