import Papa from 'papaparse';

import type { Table } from './findTables';
import type { DayTable } from './readDayColumns';
import { OUTER_PIPE, splitRawCells } from './splitCells';
import { hasWord } from '../tokens/tokenize';

/** Writes a scheme into the sets and reps cells of `row`, or after each name that has neither. */
export function addSchemeToRow(
  row: string,
  table: Table | DayTable,
  { setCount, reps }: { setCount: number; reps: number },
): string {
  const { delimiter } = table;
  const cells = splitRawCells(row, delimiter).map((cell) => cell.trim());
  const roles = 'columns' in table ? table.columns.map(({ role }) => role) : [];
  while (cells.length < roles.length) cells.push('');
  const setsIndex = roles.indexOf('sets');
  const repsIndex = roles.indexOf('reps');
  if ('days' in table) {
    table.days.forEach(({ startIndex }, dayIndex) => {
      const text = cells.slice(startIndex, table.days[dayIndex + 1]?.startIndex).join(' ');
      const isName = /\p{L}/u.test(text) && !/\d/.test(text) && !hasWord(text, ['rest', 'program']);
      if (isName) cells[startIndex] = `${cells[startIndex] ?? ''} ${setCount}x${reps}`;
    });
  } else if (setsIndex >= 0 && repsIndex >= 0) {
    cells[setsIndex] = String(setCount);
    cells[repsIndex] = String(reps);
  } else {
    const index = [setsIndex, repsIndex, roles.indexOf('exercise')].find((each) => each >= 0) ?? 0;
    cells[index] = `${cells[index] ?? ''} ${setCount}x${reps}`.trim();
  }
  if (delimiter === '|')
    return OUTER_PIPE.test(row) ? `| ${cells.join(' | ')} |` : cells.join(' | ');
  return delimiter === '  ' ? cells.join(delimiter) : Papa.unparse([cells], { delimiter });
}
