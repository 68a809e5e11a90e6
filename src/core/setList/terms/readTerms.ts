import {
  readFrequency,
  readNumberedGroup,
  readNumberedHeading,
  readNumbering,
  readPerSide,
  readRemark,
  readTrailingRemark,
} from './readModifier';
import { readQuantity } from './readQuantity';
import { readRestAfterTime, readRestBeforeTime } from './readRest';
import { readAtSign, readField, readMultiplier, readProduct, readTempoCode } from './readScheme';
import type { Term, TermValue } from './term';
import { hasAnyClass, type Match, type Token } from '../tokens/token';
import { tokenize } from '../tokens/tokenize';
import type { WordClass } from '../vocabulary/vocabulary';

/** The classes of the words that can start a term other than a plain word. */
const KEYWORD_CLASSES: WordClass[] = [
  'rest',
  'noRest',
  'pause',
  'between',
  'effort',
  'set',
  'rep',
  'round',
  'load',
  'kilogram',
  'movement',
  'day',
  'session',
  'program',
  'each',
  'perSide',
  'amrap',
  'bodyweight',
];

/** Splits a line into terms, which together cover all of its text. */
export function readTerms(text: string, tokens: readonly Token[] = tokenize(text)): Term[] {
  const terms: Term[] = [];
  let bracketDepth = 0;
  let index = 0;
  for (let token = tokens[0]; token !== undefined; token = tokens[index]) {
    const match = readTerm(tokens, index, token);
    index = match?.nextIndex ?? index + 1;
    if (token.key === '(') bracketDepth++;
    // The value is new, so it is completed in place; a copy per term is slow without a JIT.
    const term = (match?.value ?? { kind: token.kind === 'symbol' ? 'symbol' : 'word' }) as Term;
    term.token = token;
    term.text = (token.isAttached ? '' : ' ') + text.slice(token.start, tokens[index - 1]?.end);
    term.isBracketed = bracketDepth > 0;
    terms.push(term);
    if (token.key === ')' && bracketDepth > 0) bracketDepth--;
  }
  return terms;
}

function readTerm(tokens: readonly Token[], index: number, token: Token): Match<TermValue> | null {
  if (token.kind === 'number') return readFromNumber(tokens, index);
  if (token.kind === 'symbol') return readFromSymbol(tokens, index, token.key);
  const group = index === 0 && tokens[1]?.kind === 'number' ? readNumberedGroup(tokens) : null;
  const isKeyword = token.key === 'r' || token.key === 'p' || hasAnyClass(token, KEYWORD_CLASSES);
  return group ?? (isKeyword ? readFromWord(tokens, index) : null);
}

function readFromNumber(tokens: readonly Token[], index: number): Match<TermValue> | null {
  const quantity = readQuantity(tokens, index);
  if (quantity === null) return null;
  const isBeforeWord = tokens[quantity.nextIndex]?.kind === 'word';
  const match = isBeforeWord
    ? (readRestAfterTime(tokens, quantity) ?? readTrailingRemark(tokens, quantity))
    : null;
  return match ?? readFrequency(tokens, quantity) ?? readProduct(tokens, index, quantity);
}

function readFromWord(tokens: readonly Token[], index: number): Match<TermValue> | null {
  return (
    readRestBeforeTime(tokens, index) ??
    readRemark(tokens, index) ??
    readNumbering(tokens, index) ??
    readNumberedHeading(tokens, index) ??
    readField(tokens, index) ??
    readPerSide(tokens, index) ??
    readProduct(tokens, index)
  );
}

function readFromSymbol(
  tokens: readonly Token[],
  index: number,
  key: string,
): Match<TermValue> | null {
  if (key === 'x') return readMultiplier(tokens, index) ?? readPerSide(tokens, index);
  if (key === '@') return readTempoCode(tokens, index) ?? readAtSign(tokens, index);
  if (key === '/') return readPerSide(tokens, index);
  return key === '+' || key === '-' ? readProduct(tokens, index) : null;
}
