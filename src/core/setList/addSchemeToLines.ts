import { addSchemeToRow } from './table/addSchemeToRow';
import { findTables } from './table/findTables';
import { LINE_BREAK, normalizeText } from './text/normalizeText';

/** Returns `text` with a scheme such as "3x10" added to each of the 1-based `lineNumbers`. */
export function addSchemeToLines(
  text: string,
  lineNumbers: readonly number[],
  scheme: { setCount: number; reps: number },
): string {
  const lines = text.split(LINE_BREAK);
  const tables = findTables(lines.map(normalizeText)).filter((block) => 'rows' in block);
  const changedLines = lines.map((line, index) => {
    const lineNumber = index + 1;
    if (!lineNumbers.includes(lineNumber)) return line;
    const table = tables.find(({ rows }) => rows.some((row) => row.line.lineNumber === lineNumber));
    if (table !== undefined) return addSchemeToRow(line, table, scheme);
    // The scheme goes before closing punctuation and the empty cells of a spreadsheet row.
    return line.replace(
      /([^\s|;,.])([\s|;,.]*)$/,
      (_, last: string, ending: string) => `${last} ${scheme.setCount}x${scheme.reps}${ending}`,
    );
  });
  return changedLines.join(LINE_BREAK.exec(text)?.[0] ?? '\n');
}
