import { addSchemeToLines } from '@/core/setList/addSchemeToLines';

import { parseRows } from './outline';

const SCHEME = { setCount: 3, reps: 10 };

it('changes only the given lines and keeps the line breaks', () => {
  expect(addSchemeToLines('Pull\r\nFace pulls\r\nShrugs', [2], SCHEME)).toBe(
    'Pull\r\nFace pulls 3x10\r\nShrugs',
  );
});

it('turns a list of names into exercises', () => {
  const text = addSchemeToLines(
    '1. **Back squat**\n2. Leg curl (if free).\n3. Calves',
    [1, 2, 3],
    SCHEME,
  );

  expect(parseRows(text)).toEqual(['Back squat | 3x10', 'Leg curl | 3x10', 'Calves | 3x10']);
});

it.each([
  ['| Exercise | Sets | Reps |', '| Dips | - | - |', '| Dips | 3 | 10 |'],
  ['Exercise,Sets,Reps,Notes', '"Row, seated",,,slow', '"Row, seated",3,10,slow'],
  ['Exercise\tSets x Reps\tRest', 'Dips\t\t60', 'Dips\t3x10\t60'],
])('writes into the columns of %s', (header, row, expectedRow) => {
  expect(addSchemeToLines(`${header}\n${row}`, [2], SCHEME)).toBe(`${header}\n${expectedRow}`);
});

it('writes into the day column that has no sets', () => {
  const table = 'Mon;Wed;Fri\nBench 3x8;Rest;Row 4x6';

  expect(addSchemeToLines(`${table}\nDips;Rest;Curl 3x12`, [3], SCHEME)).toBe(
    `${table}\nDips 3x10;Rest;Curl 3x12`,
  );
});
