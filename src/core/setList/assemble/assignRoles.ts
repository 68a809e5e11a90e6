import { chooseRole } from './chooseRole';
import { hasCompleteSets, isExercise, isHeading, type Item, type NamedItem } from './item';
import { hasSets, isComplete, type Scheme } from '../terms/scheme';
import { BOLD_LEVEL, isStyledAsHeading } from '../text/sourceLine';

/** Sets the role of each named item, and gives the scheme of a heading to the names below it. */
export function assignRoles(items: readonly Item[]): void {
  let adviceHeading: NamedItem | undefined;
  let sharedScheme: Scheme | undefined;
  let hasExercises = false;
  items.forEach((item, index) => {
    const previous = items[index - 1];
    if (item.kind === 'named') {
      if (adviceHeading && endsAdvice(item, adviceHeading)) adviceHeading = undefined;
      item.role = adviceHeading
        ? 'ignored'
        : chooseRole(item, { previous, next: items[index + 1] });
      if (sharedScheme && !adviceHeading) applySharedScheme(item, sharedScheme);
      if (
        isHeading(item) &&
        item.name.kind === 'advice' &&
        (hasExercises || isStyledAsHeading(item.line))
      )
        adviceHeading = item;
      hasExercises ||= isExercise(item);
    } else if (item.kind === 'details') {
      applyToNamesAbove(items, index, item.details.schemes[0] ?? {});
    }
    if (isHeading(item) || ['details', 'group', 'date'].includes(item.kind))
      sharedScheme = getSharedScheme(item);
  });
}

/** Tips can mention schemes, so under a Markdown heading they last until the next heading. */
function endsAdvice(item: NamedItem, heading: NamedItem): boolean {
  if (item.line.level <= Math.min(heading.line.level, BOLD_LEVEL)) return true;
  const isDay = ['numberedDay', 'focusDay'].includes(item.name.kind) && item.line.marker === 'none';
  const isUnderHeading = heading.line.level < BOLD_LEVEL && item.line.level >= BOLD_LEVEL;
  return (
    isDay ||
    item.isExplicit === true ||
    (!isUnderHeading && item.name.kind === 'exercise' && hasCompleteSets(item))
  );
}

function getSharedScheme(item: Item): Scheme | undefined {
  const scheme = 'details' in item ? item.details.schemes[0] : undefined;
  if (scheme === undefined || !hasSets(scheme)) return undefined;
  // A round count applies to the members of the group only, which a later pass finds.
  if (item.kind === 'group') return scheme.targets && { targets: scheme.targets };
  return item.kind === 'details' || isComplete(scheme) ? scheme : undefined;
}

function applySharedScheme(item: NamedItem, scheme: Scheme): void {
  const isPlainName =
    item.name.kind === 'unknown' && !isStyledAsHeading(item.line) && !item.line.startsParagraph;
  if (
    item.role === 'unparsed' ||
    (isPlainName && (item.role === 'heading' || item.line.marker !== 'none'))
  )
    item.role = 'exercise';
  if (item.role === 'exercise') item.sharedScheme = scheme;
}

/** Applies "3x10 for all" to the list of names that ends just before `index`. */
function applyToNamesAbove(items: readonly Item[], index: number, scheme: Scheme): void {
  for (let nameIndex = index - 1; hasSets(scheme); nameIndex--) {
    const item = items[nameIndex];
    if (item?.kind !== 'named' || item.role === 'heading') return;
    applySharedScheme(item, scheme);
  }
}
