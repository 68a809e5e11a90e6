import type { NamedItem, Part } from './item';
import { resolveAmbiguities } from './resolveAmbiguities';
import { mergeScheme } from '../line/mergeScheme';
import { hasSets, type Scheme } from '../terms/scheme';

/** A scheme with the line that started it. */
export type LocatedScheme = Scheme & { part: Part };

/** Merges the schemes on all lines of `exercise`, and fills in what a heading shares. */
export function listSchemes(exercise: NamedItem): LocatedScheme[] {
  const { parts, sharedScheme, name } = exercise;
  const merged: LocatedScheme[] = [];
  parts.slice(isSummary(parts) ? 1 : 0).forEach((part) => {
    part.details.schemes.forEach(({ setCount, targets, loads, assumption }, index) => {
      const located = { part, setCount, targets, loads, assumption };
      if (index === 0) mergeScheme(merged, located);
      else merged.push(located);
    });
  });

  if (merged.length === 1 && sharedScheme === undefined) return resolveAmbiguities(merged, name);

  const schemes = merged.filter(hasSets);
  if (schemes.length === 0) schemes.push(merged[0] ?? { part: parts[0] });
  // A line with only a load applies to all of the sets below it.
  const firstSchemes = merged[0]?.part.details.schemes ?? [];
  const leadingLoads = firstSchemes.some(hasSets) ? undefined : firstSchemes[0]?.loads;
  merged.forEach((scheme) => {
    if (hasSets(scheme)) scheme.loads ??= leadingLoads;
    else if (scheme !== schemes[0]) flagUnusedLoad(scheme);
  });

  const first = schemes[0];
  if (first && sharedScheme && schemes.length === 1) {
    first.setCount ??= sharedScheme.setCount;
    first.targets ??= sharedScheme.targets;
    first.loads ??= sharedScheme.loads;
  }
  return resolveAmbiguities(schemes, name);
}

/** Detects a first line such as "Squat 3x5" above one line for each of its three sets. */
function isSummary(parts: NamedItem['parts']): boolean {
  const { schemes } = parts[0].details;
  const setCount = schemes[0]?.setCount ?? 0;
  if (schemes.length !== 1 || schemes[0]?.loads || setCount < 2 || parts.length <= setCount)
    return false;
  const sets = parts.slice(1).flatMap(({ details }) => details.schemes.filter(hasSets));
  return sets.length === setCount && sets.every((scheme) => scheme.setCount === undefined);
}

function flagUnusedLoad({ loads = [], part }: LocatedScheme): void {
  const text = loads.join(', ');
  if (text !== '') part.details.warnings.push({ code: 'unusedNumber', text });
}
