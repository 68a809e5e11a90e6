import { parseSetList } from '@/core/setList/parseSetList';

import { parseRows } from '../outline';

const TABLE = 'Exercise\nSets\nReps\nRest\nBench press\n4\n8-10\n90s\nDips\n3\nAMRAP\n60s';

it('reads a table with one cell per line', () => {
  expect(parseRows(TABLE)).toEqual(['Bench press | 4x8-10 r90', 'Dips | 3x+ r60']);
});

it('lists no cell as ignored', () => {
  expect(parseSetList(TABLE).ignoredLineNumbers).toEqual([]);
});

it('reads the lines after the table as text', () => {
  expect(parseRows(`${TABLE}\nCurl 3x12\n20 burpees`).slice(2)).toEqual([
    'Curl | 3x12',
    'burpees | 1x20',
  ]);
});
