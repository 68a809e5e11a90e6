import { isExercise, isHeading, type Item, type NamedItem } from './item';
import { isDayKind, type NameKind } from '../line/statement';
import { BOLD_LEVEL, isStyledAsHeading, PLAIN_LEVEL, type SourceLine } from '../text/sourceLine';

export interface DayItems {
  heading?: NamedItem;
  /** Everything from the heading up to the next day. */
  items: Item[];
}

interface OpenDay extends DayItems {
  hasExercises: boolean;
  hasDate: boolean;
  /** The style ranks of the section headings so far. */
  sectionRanks: Set<number>;
}

/** How surely each kind of heading names a day; lower is surer. Other kinds never do. */
const NAME_RANKS: Partial<Record<NameKind, number>> = {
  numberedDay: 1,
  focusDay: 2,
  muscle: 3,
  session: 4,
  unknown: 4,
  exercise: 4,
  topic: 5,
  program: 6,
};

/** Splits the items at each date and day heading. The first part holds what precedes any day. */
export function splitDays(items: readonly Item[]): DayItems[] {
  let day = createDay();
  const days = [day];
  for (const item of items) {
    const isTitle = isHeading(item) && canNameDay(item, day);
    if (item.kind === 'date' && (day.hasExercises || day.hasDate || isLogEntry(item.line, day))) {
      day = createDay();
      days.push(day);
    } else if (
      isTitle &&
      (day.hasExercises ? startsNextDay(item, day) : replacesHeading(item, day.heading))
    ) {
      day = { ...createDay(), heading: item, hasDate: day.hasDate && !day.hasExercises };
      days.push(day);
    } else if (isHeading(item) || item.kind === 'group') {
      day.sectionRanks.add(getStyleRank(item.line));
    }
    day.items.push(item);
    day.hasExercises ||= isExercise(item);
    day.hasDate ||= item.kind === 'date';
  }
  return days;
}

/** Detects a date below the title of a whole log, such as "# Journal" or "My last entries:". */
function isLogEntry(dateLine: SourceLine, { heading }: OpenDay): boolean {
  if (heading?.name.kind !== 'program' && heading?.name.kind !== 'unknown') return false;
  return isStyledAsHeading(dateLine) || heading.line.text.endsWith(':');
}

/** A bare "Workout" below a title or a warm-up is the main part of that day. */
function canNameDay({ name, title, details, line }: NamedItem, day: OpenDay): boolean {
  // "Log update, week 6." is a sentence.
  if (name.kind === 'program' && line.level === PLAIN_LEVEL && line.text.endsWith('.'))
    return false;
  // "Rep range: 10-12 | Rest: 60 s" is a list of settings.
  if (name.kind === 'unknown' && details.rests.length > 0) return false;
  const isMainPart = name.kind === 'session' && !title.includes(' ') && day.items.length > 0;
  return NAME_RANKS[name.kind] !== undefined && !isMainPart;
}

function createDay(): OpenDay {
  return { items: [], hasExercises: false, hasDate: false, sectionRanks: new Set() };
}

/** Decides between two headings with no exercise between them. */
function replacesHeading(item: NamedItem, heading: NamedItem | undefined): boolean {
  if (heading === undefined) return true;
  const { kind } = item.name;
  const { level, startsParagraph } = item.line;
  const isLessProminent = getStyleRank(item.line) > getStyleRank(heading.line);
  // Of two Markdown siblings, the first had no sets, like a rest day.
  if (!isLessProminent && level < BOLD_LEVEL && kind !== 'program') return true;

  // "Chest" is a section of "Chest & triceps", but "Push" is a day of "Push pull legs".
  const isMentioned = heading.title
    .toLowerCase()
    .includes(item.title.toLowerCase().replace(/ .*/, ''));
  if (kind === 'muscle' && isMentioned) return false;
  if (kind === 'focusDay' && heading.name.kind === 'focusDay') {
    return isMentioned || (!isLessProminent && startsParagraph);
  }

  const isSubtitle =
    kind === 'unknown' &&
    level === PLAIN_LEVEL &&
    (isLessProminent || heading.name.kind !== 'unknown');
  if (isSubtitle || (kind === 'topic' && isLessProminent)) return false;
  if (getNameRank(item) !== getNameRank(heading)) return getNameRank(item) < getNameRank(heading);
  return level < PLAIN_LEVEL || (!isLessProminent && (startsParagraph || kind === 'numberedDay'));
}

/** Decides whether a heading after some exercises is the next day or a section of this one. */
function startsNextDay(item: NamedItem, { heading, sectionRanks, hasDate }: OpenDay): boolean {
  const { kind } = item.name;
  const { level, startsParagraph } = item.line;
  if (kind === 'numberedDay' || kind === 'program') return true;
  if (heading === undefined) {
    return kind === 'focusDay' || (kind !== 'topic' && hasDate && startsParagraph);
  }

  const styleRank = getStyleRank(item.line);
  if (styleRank < getStyleRank(heading.line)) return true;
  if (styleRank > getStyleRank(heading.line)) {
    return kind === 'focusDay' && !isDayKind(heading.name.kind) && heading.name.kind !== 'muscle';
  }
  // The styles are equal, so the words and the earlier sections decide.
  const isLikeSection = sectionRanks.has(styleRank);
  const isInNumberedDay = heading.name.kind === 'numberedDay';
  if (kind === 'topic') return level < PLAIN_LEVEL && !isLikeSection && !isInNumberedDay;
  if (getNameRank(item) <= getNameRank(heading)) return true;
  return !isLikeSection && (!isInNumberedDay || level < BOLD_LEVEL || kind === 'focusDay');
}

function getNameRank(item: NamedItem): number {
  return NAME_RANKS[item.name.kind] ?? Infinity;
}

/** Lower ranks are more prominent. Below Markdown headings: indentation, then marker, then bold. */
function getStyleRank({ level, indent, marker }: SourceLine): number {
  if (level < BOLD_LEVEL) return level;
  return level + (indent > 1 ? 4 : 0) + (marker === 'none' ? 0 : 2);
}
