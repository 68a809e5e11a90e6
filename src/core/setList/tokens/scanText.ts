import { foldWord } from '../vocabulary';
import type { Token } from './token';
import type { WordClass } from '../vocabulary/vocabulary';

const NO_CLASSES: ReadonlySet<WordClass> = new Set();

/** A number, an "x" that touches a number, a word, or any other character. */
const LEXEME = /(\d+(?:\.\d+)?)|(?<=\d ?)x|((?:kg|lbs?|bw|s)(?=x ?\d)|\p{L}+)|''|[-=]>|\S/giu;

const SYMBOL_KEYS = new Map([
  ...['x', '×', '✕', 'х'].map((symbol) => [symbol, 'x'] as const),
  ...['–', '—', '−', '‒'].map((symbol) => [symbol, '-'] as const),
  ...['->', '=>', '⟶', '⇒', '➔', '➜'].map((symbol) => [symbol, '→'] as const),
  ["''", '"'],
  ['º', '°'],
  ['·', '•'],
  ['≈', '~'],
  ['[', '('],
  [']', ')'],
]);

/** Splits `text` into numbers, single words and symbols, without word classes. */
export function scanText(text: string): Token[] {
  const tokens: Token[] = [];
  let previousEnd = -1;
  for (let match = LEXEME.exec(text); match !== null; match = LEXEME.exec(text)) {
    const isNumber = match[1] !== undefined;
    const foldedText = isNumber ? match[0] : foldWord(match[0]);
    const symbolKey = SYMBOL_KEYS.get(foldedText);
    const textKind = match[2] === undefined || symbolKey !== undefined ? 'symbol' : 'word';
    tokens.push({
      kind: isNumber ? 'number' : textKind,
      key: symbolKey ?? foldedText,
      value: isNumber ? Math.min(Number(match[0]), Number.MAX_SAFE_INTEGER) : 0,
      classes: NO_CLASSES,
      start: match.index,
      end: LEXEME.lastIndex,
      isAttached: match.index === previousEnd,
    });
    previousEnd = LEXEME.lastIndex;
  }
  return tokens;
}
