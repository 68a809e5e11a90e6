import { convertNumberWords } from './convertNumberWords';
import { correctUnitWord } from './correctUnitWord';
import { matchPhrase } from './lexicon';
import { scanText } from './scanText';
import { hasAnyClass, isAttachedKey, type Token } from './token';
import type { WordClass } from '../vocabulary/vocabulary';

const FRACTIONAL_UNITS: WordClass[] = ['kilogram', 'pound', 'minute', 'distance', 'otherUnit'];
const NAME_CLASSES: WordClass[] = ['exercise', 'equipment', 'muscle'];
const PLATE_FRACTIONS = ['5', '25', '75'];

/** Splits a line into numbers, symbols, and words or phrases with their classes. */
export function tokenize(text: string): Token[] {
  const tokens = joinPhrases(scanText(text));
  convertNumberWords(tokens);
  return text.includes(',') && /\d,\d/.test(text) ? joinDecimalCommas(tokens) : tokens;
}

export function hasWord(text: string, wordClasses: readonly WordClass[]): boolean {
  return tokenize(text).some((token) => hasAnyClass(token, wordClasses));
}

function joinPhrases(tokens: readonly Token[]): Token[] {
  const joinedTokens: Token[] = [];
  let index = 0;
  for (let token = tokens[0]; token !== undefined; token = tokens[index]) {
    joinedTokens.push(token);
    const match = token.kind === 'symbol' ? null : matchPhrase(tokens, index);
    if (match === null || isQuantity(tokens, index, match.nextIndex)) {
      if (token.kind === 'word' && tokens[index - 1]?.kind === 'number') correctUnitWord(token);
      index++;
      continue;
    }
    index = match.nextIndex;
    token.classes = match.value;
    token.end = tokens[index - 1]?.end ?? token.end;
    // "about 45 s" reads as "~45 s".
    const isTilde = tokens[index]?.kind === 'number' && match.value.includes('about');
    token.kind = isTilde ? 'symbol' : 'word';
    if (isTilde) token.key = '~';
  }
  return joinedTokens;
}

/** Tells the quantities of "Plank 21s" and "Squat 90/90/85" from the names "21s" and "90/90". */
function isQuantity(tokens: readonly Token[], startIndex: number, nextIndex: number): boolean {
  if (tokens[startIndex]?.kind !== 'number') return false;
  const isInName = startIndex === 0 || hasAnyClass(tokens[startIndex - 1], NAME_CLASSES);
  return !isInName || isAttachedKey(tokens[nextIndex], '/');
}

function joinDecimalCommas(tokens: Token[]): Token[] {
  let nextIndex = 0;
  return tokens.filter((token, index) => {
    if (index < nextIndex) return false;
    const fraction = token.kind === 'number' ? getNumberAfterComma(tokens, index) : undefined;
    if (fraction === undefined) return true;
    const isThousands = isThousandsComma(tokens, index, fraction);
    if (isThousands || isDecimalComma(tokens, index, fraction)) {
      nextIndex = index + 3;
      token.key = `${token.key},${fraction.key}`;
      token.value = Number(token.key.replace(',', isThousands ? '' : '.')) || token.value;
      token.end = fraction.end;
    }
    return true;
  });
}

function getNumberAfterComma(tokens: readonly Token[], index: number): Token | undefined {
  const token = tokens[index + 2];
  const isMatch = isAttachedKey(tokens[index + 1], ',') && token?.kind === 'number';
  return isMatch && token.isAttached ? token : undefined;
}

/** Tells "9,400 steps" from "3x8,135 lb" and "95,105,115 lb". */
function isThousandsComma(tokens: readonly Token[], index: number, digits: Token): boolean {
  const number = tokens[index];
  const isLeadingGroup = number?.isAttached === false && number.key.length <= 2;
  return isLeadingGroup && digits.key.length === 3 && tokens[index + 3]?.kind === 'word';
}

/** Tells "62,5 kg" from the rep list "8,5": a comma is decimal only where a load or time fits. */
function isDecimalComma(tokens: readonly Token[], index: number, fraction: Token): boolean {
  const previous = tokens[index - 1];
  const next = tokens[index + 3];
  const isPlateFraction = PLATE_FRACTIONS.includes(fraction.key);
  const isSecondFactor = previous?.key === 'x';
  if (hasAnyClass(next, FRACTIONAL_UNITS) || next?.key === '%') {
    return isPlateFraction || !isSecondFactor;
  }
  if (!isPlateFraction || getNumberAfterComma(tokens, index + 2) !== undefined) return false;
  if (!isSecondFactor) {
    const isAfterField = previous?.key === '@' || hasAnyClass(previous, ['effort', 'rest', 'load']);
    const isInList = isAttachedKey(previous, '/') || isAttachedKey(next, '/');
    return isAfterField || isInList || next?.key === 'x' || next?.key === "'";
  }
  // "8x12,5" is reps × load, but "100x8,5" lists the reps of two sets.
  const firstFactor = tokens[index - 2];
  return next?.key !== 'x' && firstFactor?.kind === 'number' && firstFactor.value <= 20;
}
