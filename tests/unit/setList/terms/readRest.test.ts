import { parseRows } from '../outline';

it('takes no time from the sentence after a rest', () => {
  const text = 'Squat 3x5\n90s rest between sets. Warm up 5 min first';

  expect(parseRows(text)).toEqual(['Squat | 3x5 r90']);
});

it('reads past the period of an abbreviated rest word', () => {
  expect(parseRows('Squat 3x5 rec. completo 3 min')).toEqual(['Squat | 3x5 r180']);
});
