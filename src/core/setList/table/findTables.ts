import { matchColumns, type Column } from './matchColumns';
import type { Row } from './parseTable';
import { readDayColumns, type DayTable } from './readDayColumns';
import { readStackedTable, type StackedTable } from './readStackedTable';
import { inferColumns } from './refineColumns';
import { DELIMITERS, hasOpenQuote, OUTER_PIPE, splitCells, type Delimiter } from './splitCells';
import { PLAIN_LEVEL, type SourceLine } from '../text/sourceLine';

export type Block =
  /** A line that is not a table row. Its text still has its markup. */
  | { kind: 'text'; line: SourceLine; text: string }
  | { kind: 'header'; line: SourceLine; columns: Column[] }
  /** Adjacent rows with the same columns. */
  | ({ kind: 'table'; rows: Row[] } & Table)
  | ({ kind: 'days'; line: SourceLine; rows: Row[] } & DayTable);

export interface Table {
  delimiter: Delimiter;
  columns: Column[];
}

const MAX_LINES_PER_ROW = 8;
const HAS_CONTENT = /[\p{L}\d]/u;
const HAS_DELIMITER = /[|\t;,<]|\S {2}/;
const MARKDOWN_RULER = /^[\s|:]*-[\s|:-]*$/;

/** Splits normalized lines into tables and text, dropping lines without letters or digits. */
export function findTables(lines: readonly string[], firstLineNumber = 1): Block[] {
  const blocks: Block[] = [];
  let table: Table | null = null;
  let hasOuterPipes = false;
  for (let index = 0; index < lines.length; index++) {
    const text = lines[index] ?? '';
    if (!HAS_CONTENT.test(text)) continue;
    const isAfterContent = HAS_CONTENT.test(lines[index - 1] ?? '') || isRuler(lines[index - 1]);
    const line = createRowLine(firstLineNumber + index, !isAfterContent);
    const stackedTable = readStackedTable(lines, index);
    if (stackedTable !== null) {
      index += addStackedTable(blocks, stackedTable, line) - 1;
      continue;
    }
    if (!HAS_DELIMITER.test(text)) {
      blocks.push({ kind: 'text', line, text });
      continue;
    }
    const dayTable = readDayColumns(lines, index);
    if (dayTable !== null) {
      blocks.push({ kind: 'days', line, ...dayTable, rows: createRows(dayTable.rows, line, 1) });
      index += dayTable.rows.length;
      continue;
    }
    const header = findTable(text, matchColumns);
    if (header !== null || (text.includes('|') && isRuler(lines[index + 1]))) {
      table = header;
      hasOuterPipes = OUTER_PIPE.test(text);
      if (header !== null) blocks.push({ kind: 'header', line, columns: header.columns });
      continue;
    }

    const fitsLayout = !hasOuterPipes || OUTER_PIPE.test(text);
    const rowTable =
      table && fitsLayout && text.includes(table.delimiter) ? table : findTable(text, inferColumns);
    const rowLines = rowTable === null ? [text] : readRowLines(lines, index, rowTable.delimiter);
    const cells = rowTable === null ? [] : splitCells(rowLines.join(' '), rowTable.delimiter);
    if (rowTable !== null && isRow(cells, rowTable)) {
      addRow(blocks, rowTable, { line, cells });
      index += rowLines.length - 1;
    } else if (table !== null || !isScheduleRow(text)) {
      blocks.push({ kind: 'text', line, text: removeEmptyCells(text) });
    }
  }
  return blocks;
}

/** Adds a table with one cell per line that starts at `firstLine`, and returns its line count. */
function addStackedTable(blocks: Block[], table: StackedTable, firstLine: SourceLine): number {
  const { columns } = table;
  const rows = createRows(table.rows, firstLine, columns.length);
  const lineCount = (rows.length + 1) * columns.length;
  // A header without columns marks the line of each cell as used.
  for (let offset = 0; offset < lineCount; offset++) {
    blocks.push({
      kind: 'header',
      line: createRowLine(firstLine.lineNumber + offset),
      columns: [],
    });
  }
  blocks.push({ kind: 'table', columns, delimiter: '\t', rows });
  return lineCount;
}

