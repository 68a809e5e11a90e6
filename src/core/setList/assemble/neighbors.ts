import { hasAnySets, hasCompleteSets, type Item, type NamedItem } from './item';
import { countWords, isNestedUnder, isSibling, isStyledAsHeading } from '../text/sourceLine';
import { EXERCISE_CLASSES } from '../tokens/token';
import { hasWord } from '../tokens/tokenize';

const MAX_ACTIVITY_WORD_COUNT = 4;

/** The items around a name. The previous one has its role already; the next one does not. */
export interface Neighbors {
  previous: Item | undefined;
  next: Item | undefined;
}

/** Returns true when `item` directly follows an exercise with the same layout. */
export function continuesList({ line }: NamedItem, previous: Item | undefined): boolean {
  if (previous?.kind === 'rest') return !line.startsParagraph;
  if (previous?.kind !== 'named' || previous.role === 'heading' || previous.role === 'ignored') {
    return false;
  }
  return isSibling(line, previous.line) && (!line.startsParagraph || line.marker !== 'none');
}

/** Returns true when an exercise with the same layout directly follows `item`. */
export function startsList({ line }: NamedItem, next: Item | undefined): boolean {
  if (next?.kind !== 'named' || (next.line.startsParagraph && line.marker === 'none')) return false;
  return isSibling(line, next.line) && (next.name.kind === 'exercise' || hasCompleteSets(next));
}

/** Returns true for an item that a heading can stand above. */
export function isListContent(item: Item | undefined): boolean {
  if (item?.kind !== 'named') return item?.kind === 'group' || item?.kind === 'details';
  if (item.name.kind === 'exercise' || item.isExplicit || hasCompleteSets(item)) return true;
  return item.name.kind === 'unknown' && (hasAnySets(item) || item.line.marker !== 'none');
}

/** Returns true when the layout puts the exercises that follow under `item`. */
export function hasChildren(item: NamedItem, next: Item | undefined): boolean {
  if (next === undefined || !isListContent(next)) return false;
  const { line, name } = item;
  const isColonList = name.kind === 'exercise' && next.line.text.endsWith(':');
  if (line.text.endsWith(':') && !isColonList) return true;
  return isNestedUnder(next.line, line) && !isSelfContained(item);
}

/** Detects "Warm-up: 5 min bike", which says what it consists of. */
function isSelfContained(item: NamedItem): boolean {
  const { note } = item.details;
  if (note === undefined || !hasAnySets(item) || isStyledAsHeading(item.line)) return false;
  return countWords(note) <= MAX_ACTIVITY_WORD_COUNT || hasWord(note, EXERCISE_CLASSES);
}
