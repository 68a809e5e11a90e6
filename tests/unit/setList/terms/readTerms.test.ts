import { readTerms } from '@/core/setList/terms/readTerms';

it.each([
  ['Plank 45s rest 30s', 'word scheme rest'],
  ['3x10/side @ 8', 'scheme perSide remark'],
  ['Set 2: 60 kg x 8', 'filler symbol scheme'],
  ['60s rest 2 RIR', 'rest remark'],
  ['2s pause', 'remark'],
  ['Day 2 4 rounds', 'word rounds'],
  ['x3', 'multiplier'],
  ['12/10/8', 'number'],
])('splits %j into terms', (text, expectedKinds) => {
  expect(
    readTerms(text)
      .map((term) => term.kind)
      .join(' '),
  ).toBe(expectedKinds);
});
