import { classifyName } from './classifyName';
import { parseDirective } from './parseDirective';
import { formatTitle, parseExercises } from './parseExercises';
import { removeDate } from './removeDate';
import { splitTag } from './splitTag';
import {
  createDetails,
  createHeading,
  isDayKind,
  type NamedStatement,
  type StatementValue,
} from './statement';
import { readTerms } from '../terms/readTerms';
import { hasSets, isComplete, isLoneDuration } from '../terms/scheme';
import {
  hasExerciseWord,
  hasWordOf,
  isFullScheme,
  isSeparator,
  isSymbol,
  isWordOf,
  joinTerms,
  type Term,
} from '../terms/term';
import { isStyledAsHeading, type SourceLine } from '../text/sourceLine';
import { tokenize } from '../tokens/tokenize';

/** Parses a line that is not part of a table, without regard to the lines around it. */
export function parseLine(line: SourceLine): StatementValue[] {
  if (line.isComment)
    return [{ kind: 'note', text: line.text.replace(/^(?:\/\/ *|"|@.*)|"$/g, '') }];
  const tokens = tokenize(line.text);
  const undatedText = removeDate(
    line.text,
    tokens,
    line.startsParagraph || isStyledAsHeading(line),
  );
  if (undatedText === '') return [{ kind: 'date' }];

  const taggedText = undatedText ?? line.text;
  const { groupKey, text } = splitTag(taggedText);
  const statements = parseTerms(text === line.text ? readTerms(text, tokens) : readTerms(text));
  const first = statements[0];
  if (first?.kind === 'named' && text !== taggedText) {
    first.groupKey = groupKey;
    first.title = taggedText.slice(0, -text.length) + first.title;
  }
  const isDated =
    undatedText !== null &&
    !(isSentenceOnly(first) && !tokens.some(({ classes }) => classes.has('app')));
  return isDated ? [{ kind: 'date' }, ...statements] : statements;
}

function isSentenceOnly(statement: StatementValue | undefined): boolean {
  return statement?.kind === 'named'
    ? statement.name.kind === 'sentence'
    : statement?.kind !== 'details';
}

function parseTerms(terms: readonly Term[]): StatementValue[] {
  // "Total sets: 5"
  if (isWordOf(terms[0], ['total']) && terms[1]?.kind !== 'word') return [{ kind: 'prose' }];
  return parsePrefixed(terms, ':') ?? parsePrefixed(terms, '-→|') ?? parseUnprefixed(terms);
}

function parseUnprefixed(terms: readonly Term[]): StatementValue[] {
  const directive = parseDirective(terms);
  if (directive?.kind === 'group') {
    // "Day 2 - Circuit, 4 rounds" names a day too.
    const kind = classifyName(terms);
    const isDay = kind === 'numberedDay' || (kind === 'focusDay' && !directive.isSuperset);
    return isDay ? [createHeading(formatTitle(terms), kind), directive] : [directive];
  }
  if (directive !== null) return [directive];

  // "3 rounds of 10 squats and 5 pull-ups"
  const startsGroup =
    terms[0]?.kind === 'rounds' ||
    (isWordOf(terms[0], ['superset']) && !isWordOf(terms[1], ['with']));
  const members = startsGroup ? parseExercises(terms.slice(1), terms[0]?.kind === 'word') : [];
  return members.length > 1
    ? [...parseUnprefixed(terms.slice(0, 1)), ...members]
    : splitOffSharedRest(parseExercises(terms));
}

/** Treats the rest of "squat 3x5, bench 3x5, rest 2 min" as if it had its own line. */
function splitOffSharedRest(statements: StatementValue[]): StatementValue[] {
  const withRest = statements.filter(
    (statement) => statement.kind === 'named' && statement.details.rests.length > 0,
  );
  const last = statements.at(-1);
  if (statements.length < 2 || last?.kind !== 'named' || last.link || withRest[0] !== last)
    return statements;
  const details = createDetails({ rests: last.details.rests.splice(0) });
  return [...statements, { kind: 'rest', details, isGlobal: false }];
}

/** Parses a line whose first clause introduces the rest, such as "Day 1: Squat 3x5". */
function parsePrefixed(terms: readonly Term[], separators: string): StatementValue[] | null {
  const separatorIndex = terms.findIndex(
    (term, index) => !term.isBracketed && isSymbol(term, separators) && isSeparator(terms, index),
  );
  if (separatorIndex < 1 || separatorIndex === terms.length - 1) return null;
  const head = terms.slice(0, separatorIndex);
  const tail = terms.slice(separatorIndex + 1);
  const headKind = classifyName(head);
  if (headKind === 'exercise' || !head.some((term) => term.kind !== 'filler')) return null;

  // "Title: Push day"
  if (head.length === 1 && isWordOf(head[0], ['name']))
    return parseUnprefixed(tail.filter((term) => !isSymbol(term, '"')));
  // "Target: 3x8" gives sets although "Target: chest" does not.
  const isField = headKind === 'advice' || (isMetadata(head) && !isFullScheme(tail[0]));
  if (isField) {
    const directive = parseDirective(tail);
    if (directive?.kind === 'rest') return [directive];
    return [headKind === 'advice' ? { kind: 'note', text: joinTerms(tail) } : { kind: 'prose' }];
  }

  const prefix = parseUnprefixed(head);
  const last = prefix.at(-1);
  if (last?.kind === 'interval' || parseDirective(tail)?.kind === 'interval') return null;
  const isSuperset = last?.kind === 'group' && last.isSuperset;
  const statements = isSuperset ? parseExercises(tail, true) : parseTail(tail);
  const exercises = statements.filter(isExercise);
  if (exercises.length === 0) return null;
  if (last?.kind === 'group' || last?.kind === 'link') return [...prefix, ...statements];
  if (last?.kind !== 'named' || last.details.schemes.some(isComplete)) return null;

  // In "Warm-up: 5 min bike" and "Biceps: 3x12 strict" the prefix is the name.
  const [first] = exercises;
  const isKnown = first?.name.kind === 'exercise';
  if (exercises.length === 1 && !isDayKind(headKind) && first?.isNameLast) {
    if (!isKnown || headKind === 'unknown' || first.details.schemes.every(isLoneDuration))
      return null;
  }
  if (headKind === 'sentence') return hasWordOf(head, ['condition']) ? null : statements;
  if (headKind !== 'unknown' || exercises.length > 1)
    return [createHeading(formatTitle(head), headKind), ...statements];
  return isKnown ? statements : null;
}

/** A second prefix is allowed, as in "Finisher: 3 rounds: 10 swings, 5 burpees". */
function parseTail(tail: readonly Term[]): StatementValue[] {
  const colonCount = tail.filter((term) => isSymbol(term, ':')).length;
  return (colonCount === 1 ? parsePrefixed(tail, ':') : null) ?? parseUnprefixed(tail);
}

function isExercise(statement: StatementValue): statement is NamedStatement {
  if (statement.kind !== 'named' || statement.name.kind === 'sentence') return false;
  const { schemes } = statement.details;
  const isHeading =
    statement.name.kind !== 'exercise' &&
    !(['unknown', 'muscle'].includes(statement.name.kind) && schemes.some(isComplete));
  return !isHeading && schemes.some(hasSets);
}

/** Detects the name of a figure such as "Total volume" or "Bodyweight". */
function isMetadata(head: readonly Term[]): boolean {
  const words = head.filter((term) => !term.isBracketed);
  if (words.length === 1 && words[0]?.token.classes.has('bodyweight')) return true;
  const isHeading =
    hasWordOf(words, ['day', 'weekday', 'split', 'superset', 'circuit']) || hasExerciseWord(words);
  return (
    !isHeading &&
    (hasWordOf(words, ['metadata', 'total']) ||
      (words.length > 1 && hasWordOf(words, ['duration']) && !hasWordOf(words, ['rep', 'set'])))
  );
}
