import { parseOutline, parseRows } from '../outline';

it('continues a day through its empty cells', () => {
  const text = 'Day,Exercise,Sets,Reps\nPush,Dips,3,8\n,Fly,2,15';

  expect(parseOutline(text)).toEqual(['# Push', 'Dips | 3x8', 'Fly | 2x15']);
});

it('compares days without letter case', () => {
  const text = 'Day,Exercise,Sets,Reps\nPush,Dips,3,8\nPUSH,Fly,2,15';

  expect(parseOutline(text)).toEqual(['# Push', 'Dips | 3x8', 'Fly | 2x15']);
});

it('reads a Set column that counts up as one row per set', () => {
  const text = 'Exercise,Set,Reps\nSquat,1,5\nSquat,2,5';

  expect(parseOutline(text)).toEqual(['# -', 'Squat | 2x5']);
});

it('reads one column per set', () => {
  const text = 'Exercise,Set 1,Set 2\nDips,12,10';

  expect(parseOutline(text)).toEqual(['# -', 'Dips | 1x12', 'Dips | 1x10']);
});

it('applies a row of units', () => {
  const text = 'Exercise,Sets,Reps,Weight,Rest\n,,,lb,min\nSquat,3,5,225,6';

  expect(parseOutline(text)).toEqual(['# -', 'Squat | 3x5 @225 lb r360']);
});

it('reads a quoted cell across lines', () => {
  const text = 'Exercise,Notes,Sets,Reps\nSquat,"brace\nhard",3,5';

  expect(parseOutline(text)).toEqual(['# -', 'Squat | 3x5']);
});

it('skips a row of totals', () => {
  const text = 'Exercise,Sets,Reps\nSquat,3,5\nTotal,3,15';

  expect(parseOutline(text)).toEqual(['# -', 'Squat | 3x5']);
});

it('flags a row without sets', () => {
  const text = 'Exercise,Sets,Reps,Rest\nSquat,3,5,\nDips,,,60';

  expect(parseOutline(text)).toEqual(['# -', 'Squat | 3x5', '? 3']);
});

it('reads a pair of dumbbells in a load cell', () => {
  const text = 'Exercise,Sets,Reps,Weight\nLunge,3,10,2x20';

  expect(parseRows(text)).toEqual(['Lunge | 3x10 @20']);
});

it('reads a percentage column as the load', () => {
  const text = 'Exercise,Sets,Reps,%\nSquat,3,5,80';

  expect(parseRows(text)).toEqual(['Squat | 3x5 @80%']);
});

it('reads a table of fields below a name', () => {
  const text = '### Bench press\n| Metric | Value |\n|-|-|\n| Sets | 3 |\n| Reps | 10 |';

  expect(parseRows(text)).toEqual(['Bench press | 3x10']);
});
