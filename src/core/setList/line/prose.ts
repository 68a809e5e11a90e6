import { classifyName, isSentence } from './classifyName';
import { isNameWord } from './nameWords';
import { isDayKind, type NamedStatement, type NameKind, type StatementValue } from './statement';
import { hasSets, isComplete, MAX_USUAL_REPS } from '../terms/scheme';
import {
  givesSets,
  hasExerciseWord,
  hasWordOf,
  isFullScheme,
  isSeparator,
  isSymbol,
  isWordOf,
  joinTerms,
  type Term,
} from '../terms/term';
import { countWords, PLAIN_LEVEL, type SourceLine } from '../text/sourceLine';

/** A line with this many words for each of its exercises is running text. */
const MIN_PARAGRAPH_WORD_COUNT = 11;
/** Fewer are enough in an introduction or an explanation. */
const MIN_SENTENCE_WORD_COUNT = 9;

const PHONE_NUMBER = /\d{3}\W{1,2}\d{3,4}\W?\d{3}| [+0]\d[\d ]{8}/;
const TIME_OF_DAY = /^ (?:[5-9]|[012]\d):\d\d$/;

/** Marks the names in running text as sentences, except where they evidently are exercises. */
export function markRunningText(
  statements: readonly StatementValue[],
  terms: readonly Term[],
  line: SourceLine,
): void {
  if (terms.length < MIN_PARAGRAPH_WORD_COUNT || line.level < PLAIN_LEVEL) return;
  const words = terms.filter(
    ({ kind, isBracketed, token }) => kind === 'word' && !isBracketed && !token.isAttached,
  );
  const named = statements.filter((statement) => statement.kind === 'named');
  const knownCount = named.filter(({ name }) => name.kind === 'exercise').length;
  const exerciseCount = Math.max(1, knownCount, terms.filter(isFullScheme).length);
  const sentenceKind = getSentenceKind(terms);
  const minWordCount = sentenceKind ? MIN_SENTENCE_WORD_COUNT : MIN_PARAGRAPH_WORD_COUNT;
  if (words.length < exerciseCount * minWordCount) return;
  const text = joinTerms(terms);
  for (const statement of named) {
    if (sentenceKind === 'introduction' || !isDistinctName(statement, text, line))
      statement.name.kind = 'sentence';
  }
}

/** An introduction ends with a colon. An explanation has no number before its first comma. */
function getSentenceKind(terms: readonly Term[]): 'introduction' | 'explanation' | null {
  const commaIndex = terms.findIndex((term) => isSymbol(term, ','));
  if (commaIndex < 0 || terms.some(isFullScheme) || hasWordOf(terms, ['leadIn'])) return null;
  if (isSymbol(terms.at(-1), ':')) return 'introduction';
  const isExplanation = isSymbol(terms.at(-1), '.') && terms.findIndex(givesSets) > commaIndex;
  return isExplanation ? 'explanation' : null;
}

