import { matchColumns, type Column } from './matchColumns';
import { stripCellMarkup } from '../text/stripMarkup';
import { hasWord } from '../tokens/tokenize';

export interface StackedTable {
  columns: Column[];
  rows: string[][];
}

const MAX_COLUMN_COUNT = 8;
const HEADER_CELL = /^\D{3,20}$/;
/** A number with at most a short unit. */
export const VALUE_CELL = /^\d(?!.*\p{L}{5})/u;

/**
 * Reads a table with one cell per line, as copied from a web page, whose header starts at `index`.
 * The first line with a digit is the cell after the first name, which gives the column count.
 */
export function readStackedTable(lines: readonly string[], index: number): StackedTable | null {
  const title = lines[index] ?? '';
  if (!HEADER_CELL.test(title) || !HEADER_CELL.test(lines[index + 1] ?? '')) return null;
  const firstLines = lines.slice(index, index + MAX_COLUMN_COUNT + 2);
  const columnCount = firstLines.findIndex((line) => /\d/.test(line)) - 1;
  if (columnCount < 2 || !hasWord(title, ['movement'])) return null;
  const readCells = (startIndex: number): string[] =>
    lines.slice(startIndex, startIndex + columnCount).map(stripCellMarkup);
  const columns = matchColumns(readCells(index));
  if (columns === null || !['sets', 'reps', 'load'].includes(columns[1]?.role ?? '')) return null;

  const rows: string[][] = [];
  for (let startIndex = index + columnCount; ; startIndex += columnCount) {
    const cells = readCells(startIndex);
    if (!/\p{L}{3}/u.test(cells[0] ?? '') || !VALUE_CELL.test(cells[1] ?? '')) break;
    rows.push(cells);
  }
  return rows.length > 0 ? { columns, rows } : null;
}
