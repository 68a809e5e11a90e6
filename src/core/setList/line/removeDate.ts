import { hasAnyClass, hasClass, type Token } from '../tokens/token';

const FULL_DATES = [
  /\b20\d\d([-/.])[01]?\d\1[0-3]?\d\b/,
  /\b[0-3]?\d([-/.])[0-3]?\d\1(?:20)\d\d\b/,
];
/** A date without a century, which is also how the reps of two or three sets are written. */
const SHORT_DATE = /(?<![\d/.,x×@-])([0-3]?\d)([/.])([0-3]?\d)(?:\2[23]\d|\.)?(?![\d/])/;
const MAX_DATE_LINE_LENGTH = 200;

/**
 * Returns `text` without its date, weekday and time of day, or null if it has no date.
 * `isHeading` allows a date that could also be reps, such as "12/10".
 */
export function removeDate(
  text: string,
  tokens: readonly Token[],
  isHeading: boolean,
): string | null {
  if (text.length > MAX_DATE_LINE_LENGTH) return null;
  const span = findNumericDate(text, tokens, isHeading) ?? findWordedDate(tokens);
  if (span === null) return null;
  let [firstIndex, lastIndex] = span;
  while (isLeadingPart(tokens, firstIndex - 1)) firstIndex--;
  while (isTrailingPart(tokens, lastIndex + 1)) lastIndex++;
  const before = text.slice(0, tokens[firstIndex]?.start);
  const after = text.slice(tokens[lastIndex]?.end);
  // A date in the middle or at the end of an exercise is a comment.
  const isComment =
    (before !== '' && after !== '') ||
    tokens.slice(0, firstIndex).some((token) => token.key === 'x');
  return isComment ? null : (before + after).trim();
}

function findNumericDate(
  text: string,
  tokens: readonly Token[],
  isHeading: boolean,
): [number, number] | null {
  const fullMatch = FULL_DATES[0]?.exec(text) ?? FULL_DATES[1]?.exec(text);
  const match = fullMatch ?? SHORT_DATE.exec(text);
  if (!match) return null;
  const firstIndex = tokens.findIndex((token) => token.end > match.index);
  const lastIndex = tokens.findLastIndex((token) => token.start < match.index + match[0].length);
  if (fullMatch) return [firstIndex, lastIndex];

  const parts = [Number(match[1]), Number(match[3])];
  if (Math.min(...parts) < 1 || Math.min(...parts) > 12 || Math.max(...parts) > 31) return null;
  const others = tokens.filter(
    (token, index) =>
      (index < firstIndex || index > lastIndex) && (token.kind !== 'symbol' || token.key === 'x'),
  );
  const isTitle = others.every(
    (token) =>
      hasAnyClass(token, ['split', 'muscle', 'day', 'session', 'and']) || /^[a-d]$/.test(token.key),
  );
  return hasClass(others[0], 'weekday') || (isHeading && isTitle) ? [firstIndex, lastIndex] : null;
}

/** Finds "9 June", "2nd of May" or "Mar 13". */
function findWordedDate(tokens: readonly Token[]): [number, number] | null {
  const monthIndex = tokens.findIndex((token) => token.classes.has('month'));
  if (monthIndex < 0) return null;
  let dayIndex = monthIndex - 1;
  while (dayIndex > monthIndex - 3 && isParticle(tokens[dayIndex])) dayIndex--;
  if (isPlainNumber(tokens, dayIndex)) return [dayIndex, monthIndex];
  const nextIndex = tokens[monthIndex + 1]?.key === '.' ? monthIndex + 2 : monthIndex + 1;
  return isPlainNumber(tokens, nextIndex) ? [monthIndex, nextIndex] : null;
}

function isPlainNumber(tokens: readonly Token[], index: number): boolean {
  const isFactor = tokens[index - 1]?.key === 'x' || tokens[index + 1]?.key === 'x';
  return tokens[index]?.kind === 'number' && !isFactor;
}

/** Detects the "nd" of "2nd", the "de" of "3 de mayo" and the period of "3. Mai". */
function isParticle(token: Token | undefined): boolean {
  return token?.kind === 'word' ? token.key.length <= 2 : token?.key === '.';
}

function isLeadingPart(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (token?.kind === 'symbol') return token.key !== ')';
  return hasAnyClass(token, ['weekday', 'date']) || (index === 0 && token?.key.length === 2);
}

function isTrailingPart(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (token === undefined) return false;
  if (token.kind === 'symbol') return true;
  const next = tokens[index + 1];
  if (token.kind === 'number') {
    return (
      token.value > 1_999 ||
      (tokens[index - 1]?.key === ':' && token.isAttached) ||
      (next?.isAttached === true && next.key !== 'x')
    );
  }
  const isBesideNumber = tokens[index - 1]?.kind === 'number' || next?.kind === 'number';
  return (
    hasAnyClass(token, ['weekday', 'otherUnit']) || (isBesideNumber && hasClass(token, 'clock'))
  );
}
