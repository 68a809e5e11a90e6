import { cleanName } from './cleanName';
import { isDumbbellPair } from './dumbbellLoads';
import { isAdjective, isNameWord } from './nameWords';
import { hasSets, isComplete, isLoneDuration } from '../terms/scheme';
import {
  givesSets,
  hasExerciseWord,
  isFullScheme,
  isSymbol,
  isValue,
  type Term,
} from '../terms/term';

/** How surely a term gives the sets of its line. */
const RANKS = { none: 0, bracketedValue: 1, bareNumber: 2, value: 3, completeScheme: 4 };

export interface NameSplit {
  nameTerms: Term[];
  otherTerms: Term[];
  isNameLast: boolean;
}

/** Splits the terms of one exercise into its name and everything else. */
export function splitName(terms: readonly Term[]): NameSplit {
  const mainIndex = findMainIndex(terms);
  const before = terms.slice(0, findNameEnd(terms, mainIndex));
  const isNameLast = mainIndex < terms.length && !before.some(isNameWord) && !isNumericName(before);
  const nameTerms = isNameLast
    ? cleanName(findTrailingName(terms, before.length))
    : cleanName(before, terms[before.length]);
  const nameSet = new Set(nameTerms);
  const removedTerms = before.filter((term) => !nameSet.has(term));
  // A number in brackets before the sets, as in 'Step-up (20" box) 3x10', must not start them.
  const hasBracketedValue = removedTerms.some((term) => term.isBracketed && givesSets(term));
  const fields = terms.slice(before.length).filter((term) => !nameSet.has(term));
  return {
    nameTerms,
    otherTerms: hasBracketedValue ? [...fields, ...removedTerms] : [...removedTerms, ...fields],
    isNameLast,
  };
}

/** Detects the name of "21s: 2x21". */
function isNumericName([first, second]: readonly Term[]): boolean {
  return first?.kind === 'scheme' && isLoneDuration(first.scheme) && second?.kind !== 'word';
}

/** Returns the index of the term that most surely gives the sets, or the length of `terms`. */
function findMainIndex(terms: readonly Term[]): number {
  let mainIndex = terms.length;
  let mainRank = RANKS.none;
  terms.forEach((term, index) => {
    const rank = rankTerm(term, terms[index - 1], terms[index + 1]);
    if (rank > mainRank) [mainIndex, mainRank] = [index, rank];
  });
  return mainIndex;
}

function rankTerm(term: Term, previous: Term | undefined, next: Term | undefined): number {
  const precedesName = next !== undefined && isNameWord(next);
  if (term.kind === 'number' && term.factor.length <= 2) {
    // A number between two words is part of the name, as in "Figure 4 stretch".
    const isInName = precedesName && previous !== undefined && isNameWord(previous);
    return isInName || term.isBracketed ? RANKS.none : RANKS.bareNumber;
  }
  if (!givesSets(term) && term.kind !== 'rounds') return RANKS.none;
  // "Max push-ups" gives sets, but "Max height jump" is a name.
  const startsWithAmrap = previous === undefined && term.token.classes.includes('amrap');
  if (startsWithAmrap && precedesName && !hasExerciseWord([next])) return RANKS.none;
  if (term.kind === 'scheme' && isComplete(term.scheme) && !isDumbbellPair(term)) {
    return term.isBracketed ? RANKS.value : RANKS.completeScheme;
  }
  return term.isBracketed ? RANKS.bracketedValue : RANKS.value;
}

/** Returns where a name before the main term ends: at the first value that is not part of it. */
function findNameEnd(terms: readonly Term[], mainIndex: number): number {
  const main = terms[mainIndex];
  const limit = main?.isBracketed
    ? terms.findLastIndex((term, index) => index < mainIndex && isSymbol(term, '('))
    : mainIndex;
  const valueIndex = terms.findIndex(
    (_, index) => index < limit && !isPartOfName(terms, index, isFullScheme(main)),
  );
  return valueIndex < 0 ? limit : valueIndex;
}

/** Before sets with a target of their own, "21s", "90/90 stretch" and "1.5 rep squat" are names. */
function isPartOfName(terms: readonly Term[], index: number, precedesTarget: boolean): boolean {
  const term = terms[index];
  const next = terms[index + 1];
  if (term === undefined || !isValue(term) || term.isBracketed) return true;
  if (term.kind === 'filler') return next?.kind !== 'scheme' && next?.kind !== 'number';
  const precedesName = next !== undefined && isNameWord(next);
  if (term.kind === 'number') return precedesName && (index > 0 || precedesTarget);
  if (term.kind !== 'scheme' || !hasSets(term.scheme) || term.token.kind === 'word') {
    return precedesName;
  }
  return precedesTarget && (precedesName || isLoneDuration(term.scheme));
}

function findTrailingName(terms: readonly Term[], firstValueIndex: number): Term[] {
  let startIndex = terms.findIndex((term, index) => index > firstValueIndex && isNameWord(term));
  if (startIndex < 0) return [];
  const endIndex = terms.findIndex(
    (term, index) => index > startIndex && !term.isBracketed && isValue(term),
  );
  while (
    startIndex > firstValueIndex + 1 &&
    (isAdjective(terms[startIndex - 1]) || isHyphenated(terms, startIndex))
  ) {
    startIndex--;
  }
  return terms.slice(startIndex, endIndex < 0 ? terms.length : endIndex);
}

/** Detects a term that a hyphen joins to the one before it, as in "Y-raise". */
function isHyphenated(terms: readonly Term[], index: number): boolean {
  return (
    terms[index]?.token.isAttached === true &&
    (isSymbol(terms[index], '-') || isSymbol(terms[index - 1], '-'))
  );
}
