import { getNumberWordValue } from './lexicon';
import { hasAnyClass, hasClass, isAttachedKey, type Token } from './token';
import type { WordClass } from '../vocabulary/vocabulary';

const UNIT_CLASSES: WordClass[] = ['set', 'rep', 'round', 'times', 'second', 'minute'];
const CONNECTOR_CLASSES: WordClass[] = ['of', 'to', 'times'];

/** Replaces each spelled count in `tokens`, such as "three" or "forty-five", with one number. */
export function convertNumberWords(tokens: Token[]): void {
  tokens.forEach((token, index) => {
    const value = token.kind === 'word' ? getNumberWordValue(token.key) : undefined;
    if (value === undefined) return;
    const hasConnector = isAttachedKey(tokens[index + 1], '-') || tokens[index + 1]?.key === 'y';
    const onesIndex = hasConnector ? index + 2 : index + 1;
    const ones = getSpelledValue(tokens[onesIndex]);
    const hasOnes = value >= 20 && ones >= 1 && ones <= 9;
    const lastIndex = hasOnes ? onesIndex : index;
    if (!isCount(tokens, index, lastIndex)) return;
    tokens.splice(index, lastIndex - index + 1, {
      ...token,
      kind: 'number',
      value: hasOnes ? value + ones : value,
      classes: [],
      end: tokens[lastIndex]?.end ?? token.end,
    });
  });
}

/** A count has a unit or is half of a pair ("five by five"), so that "One-arm row" stays a name. */
function isCount(tokens: readonly Token[], firstIndex: number, lastIndex: number): boolean {
  const previous = tokens[firstIndex - 1];
  const next = tokens[lastIndex + 1];
  if (hasClass(previous, 'between')) return false;
  if (hasAnyClass(next, UNIT_CLASSES)) return true;
  if (hasClass(previous, 'of') && hasClass(tokens[firstIndex - 2], 'set')) return true;
  // The word for 1 is also an article.
  if (getSpelledValue(tokens[firstIndex]) === 1) return false;
  return (
    (hasAnyClass(previous, CONNECTOR_CLASSES) && getSpelledValue(tokens[firstIndex - 2]) > 1) ||
    (hasAnyClass(next, CONNECTOR_CLASSES) && getSpelledValue(tokens[lastIndex + 2]) > 1)
  );
}

function getSpelledValue(token: Token | undefined): number {
  return getNumberWordValue(token?.key ?? '') ?? 0;
}
