import {
  hasAnySets,
  hasCompleteSets,
  isExercise,
  isHeading,
  isTimedLine,
  type NamedItem,
  type Role,
} from './item';
import { continuesList, hasChildren, isListContent, startsList, type Neighbors } from './neighbors';
import { isWorkoutLength } from '../terms/scheme';
import { countWords, isNestedUnder, isStyledAsHeading } from '../text/sourceLine';

const MAX_UNKNOWN_NAME_WORD_COUNT = 5;
const MAX_SHORT_NAME_WORD_COUNT = 3;
const MAX_TITLE_WORD_COUNT = 7;
/** A bare number up to this value after a heading word numbers the heading, as in "Push 2". */
const MAX_HEADING_NUMBER = 6;

/** Decides from its words, its sets and its neighbors what a named line is. */
export function chooseRole(item: NamedItem, neighbors: Neighbors): Role {
  if (item.isExplicit) return hasAnySets(item) ? 'exercise' : 'unparsed';
  if (isClosingRemark(item, neighbors)) return 'ignored';
  switch (item.name.kind) {
    case 'focusDay':
    case 'muscle':
    case 'topic':
    case 'section':
      return chooseForHeadingWord(item, neighbors);
    case 'exercise':
      return chooseForKnownName(item, neighbors);
    case 'unknown':
      return hasAnySets(item)
        ? chooseForUnknownSets(item, neighbors)
        : chooseForUnknownText(item, neighbors);

    default:
      return 'heading';
  }
}

/** Detects the last line of a log entry, such as "Weak day", when it names no exercise. */
function isClosingRemark(item: NamedItem, { previous, next }: Neighbors): boolean {
  const endsEntry = next?.kind === 'date' && next.line.startsParagraph;
  if (!endsEntry || item.name.wordClass || item.line.marker !== 'none') return false;
  return !hasAnySets(item) && continuesList(item, previous);
}

/** "Calves" or "Cool-down" is a heading above exercises, and an exercise where it has the sets. */
function chooseForHeadingWord(item: NamedItem, { previous, next }: Neighbors): Role {
  if (hasChildren(item, next)) return 'heading';
  const isInList = continuesList(item, previous);
  if (!hasAnySets(item) || isNumberedHeading(item)) {
    if (item.name.wordClass === 'cardio' && item.line.marker !== 'none') return 'unparsed';
    const isListItem = isInList && (item.line.marker !== 'none' || !isListContent(next));
    const isMuscle =
      item.name.kind === 'muscle' ||
      (item.name.kind === 'topic' && item.name.wordClass === 'muscle');
    return isListItem && isMuscle && !isStyledAsHeading(item.line) ? 'unparsed' : 'heading';
  }
  if (isTimedLine(item)) return isTimedHeading(item, { previous, next }) ? 'heading' : 'exercise';
  // "Upper (3x10)" above a list of names
  const sharesScheme =
    next?.kind === 'named' && next.name.kind === 'exercise' && !hasCompleteSets(next);
  return sharesScheme && !isInList ? 'heading' : 'exercise';
}

/** Tells "Warm-up (5 min)" above its drills, or the title "10 min abs", from a timed set. */
function isTimedHeading(item: NamedItem, { previous, next }: Neighbors): boolean {
  const { name, line } = item;
  const hasContent =
    next !== undefined && isStyledAsHeading(line) && isNestedUnder(next.line, line);
  if (name.kind === 'focusDay' || hasContent) return true;
  const isTitle = previous === undefined && name.wordClass === 'muscle';
  return (isTitle || hasBracketedTime(item)) && isListContent(next) && line.marker === 'none';
}

function chooseForKnownName(item: NamedItem, { next }: Neighbors): Role {
  const { line } = item;
  if (!hasAnySets(item)) {
    // "Good morning!" is a greeting.
    if (!item.name.isCertain && /\w\w ?[!?]|,$/.test(line.text)) return 'ignored';
    // "Squats tomorrow? I'm free" is a message.
    if (/\? \w/.test(line.text)) return 'ignored';
    const isAboveDate = line.startsParagraph && next?.kind === 'date' && !next.line.startsParagraph;
    return hasChildren(item, next) || isAboveDate ? 'heading' : 'unparsed';
  }
  // "Stretches (5 min)" above the stretches
  const isProminent = isStyledAsHeading(line) || (next?.line.indent ?? 0) > line.indent;
  const isTimedTitle = isProminent && item.details.schemes.length > 0 && isTimedLine(item);
  return isTimedTitle && hasChildren(item, next) ? 'heading' : 'exercise';
}

