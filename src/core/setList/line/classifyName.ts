import { isDayKind, type Name, type NameKind } from './statement';
import {
  hasExerciseWord,
  hasWordOf,
  isSeparator,
  isSymbol,
  isWordOf,
  joinTerms,
  type Term,
} from '../terms/term';
import { getNumberWordValue } from '../tokens/lexicon';
import { hasAnyClass } from '../tokens/token';
import type { WordClass } from '../vocabulary/vocabulary';

const MAX_NAME_WORD_COUNT = 10;
/** A name with one prose word, such as "Dead stop row", has at most this many words. */
const MAX_SHORT_NAME_WORD_COUNT = 4;

/** An abbreviated day such as "D1" or "W2D3". */
const DAY_CODE = /^(?:[a-z]{1,2}\d){1,2}$/i;

const PROSE_CLASSES: WordClass[] = ['prose', 'condition'];
const NAME_CLASSES = ['exercise', 'hold', 'cardio', 'equipment', 'muscle'] as const;
const HEADING_CLASSES: WordClass[] = [
  'split',
  'muscle',
  'topic',
  'section',
  'session',
  'movement',
  'and',
  'remark',
  'setType',
];

export function createName(terms: readonly Term[], kind = classifyName(terms)): Name {
  const words = terms.filter((term) => term.kind === 'word');
  const knownWords = words.filter(({ token }) => hasAnyClass(token, NAME_CLASSES));
  const wordClass = NAME_CLASSES.find((nameClass) =>
    knownWords.some(({ token }) => token.classes.includes(nameClass)),
  );
  const isStrength = wordClass === 'exercise' || wordClass === 'hold';
  const isCertain = isStrength && (knownWords.length > 1 || !isWordOf(knownWords[0], ['everyday']));
  return {
    label: joinTerms(terms),
    kind,
    wordClass: isStrength ? getStrengthClass(words) : wordClass,
    isCertain,
  };
}

/** "Squat hold" and "Plancha lateral" are holds, but "Hang clean" and "Plank jacks" are not. */
function getStrengthClass(words: readonly Term[]): 'hold' | 'exercise' {
  const lastWord = words.findLast((word) => !word.isBracketed && !isWordOf(word, ['equipment']));
  return isWordOf(lastWord, ['hold']) ? 'hold' : 'exercise';
}

/** Classifies a name by its first clause, or by all of its words if that clause says little. */
export function classifyName(terms: readonly Term[]): NameKind {
  const headLength = terms.findIndex(
    (term, index) => term.isBracketed || isSeparator(terms, index),
  );
  const head = headLength > 0 ? terms.slice(0, headLength) : terms;
  if (isDayCode(head) && !hasExerciseWord(terms) && !isSentence(terms.slice(1)))
    return 'numberedDay';
  const headKind = classifyClause(head);
  if (head === terms || headKind === 'numberedDay' || headKind === 'advice') return headKind;
  // "Morning! Legs today" is a message.
  if (isSymbol(terms[headLength], '!?') && terms[headLength + 1]?.kind === 'word') {
    return 'sentence';
  }
  const kind = classifyClause(terms.filter((term) => !term.isBracketed));
  if (kind === 'sentence' || kind === 'numberedDay') return kind;
  if (headKind !== 'unknown' && headKind !== 'program') return headKind;
  const tailKind = classifyClause(terms.slice(headLength));
  if (isDayKind(tailKind) || (tailKind === 'section' && headKind === 'program')) return tailKind;
  return headKind === 'unknown' && tailKind === 'exercise' ? tailKind : headKind;
}

function isDayCode(terms: readonly Term[]): boolean {
  if (isWordOf(terms[0], ['weekdayCode'])) {
    return terms.length === 1 || isWordOf(terms[1], ['split', 'muscle']);
  }
  return terms[1]?.token.kind === 'number' && DAY_CODE.test(joinTerms(terms));
}