function createRows(rows: string[][], header: SourceLine, linesPerRow: number): Row[] {
  return rows.map((cells, index) => ({
    cells,
    line: createRowLine(header.lineNumber + (index + 1) * linesPerRow),
  }));
}

function findTable(text: string, getColumns: (cells: string[]) => Column[] | null): Table | null {
  const trimmedText = text.trim();
  for (const delimiter of DELIMITERS) {
    if (!trimmedText.includes(delimiter)) continue;
    if (delimiter === ',' && isCommaText(text)) continue;
    const columns = getColumns(splitCells(text, delimiter));
    if (columns !== null) return { delimiter, columns };
    // Commas and spaces within the cells of such a row delimit nothing.
    if (delimiter === '|' || delimiter === '\t') break;
  }
  return null;
}

/** Detects a sentence or "Squat, 3 sets, 5 reps", unlike a header or "Squat, 3, 5". */
function isCommaText(text: string): boolean {
  if (!/\d/.test(text)) return /\w{5}[.!?:]$/.test(text.trimEnd());
  return /^[^,]*, /.test(text) && !/, [1-6], /.test(text);
}

/** A single filled cell is a title, and a sentence with a comma has too few cells. */
function isRow(cells: readonly string[], { columns, delimiter }: Table): boolean {
  const minCellCount = delimiter === '|' || delimiter === '\t' ? 2 : Math.min(3, columns.length);
  const filledCells = cells.filter((cell) => cell !== '');
  const isDayCell = columns[cells.indexOf(filledCells[0] ?? '')]?.role === 'day';
  const isSentence =
    delimiter === ',' &&
    !cells.includes('') &&
    /^\D*$/.test(cells.join()) &&
    cells.some((cell) => cell.includes(' '));
  return cells.length >= minCellCount && !isSentence && (filledCells.length > 1 || isDayCell);
}

/** Detects "| Monday | Legs | 12 |" in a table with no known column: its number counts no reps. */
function isScheduleRow(text: string): boolean {
  return OUTER_PIPE.test(text) && !/\d ?[a-z×*/]/i.test(text) && splitCells(text, '|').length > 2;
}

function readRowLines(lines: readonly string[], index: number, delimiter: Delimiter): string[] {
  for (let lineCount = 1; lineCount <= MAX_LINES_PER_ROW; lineCount++) {
    const rowLines = lines.slice(index, index + lineCount);
    if (!hasOpenQuote(rowLines.join(' '), delimiter)) return rowLines;
  }
  return lines.slice(index, index + 1);
}

function addRow(blocks: Block[], { columns, delimiter }: Table, row: Row): void {
  const last = blocks.at(-1);
  const isSameTable =
    last?.kind === 'table' &&
    last.columns.length === columns.length &&
    last.columns.every(({ role }, index) => role === columns[index]?.role);
  if (isSameTable) last.rows.push(row);
  else blocks.push({ kind: 'table', columns, delimiter, rows: [row] });
}

function createRowLine(lineNumber: number, startsParagraph = false): SourceLine {
  return {
    lineNumber,
    text: '',
    indent: 0,
    marker: 'none',
    level: PLAIN_LEVEL,
    isComment: false,
    startsParagraph,
  };
}

function isRuler(text: string | undefined): boolean {
  return text !== undefined && text.includes('|') && MARKDOWN_RULER.test(text);
}

/** Removes the delimiters and quotes that a spreadsheet puts around a title. */
function removeEmptyCells(text: string): string {
  return text
    .replace(/^\s*[|;,]+ ?/, '')
    .replace(/^"([^"]+)"[;,\t]+$/, '$1')
    .replace(/([^\s|;,])(?!,\s*$)[\s|;,]+$/, '$1')
    .replace(/<br ?\/?>/gi, '; ');
}