/** Detects a known exercise with sets, or a name that layout or punctuation sets apart. */
function isDistinctName(
  { name, details }: NamedStatement,
  text: string,
  line: SourceLine,
): boolean {
  const isKnown = name.kind === 'exercise' || name.wordClass === 'equipment';
  if (isKnown && details.schemes.some(isComplete)) return true;
  if (/^\d/.test(text)) return details.schemes.some(isKnown ? hasSets : isComplete);
  if (!text.startsWith(name.label)) return false;
  const ending = text.slice(name.label.length);
  return (
    line.marker !== 'none' ||
    /^ ?(?:[:–—|(-]|\d+ ?[x×] ?\d)/i.test(ending) ||
    (isKnown && /^ \d/.test(ending))
  );
}

/** Corrects the kind of a name by the words around it. */
export function getKindInLine(
  { name, details, isNameLast, isBareNumber }: NamedStatement,
  terms: readonly Term[],
): NameKind {
  const { schemes, note } = details;
  const hasSetCount = schemes.some(({ setCount }) => setCount) || terms.some(isFullScheme);
  // Bare numbers can give a set count by chance, as in "Tel 01 555 0142".
  const hasScheme = hasSetCount && !isBareNumber;
  if (name.kind === 'unknown' && !name.wordClass) {
    // Words after the sets tell "wow! 3x5 again" from "Zottmans! 3x10".
    const isExclamation =
      Boolean(note) &&
      terms.slice(0, terms.findIndex(givesSets) + 1).some((term) => isSymbol(term, '!'));
    if (isExclamation || (!hasScheme && hasContactDetail(terms))) return 'sentence';
  }
  if (hasSetCount) {
    if (name.kind !== 'sentence') return name.kind;
    // A name that starts with an exercise word can be as long as a sentence.
    const isLongName = isWordOf(terms[0], ['exercise']) && !isWordOf(terms[0], ['everyday']);
    if (isLongName && !hasWordOf(terms, ['prose', 'condition'])) return 'exercise';
    // Two words before a scheme are a name even if they are also a greeting.
    const isShortName =
      !isNameLast && !note && countWords(name.label) === 2 && !hasWordOf(terms, ['condition']);
    return isShortName ? 'unknown' : 'sentence';
  }
  if (name.kind !== 'exercise' && (isBareNumber || !schemes.some(hasSets))) {
    return classifyName(terms);
  }
  const isUnambiguous =
    isDayKind(name.kind) || (name.isCertain && !isNameLast && schemes.some(hasSets));
  return !isUnambiguous && isAdvice(terms) ? 'sentence' : name.kind;
}

/** Detects a phone number, or a time of day such as "at 17:30". */
function hasContactDetail(terms: readonly Term[]): boolean {
  return (
    PHONE_NUMBER.test(joinTerms(terms)) ||
    terms.some(
      (term, index) => isWordOf(terms[index - 1], ['clock']) && TIME_OF_DAY.test(term.text),
    )
  );
}

/** Detects a sentence around a number, such as "Running 10 min late". */
function isAdvice(terms: readonly Term[]): boolean {
  const valueIndex = Math.max(0, terms.findIndex(givesSets));
  const endIndex = terms.findIndex((_, index) => index > valueIndex && isSeparator(terms, index));
  const clause = endIndex < 0 ? terms : terms.slice(0, endIndex);
  const separatorIndex = clause.findIndex((_, index) => isSeparator(clause, index));
  if (separatorIndex >= 0) {
    const startsWithExercise = hasExerciseWord(clause.slice(0, separatorIndex));
    return !startsWithExercise && clause.some(givesSets) && isSentence(clause);
  }
  const isQuestion = isSymbol(terms[endIndex], '?');
  return isQuestion || isSentence(clause) || isWordOf(clause[0], ['prose', 'condition']);
}

/** Detects numbers that a sentence lists, as in "My maxes are 205 bench, 275 squat". */
export function isListInSentence(terms: readonly Term[]): boolean {
  const before = terms.slice(0, terms.findIndex(givesSets));
  const value = terms[before.length]?.token.value ?? 0;
  const clause = before.slice(before.findLastIndex((_, index) => isSeparator(terms, index)) + 1);
  // The "I" of "I squat 155" is not a prose word, because it is also the Polish "and".
  const hasSubject = clause.at(-2)?.token.key === 'i' && !hasExerciseWord(clause.slice(0, -2));
  // One prose word inside the clause is enough before a weight, as in "My lifts are bench 205".
  const statesWeight = value > MAX_USUAL_REPS && hasWordOf(clause.slice(1), ['prose']);
  return (hasSubject || statesWeight || isSentence(clause)) && !hasWordOf(clause, ['leadIn']);
}

/** Drops the start of "Hey Sam, today we do squats 4x8", which is not part of the name. */
export function removeIntroduction(terms: readonly Term[], schemeIndex: number): readonly Term[] {
  const before = terms.slice(0, Math.max(0, schemeIndex));
  const words = before.filter((term) => !term.isBracketed);
  if (!hasWordOf(words, ['prose', 'leadIn']) || hasWordOf(words, ['condition'])) return terms;

  const exerciseIndex = terms.findIndex((term) => isNameWord(term) && hasExerciseWord([term]));
  const lastIndex = before.findLastIndex(
    (term, index) =>
      index < exerciseIndex &&
      (isWordOf(term, ['prose', 'leadIn', 'day']) || isSeparator(terms, index)),
  );
  const introduction = terms.slice(0, lastIndex + 1);
  const isPartOfName =
    !isSentence(before) && !hasWordOf(introduction, ['leadIn']) && !isWordOf(terms[0], ['prose']);
  const hasArticle = /^a /i.test(joinTerms(terms.slice(lastIndex + 1, lastIndex + 3)));
  return isPartOfName ? terms : terms.slice(lastIndex + (hasArticle ? 2 : 1));
}
