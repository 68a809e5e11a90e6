import { assignGroups } from './assemble/assignGroups';
import { assignRests } from './assemble/assignRests';
import { assignRoles } from './assemble/assignRoles';
import { attachDetails } from './assemble/attachDetails';
import { buildEntries } from './assemble/buildEntries';
import { findNameWarnings } from './assemble/findLimitWarnings';
import { isNameList, isSetList } from './assemble/isSetList';
import { isExercise, type Item } from './assemble/item';
import { linkExercises } from './assemble/linkExercises';
import { splitDays, type DayItems } from './assemble/splitDays';
import type { Statement } from './line/statement';
import { readStatements } from './readStatements';
import { LINE_BREAK } from './text/normalizeText';
import type { SetList, SetListDay } from './types';

export const MAX_SET_LIST_LENGTH = 20_000;

/** Parses a pasted list of strength sets. Every non-empty line is used, flagged or ignored. */
export function parseSetList(text: string): SetList {
  if (text.length > MAX_SET_LIST_LENGTH) {
    return { days: [], unparsedLineNumbers: [], ignoredLineNumbers: [], isTooLong: true };
  }
  const lines = text.split(LINE_BREAK);
  const statements = readStatements(lines);
  const items = attachDetails(statements);
  assignRoles(items);
  linkExercises(items);
  const allDays = splitDays(items);
  for (const day of allDays) assignGroups(day.items);
  assignRests(allDays);

  const days = isSetList(items, text) ? allDays.filter((day) => day.items.some(isExercise)) : [];
  const unparsedItems = days.length > 0 || isNameList(items) ? items.filter(isUnparsed) : [];
  const unparsedLineNumbers = new Set(unparsedItems.map((item) => item.line.lineNumber));
  const usedLineNumbers = listUsedLineNumbers(days, statements);
  const ignoredLineNumbers = lines
    .flatMap((line, index) => (line.trim() === '' ? [] : index + 1))
    .filter(
      (lineNumber) => !usedLineNumbers.has(lineNumber) && !unparsedLineNumbers.has(lineNumber),
    );
  return {
    days: days.map(buildDay),
    unparsedLineNumbers: [...unparsedLineNumbers],
    ignoredLineNumbers,
    isTooLong: false,
  };
}

function buildDay({ heading, items }: DayItems): SetListDay {
  const name = heading === undefined || heading.title.trim() === '' ? null : heading.title.trim();
  return {
    name,
    entries: buildEntries(items.filter(isExercise)),
    warnings: findNameWarnings(name),
  };
}

function isUnparsed(item: Item): boolean {
  return item.kind === 'named' && item.role === 'unparsed';
}

/** Lists the lines that shaped the result: those of exercises, days and table headers. */
function listUsedLineNumbers(
  days: readonly DayItems[],
  statements: readonly Statement[],
): Set<number> {
  const lineNumbers = new Set<number>();
  for (const { heading, items } of days) {
    for (const item of items) {
      if (isExercise(item)) for (const part of item.parts) lineNumbers.add(part.lineNumber);
      else if (item === heading || item.kind === 'date' || item.kind === 'link')
        lineNumbers.add(item.line.lineNumber);
    }
  }
  for (const { kind, line } of days.length > 0 ? statements : []) {
    if (kind === 'layout') lineNumbers.add(line.lineNumber);
  }
  return lineNumbers;
}
