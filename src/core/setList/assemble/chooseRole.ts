import { hasAnySets, hasCompleteSets, isTimedLine, type Item, type NamedItem } from './item';
import { isNestedUnder, isSibling, isStyledAsHeading } from '../text/sourceLine';

type Role = NonNullable<NamedItem['role']>;

export interface Neighbors {
  /** The previous item has its role already; the next one does not. */
  previous: Item | undefined;
  next: Item | undefined;
}

const MAX_UNKNOWN_NAME_WORD_COUNT = 5;
const MAX_TITLE_WORD_COUNT = 7;
/** A bare number up to this value after a heading word numbers the heading, as in "Push 2". */
const MAX_HEADING_NUMBER = 6;

/** Decides from its words, its sets and its neighbors what a named line is. */
export function chooseRole(item: NamedItem, neighbors: Neighbors): Role {
  if (item.isExplicit) return hasAnySets(item) ? 'exercise' : 'unparsed';
  switch (item.name.kind) {
    case 'numberedDay':
    case 'program':
    case 'advice':
      return 'heading';
    case 'exercise':
    case 'unknown':
      return hasAnySets(item)
        ? chooseRoleWithSets(item, neighbors)
        : chooseRoleWithoutSets(item, neighbors);
    default:
      return chooseHeadingWordRole(item, neighbors);
  }
}

/** "Calves" or "Cool-down" is a heading above exercises, and an exercise where it has the sets. */
function chooseHeadingWordRole(item: NamedItem, { previous, next }: Neighbors): Role {
  const { kind, wordClass } = item.name;
  if (!hasAnySets(item) || isNumbered(item)) {
    const isInList =
      continuesList(item, previous) && (item.line.marker !== 'none' || !introducesSets(next));
    return isInList && wordClass === 'muscle' && !hasChildren(item, next) ? 'unparsed' : 'heading';
  }
  if (isTimedLine(item)) {
    const hasBracketedTime = /\(\W*\d/.test(item.title) && item.details.note === undefined;
    const isHeading = hasChildren(item, next) || (hasBracketedTime && introducesSets(next));
    return kind === 'focusDay' || isHeading ? 'heading' : 'exercise';
  }
  const sharesScheme =
    next?.kind === 'named' && next.name.kind === 'exercise' && !hasCompleteSets(next);
  return hasChildren(item, next) || (sharesScheme && !continuesList(item, previous))
    ? 'heading'
    : 'exercise';
}

function chooseRoleWithSets(item: NamedItem, { previous, next }: Neighbors): Role {
  const isKnown = item.name.kind === 'exercise';
  if (item.parts.slice(1).some((part) => part.details.schemes.length > 0)) return 'exercise';
  if (hasCompleteSets(item)) {
    // "StrongLifts 5x5"
    const standsAlone =
      previous === undefined &&
      next !== undefined &&
      (next.line.startsParagraph || !introducesSets(next));
    const isTitle =
      !item.name.wordClass &&
      (standsAlone || (isStyledAsHeading(item.line) && hasChildren(item, next)));
    return isTitle ? 'heading' : 'exercise';
  }
  if (
    hasChildren(item, next) &&
    (!isKnown || isTimedLine(item)) &&
    (!isKnown || isStyledAsHeading(item.line) || (next?.line.indent ?? 0) > item.line.indent)
  )
    return 'heading';
  if (isKnown) return 'exercise';
  if (countWords(item.name.label) > MAX_UNKNOWN_NAME_WORD_COUNT) return 'ignored';

  const isInList =
    continuesList(item, previous) || previous?.kind === 'group' || startsList(item, next);
  if (isNumbered(item) && !continuesList(item, previous))
    return chooseRoleWithoutSets(item, { previous, next });
  const isBelowSection =
    previous?.kind === 'named' && ['section', 'topic'].includes(previous.name.kind);
  const hasRepUnit = !item.isBareNumber && !isTimedLine(item);
  if (previous === undefined && /\(\W*\d/.test(item.title) && isTimedLine(item)) return 'heading';
  return isInList || isBelowSection || hasRepUnit
    ? 'exercise'
    : chooseRoleWithoutSets(item, { previous, next });
}

function chooseRoleWithoutSets(item: NamedItem, { previous, next }: Neighbors): Role {
  const { line, name } = item;
  const isInList = continuesList(item, previous);
  if (name.kind === 'exercise') {
    const isTitle =
      hasChildren(item, next) ||
      (next?.kind === 'date' && line.startsParagraph && !next.line.startsParagraph);
    return isTitle ? 'heading' : 'unparsed';
  }
  if (isStyledAsHeading(line) || (hasChildren(item, next) && line.marker !== 'none'))
    return 'heading';
  const wordCount = countWords(name.label);
  if ((/[.!?]$/.test(line.text) && line.marker === 'none') || wordCount > MAX_TITLE_WORD_COUNT)
    return 'ignored';
  if (line.marker !== 'none') {
    const isBelowHeading =
      previous?.kind === 'named' &&
      previous.role === 'heading' &&
      previous.name.kind !== 'program' &&
      previous.name.kind !== 'unknown';
    return isInList || startsList(item, next) || isBelowHeading ? 'unparsed' : 'ignored';
  }
  if (!isInList) return 'heading';
  const isBetweenExercises =
    next?.kind === 'named' && !next.line.startsParagraph && isSibling(next.line, line);
  const isAfterName = previous?.kind === 'named' && previous.role === 'unparsed';
  return isBetweenExercises || isAfterName || name.wordClass ? 'unparsed' : 'ignored';
}

function isNumbered(item: NamedItem): boolean {
  const number = item.details.schemes[0]?.targets?.[0]?.reps ?? 0;
  return (
    item.isBareNumber === true && !item.isNameLast && (number <= MAX_HEADING_NUMBER || number > 500)
  );
}

/** Returns true when `item` directly follows an exercise with the same layout. */
function continuesList({ line }: NamedItem, previous: Item | undefined): boolean {
  if (previous?.kind === 'rest') return !line.startsParagraph;
  if (previous?.kind !== 'named' || previous.role === 'heading' || previous.role === 'ignored')
    return false;
  return isSibling(line, previous.line) && (!line.startsParagraph || line.marker !== 'none');
}

function startsList({ line }: NamedItem, next: Item | undefined): boolean {
  if (next?.kind !== 'named' || (next.line.startsParagraph && line.marker === 'none')) return false;
  return isSibling(line, next.line) && (next.name.kind === 'exercise' || hasCompleteSets(next));
}

function introducesSets(next: Item | undefined): boolean {
  if (next?.kind !== 'named') return next?.kind === 'group' || next?.kind === 'details';
  return (
    next.name.kind === 'exercise' ||
    next.isExplicit === true ||
    hasCompleteSets(next) ||
    (next.name.kind === 'unknown' && (hasAnySets(next) || next.line.marker !== 'none'))
  );
}

/** Returns true when the layout puts the exercises that follow under `item`. */
function hasChildren(item: NamedItem, next: Item | undefined): boolean {
  if (next === undefined || !introducesSets(next)) return false;
  const { line, details } = item;
  if (line.text.endsWith(':') && (item.name.kind !== 'exercise' || !next.line.text.endsWith(':')))
    return true;
  const isSelfContained =
    details.note !== undefined && hasAnySets(item) && !isStyledAsHeading(line);
  return isNestedUnder(next.line, line) && !isSelfContained;
}

function countWords(text: string): number {
  return text.split(' ').filter((word) => word.length > 1).length;
}
