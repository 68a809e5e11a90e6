import { hasSets, isLoneDuration, type Scheme } from '../terms/scheme';

/**
 * Adds `next` to `schemes`. It completes the last scheme if they share no field ("4 sets" and
 * "8 reps"), and otherwise starts further sets.
 */
export function mergeScheme<S extends Scheme>(schemes: S[], next: S): void {
  const last = schemes.at(-1);
  if (last?.targets?.[0]?.isDistance && isLoneDuration(next)) {
    // "2 km, 12:30" is one set.
    last.targets = next.targets;
  } else if (last === undefined || sharesField(last, next)) {
    schemes.push(next);
  } else if (!hasSets(next) && schemes.every((scheme) => scheme.loads === undefined)) {
    for (const scheme of schemes) scheme.loads = next.loads;
  } else {
    last.setCount ??= next.setCount;
    last.targets ??= next.targets;
    last.loads ??= next.loads;
    last.assumption ??= next.assumption;
  }
}

function sharesField(first: Scheme, second: Scheme): boolean {
  return (
    (first.setCount !== undefined && second.setCount !== undefined) ||
    (first.targets !== undefined && second.targets !== undefined) ||
    (first.loads !== undefined && second.loads !== undefined)
  );
}
