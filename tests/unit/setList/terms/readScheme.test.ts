import { parseRows } from '../outline';

it('reads reps and a load after the label of a numbered set', () => {
  const rows = parseRows('Rudern\n1. Satz: 12 Wdh. 20 kg\n2. Satz: 10 Wdh. 22,5 kg');

  expect(rows).toEqual(['Rudern | 1x12 @20 kg', 'Rudern | 1x10 @22.5 kg']);
});

it('reads a starting weight as the load', () => {
  expect(parseRows('Squat 3x5\n- Starting weight: 95 lbs')).toEqual(['Squat | 3x5 @95 lb']);
});
