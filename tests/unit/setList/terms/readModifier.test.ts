import { parseRows } from '../outline';

it.each(['Block 1 x4', 'Circuit 2 x4', 'Superset 3 x4'])('reads four rounds from %j', (heading) => {
  expect(parseRows(`${heading}\n8 squats\n6 dips`)).toEqual(['squats | 4x8 g1', 'dips | 4x6 g1']);
});

it('reads a large second factor after a group word as reps', () => {
  expect(parseRows('Superset 3 x10\nsquats\ndips')).toEqual(['squats | 3x10 g1', 'dips | 3x10 g1']);
});
