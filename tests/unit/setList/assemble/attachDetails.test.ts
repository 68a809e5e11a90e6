import { parseOutline } from '../outline';

it('attaches sets to their name across a description', () => {
  const text = '1. Squat\n   Sit down between your heels and stand up.\n   - 3 sets of 5';

  expect(parseOutline(text)).toEqual(['# -', 'Squat | 3x5']);
});

it('reads words after a logged set as a comment', () => {
  const text = 'Squat\n100kg x 5 grindy';

  expect(parseOutline(text)).toEqual(['# -', 'Squat | 1x5 @100 kg']);
});

it('does not flag a nested cue', () => {
  const text = '- Squat 3x5\n  - knees out\n- Dips 3x8';

  expect(parseOutline(text)).toEqual(['# -', 'Squat | 3x5', 'Dips | 3x8']);
});

it('applies a load on its own line to all sets below it', () => {
  const text = 'Squat\nWeight: 100 kg\n5\n4';

  expect(parseOutline(text)).toEqual(['# -', 'Squat | 1x5 @100 kg', 'Squat | 1x4 @100 kg']);
});
