import { chooseRole } from './chooseRole';
import { hasCompleteSets, isExercise, isHeading, type Item, type NamedItem } from './item';
import { createDetails, isDayKind } from '../line/statement';
import { hasSets, type Scheme } from '../terms/scheme';
import { BOLD_LEVEL, isStyledAsHeading } from '../text/sourceLine';

/** A scheme that one line gives to the names around it, as in "Main workout (all 3x12)". */
interface SharedScheme {
  scheme: Scheme;
  lineNumber: number;
}

/** Sets the role of each named item, and gives shared schemes to the names that they cover. */
export function assignRoles(items: readonly Item[]): void {
  let adviceHeading: NamedItem | undefined;
  let shared: SharedScheme | undefined;
  let hasExercises = false;
  items.forEach((item, index) => {
    if (item.kind === 'named') {
      if (adviceHeading && !endsAdvice(item, adviceHeading)) {
        item.role = 'ignored';
        return;
      }
      item.role = chooseRole(item, { previous: items[index - 1], next: items[index + 1] });
      if (shared) applySharedScheme(item, shared);
      adviceHeading = startsAdvice(item, hasExercises) ? item : undefined;
      hasExercises ||= isExercise(item);
    }
    if (isHeading(item) || ['details', 'group', 'date'].includes(item.kind)) {
      shared = getSharedScheme(item);
    }
    if (shared && item.kind === 'details') applyToNamesAbove(items, index, shared);
  });
}

/** A plain "Notes" before any exercise may be only the title that a notes app adds. */
function startsAdvice({ role, name, line }: NamedItem, hasExercises: boolean): boolean {
  if (role !== 'heading' || name.kind !== 'advice') return false;
  return hasExercises || name.label.includes(' ') || (isStyledAsHeading(line) && line.level > 1);
}

/** Tips can mention schemes, so under a Markdown heading they last until the next heading. */
function endsAdvice(item: NamedItem, heading: NamedItem): boolean {
  const { line, name } = item;
  if (item.isExplicit || line.level <= Math.min(heading.line.level, BOLD_LEVEL)) return true;
  if (line.marker === 'none' && (isDayKind(name.kind) || name.kind === 'muscle')) return true;
  const isUnderHeading = heading.line.level < BOLD_LEVEL && line.level >= BOLD_LEVEL;
  return !isUnderHeading && name.kind === 'exercise' && hasCompleteSets(item);
}

function getSharedScheme(item: Item): SharedScheme | undefined {
  const scheme = 'details' in item ? item.details.schemes[0] : undefined;
  if (scheme === undefined || !hasSets(scheme)) return undefined;
  const { lineNumber } = item.line;
  // A round count applies to the members of the group only, which a later pass finds.
  if (item.kind === 'group') {
    return scheme.targets && { scheme: { targets: scheme.targets }, lineNumber };
  }
  // A load without a set count, as in "27M, 5'10, 172 lbs", is rather the writer's weight.
  const isForNames = item.kind === 'details' && (item.isShared || scheme.loads === undefined);
  return isForNames || scheme.setCount !== undefined ? { scheme, lineNumber } : undefined;
}

function applySharedScheme(item: NamedItem, { scheme, lineNumber }: SharedScheme): void {
  const { name, line } = item;
  const isPlainName =
    name.kind === 'unknown' &&
    !line.text.endsWith('.') &&
    !isStyledAsHeading(line) &&
    !line.startsParagraph;
  const isListed = isPlainName && (item.role === 'heading' || line.marker !== 'none');
  if (item.role !== 'unparsed' && item.role !== 'exercise' && !isListed) return;
  item.role = 'exercise';
  item.sharedScheme = scheme;
  item.parts.push({ details: createDetails(), lineNumber });
}

/** Applies "3x10 for all" to the list of names that ends just before `index`. */
function applyToNamesAbove(items: readonly Item[], index: number, shared: SharedScheme): void {
  for (let nameIndex = index - 1; ; nameIndex--) {
    const item = items[nameIndex];
    if (item?.kind !== 'named' || item.role === 'heading' || item.sharedScheme) return;
    applySharedScheme(item, shared);
  }
}
