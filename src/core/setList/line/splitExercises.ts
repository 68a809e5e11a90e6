import { isSentence } from './classifyName';
import { isNameWord } from './nameWords';
import {
  givesSets,
  hasExerciseWord,
  hasWordOf,
  isFullScheme,
  isSeparator,
  isSymbol,
  isValue,
  isWordOf,
  splitTerms,
  type Term,
} from '../terms/term';

/** A value that ends with a period which, unlike that of "30 Sek.", abbreviates nothing. */
const SENTENCE_END = /(?:\ds|kg|lbs?|reps|sets|side|leg|arm)\.$/i;

/** Splits a line such as "Squat 3x5, dips 3x8 SS curls 3x12" into the terms of each exercise. */
export function splitExercises(terms: readonly Term[]): (readonly Term[])[] {
  if (terms.filter(givesSets).length < 2) return [terms];
  const segments: Term[][] = [];
  let hasName = false;
  let hasValue = false;
  const clauses = splitTerms(terms, (index) => isClauseBoundary(terms, index)).flatMap(
    splitUnpunctuated,
  );
  clauses.forEach((clause, index) => {
    const segment = segments.at(-1);
    const isNext =
      segment === undefined ||
      (hasName && hasValue && startsExercise(clause, clauses[index + 1], segment));
    if (isNext) segments.push(clause);
    else for (const term of clause) segment.push(term);
    hasName = (hasName && !isNext) || clause.some(isNameWord);
    hasValue = (hasValue && !isNext) || clause.some(givesSets);
  });
  return segments;
}

/** Splits the name "Curl + Pushdown" into the members of a superset. */
export function splitMembers(nameTerms: readonly Term[], isSuperset: boolean): Term[][] {
  const isMemberSeparator = (term: Term | undefined): boolean =>
    term?.isBracketed === false &&
    (isSymbol(term, isSuperset ? '+/&,→' : '+') ||
      isWordOf(term, isSuperset ? ['superset', 'and'] : ['superset']));
  if (!nameTerms.some(isMemberSeparator)) return [[...nameTerms]];
  const members = splitTerms(nameTerms, (index) => isMemberSeparator(nameTerms[index])).map(
    (member, index) =>
      index === 0 ? member : member.slice(Math.max(1, member.findIndex(isNameWord))),
  );
  const areExercises = members.every((member) =>
    isSuperset ? member.some(isNameWord) : hasWordOf(member, ['exercise', 'hold', 'muscle']),
  );
  return areExercises ? members : [[...nameTerms]];
}

function isClauseBoundary(terms: readonly Term[], index: number): boolean {
  const term = terms[index];
  if (term === undefined || term.isBracketed) return false;
  if (term.kind === 'symbol') {
    const isBesideScheme = isFullScheme(terms[index - 1]) || isFullScheme(terms[index + 1]);
    return (
      isSymbol(term, isBesideScheme ? '&/' : '&') ||
      (!isSymbol(term, ':=') && isSeparator(terms, index))
    );
  }
  const previous = terms[index - 1];
  if (term.kind === 'word' && isValue(previous) && SENTENCE_END.test(previous?.text ?? ''))
    return true;
  const followsSeparator =
    previous?.kind === 'symbol' ? !isSymbol(previous, ')') : isWordOf(previous, ['and', 'leadIn']);
  return !followsSeparator && isWordOf(term, ['superset', 'and', 'leadIn']);
}

/** Splits "squat 3x5 bench 3x5" after each scheme, and "3x5 squat 3x5 bench" before each. */
function splitUnpunctuated(clause: Term[]): Term[][] {
  const isSets = (term: Term | undefined): boolean => isFullScheme(term) && !term?.isBracketed;
  if (clause.filter(isSets).length < 2) return [clause];
  const areSetsFirst = clause.findIndex(isFullScheme) < clause.findIndex(isNameWord);
  return splitTerms(clause, (index) => {
    const term = clause[index];
    const previous = clause[index - 1];
    if (areSetsFirst) return isSets(term) && !isWordOf(previous, ['or']);
    return term?.kind === 'word' && !term.isBracketed && isValue(previous);
  });
}

function startsExercise(
  clause: readonly Term[],
  nextClause: readonly Term[] | undefined,
  segment: readonly Term[],
): boolean {
  const nameWords = clause.filter(isNameWord);
  const firstWord = clause.find((term) => term.kind === 'word');
  if (nameWords.length === 0) {
    // The "3x5" of "4x5 bench / 3x5, 1x5+ press" belongs to the name after it.
    const precedesName = isSymbol(nextClause?.[0], ',') && hasExerciseWord(nextClause ?? []);
    return precedesName && clause.some(isFullScheme) && !isNameFirst(segment);
  }
  if (isSentence(clause) || isWordOf(firstWord, ['or', 'note', 'condition'])) {
    return false;
  }
  const isKnown = hasExerciseWord(nameWords);
  const values = clause.filter(
    (term) => givesSets(term) && (!term.isBracketed || isFullScheme(term)),
  );
  // "Squat - 3x5, Bench - 3x5"
  if (values.length === 0) {
    return (
      isKnown &&
      nextClause?.some(isFullScheme) === true &&
      (!nextClause.some(isNameWord) || !isSymbol(nextClause[0], ',;.'))
    );
  }
  const isSameOrder = isNameFirst(clause) === isNameFirst(segment);
  // In "3 sets, 30 s hold" the exercise word is a comment.
  if (isKnown) {
    return isSameOrder || !hasWordOf(nameWords, ['everyday']) || values.some(isFullScheme);
  }
  if (values.some(isFullScheme)) return isSameOrder && !hasWordOf(clause, ['set', 'setType']);
  // In a list of counts such as "10 burpees, 15 tuck-ups" any name will do.
  return isSameOrder && values[0]?.kind === 'number' && segment.find(givesSets)?.kind === 'number';
}

function isNameFirst(terms: readonly Term[]): boolean {
  return terms.findIndex(isNameWord) < terms.findIndex(givesSets);
}
