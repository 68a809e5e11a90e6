import { readNumberedHeading, readNumbering, readPerSide, readRemark } from './readModifier';
import { readRest } from './readRest';
import { readAtSign, readField, readMultiplier, readProduct } from './readScheme';
import type { Term, TermValue } from './term';
import type { Match, Token } from '../tokens/token';
import { tokenize } from '../tokens/tokenize';

type TermReader = (tokens: readonly Token[], index: number) => Match<TermValue> | null;

/** The readers that can start at each kind of token, in order of precedence. */
const READERS: Record<Token['kind'], TermReader[]> = {
  number: [readRestTerm, readRemark, readProduct],
  word: [
    readRestTerm,
    readRemark,
    readNumbering,
    readNumberedHeading,
    readField,
    readPerSide,
    readProduct,
  ],
  symbol: [readMultiplier, readAtSign, readPerSide, readProduct],
};

/** Splits a line into terms, which together cover all of its text. */
export function readTerms(text: string, tokens: readonly Token[] = tokenize(text)): Term[] {
  const terms: Term[] = [];
  let bracketDepth = 0;
  let nextIndex = 0;
  tokens.forEach((token, index) => {
    if (index < nextIndex) return;
    const match = readTerm(tokens, index, token);
    nextIndex = match.nextIndex;
    if (token.key === '(') bracketDepth++;
    const termText = text.slice(token.start, tokens[nextIndex - 1]?.end);
    terms.push(
      Object.assign(match.value, {
        token,
        text: token.isAttached ? termText : ` ${termText}`,
        isBracketed: bracketDepth > 0,
      }),
    );
    if (token.key === ')' && bracketDepth > 0) bracketDepth--;
  });
  return terms;
}

function readTerm(tokens: readonly Token[], index: number, token: Token): Match<TermValue> {
  const isUnknownWord = token.kind === 'word' && token.classes.size === 0 && token.key.length > 1;
  for (const read of isUnknownWord ? [] : READERS[token.kind]) {
    const match = read(tokens, index);
    if (match !== null) return match;
  }
  return { value: { kind: token.kind === 'symbol' ? 'symbol' : 'word' }, nextIndex: index + 1 };
}

function readRestTerm(tokens: readonly Token[], index: number): Match<TermValue> | null {
  const match = readRest(tokens, index);
  return match && { value: { kind: 'rest', rest: match.value }, nextIndex: match.nextIndex };
}
