import { classifyName } from './classifyName';
import { parseDirective } from './parseDirective';
import { formatTitle, parseExercises } from './parseExercises';
import { parseUnprefixed } from './parseUnprefixed';
import {
  createHeading,
  isDayKind,
  type NamedStatement,
  type NameKind,
  type StatementValue,
} from './statement';
import { hasSets, isComplete, isLoneDuration, isWorkoutLength } from '../terms/scheme';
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

/**
 * Parses a line whose first clause introduces the rest, such as "Day 1: Squat 3x5". Returns null
 * when none of `separators` ends such a clause.
 */
export function parsePrefixed(terms: readonly Term[], separators: string): StatementValue[] | null {
  const separatorIndex = terms.findIndex(
    (term, index) => !term.isBracketed && isSymbol(term, separators) && isSeparator(terms, index),
  );
  if (separatorIndex < 1 || separatorIndex === terms.length - 1) return null;
  const head = terms.slice(0, separatorIndex);
  const tail = terms.slice(separatorIndex + 1);
  const headKind = classifyName(head);
  if (headKind === 'exercise' || head.every(({ kind }) => kind === 'filler')) return null;
  // "Day 2 - Rest or a 30 min walk" has no sets, unlike "Day 2: Split jerk 6x2".
  const isDayDescription = isWordOf(tail[0], ['rest', 'program']) && !tail.some(isFullScheme);
  if (isDayKind(headKind) && isDayDescription) {
    return [createHeading(formatTitle(terms), headKind)];
  }
  return parseField(head, tail, headKind) ?? parseIntroducedList(head, tail, headKind);
}

/** Parses "Monday squat 3x5" or "Leg day. Squat 3x5", where no colon or dash ends the day. */
export function parseLeadingDay(terms: readonly Term[]): StatementValue[] | null {
  const dayIndex = terms.slice(0, 2).findLastIndex((term) => isWordOf(term, ['day', 'weekday']));
  if (dayIndex < 0 || !isDayKind(classifyName(terms.slice(0, dayIndex + 2)))) return null;
  const words = terms.slice(0, Math.max(0, terms.findIndex(isFullScheme)));
  const separatorIndex = words.findIndex((_, index) => isSeparator(words, index));
  const head = terms.slice(0, Math.max(dayIndex + 1, separatorIndex));
  if (!hasExerciseWord(words.slice(head.length))) return null;
  return parseIntroducedList(head, terms.slice(head.length), classifyName(head));
}

/** Parses "Title: Push day", "Tip: brace hard" or "Goal: strength". */
function parseField(
  head: readonly Term[],
  tail: readonly Term[],
  headKind: NameKind,
): StatementValue[] | null {
  if (head.length === 1 && isWordOf(head[0], ['name'])) {
    return parseUnprefixed(tail.filter((term) => !isSymbol(term, '"')));
  }
  if (headKind !== 'advice' && !isMetadata(head, tail)) return null;
  const directive = parseDirective(tail);
  if (directive?.kind === 'rest') return [directive];
  return [headKind === 'advice' ? { kind: 'note', text: joinTerms(tail) } : { kind: 'prose' }];
}

/** Detects a figure such as "Total volume: 4 t" or "Bodyweight: 80 kg", unlike "Target: 3x8". */
function isMetadata(head: readonly Term[], [value]: readonly Term[]): boolean {
  const words = head.filter((term) => !term.isBracketed);
  const isHeading = hasWordOf(words, ['day', 'weekday', 'split', 'superset', 'circuit']);
  if (isHeading || isFullScheme(value) || hasExerciseWord(words)) return false;
  if (hasWordOf(words, ['duration']) && !hasWordOf(words, ['rep', 'set'])) {
    return value?.kind !== 'scheme' || isWorkoutLength(value.scheme);
  }
  const isBodyweight =
    words.length === 1 && words[0]?.token.classes.includes('bodyweight') === true;
  // "Target weight" is a field of an exercise.
  const isFact = hasWordOf(words, ['metadata']) && !isWordOf(words[1], ['load', 'rep', 'set']);
  return isBodyweight || isFact || hasWordOf(words, ['total']);
}

function parseIntroducedList(
  head: readonly Term[],
  tail: readonly Term[],
  headKind: NameKind,
): StatementValue[] | null {
  if (!tail.some(givesSets)) return null;
  const prefix = parseUnprefixed(head);
  const introduction = prefix.at(-1);
  const isSuperset = introduction?.kind === 'group' && introduction.isSuperset;
  const statements = isSuperset ? parseExercises(tail, true) : parseTail(tail);
  const [first, ...others] = statements.filter(isExercise);
  if (first === undefined) return null;
  if (introduction?.kind === 'group' || introduction?.kind === 'link') {
    return [...prefix, ...statements];
  }
  if (introduction?.kind !== 'named' || introduction.details.schemes.some(isComplete)) return null;

  if (others.length === 0 && !isDayKind(headKind) && isDescription(first, headKind)) return null;
  if (headKind === 'sentence') return hasWordOf(head, ['condition']) ? null : statements;
  const isSection = headKind === 'section' && !hasWordOf(head, ['remark', 'setType']);
  if (others.length > 0 || isSection || headKind === 'numberedDay' || hasWordOf(head, ['day'])) {
    return [createHeading(formatTitle(head), headKind), ...statements];
  }
  // Before one exercise, "Chest:" or "Coach:" is only a tag.
  return statements;
}

/** In "Warm-up: 5 min bike" and "Biceps: 3x12 strict" the prefix is the name. */
function isDescription({ name, details, isNameLast }: NamedStatement, headKind: NameKind): boolean {
  // "Block A - hips, 3 sets"
  const hasTarget = details.schemes.some(({ targets }) => targets);
  if (headKind === 'section' && name.kind !== 'exercise' && !hasTarget) return true;
  const isOwnExercise =
    name.kind === 'exercise' && headKind !== 'unknown' && !details.schemes.every(isLoneDuration);
  return isNameLast === true && !isOwnExercise;
}

/** A second prefix is allowed, as in "Finisher: 3 rounds: 10 swings, 5 burpees". */
function parseTail(tail: readonly Term[]): StatementValue[] {
  const colonCount = tail.filter((term) => isSymbol(term, ':')).length;
  return (colonCount === 1 ? parsePrefixed(tail, ':') : null) ?? parseUnprefixed(tail);
}

function isExercise(statement: StatementValue): statement is NamedStatement {
  if (statement.kind !== 'named') return false;
  const { name, details } = statement;
  if (name.kind === 'exercise') return details.schemes.some(hasSets);
  return (name.kind === 'unknown' || name.kind === 'muscle') && details.schemes.some(isComplete);
}
