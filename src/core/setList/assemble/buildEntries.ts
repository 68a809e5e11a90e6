import { expandScheme } from './expandScheme';
import { findLimitWarnings } from './findLimitWarnings';
import type { NamedItem, Part } from './item';
import { listSchemes, type LocatedScheme } from './listSchemes';
import { createDetails, type Details } from '../line/statement';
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
    entry.warnings.push(...findLimitWarnings(entry));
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
  const common = collectCommonDetails(parts, schemes);
  const setRest = common.rests.find(isBetweenSets);
  const finalRest = common.rests.find((rest) => !isBetweenSets(rest));

  const entries: SetListEntry[] = [];
  let { warnings } = common;
  schemes.forEach((scheme, index) => {
    const { details, lineNumber } = scheme.part;
    if (index === 0 || scheme.part !== schemes[index - 1]?.part) {
      warnings = warnings.concat(details.warnings);
    }
    if (scheme.assumption) warnings.unshift(scheme.assumption);
    expandScheme(scheme).forEach(({ setCount, target, load }) => {
      entries.push({
        label: name.label,
        setCount,
        reps: target.reps,
        repsMax: target.repsMax,
        durationSec: target.durationSec,
        isAmrap: target.isAmrap,
        isPerSide: scheme.isPerSide ?? common.isPerSide,
        load,
        restSec: (details.rests.find(isBetweenSets) ?? setRest ?? finalRest)?.restSec,
        restBeforeNextSec: setRest && finalRest?.restSec,
        groupNumber,
        note: joinNotes(details.note, common.note),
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

/** Collects the rests and sides of all lines, and the remarks of the lines without sets. */
function collectCommonDetails(parts: readonly Part[], schemes: readonly LocatedScheme[]): Details {
  const common = createDetails();
  parts.forEach((part) => {
    const { rests, isPerSide, note, warnings } = part.details;
    common.rests.push(...rests);
    common.isPerSide ??= isPerSide;
    if (schemes.some((scheme) => scheme.part === part)) return;
    common.note = joinNotes(common.note, note);
    common.warnings = common.warnings.concat(warnings);
  });
  return common;
}

function isBetweenSets({ scope }: Rest): boolean {
  return scope !== 'exercises';
}

function joinNotes(first: string | undefined, second: string | undefined): string | undefined {
  if (first === undefined || second === undefined) return first ?? second;
  return first.endsWith(second) ? first : `${first}, ${second}`;
}
