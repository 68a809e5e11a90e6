import { assignGroups } from './assemble/assignGroups';
import { assignRests } from './assemble/assignRests';
import { assignRoles } from './assemble/assignRoles';
import { attachDetails } from './assemble/attachDetails';
import { buildEntries } from './assemble/buildEntries';
import { findNameWarnings } from './assemble/findLimitWarnings';
import { ignoreCommentary } from './assemble/ignoreCommentary';
import { ignoreSignature } from './assemble/ignoreSignature';
import { isNameList, isSetList } from './assemble/isSetList';
import { isExercise } from './assemble/item';
import { linkExercises } from './assemble/linkExercises';
import { listUnparsedLineNumbers, listUsedLineNumbers } from './assemble/listLines';
import { resolveBareSeconds } from './assemble/resolveBareSeconds';
import { splitDays, type DayItems } from './assemble/splitDays';
import { readStatements } from './readStatements';
import { LINE_BREAK } from './text/normalizeText';
import type { SetList, SetListDay } from './types';

export const MAX_SET_LIST_LENGTH = 20_000;

/**
 * Parses a pasted list of strength sets. Every non-empty line is used, flagged or ignored.
 * docs/paste-formats.md describes the formats and the stages.
 */
export function parseSetList(text: string): SetList {
  if (text.length > MAX_SET_LIST_LENGTH) {
    return { days: [], unparsedLineNumbers: [], ignoredLineNumbers: [], isTooLong: true };
  }
  const lines = text.split(LINE_BREAK);
  const statements = readStatements(lines);

  const items = attachDetails(statements);
  assignRoles(items);
  ignoreCommentary(items);
  ignoreSignature(items, statements);
  resolveBareSeconds(items);
  linkExercises(items);
  const allDays = splitDays(items);
  assignGroups(allDays);
  assignRests(allDays);

  const days = isSetList(items, text) ? allDays.filter((day) => day.items.some(isExercise)) : [];
  const unparsedLineNumbers =
    days.length > 0 || isNameList(items) ? listUnparsedLineNumbers(allDays) : [];
  const readLineNumbers = new Set([
    ...listUsedLineNumbers(days, statements),
    ...unparsedLineNumbers,
  ]);
  const ignoredLineNumbers = lines
    .map((_, index) => index + 1)
    .filter((lineNumber) => !readLineNumbers.has(lineNumber) && lines[lineNumber - 1]?.trim());
  return { days: days.map(buildDay), unparsedLineNumbers, ignoredLineNumbers, isTooLong: false };
}

function buildDay({ heading, items }: DayItems): SetListDay {
  const title = heading?.title.trim() ?? '';
  const name = title === '' ? null : title;
  return {
    name,
    entries: buildEntries(items.filter(isExercise)),
    warnings: findNameWarnings(name),
  };
}