function chooseForUnknownSets(item: NamedItem, neighbors: Neighbors): Role {
  const { previous, next } = neighbors;
  const hasSetLines = item.parts.slice(1).some(({ details }) => details.schemes.length > 0);
  if (hasSetLines) return 'exercise';
  if (hasCompleteSets(item)) return isProgramTitle(item, neighbors) ? 'heading' : 'exercise';
  if (hasChildren(item, next) || (!previous && hasBracketedTime(item))) return 'heading';
  if (countWords(item.name.label) > MAX_UNKNOWN_NAME_WORD_COUNT || item.line.isItalic)
    return 'ignored';
  if (continuesList(item, previous)) return 'exercise';

  const hasUnit = isTimedLine(item)
    ? isExercise(previous) && !isListContent(next) && !item.details.schemes.some(isWorkoutLength)
    : !item.isBareNumber;
  const isFirstItem =
    startsList(item, next) &&
    (previous !== undefined || item.line.marker !== 'none' || !isTimedLine(item));
  const isInSection =
    previous?.kind === 'group' ||
    (isHeading(previous) && ['section', 'topic'].includes(previous.name.kind));
  const isListed = (hasUnit || isFirstItem || isInSection) && !isNumberedHeading(item);
  return isListed ? 'exercise' : chooseForUnknownText(item, neighbors);
}

function chooseForUnknownText(item: NamedItem, { previous, next }: Neighbors): Role {
  const { line, name } = item;
  const wordCount = countWords(name.label);
  if (isStyledAsHeading(line)) return 'heading';
  const isUnknownField = !name.wordClass && /^\S+ ?[:=] /.test(line.text);
  if (wordCount > MAX_TITLE_WORD_COUNT || isUnknownField || line.text.endsWith('?')) {
    return 'ignored';
  }
  const isInList = continuesList(item, previous);
  if (line.marker !== 'none') {
    if (hasChildren(item, next)) return 'heading';
    const isInDay = isHeading(previous) && !['program', 'unknown'].includes(previous.name.kind);
    return (isInList || isInDay || startsList(item, next)) && isNameLike(item)
      ? 'unparsed'
      : 'ignored';
  }
  if (!isInList) {
    const isShortTitle =
      wordCount <= MAX_SHORT_NAME_WORD_COUNT && line.text.endsWith('!') && isListContent(next);
    return isShortTitle || !/[.,!]$/.test(line.text) ? 'heading' : 'ignored';
  }
  // The last line of the text is as often a closing remark as an exercise.
  const isSurrounded = next !== undefined || (previous?.kind === 'named' && !hasAnySets(previous));
  const isName = isNameLike(item) && !line.isItalic && !/[.!]$/.test(line.text);
  return isName && (isSurrounded || name.wordClass) ? 'unparsed' : 'ignored';
}

/** Detects "StrongLifts 5x5" at the top of the text or as a heading. */
function isProgramTitle(item: NamedItem, { previous, next }: Neighbors): boolean {
  if (item.name.wordClass !== undefined || next === undefined) return false;
  const isStandalone = !previous && (next.line.startsParagraph || !isListContent(next));
  if (isStandalone && item.line.marker === 'none') return true;
  return isStyledAsHeading(item.line) && hasChildren(item, next);
}

/** Tells an unknown name from a remark such as "elbows tucked, touch low". */
function isNameLike({ name, details }: NamedItem): boolean {
  const wordCount = countWords(name.label);
  if (name.label.includes(',')) return false;
  if (name.wordClass !== undefined) return wordCount <= MAX_UNKNOWN_NAME_WORD_COUNT;
  const isShort = wordCount <= MAX_SHORT_NAME_WORD_COUNT;
  return isShort && /^\D{3,}$/.test(name.label) && details.note === undefined;
}

function isNumberedHeading({ details, isBareNumber, isNameLast }: NamedItem): boolean {
  const number = details.schemes[0]?.targets?.[0]?.reps ?? 0;
  return isBareNumber === true && !isNameLast && number <= MAX_HEADING_NUMBER;
}

function hasBracketedTime(item: NamedItem): boolean {
  return isTimedLine(item) && item.details.note === undefined && /\(\W*\d/.test(item.title);
}
