import { hasSetCount, isExercise, isHeading, type Item, type NamedItem } from './item';
import { groupAdjacent } from '../../collections';
import { isDayKind, type NameKind } from '../line/statement';
import { hasSets, isWorkoutLength } from '../terms/scheme';
import { BOLD_LEVEL, isStyledAsHeading } from '../text/sourceLine';

/** The kinds of headings whose words do not announce exercises. */
const NEUTRAL_KINDS: NameKind[] = ['unknown', 'program', 'advice'];

/**
 * Ignores the sections that only talk about the plan, such as a glossary or a volume summary:
 * those with no likely exercise that have a neutral heading or precede the first day.
 */
export function ignoreCommentary(items: readonly Item[]): void {
  if (!items.some(isHeading) || !items.some(isLikelyExercise)) return;
  const sections = groupAdjacent(items, (_, item) => !isHeading(item) && item.kind !== 'date');
  sections.forEach((section, index) => {
    const nextHeading = sections[index + 1]?.[0];
    const precedesDay = isHeading(nextHeading) && isDayKind(nextHeading.name.kind);
    const isPreface = index === 0 && !isHeading(section[0]) && precedesDay;
    if ((!isPreface && !isNeutralHeading(section[0])) || section.some(isLikelyExercise)) return;
    for (const item of section) {
      if (item.kind === 'named' && item.role !== 'heading' && !isListedName(item))
        item.role = 'ignored';
    }
  });
  items.forEach((item, index) => {
    if (isNeutralHeading(item) && coversOnlyText(items, index, item)) item.name.kind = 'advice';
  });
}

function isNeutralHeading(item: Item): item is NamedItem {
  return isHeading(item) && NEUTRAL_KINDS.includes(item.name.kind) && isStyledAsHeading(item.line);
}

/** Detects a list item that is nothing but a known exercise, which stays flagged. */
function isListedName({ name, line }: NamedItem): boolean {
  return name.isCertain === true && line.marker !== 'none' && line.text === name.label;
}

/** Returns false for an unknown name with a bare number, or with a count inside a remark. */
function isLikelyExercise(item: Item): boolean {
  if (!isExercise(item)) return item.kind === 'group';
  const { name, parts, sharedScheme } = item;
  if (name.kind === 'exercise' || sharedScheme !== undefined || hasSetCount(item)) return true;
  const { note, schemes } = item.details;
  if (!item.isBareNumber && note === undefined && !schemes.some(isWorkoutLength)) return true;
  return parts.some(({ details }, index) =>
    details.schemes.some((scheme) => hasSets(scheme) && (index > 0 || scheme.loads)),
  );
}

/** Returns true for a Markdown heading with text but no exercise before its next sibling. */
function coversOnlyText(items: readonly Item[], index: number, { line }: NamedItem): boolean {
  if (line.level >= BOLD_LEVEL) return false;
  for (let nextIndex = index + 1; ; nextIndex++) {
    const next = items[nextIndex];
    if (next === undefined) return true;
    if (next.line.level <= line.level && next.line !== line) {
      return next.line.lineNumber > line.lineNumber + 2;
    }
    if (isExercise(next)) return false;
  }
}
