import { expandScheme } from './expandScheme';
import { resolveAmbiguities } from './resolveAmbiguities';
import { groupAdjacent, sumBy } from '../../collections';
import { mergeScheme } from '../line/mergeScheme';
import { omitUndefined } from '../omitUndefined';
import { hasSets, type Scheme } from '../terms/scheme';
import type { SetListEntry } from '../types';
import { findLimitWarnings } from './findLimitWarnings';
import type { NamedItem, Part } from './item';

type LocatedScheme = Scheme & { part: Part };

/** An entry with the exercise that it came from. */
interface Draft {
  entry: SetListEntry;
  exercise: NamedItem;
}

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
  const drafts = exercises.flatMap((exercise) =>
    listEntries(exercise).map((entry) => ({ entry, exercise })),
  );
  return groupAdjacent(drafts, isSameSet).map((run) => {
    const entries = run.map(({ entry }) => entry);
    const entry = omitUndefined({
      ...run[0].entry,
      setCount: sumBy(entries, ({ setCount }) => setCount),
      note: joinNotes(entries),
    });
    const warnings = new Set(entries.flatMap((each) => each.warnings));
    return { ...entry, warnings: [...warnings, ...findLimitWarnings(entry)] };
  });
}

function isSameSet(previous: Draft, current: Draft): boolean {
  if (current.exercise.isVerbatim && current.exercise !== previous.exercise) return false;
  return COMPARED_FIELDS.every((field) => previous.entry[field] === current.entry[field]);
}

function listEntries(exercise: NamedItem): SetListEntry[] {
  const { name, parts, groupNumber } = exercise;
  const schemes = listSchemes(exercise);
  const setParts = new Set(schemes.map(({ part }) => part));
  const commonDetails = parts.filter((part) => !setParts.has(part)).map(({ details }) => details);
  const commonNote = { note: joinNotes(commonDetails) };
  const commonWarnings = commonDetails.flatMap(({ warnings }) => warnings);
  const rests = parts.flatMap(({ details }) => details.rests);
  const setRest = rests.find(({ scope }) => scope !== 'exercises');
  const finalRest = rests.find(({ scope }) => scope === 'exercises');
  const isPerSide = parts.some(({ details }) => details.isPerSide) || undefined;

  return schemes.flatMap((scheme) => {
    const { details, lineNumber } = scheme.part;
    const ownRest = details.rests.find(({ scope }) => scope !== 'exercises');
    const warnings = [...(scheme.assumption ? [scheme.assumption] : []), ...details.warnings];
    return expandScheme(scheme).map((run) => ({
      label: name.label,
      ...run,
      isPerSide: scheme.isPerSide ?? isPerSide,
      restSec: (ownRest ?? setRest ?? finalRest)?.restSec,
      restBeforeNextSec: setRest && finalRest?.restSec,
      groupNumber,
      note: joinNotes([details, commonNote]),
      lineNumber,
      warnings: scheme === schemes[0] ? [...warnings, ...commonWarnings] : warnings,
    }));
  });
}

/** Merges the schemes of all lines, and fills in what a heading shares. */
function listSchemes(exercise: NamedItem): LocatedScheme[] {
  const merged: LocatedScheme[] = [];
  for (const part of exercise.parts) {
    part.details.schemes.forEach((scheme, index) => {
      if (index === 0) mergeScheme(merged, { ...scheme, part });
      else merged.push({ ...scheme, part });
    });
  }
  const { sharedScheme, details, line } = exercise;
  const ownPart = exercise.parts[0] ?? { details, lineNumber: line.lineNumber };
  const schemes = merged.some(hasSets) ? merged.filter(hasSets) : [merged[0] ?? { part: ownPart }];
  const [first] = schemes;
  // A load on the name's line applies to all of the sets below it.
  const nameLoads = details.schemes.find((scheme) => !hasSets(scheme))?.loads;
  for (const scheme of schemes) scheme.loads ??= nameLoads;
  for (const { loads = [], part } of merged.filter(
    (scheme) => !hasSets(scheme) && scheme !== first,
  )) {
    part.details.warnings.push(
      ...loads
        .filter((load) => load !== '')
        .map((text) => ({ code: 'unusedNumber', text }) as const),
    );
  }
  if (first && sharedScheme && schemes.length === 1) {
    first.setCount ??= sharedScheme.setCount;
    first.targets ??= sharedScheme.targets;
    first.loads ??= sharedScheme.loads;
  }
  return resolveAmbiguities(schemes, exercise.name);
}

function joinNotes(sources: readonly { note?: string }[]): string | undefined {
  const notes = sources.flatMap(({ note }) => note ?? []);
  return notes.length === 0 ? undefined : [...new Set(notes)].join(', ');
}
