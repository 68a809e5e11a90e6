import {
  countsPieces,
  hasCertainName,
  hasCleanTarget,
  hasLapOrSize,
  hasNote,
  hasPrice,
  hasSetStructure,
  hasTarget,
  hasUnusedNumber,
  isConclusive,
  isInQuestion,
  isKnown,
  isNumberList,
  isPlainCount,
  isStrengthWork,
  isTimed,
} from './evidence';
import { hasCompleteSets, hasRest, isExercise, isHeading, type Item, type NamedItem } from './item';
import { sumBy } from '../../collections';
import { LINE_BREAK } from '../text/normalizeText';
import { hasWord } from '../tokens/tokenize';

/** Without exercises that are certain, a list fills at least this share of its text's lines. */
const MIN_LINE_FRACTION = 1 / 3;

/** Tells a strength list from other text with numbers, and from an interval description. */
export function isSetList(items: readonly Item[], text: string): boolean {
  const exercises = items.filter(isExercise);
  if (exercises.length === 0) return false;
  if (exercises.some((item) => item.isVerbatim)) return true;
  if (isSparse(exercises, text) || hasMostlyOtherMeasures(exercises)) return false;
  if (exercises.length === 1 && exercises.every(isInQuestion)) return false;
  const knownFraction = getFraction(exercises, ({ name }) => name.wordClass !== undefined);
  // Among unknown names, an everyday word without a target ("Hinges, 2 sets") is no evidence.
  const rows = exercises.filter(
    (item) => knownFraction > 0.25 || item.name.isCertain || hasTarget(item),
  );
  if (rows.some(isConclusive)) return true;
  const candidates = rows.filter(isStrengthWork);
  if (candidates.length === 0 || isIntervalWorkout(items, candidates, text)) return false;

  const withSets = candidates.filter(hasSetStructure);
  if (withSets.some(hasCertainName)) return true;
  if (getFraction(candidates, hasUnusedNumber) > 0.5) return false;
  const known = candidates.filter((item) => isKnown(item) && hasCleanTarget(item));
  if (known.some((item) => hasCompleteSets(item) && !hasNote(item)) && knownFraction > 0.25) {
    return true;
  }
  // Counts without sets, such as "20 squats", need more evidence than one everyday word.
  const isConfirmed =
    known.some(({ name }) => name.isCertain) || known.filter(isPlainCount).length > 1;
  return (isConfirmed && knownFraction >= 0.5) || hasTrainingContext(items, withSets, text);
}

/** Tells a list of exercise names without any sets from a list of other things. */
export function isNameList(items: readonly Item[]): boolean {
  const names = items.flatMap((item) =>
    item.kind === 'named' && item.role === 'unparsed' ? item.name : [],
  );
  const knownNames = names.filter(
    ({ kind, wordClass }) => kind === 'exercise' && wordClass !== 'cardio',
  );
  const lineCount = names.length + items.filter(isExercise).length;
  const isConfirmed = knownNames.some((name) => name.isCertain) || knownNames.length > 1;
  const hasInterval = items.some(({ kind }) => kind === 'interval');
  return isConfirmed && knownNames.length * 2 >= lineCount && !hasInterval;
}

/** Detects a few lines with numbers in a long document that names hardly any exercise. */
function isSparse(exercises: readonly NamedItem[], text: string): boolean {
  const isCertain = (item: NamedItem): boolean => hasCertainName(item) && hasCleanTarget(item);
  const hasTwoCertain = exercises.find(isCertain) !== exercises.findLast(isCertain);
  if (hasTwoCertain || getFraction(exercises, isConclusive) >= 0.5) return false;
  const lineCount = text.split(LINE_BREAK).filter((line) => /\w/.test(line)).length;
  return sumBy(exercises, countSetLines) < lineCount * MIN_LINE_FRACTION;
}

/** Detects a majority of prices, pieces, laps and sizes. Among lifts only, a size is a set. */
function hasMostlyOtherMeasures(exercises: readonly NamedItem[]): boolean {
  const hasOtherName = exercises.some(({ name }) => name.wordClass !== 'exercise');
  // Among known exercises only, the small count of "4 chin-ups" is reps, unlike "2 lat pulldowns".
  const areAllKnown = exercises.every(isKnown);
  const isPieceCount = (item: NamedItem): boolean =>
    countsPieces(item) &&
    (!areAllKnown || !item.name.isCertain || hasWord(item.title, ['machine']));
  const isOtherMeasure = (item: NamedItem): boolean =>
    hasPrice(item) || isPieceCount(item) || (hasOtherName && hasLapOrSize(item));
  return getFraction(exercises, isOtherMeasure) > 0.5;
}

/** Counts the line of the name and the lines of sets below it. */
function countSetLines({ parts }: NamedItem): number {
  return parts.filter(({ details }, index) => index === 0 || details.schemes.length > 0).length;
}

function getFraction(items: readonly NamedItem[], isCounted: (item: NamedItem) => boolean): number {
  return items.filter(isCounted).length / items.length;
}

function isIntervalWorkout(
  items: readonly Item[],
  exercises: readonly NamedItem[],
  text: string,
): boolean {
  if (items.some(({ kind }) => kind === 'interval')) return !exercises.some(hasSetStructure);
  // "10 rounds of 40 seconds burpees and 20 seconds rest"
  const isOneLine = items.every(({ line }) => line === items[0]?.line);
  const isTimedWork = exercises.every((item) => isTimed(item) && item.name.wordClass !== 'hold');
  return isOneLine && isTimedWork && hasWord(text, ['round', 'repeat', 'times']);
}

/** Accepts unknown names under a heading such as "Legs", or beside a word for sets, reps or rest. */
function hasTrainingContext(
  items: readonly Item[],
  exercises: readonly NamedItem[],
  text: string,
): boolean {
  const cleanExercises = exercises.filter((item) => hasCleanTarget(item) && !isNumberList(item));
  if (cleanExercises.length * 2 <= items.filter(isExercise).length) return false;
  const hasFocusHeading = items.some(
    (item, index) =>
      isHeading(item) &&
      index < items.length - 1 &&
      hasWord(item.title, ['split', 'muscle', 'session']),
  );
  if (hasFocusHeading || exercises.some(hasRest)) return true;
  // A heading without a number can use a word for sets in another sense: "Series to watch".
  const headings = items
    .filter(isHeading)
    .filter(({ title }) => /\d/.test(title) || hasWord(title, ['rep']));
  const listItems = [...cleanExercises, ...headings];
  return hasWord(getOwnText(listItems, text), ['set', 'rep', 'effort']);
}

/** Returns the words of `items` and their attached lines, or all of `text` for a table's header. */
function getOwnText(items: readonly NamedItem[], text: string): string {
  if (items.some((item) => item.isExplicit)) return text;
  const lines = text.split(LINE_BREAK);
  return items
    .flatMap(({ title, parts }) => [
      title,
      ...parts.slice(1).map((part) => lines[part.lineNumber - 1]),
    ])
    .join('\n');
}
