import { foldWord } from '../vocabulary';
import type { Token } from './token';
import type { WordClass } from '../vocabulary/vocabulary';

const NO_CLASSES: readonly WordClass[] = [];

/** Explicit ranges, because `\p{L}` is several times slower without a JIT. */
const LETTER = /[a-zA-ZÀ-ÖØ-öø-\u1FFF\u3040-\uD7FF]/;
const ACCENTED_LETTER = /[À-ÖØ-\u1FFF]/;
const ZERO_CODE = '0'.charCodeAt(0);
const NINE_CODE = '9'.charCodeAt(0);

const LEXEMES = [
  // The apostrophe of "25's" does not mean minutes.
  /\d+(?:\.\d+)?(?:'(?=[sS]\b))?/,
  // The sign of "3xmax" and the unit of "60kgx8" end before the next letter.
  /[xX](?<=\d ?.)/,
  /(?:kg|KG|lbs?|LBS?|bw|BW|s)(?=[xX] ?\d)/,
  new RegExp(`${LETTER.source}+`),
  /''|[-=]>|\S/,
];
const LEXEME = new RegExp(LEXEMES.map(({ source }) => source).join('|'), 'g');

const SYMBOL_KEYS = new Map([
  ...['x', '×', '✕', '⨉', '⨯', '╳', 'х'].map((symbol) => [symbol, 'x'] as const),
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
  const hasAccents = ACCENTED_LETTER.test(text);
  let end = 0;
  return (text.match(LEXEME) ?? []).map((lexeme) => {
    const start = text.indexOf(lexeme, end);
    const isAttached = start === end && start > 0;
    end = start + lexeme.length;
    const code = lexeme.charCodeAt(0);
    if (code >= ZERO_CODE && code <= NINE_CODE) {
      const value = Math.min(parseFloat(lexeme), Number.MAX_SAFE_INTEGER);
      return { kind: 'number', key: lexeme, value, classes: NO_CLASSES, start, end, isAttached };
    }
    const foldedText = hasAccents ? foldWord(lexeme) : lexeme.toLowerCase();
    const symbolKey = SYMBOL_KEYS.get(foldedText);
    const isWord = symbolKey === undefined && (lexeme.length > 1 || LETTER.test(lexeme));
    const kind = isWord ? 'word' : 'symbol';
    const key = symbolKey ?? foldedText;
    return { kind, key, value: 0, classes: NO_CLASSES, start, end, isAttached };
  });
}
