import { isSentence } from './classifyName';
import { isDumbbellPair } from './resolveTerm';
import { hasSets, isComplete, isLoneDuration } from '../terms/scheme';
import {
  givesSets,
  hasExerciseWord,
  hasWordOf,
  isFullScheme,
  isSeparator,
  isSymbol,
  isWordOf,
  splitTerms,
  type Term,
} from '../terms/term';
import { isAttachedKey } from '../tokens/token';
import type { WordClass } from '../vocabulary/vocabulary';

/** Words that can surround a scheme without naming an exercise. */
const SCHEME_CLASSES: WordClass[] = [
  'of',
  'to',
  'with',
  'and',
  'or',
  'leadIn',
  'set',
  'rep',
  'load',
  'duration',
  'each',
  'all',
  'repeat',
  'last',
  'setType',
  'remark',
  'movement',
  'superset',
  'effort',
];
const LEADING_CLASSES: WordClass[] = ['of', 'with', 'and', 'leadIn', 'superset'];
const TRAILING_CLASSES: WordClass[] = ['of', 'to', 'with', 'and', 'leadIn', 'set', 'superset'];
const VARIATION_CLASSES: WordClass[] = ['exercise', 'equipment', 'muscle'];
const COMMENT_CLASSES: WordClass[] = [
  'prose',
  'condition',
  'remark',
  'or',
  'superset',
  'setType',
  'section',
  'set',
  'rep',
  'note',
];
const MAX_VARIATION_WORD_COUNT = 4;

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
  const nameTerms = cleanName(isNameLast ? findTrailingName(terms, before.length) : before);
  const nameSet = new Set(nameTerms);
  const leftovers = before.filter((term) => !nameSet.has(term));
  // A number in brackets before the sets, as in 'Step-up (20" box) 3x10', must not start them.
  const isAside = leftovers.some((term) => term.isBracketed && givesSets(term));
  const fields = terms.slice(before.length).filter((term) => !nameSet.has(term));
  return {
    nameTerms,
    otherTerms: isAside ? [...fields, ...leftovers] : [...leftovers, ...fields],
    isNameLast,
  };
}

export function isNameWord(term: Term): boolean {
  if (term.kind !== 'word' || term.isBracketed || term.token.kind === 'number') return false;
  return !isWordOf(term, SCHEME_CLASSES) || isWordOf(term, ['exercise', 'section']);
}

/** Detects the name of "21s: 2x21". */
function isNumericName([first, second]: readonly Term[]): boolean {
  return first?.kind === 'scheme' && isLoneDuration(first.scheme) && second?.kind !== 'word';
}

/** Returns the index of the term that most surely gives the sets, or the length of `terms`. */
function findMainIndex(terms: readonly Term[]): number {
  let mainIndex = terms.length;
  let mainRank = 0;
  terms.forEach((term, index) => {
    const rank = rankTerm(term, terms[index - 1], terms[index + 1]);
    if (rank > mainRank) [mainIndex, mainRank] = [index, rank];
  });
  return mainIndex;
}

function rankTerm(term: Term, previous: Term | undefined, next: Term | undefined): number {
  if (term.kind === 'number') {
    if (term.factor.length > 2) return 3;
    // A number between two words is part of the name, as in "Figure 4 stretch".
    const isInName =
      previous !== undefined && isNameWord(previous) && next !== undefined && isNameWord(next);
    return isInName || term.isBracketed ? 0 : 2;
  }
  if (term.kind === 'multiplier' || term.kind === 'rounds') return term.isBracketed ? 1 : 3;
  if (term.kind !== 'scheme' || !hasSets(term.scheme)) return 0;
  // "Max height jump"
  if (
    previous === undefined &&
    term.token.classes.includes('amrap') &&
    next &&
    isNameWord(next) &&
    !hasExerciseWord([next])
  )
    return 0;
  if (isComplete(term.scheme) && !isDumbbellPair(term.scheme, term))
    return term.isBracketed ? 3 : 4;
  return term.isBracketed ? 1 : 3;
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
  if (term === undefined || term.kind === 'word' || term.kind === 'symbol' || term.isBracketed)
    return true;
  if (term.kind === 'filler') return next?.kind !== 'scheme' && next?.kind !== 'number';
  const precedesName = next !== undefined && isNameWord(next);
  if (term.kind === 'number') return precedesName && (index > 0 || precedesTarget);
  if (term.kind !== 'scheme' || !hasSets(term.scheme) || term.token.kind === 'word')
    return precedesName;
  return precedesTarget && (precedesName || isLoneDuration(term.scheme));
}

