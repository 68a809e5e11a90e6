import type { SetList, SetListEntry } from './types';

export const MAX_SET_LIST_LENGTH = 20_000;

/** Parses a pasted list of strength sets. */
export function parseSetList(text: string): SetList {
  const isTooLong = text.length > MAX_SET_LIST_LENGTH;
  const entries: SetListEntry[] = [];
  const unparsedLineNumbers: number[] = [];
  for (const [index, line] of (isTooLong ? [] : text.split('\n')).entries()) {
    const [, label, setCount, reps] = /^(.+) (\d+)x(\d+)/.exec(line) ?? [];
    const lineNumber = index + 1;
    if (label) {
      entries.push({
        label,
        setCount: Number(setCount),
        reps: Number(reps),
        lineNumber,
        warnings: [],
      });
    } else if (line.trim()) unparsedLineNumbers.push(lineNumber);
  }
  const days = entries.length > 0 ? [{ name: null, entries, warnings: [] }] : [];
  return { days, unparsedLineNumbers, ignoredLineNumbers: [], isTooLong };
}
