import { addSchemeToDays, addSchemeToRow, type AddedScheme } from './table/addSchemeToRow';
import { findTables, type Block } from './table/findTables';
import { LINE_BREAK, normalizeText } from './text/normalizeText';

/** Returns `text` with a scheme such as "3x10" added to each of the 1-based `lineNumbers`. */
export function addSchemeToLines(
  text: string,
  lineNumbers: readonly number[],
  scheme: AddedScheme,
): string {
  const lines = text.split(LINE_BREAK);
  const blocks = findTables(lines.map(normalizeText));
  const changedLines = lines.map((line, index) => {
    const lineNumber = index + 1;
    if (!lineNumbers.includes(lineNumber)) return line;
    const table = blocks.find((block) => hasRow(block, lineNumber));
    if (table?.kind === 'table') return addSchemeToRow(line, table, scheme);
    if (table?.kind === 'days') return addSchemeToDays(line, table, scheme);
    // The scheme goes before closing punctuation and the empty cells of a spreadsheet row.
    return line.replace(
      /([^\s|;,.])([\s|;,.]*)$/,
      (_, last: string, ending: string) => `${last} ${scheme.setCount}x${scheme.reps}${ending}`,
    );
  });
  return changedLines.join(LINE_BREAK.exec(text)?.[0] ?? '\n');
}

function hasRow(block: Block, lineNumber: number): boolean {
  if (block.kind === 'table') return block.rows.some(({ line }) => line.lineNumber === lineNumber);
  if (block.kind !== 'days') return false;
  const rowNumber = lineNumber - block.line.lineNumber;
  return rowNumber >= 1 && rowNumber <= block.rowCount;
}
