import type { Item } from './item';
import { createDetails, createHeading, type Statement } from '../line/statement';
import { isComplete } from '../terms/scheme';
import { countWords, isNestedUnder, type SourceLine } from '../text/sourceLine';
import { hasWord } from '../tokens/tokenize';

export const MULTIPLIER_LINE = /^\(?(?:[x×] ?\d|\d ?[x×])\)?:?$/i;

/**
 * Reads a line such as "x3" as the round count of the list beside it, and "Abs x3" with no list
 * below it as an exercise that lacks its sets. Returns any other statement as it is.
 */
export function resolveRoundCount(
  statement: Exclude<Statement, { kind: 'named' }>,
  next: Statement | undefined,
): Item {
  const { line } = statement;
  if (statement.kind === 'details' && MULTIPLIER_LINE.test(line.text)) {
    const setCount = statement.details.schemes[0]?.targets?.[0]?.reps;
    const details = createDetails({ schemes: [{ setCount }] });
    return { kind: 'group', line, details, isSuperset: false, isRepeat: false };
  }
  if (statement.kind !== 'group' || !namesMuscle(line) || isMember(next, line)) return statement;
  const exercise = createHeading(line.text, 'exercise');
  exercise.name.isCertain = true;
  return { ...exercise, line, parts: [{ details: exercise.details, lineNumber: line.lineNumber }] };
}

function namesMuscle({ text }: SourceLine): boolean {
  return (
    countWords(text) <= 2 && hasWord(text, ['muscle']) && !hasWord(text, ['circuit', 'superset'])
  );
}

function isMember(next: Statement | undefined, groupLine: SourceLine): boolean {
  if (next?.kind !== 'named') return next !== undefined && !next.line.startsParagraph;
  if (next.isExplicit || next.line === groupLine || isNestedUnder(next.line, groupLine))
    return true;
  return !next.line.startsParagraph && !next.details.schemes.some(isComplete);
}
