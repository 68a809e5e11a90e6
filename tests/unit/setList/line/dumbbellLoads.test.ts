import { parseEntries, parseRows } from '../outline';

it.each([
  'Curls 25s 3x10',
  "Curls 25's 3x10",
  'Curls (25s) 3x10',
  'Curls - 25s - 3 sets of 10',
  'Curls w/ 25s 3x10',
  'Curls 3x10 @ 25s',
  'Curls 3x10 with the 25s',
  'Curls 25s 10,10,10',
  'Curls\n25s 10,10,10',
  'Curls 25s x 10 x 3',
  'Curls\n25s x 10\n25s x 10\n25s x 10',
  'Exercise,Sets,Reps,Weight\nCurls,3,10,25s',
])('reads the plural in %j as the load', (text) => {
  expect(parseRows(text)).toEqual(['Curls | 3x10 @25']);
});

it('keeps the fraction of a plural load', () => {
  expect(parseRows('Curls 22.5s 3x10')).toEqual(['Curls | 3x10 @22.5']);
});

it('warns when a plural load could also be timed sets', () => {
  expect(parseEntries('DB bench 60s x 10')[0].warnings).toEqual([{ code: 'repsByLoadAssumed' }]);
});

it.each([
  ['Curls 3x10 60s', 'Curls | 3x10 r60'],
  ['Curls 3x10 with 60s rest', 'Curls | 3x10 r60'],
  ['Burpees 30s x 8', 'Burpees | 8x30s'],
  ['Burpees 3 sets @ 30s', 'Burpees | 3x30s'],
  ['DB thrusters 40s x 4', 'DB thrusters | 4x40s'],
  ['DB farmer carry 40s x 6', 'DB farmer carry | 6x40s'],
  ['DB hold 30s x 5', 'DB hold | 5x30s'],
])('keeps the seconds of %j', (text, expectedRow) => {
  expect(parseRows(text)).toEqual([expectedRow]);
});

it('reads all bare seconds as rests when one is a usual long rest', () => {
  expect(parseRows('Bench 4x8 90s\nCurls 3x10 40s')).toEqual([
    'Bench | 4x8 r90',
    'Curls | 3x10 r40',
  ]);
});

it.each(['Pause squat 3s', "Curls 21's", 'Plank 30s'])('keeps the name %j', (name) => {
  expect(parseRows(`${name} 3x7`)).toEqual([`${name} | 3x7`]);
});

it.each(['Squat 3x5 @ 90s', 'Squat 3x5 with 90s'])('flags the usual rest in %j', (text) => {
  expect(parseEntries(text)[0].warnings).toEqual([{ code: 'unusedNumber', text: '90s' }]);
});
