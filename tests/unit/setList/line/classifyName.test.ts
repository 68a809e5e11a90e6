import { classifyName } from '@/core/setList/line/classifyName';
import { readTerms } from '@/core/setList/terms/readTerms';

it.each([
  ['Week 1, Day 2', 'numberedDay'],
  ['Lower - squat focus', 'focusDay'],
  ['Chest & triceps', 'muscle'],
  ['Evening workout', 'session'],
  ['Core', 'topic'],
  ['Monday warm-up', 'section'],
  ['Winter plan', 'program'],
  ['Tips', 'advice'],
  ['Push press', 'exercise'],
  ['see you there', 'sentence'],
  ['Sun salutation', 'unknown'],
])('classifies %j as %s', (text, expectedKind) => {
  expect(classifyName(readTerms(text))).toBe(expectedKind);
});
