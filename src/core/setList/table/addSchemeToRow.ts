import Papa from 'papaparse';

import type { Table } from './findTables';
import { splitRawCells } from './splitCells';

/** Writes a scheme into the sets and reps cells of `row`, or after its name if it has neither. */
export function addSchemeToRow(
  row: string,
  { columns, delimiter }: Table,
  { setCount, reps }: { setCount: number; reps: number },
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
  if (delimiter === '|') {
    return row.trimStart().startsWith('|') ? `| ${cells.join(' | ')} |` : cells.join(' | ');
  }
  return delimiter === '  ' ? cells.join(delimiter) : Papa.unparse([cells], { delimiter });
}
