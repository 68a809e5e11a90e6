import { parsePlainExercise } from '@/core/setList/line/parsePlainExercise';
import { parseUnprefixed } from '@/core/setList/line/parseUnprefixed';
import { readTerms } from '@/core/setList/terms/readTerms';

it.each([
  'Bench press: 4x8 @ 80 kg, rest 90s',
  'Suitcase carry - 3x40s',
  'T-bar row 2x5, 1x5+ (RPE 9)',
])('reads %j as the general rules do', (text) => {
  expect(parseUnprefixed(readTerms(text))).toMatchObject([parsePlainExercise(readTerms(text))]);
});

it.each(['Leg day 3x10', 'Curl 3x10, dips 3x8', 'Squat 3x5 +'])(
  'leaves %j to the general rules',
  (text) => {
    expect(parsePlainExercise(readTerms(text))).toBeNull();
  },
);
