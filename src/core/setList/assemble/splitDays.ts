import { isExercise, isHeading, type Item, type NamedItem } from './item';
import type { NameKind } from '../line/statement';
import { BOLD_LEVEL, PLAIN_LEVEL, type SourceLine } from '../text/sourceLine';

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
    if (item.kind === 'date' && (day.hasExercises || day.hasDate)) {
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

/** A bare "Workout" below a title or a warm-up is the main part of that day. */
function canNameDay({ name, title }: NamedItem, day: OpenDay): boolean {
  const isMainPart = name.kind === 'session' && !title.includes(' ') && day.items.length > 0;
  return NAME_RANKS[name.kind] !== undefined && !isMainPart;
}

function createDay(): OpenDay {
  return { items: [], hasExercises: false, hasDate: false, sectionRanks: new Set() };
}

/** Decides between two headings with no exercise between them. */
function replacesHeading(item: NamedItem, heading: NamedItem | undefined): boolean {
  if (heading === undefined) return true;
  const styleDifference = getStyleRank(item.line) - getStyleRank(heading.line);
  // Of two sibling headings, the first had no sets, like a rest day.
  if (styleDifference <= 0 && item.line.level < BOLD_LEVEL && item.name.kind !== 'program')
    return true;
  if (item.name.kind === 'muscle' && heading.title.toLowerCase().includes(item.title.toLowerCase()))
    return false;
  const isSubtitle =
    item.name.kind === 'unknown' &&
    item.line.level === PLAIN_LEVEL &&
    (styleDifference > 0 || heading.name.kind !== 'unknown');
  if (isSubtitle || (item.name.kind === 'topic' && styleDifference > 0)) return false;
  const nameDifference = getNameRank(item) - getNameRank(heading);
  if (nameDifference !== 0) return nameDifference < 0;
  return (
    item.line.level < PLAIN_LEVEL ||
    (styleDifference <= 0 && (item.line.startsParagraph || item.name.kind === 'numberedDay'))
  );
}

/** Decides whether a heading after some exercises is the next day or a section of this one. */
function startsNextDay(item: NamedItem, { heading, sectionRanks, hasDate }: OpenDay): boolean {
  const { kind } = item.name;
  if (kind === 'numberedDay' || kind === 'program') return true;
  if (heading === undefined)
    return kind === 'focusDay' || (kind !== 'topic' && hasDate && item.line.startsParagraph);
  const styleRank = getStyleRank(item.line);
  const styleDifference = styleRank - getStyleRank(heading.line);
  if (styleDifference !== 0)
    return (
      styleDifference < 0 || (kind === 'focusDay' && getNameRank(heading) > getNameRank(item) + 1)
    );
  if (kind === 'topic')
    return (
      item.line.level < PLAIN_LEVEL &&
      !sectionRanks.has(styleRank) &&
      heading.name.kind !== 'numberedDay'
    );
  if (getNameRank(item) <= getNameRank(heading)) return true;
  if (sectionRanks.has(styleRank) && kind !== 'focusDay') return false;
  return (
    heading.name.kind !== 'numberedDay' ||
    item.line.level < BOLD_LEVEL ||
    (kind === 'focusDay' && !sectionRanks.has(styleRank))
  );
}

function getNameRank(item: NamedItem): number {
  return NAME_RANKS[item.name.kind] ?? Infinity;
}

/** Lower ranks are more prominent. */
function getStyleRank({ level, indent, marker }: SourceLine): number {
  if (level < BOLD_LEVEL) return level;
  return level + (indent > 1 ? 4 : 0) + (marker === 'none' ? 0 : 2);
}
