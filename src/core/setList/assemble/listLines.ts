import { isExercise, type NamedItem } from './item';
import type { DayItems } from './splitDays';
import type { Statement } from '../line/statement';

/**
 * Lists the lines that name an exercise without sets. In a day with no sets, such as a rest day,
 * they count only beside the name of a strength exercise.
 */
export function listUnparsedLineNumbers(days: readonly DayItems[]): number[] {
  const flaggedItems = days.flatMap(({ items }) => {
    const names = items.filter(
      (item): item is NamedItem => item.kind === 'named' && item.role === 'unparsed',
    );
    const hasLift = names.some(({ name }) => name.wordClass === 'exercise' || name.isCertain);
    return hasLift || items.some(isExercise) ? names : [];
  });
  return [...new Set(flaggedItems.map(({ line }) => line.lineNumber))];
}

/** Lists the lines that shaped `days`: those of exercises, day headings, dates and table headers. */
export function listUsedLineNumbers(
  days: readonly DayItems[],
  statements: readonly Statement[],
): number[] {
  if (days.length === 0) return [];
  const lineNumbers = statements
    .filter(({ kind }) => kind === 'layout')
    .map(({ line }) => line.lineNumber);
  for (const { heading, items } of days) {
    items.forEach((item) => {
      if (isExercise(item)) item.parts.forEach((part) => lineNumbers.push(part.lineNumber));
      else if (item === heading || item.kind === 'date' || item.kind === 'link') {
        lineNumbers.push(item.line.lineNumber);
      }
    });
  }
  return lineNumbers;
}
