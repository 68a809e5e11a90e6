import { parseSetList } from '@/core/setList/parseSetList';

/**
 * Formats a parse result with one line per day ("# name"), one per entry
 * ("label | 3x8-10+ /side @80 kg r90 g1") and one for the flagged lines ("? 3 5").
 */
function formatOutline({ days, unparsedLineNumbers }) {
  const lines = days.flatMap((day) => [`# ${day.name ?? '-'}`, ...day.entries.map(formatEntry)]);
  return unparsedLineNumbers.length > 0 ? [...lines, `? ${unparsedLineNumbers.join(' ')}`] : lines;
}

export function parseOutline(text) {
  return formatOutline(parseSetList(text));
}

export function parseEntries(text) {
  return parseSetList(text).days.flatMap((day) => day.entries);
}

export function parseDayNames(text) {
  return parseSetList(text).days.map((day) => day.name);
}

/** Returns the entry lines of the outline of `text`. */
export function parseRows(text) {
  return parseEntries(text).map(formatEntry);
}

function formatEntry(entry) {
  const fields = [
    `${entry.setCount}x${formatTarget(entry)}`,
    entry.isPerSide && '/side',
    entry.load !== undefined && `@${entry.load}`,
    entry.restSec !== undefined && `r${entry.restSec}`,
    entry.groupNumber !== undefined && `g${entry.groupNumber}`,
  ];
  return `${entry.label} | ${fields.filter(Boolean).join(' ')}`;
}

function formatTarget({ reps, repsMax, durationSec, isAmrap }) {
  return [reps, repsMax && `-${repsMax}`, durationSec && `${durationSec}s`, isAmrap && '+']
    .filter(Boolean)
    .join('');
}