export function isSentence(terms: readonly Term[]): boolean {
  if (terms.length <= MAX_NAME_WORD_COUNT && !hasWordOf(terms, PROSE_CLASSES)) return false;
  const words = terms.filter((term) => term.kind === 'word' && !term.isBracketed);
  const proseCount = words.filter((term) => isWordOf(term, PROSE_CLASSES)).length;
  const wordCount = words.filter((term) => !term.token.isAttached).length;
  if (proseCount > 1 || wordCount > MAX_NAME_WORD_COUNT) return true;
  const isName =
    hasExerciseWord(words) || (wordCount === 2 && isWordOf(words[0], ['equipment', 'muscle']));
  return proseCount === 1 && (wordCount > MAX_SHORT_NAME_WORD_COUNT || !isName);
}

function classifyClause(terms: readonly Term[]): NameKind {
  const words = terms.filter((term) => term.kind === 'word');
  const classes: WordClass[] = [];
  words.forEach(({ token }) => classes.push(...token.classes));

  if (classes.includes('app') || isSentence(terms)) return 'sentence';
  const hasTitleWord = classes.includes('day') || classes.includes('session');
  // "Monday warm-up" is a part of that day.
  if (classes.includes('weekday') && classes.includes('section') && classes.includes('setType')) {
    return 'section';
  }
  const hasDayWord = hasTitleWord || classes.includes('weekday');
  if (hasDayWord && terms.some((_, index) => isDayNumber(terms, index))) return 'numberedDay';

  const isExercise =
    classes.includes('exercise') || classes.includes('hold') || classes.includes('cardio');
  const isHeading = words.every(
    (word) => isWordOf(word, HEADING_CLASSES) || word.token.key.length < 3,
  );
  if (isExercise && !isHeading && !hasTitleWord) return 'exercise';
  const isListOfFacts =
    isWordOf(words[0], ['metadata']) && !isWordOf(words[0], ['remark', 'program']) && !hasTitleWord;
  if (classes.includes('note') || isListOfFacts) return 'advice';
  if (classes.includes('program')) return 'program';
  // "Minimal rest" is a remark.
  if (classes.includes('rest') && !hasTitleWord) return 'sentence';
  if (classes.includes('day')) return 'focusDay';
  if (classes.includes('section')) return 'section';
  if (classes.includes('split') && (isHeading || hasTitleWord || startsWithSplit(words))) {
    return 'focusDay';
  }
  if (!isHeading) return hasTitleWord ? 'session' : 'unknown';
  if (words.some((word) => isWordOf(word, ['muscle']) && !isWordOf(word, ['topic']))) {
    return 'muscle';
  }
  if (classes.includes('topic')) return 'topic';
  if (hasWordOf(words, ['movement', 'setType'])) return 'section';
  return hasTitleWord ? 'session' : 'unknown';
}

/** "Upper body power" is a day, but "Leg lowers" is not. */
function startsWithSplit([firstWord]: readonly Term[]): boolean {
  return isWordOf(firstWord, ['split']) && !isWordOf(firstWord, ['side']);
}

/** Detects "Monday", "Day 2" or "Workout B" at `index`. */
function isDayNumber(terms: readonly Term[], index: number): boolean {
  const term = terms[index];
  const next = terms[index + 1];
  if (term?.kind !== 'word') return false;
  if (term.token.classes.includes('weekday')) {
    // A short form is also an ordinary word, as in "Sun salutation".
    const isShortForm = term.token.key.length <= 3;
    return (
      !isShortForm || (index === 0 && (next?.kind !== 'word' || isWordOf(next, HEADING_CLASSES)))
    );
  }
  if (!isWordOf(term, ['day', 'session'])) return false;
  if (/\d/.test(term.text)) return true;
  if (next === undefined || next.kind === 'scheme' || terms[index + 2]?.token.key === "'") {
    return false;
  }
  const { key } = next.token;
  return /^(?:[a-f#]|i{1,3})$/.test(key) || getNumberWordValue(key) !== undefined;
}