function findTrailingName(terms: readonly Term[], firstValueIndex: number): Term[] {
  let startIndex = terms.findIndex((term, index) => index > firstValueIndex && isNameWord(term));
  if (startIndex < 0) return [];
  const endIndex = terms.findIndex(
    (term, index) =>
      index > startIndex && !term.isBracketed && term.kind !== 'word' && term.kind !== 'symbol',
  );
  while (
    startIndex > firstValueIndex + 1 &&
    (isAdjective(terms[startIndex - 1]) || isHyphenated(terms, startIndex))
  )
    startIndex--;
  return terms.slice(startIndex, endIndex < 0 ? terms.length : endIndex);
}

/** Detects the first word of "bodyweight squats" or "slow push-ups". */
function isAdjective(term: Term | undefined): boolean {
  return (
    isWordOf(term, ['remark', 'effort', 'setType', 'load', 'duration']) ||
    (term?.token.classes.includes('bodyweight') === true && !/\d/.test(term.text))
  );
}

/** Detects a term that a hyphen joins to the one before it, as in "Y-raise". */
function isHyphenated(terms: readonly Term[], index: number): boolean {
  return (
    terms[index]?.token.isAttached === true &&
    (isSymbol(terms[index], '-') || isSymbol(terms[index - 1], '-'))
  );
}

/** Removes loads, comments and connecting words from the span of a name. */
export function cleanName(span: readonly Term[]): Term[] {
  const parts = splitTerms(
    span,
    (index) => isSymbol(span[index], '(') || isSymbol(span[index - 1], ')'),
  );
  const terms = cutComment(
    parts.flatMap((part) => {
      if (!part[0]?.isBracketed)
        return part.filter((term) => !isLoad(term) && term.kind !== 'filler');
      return isBracketedVariation(part) ? part : [];
    }),
  );
  const startIndex = terms.findIndex(
    (term, index) => term.kind !== 'symbol' && !term.isBracketed && !isLeadingWord(terms, index),
  );
  const lastIndex = terms.findLastIndex((term) =>
    term.kind === 'symbol'
      ? isSymbol(term, ')')
      : !isWordOf(term, TRAILING_CLASSES) || /^ [A-Z]$/.test(term.text),
  );
  return startIndex < 0 ? [] : terms.slice(startIndex, lastIndex + 1);
}

/** Detects a connector or a row number before a name, unlike the start of "Z press" or "1 arm row". */
function isLeadingWord(terms: readonly Term[], index: number): boolean {
  const term = terms[index];
  const next = terms[index + 1];
  if (term?.kind === 'number')
    return /^ ?1?\d$/.test(term.text) && next?.kind === 'word' && !isWordOf(next, ['side', 'hand']);
  if (!isWordOf(term, LEADING_CLASSES) || isAttachedKey(next?.token, '-')) return false;
  return term?.text.trim().length !== 1 || isWordOf(next, LEADING_CLASSES);
}

function isLoad(term: Term): boolean {
  return term.kind === 'scheme' && term.scheme.loads !== undefined && /\d/.test(term.text);
}

function isBracketedVariation(part: readonly Term[]): boolean {
  const content = part.filter((term) => term.kind !== 'symbol');
  const isChoiceOfEquipment =
    isWordOf(content[0], ['equipment']) && isWordOf(content.at(-1), ['equipment']);
  return (
    content.length > 0 &&
    content.length <= MAX_VARIATION_WORD_COUNT &&
    content.every(
      (term) => (term.kind === 'word' || isAdjective(term)) && !/^\d+$/.test(term.text),
    ) &&
    (isChoiceOfEquipment || !hasWordOf(content, COMMENT_CLASSES))
  );
}

/** Keeps the first clause with a name, and the clauses after it that name a variation. */
function cutComment(terms: readonly Term[]): Term[] {
  const clauses = splitTerms(
    terms,
    (index) => !terms[index]?.isBracketed && isSeparator(terms, index),
  );
  const startIndex = Math.max(
    0,
    clauses.findIndex((clause) => clause.some(isNameWord)),
  );
  const endIndex = clauses.findIndex((clause, index) => {
    if (index <= startIndex) return false;
    if (isSymbol(clause[0], '+/') && clause.some(isNameWord)) return false;
    const isField =
      !isSymbol(clause[0], ',-.') && !(isSymbol(clause[0], ':') && hasWordOf(clause, ['exercise']));
    if (isField && hasExerciseWord(clauses[startIndex] ?? [])) return true;
    return (
      !hasWordOf(clause, VARIATION_CLASSES) ||
      hasWordOf(clause, COMMENT_CLASSES) ||
      isSentence(clause)
    );
  });
  return clauses.slice(startIndex, endIndex < 0 ? clauses.length : endIndex).flat();
}
