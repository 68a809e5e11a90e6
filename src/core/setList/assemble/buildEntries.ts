import { expandScheme } from './expandScheme';
import { findLimitWarnings } from './findLimitWarnings';
import type { NamedItem } from './item';
import { listSchemes } from './listSchemes';
import { omitUndefined } from '../omitUndefined';
import type { Rest } from '../terms/readRest';
import type { SetListEntry } from '../types';

const COMPARED_FIELDS = [
  'label',
  'reps',
  'repsMax',
  'durationSec',
  'isAmrap',
  'isPerSide',
  'load',
  'restSec',
  'restBeforeNextSec',
  'groupNumber',
] as const;

/** Converts the exercises of a day to entries, merging consecutive identical sets. */
export function buildEntries(exercises: readonly NamedItem[]): SetListEntry[] {
  const entries: SetListEntry[] = [];
  exercises.forEach((exercise) => {
    listEntries(exercise).forEach((entry) => {
      const previous = entries.at(-1);
      const isSame = previous && COMPARED_FIELDS.every((field) => previous[field] === entry[field]);
      if (isSame && !exercise.isVerbatim) mergeEntry(previous, entry);
      else entries.push(entry);
    });
  });
  return entries.map((entry) => {
    entry.warnings = entry.warnings.concat(findLimitWarnings(entry));
    return omitUndefined(entry);
  });
}

function mergeEntry(entry: SetListEntry, next: SetListEntry): void {
  entry.setCount += next.setCount;
  entry.note = joinNotes(entry.note, next.note);
  for (const warning of next.warnings) {
    const isRepeated = warning.code !== 'unusedNumber' && entry.warnings[0]?.code === warning.code;
    if (!isRepeated) entry.warnings.push(warning);
  }
}

/** A line's note is on each of its entries and its warnings are on the first. */
function listEntries(exercise: NamedItem): SetListEntry[] {
  const { name, parts, groupNumber } = exercise;
  const schemes = listSchemes(exercise);
  const setParts = new Set(schemes.map(({ part }) => part));
  const otherParts = parts.filter((part) => !setParts.has(part));
  const commonNote = otherParts.map(({ details }) => details.note).reduce(joinNotes, undefined);
  const rests = parts.flatMap(({ details }) => details.rests);
  const setRest = rests.find(isBetweenSets);
  const finalRest = rests.find((rest) => !isBetweenSets(rest));
  const isPerSide = parts.some(({ details }) => details.isPerSide) || undefined;

  const entries: SetListEntry[] = [];
  let warnings = otherParts.flatMap(({ details }) => details.warnings);
  schemes.forEach((scheme, index) => {
    const { details, lineNumber } = scheme.part;
    if (scheme.part !== schemes[index - 1]?.part) warnings = warnings.concat(details.warnings);
    if (scheme.assumption) warnings.unshift(scheme.assumption);
    expandScheme(scheme).forEach(({ setCount, target, load }) => {
      entries.push({
        label: name.label,
        setCount,
        reps: target.reps,
        repsMax: target.repsMax,
        durationSec: target.durationSec,
        isAmrap: target.isAmrap,
        isPerSide: scheme.isPerSide ?? isPerSide,
        load,
        restSec: (details.rests.find(isBetweenSets) ?? setRest ?? finalRest)?.restSec,
        restBeforeNextSec: setRest && finalRest?.restSec,
        groupNumber,
        note: joinNotes(details.note, commonNote),
        lineNumber,
        warnings,
      });
      warnings = [];
    });
  });
  // The rest between exercises does not separate the sets of a pyramid.
  for (const entry of finalRest ? entries.slice(0, -1) : []) entry.restBeforeNextSec = undefined;
  return entries;
}

function isBetweenSets({ scope }: Rest): boolean {
  return scope !== 'exercises';
}

function joinNotes(first: string | undefined, second: string | undefined): string | undefined {
  if (first === undefined || second === undefined) return first ?? second;
  return first.endsWith(second) ? first : `${first}, ${second}`;
}
