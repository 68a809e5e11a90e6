import { classifyName, isSentence } from './classifyName';
import { isNameWord } from './nameWords';
import { isDayKind, type NamedStatement, type NameKind } from './statement';
import { hasSets, isComplete } from '../terms/scheme';
import {
  givesSets,
  hasExerciseWord,
  hasWordOf,
  isFullScheme,
  isSeparator,
  isSymbol,
  isWordOf,
  type Term,
} from '../terms/term';
import { countWords } from '../text/sourceLine';

/** Corrects the kind of a name by the words around it. */
export function getKindInLine(
  { name, details, isNameLast, isBareNumber }: NamedStatement,
  terms: readonly Term[],
): NameKind {
  const { schemes, note } = details;
  if (schemes.some(isComplete)) {
    // Numbers that lie apart in a sentence are no sets.
    if (name.kind !== 'exercise' && isSentence(terms) && !hasCompactSets(terms)) return 'sentence';
    // Two words before a scheme are a name even if they are also a greeting.
    const isShortName =
      !isNameLast && !note && countWords(name.label) === 2 && !hasWordOf(terms, ['condition']);
    return name.kind === 'sentence' && isShortName ? 'unknown' : name.kind;
  }
  if (name.kind !== 'exercise' && (isBareNumber || !schemes.some(hasSets))) {
    return classifyName(terms);
  }
  const isSettled =
    isDayKind(name.kind) || (name.isCertain && !isNameLast && schemes.some(hasSets));
  return !isSettled && isAdvice(terms) ? 'sentence' : name.kind;
}

/** Returns true when one term, or two that are neighbors, give the sets. */
function hasCompactSets(terms: readonly Term[]): boolean {
  return terms.some((term, index) => {
    if (term.kind !== 'scheme' || !isComplete(term.scheme) || term.scheme.loads?.[0] === '')
      return false;
    return (
      isFullScheme(term) ||
      terms.slice(Math.max(0, index - 2), index + 4).filter(givesSets).length > 1
    );
  });
}

/** Detects a sentence around a number, such as "Running 10 min late". */
function isAdvice(terms: readonly Term[]): boolean {
  const valueIndex = Math.max(0, terms.findIndex(givesSets));
  const endIndex = terms.findIndex((_, index) => index > valueIndex && isSeparator(terms, index));
  const clause = endIndex < 0 ? terms : terms.slice(0, endIndex);
  const separatorIndex = clause.findIndex((_, index) => isSeparator(clause, index));
  if (separatorIndex >= 0) {
    return (
      !hasExerciseWord(clause.slice(0, separatorIndex)) &&
      clause.some(givesSets) &&
      isSentence(clause)
    );
  }
  return (
    isSentence(clause) ||
    isWordOf(clause[0], ['prose', 'condition']) ||
    isSymbol(terms[endIndex], '?')
  );
}

/** Drops the start of "Hey Sam, today we do squats 4x8", which is not part of the name. */
export function dropIntroduction(terms: readonly Term[]): readonly Term[] {
  const schemeIndex = terms.findIndex((term) => term.kind === 'scheme' && isComplete(term.scheme));
  const before = terms.slice(0, Math.max(0, schemeIndex));
  const words = before.filter((term) => !term.isBracketed);
  if (!hasWordOf(words, ['prose', 'leadIn']) || hasWordOf(words, ['condition'])) return terms;

  const exerciseIndex = terms.findIndex((term) => isNameWord(term) && hasExerciseWord([term]));
  const lastIndex = before.findLastIndex(
    (term, index) =>
      index < exerciseIndex && (isWordOf(term, ['prose', 'leadIn']) || isSeparator(terms, index)),
  );
  const introduction = terms.slice(0, lastIndex + 1);
  const isPartOfName =
    !isSentence(before) && !hasWordOf(introduction, ['leadIn']) && !isWordOf(terms[0], ['prose']);
  return isPartOfName ? terms : terms.slice(lastIndex + 1);
}
