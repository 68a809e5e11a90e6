import { hasAnyClass, hasClass, type Token } from '../tokens/token';
import type { WordClass } from '../vocabulary/vocabulary';

/** The indexes of the first and last token of a date. */
type Span = [number, number];

const YEAR_FIRST_DATE = /\b20\d\d([-/.])[01]?\d\1[0-3]?\d\b/;
const YEAR_LAST_DATE = /\b[0-3]?\d([-/.])[0-3]?\d\1(?:20)\d\d\b/;
/** A date without a century, which is also how the reps of two or three sets are written. */
const SHORT_DATE = /(?<![\d/.,x×@-])([0-3]?\d)([/.])([0-3]?\d)(?:\2[23]\d|\.)?(?![\d/])/;

const MAX_DATE_LINE_LENGTH = 200;
const MIN_YEAR = 2_000;
const TITLE_CLASSES: WordClass[] = ['split', 'muscle', 'day', 'session', 'and'];

/**
 * Returns `text` without its date, weekday and time of day, or null if it neither starts nor ends
 * with a date. `isHeading` allows a date that could also be reps, such as "12/10".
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
  const isAfterScheme = tokens.slice(0, firstIndex).some((token) => token.key === 'x');
  if (isAfterScheme || (before !== '' && after !== '')) return null;
  // The opening bracket of "2026-04-02 (legs)" went with the date.
  return (before + after.replace(/^([^()]*)\)/, '$1')).trim();
}

function findNumericDate(text: string, tokens: readonly Token[], isHeading: boolean): Span | null {
  if (!/\d[-/.]\d/.test(text)) return null;
  const fullMatch = YEAR_FIRST_DATE.exec(text) ?? YEAR_LAST_DATE.exec(text);
  const match = fullMatch ?? SHORT_DATE.exec(text);
  if (match === null) return null;
  const firstIndex = tokens.findIndex((token) => token.end > match.index);
  const lastIndex = tokens.findLastIndex((token) => token.start < match.index + match[0].length);
  if (fullMatch) return [firstIndex, lastIndex];

  const others = [...tokens.slice(0, firstIndex), ...tokens.slice(lastIndex + 1)].filter(
    ({ kind, key }) => kind !== 'symbol' || key === 'x',
  );
  const isInTitle =
    isHeading &&
    others.every((token) => hasAnyClass(token, TITLE_CLASSES) || /^[a-d]$/.test(token.key));
  const isAfterWeekday = hasClass(others[0], 'weekday') && firstIndex <= 2;
  const parts = [Number(match[1]), Number(match[3])];
  const isDayAndMonth = parts.every((part) => part >= 1 && part <= 31) && Math.min(...parts) <= 12;
  return isDayAndMonth && (isInTitle || isAfterWeekday) ? [firstIndex, lastIndex] : null;
}

/** Finds "9 June", "2nd of May" or "Mar 13". */
function findWordedDate(tokens: readonly Token[]): Span | null {
  const monthIndex = tokens.findIndex((token) => token.classes.includes('month'));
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

/** Detects punctuation, a weekday, or a two-letter article or weekday that starts the line. */
function isLeadingPart(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (token?.kind === 'symbol') return token.key !== ')';
  return hasAnyClass(token, ['weekday', 'date']) || (index === 0 && token?.key.length === 2);
}

/** Detects the parts of ", 2026 at 6:40 am (Friday)". */
function isTrailingPart(tokens: readonly Token[], index: number): boolean {
  const [previous, token, next] = tokens.slice(index - 1, index + 2);
  if (token?.kind === 'number') {
    const isHour = next?.isAttached === true && next.key !== 'x';
    const isMinute = previous?.key === ':' && token.isAttached;
    return token.value >= MIN_YEAR || isHour || isMinute;
  }
  if (token?.kind === 'symbol' || hasAnyClass(token, ['weekday', 'otherUnit'])) return true;
  return hasClass(token, 'clock') && (previous?.kind === 'number' || next?.kind === 'number');
}
