import Papa from 'papaparse';

import type { Table } from './findTables';
import type { DayTable } from './readDayColumns';
import { OUTER_PIPE, splitRawCells, type Delimiter } from './splitCells';
import { hasWord } from '../tokens/tokenize';

export interface AddedScheme {
  setCount: number;
  reps: number;
}

/** Writes a scheme into the sets and reps cells of `row`, or after its name if it has neither. */
export function addSchemeToRow(
  row: string,
  { columns, delimiter }: Table,
  { setCount, reps }: AddedScheme,
): string {
  const rawCells = splitRawCells(row, delimiter);
  const roles = columns.map(({ role }) => role);
  const cells = Array.from(
    { length: Math.max(roles.length, rawCells.length) },
    (_, index) => rawCells[index]?.trim() ?? '',
  );
  const setsIndex = roles.indexOf('sets');
  const repsIndex = roles.indexOf('reps');
  if (setsIndex >= 0 && repsIndex >= 0) {
    cells[setsIndex] = String(setCount);
    cells[repsIndex] = String(reps);
  } else {
    const index = [setsIndex, repsIndex, roles.indexOf('exercise')].find((each) => each >= 0) ?? 0;
    cells[index] = `${cells[index] ?? ''} ${setCount}x${reps}`.trim();
  }
  return joinCells(cells, row, delimiter);
}

/** Writes a scheme after each name in `row` that has no number in the cells of its day. */
export function addSchemeToDays(
  row: string,
  { days, delimiter }: DayTable,
  { setCount, reps }: AddedScheme,
): string {
  const cells = splitRawCells(row, delimiter).map((cell) => cell.trim());
  days.forEach(({ startIndex }, dayIndex) => {
    const text = cells.slice(startIndex, days[dayIndex + 1]?.startIndex).join(' ');
    const isName = /\p{L}/u.test(text) && !/\d/.test(text) && !hasWord(text, ['rest', 'program']);
    if (isName) cells[startIndex] += ` ${setCount}x${reps}`;
  });
  return joinCells(cells, row, delimiter);
}

/** Joins `cells` in the layout of `row`. */
function joinCells(cells: string[], row: string, delimiter: Delimiter): string {
  if (delimiter === '|') {
    return OUTER_PIPE.test(row) ? `| ${cells.join(' | ')} |` : cells.join(' | ');
  }
  return delimiter === '  ' ? cells.join(delimiter) : Papa.unparse([cells], { delimiter });
}
