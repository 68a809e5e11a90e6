import { matchColumn } from './matchColumns';
import { VALUE_CELL } from './readStackedTable';
import { DELIMITERS, OUTER_PIPE, splitCells, type Delimiter } from './splitCells';
import { classifyName } from '../line/classifyName';
import { isNameWord } from '../line/nameWords';
import { isDayKind } from '../line/statement';
import { readTerms } from '../terms/readTerms';
import { givesSets, hasWordOf, isFullScheme } from '../terms/term';

interface DayColumn {
  title: string;
  /** The index of the day's first cell in each row. */
  startIndex: number;
  /** For each row below the header, the day's cells joined by tabs. */
  lines: string[];
}

/** A table with its days side by side. */
export interface DayTable {
  delimiter: Delimiter;
  days: DayColumn[];
}

const MAX_HEADER_LENGTH = 400;
const NUMBER_CELL = /[|\t;,] *\d+ *[|\t;,]/;
const PRODUCT = /\d ?[x×]/i;

/** Reads the table below a header such as "Monday | Wednesday | Friday" at `index`. */
export function readDayColumns(
  lines: readonly string[],
  index: number,
): (DayTable & { rows: string[][] }) | null {
  const header = lines[index] ?? '';
  const delimiter = DELIMITERS.find((each) => header.includes(each));
  const days = delimiter && readHeader(header, delimiter);
  if (!days) return null;

  const rows = readRows(lines, index, delimiter);
  // Aligned spaces do not show which cell of a row is empty.
  if (delimiter === '  ' && rows.some((cells) => cells.length !== days.length)) return null;
  days.forEach((day, dayIndex) => {
    day.lines = rows.map((cells) => {
      const text = cells.slice(day.startIndex, days[dayIndex + 1]?.startIndex).join('\t');
      // Under "Exercise | Monday | Friday" the days share the name.
      const name = cells[(days[0]?.startIndex ?? 0) - 1] ?? '';
      return /\p{L}{2}/u.test(name) && VALUE_CELL.test(text) ? `${name}\t${text}` : text;
    });
  });
  return days.filter(listsSets).length > 1 ? { delimiter, days, rows } : null;
}

/** From the first title on, each cell starts a day, unless it is empty or a field such as "Reps". */
function readHeader(text: string, delimiter: Delimiter): DayColumn[] | null {
  if (text.length > MAX_HEADER_LENGTH || PRODUCT.test(text) || NUMBER_CELL.test(text)) return null;
  if (delimiter === ',' && text.includes(', ')) return null;
  const cells = splitCells(text, delimiter);
  if (!cells.filter(Boolean).slice(0, 2).some(isDayTitle)) return null;
  if (cells.filter(isDayTitle).length < 2) return null;
  return cells
    .map((cell, startIndex) => ({ title: cell.replace(/:$/, ''), startIndex, lines: [] }))
    .slice(cells.findIndex(isDayTitle))
    .filter(({ title }) => isDayTitle(title) || (title && matchColumn(title).role === 'other'));
}

/** A row without a delimiter has only its first cell. */
function readRows(lines: readonly string[], headerIndex: number, delimiter: Delimiter): string[][] {
  // Without outer pipes, a pipe that starts a row follows an empty cell.
  const prefix = delimiter === '|' && !OUTER_PIPE.test(lines[headerIndex] ?? '') ? '|' : '';
  const rows: string[][] = [];
  for (let index = headerIndex + 1; index < lines.length; index++) {
    const text = lines[index] ?? '';
    const nextText = lines[index + 1] ?? '';
    const isRow = text.includes(delimiter) || PRODUCT.test(text);
    const isEmptyRow = !text.trim() && nextText.includes(delimiter) && PRODUCT.test(nextText);
    if (!isRow && !isEmptyRow) break;
    // A header directly below the first one holds the subtitles of its days.
    if (rows.length > 1 && readHeader(text, delimiter)) break;
    rows.push(splitCells(prefix + text, delimiter));
  }
  return rows;
}

function isDayTitle(cell: string): boolean {
  const kind = classifyName(readTerms(cell));
  return isDayKind(kind) || kind === 'muscle' || /^[a-d]$/i.test(cell);
}

/** Tells a day's exercises from a schedule, and from a column of only names or only schemes. */
function listsSets({ lines }: DayColumn): boolean {
  const terms = lines.flatMap((line) => readTerms(line));
  return hasWordOf(terms, ['exercise', 'hold'])
    ? terms.some(givesSets)
    : terms.some(isNameWord) && terms.some(isFullScheme);
}
