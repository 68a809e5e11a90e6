import { parseDayNames, parseEntries, parseOutline, parseRows } from '../outline';

it.each([
  ['tabs', 'Push\tPull\nBench 3x8\tRow 4x6'],
  ['pipes', 'Push | Pull\nBench 3x8 | Row 4x6'],
  ['Markdown', '| **Push** | **Pull** |\n|---|---|\n| Bench 3x8 | Row 4x6 |'],
  ['commas', 'Push,Pull\nBench 3x8,Row 4x6'],
  ['aligned spaces', 'Push       Pull\nBench 3x8  Row 4x6'],
  ['row numbers', '\tPush\tPull\n1\tBench 3x8\tRow 4x6'],
  ['merged header cells', 'Push;;Pull;\nBench;3x8;Row;4x6'],
  ['fields beside each day', 'Push;Sets;Reps;Pull;Sets;Reps\nBench;3;8;Row;4;6'],
  ['a header below each day', 'Push;;;Pull;;\nName;Reps;Sets;Name;Reps;Sets\nBench;8;3;Row;6;4'],
  ['sets below each name', 'Push;Pull\nBench;Row\n3x8;4x6'],
  ['empty outer cells', 'Push | Pull\n| Row 4x6\nBench 3x8'],
  ['an empty line', 'Push;Pull\n;Row 4x6\n\nBench 3x8;'],
  ['a shared name column', 'Exercise;Push;Pull\nBench;3x8;-\nRow;;4x6'],
])('splits day columns with %s', (_, text) => {
  expect(parseOutline(text)).toEqual(['# Push', 'Bench | 3x8', '# Pull', 'Row | 4x6']);
});

it('starts further days at a second header', () => {
  const rows = 'Bench 3x8;Row 4x6\nDips 3x8;Curl 3x12';

  expect(parseDayNames(`Mon;Tue\n${rows}\nThu;Fri\n${rows}`)).toEqual(['Mon', 'Tue', 'Thu', 'Fri']);
});

it('gives each entry the line of its row', () => {
  const entries = parseEntries('My plan\nMon;Fri\nBench 3x8;Row 4x6\nDips 3x8;');

  expect(entries.map(({ lineNumber }) => lineNumber)).toEqual([3, 4, 3]);
});

it('flags the row of a cell without sets', () => {
  expect(parseOutline('Mon;Fri\nBench 3x8;Row 4x6\nDips;Curl 3x12')).toContain('? 3');
});

it('applies a rest below the table to every day', () => {
  const rows = parseRows('Mon;Fri\nBench 3x8;Row 4x6\n\nRest 90s between sets');

  expect(rows).toEqual(['Bench | 3x8 r90', 'Row | 4x6 r90']);
});

it('keeps one day under a title of two cells', () => {
  expect(parseDayNames('Monday\tPush\nBench\t3x8\nDips\t3x10')).toEqual(['Monday Push']);
});
