import { isSentence } from './classifyName';
import { CONNECTOR_CLASSES, isAdjective, isNameWord } from './nameWords';
import {
  givesSetCount,
  hasExerciseWord,
  hasWordOf,
  isSeparator,
  isSymbol,
  isWordOf,
  splitTerms,
  type Term,
} from '../terms/term';
import { isAttachedKey } from '../tokens/token';
import type { WordClass } from '../vocabulary/vocabulary';

const TRAILING_CLASSES = CONNECTOR_CLASSES.concat('to', 'set');
const VARIATION_CLASSES: WordClass[] = ['exercise', 'equipment', 'muscle'];
const COMMENT_CLASSES: WordClass[] = [
  'prose',
  'condition',
  'remark',
  'or',
  'superset',
  'setType',
  'section',
  'set',
  'rep',
  'note',
];
const MAX_VARIATION_WORD_COUNT = 4;

/** Removes loads, comments and connecting words from the span of a name, which `next` follows. */
export function cleanName(span: readonly Term[], next?: Term): Term[] {
  const terms = removeComment(
    removeBracketedComments(span).filter((term) => !isLoad(term) && term.kind !== 'filler'),
  );
  const startIndex = terms.findIndex(
    (term, index) => term.kind !== 'symbol' && !term.isBracketed && !isLeadingWord(terms, index),
  );
  const lastIndex = terms.findLastIndex((term) =>
    term.kind === 'symbol'
      ? isSymbol(term, ')')
      : !isWordOf(term, TRAILING_CLASSES) || isVariationLetter(term, next),
  );
  return startIndex < 0 ? [] : terms.slice(startIndex, lastIndex + 1);
}

/** Tells the letter of "Raise Y" or "curl barra z 3x10" from the connector of "przysiad z 20 kg". */
function isVariationLetter(term: Term, next: Term | undefined): boolean {
  if (/^ [A-Z]$/.test(term.text)) return true;
  return givesSetCount(next) && /^ [yz]$/.test(term.text);
}

function removeBracketedComments(terms: readonly Term[]): readonly Term[] {
  if (!terms.some((term) => term.isBracketed)) return terms;
  return splitTerms(
    terms,
    (index) => isSymbol(terms[index], '(') || isSymbol(terms[index - 1], ')'),
  )
    .filter((part) => !part[0]?.isBracketed || isBracketedVariation(part))
    .flat();
}

/** Detects a connector or a row number before a name, unlike "Z press" or "1 arm row". */
function isLeadingWord(terms: readonly Term[], index: number): boolean {
  const term = terms[index];
  const next = terms[index + 1];
  if (term?.kind === 'number') {
    return /^ ?1?\d$/.test(term.text) && next?.kind === 'word' && !isWordOf(next, ['side', 'hand']);
  }
  if (!isWordOf(term, CONNECTOR_CLASSES) || isAttachedKey(next?.token, '-')) return false;
  // The "y" of "remo 3x12 y plancha 3x40s" joins two exercises.
  if (index === 0 && term?.token.start !== 0 && /^ [yei]$/.test(term?.text ?? '')) return true;
  return term?.text.trim().length !== 1 || isWordOf(next, CONNECTOR_CLASSES);
}

function isLoad(term: Term): boolean {
  return term.kind === 'scheme' && term.scheme.loads !== undefined && /\d/.test(term.text);
}

/** Tells "(Barbell)" or "(wide grip)" from a comment or a list of target muscles. */
function isBracketedVariation(part: readonly Term[]): boolean {
  const content = part.filter((term) => term.kind !== 'symbol');
  const isChoiceOfEquipment =
    isWordOf(content[0], ['equipment']) && isWordOf(content.at(-1), ['equipment']);
  return (
    !listsMuscles(content) &&
    content.length <= MAX_VARIATION_WORD_COUNT &&
    content.every(
      (term) => (term.kind === 'word' || isAdjective(term)) && !/^\d+$/.test(term.text),
    ) &&
    (isChoiceOfEquipment || !hasWordOf(content, COMMENT_CLASSES))
  );
}

/** Keeps the first clause with a name, and the clauses after it that name a variation. */
function removeComment(terms: Term[]): Term[] {
  if (!terms.some((term, index) => index > 0 && term.kind === 'symbol')) return terms;
  const clauses = splitTerms(
    terms,
    (index) => !terms[index]?.isBracketed && isSeparator(terms, index),
  );
  const startIndex = Math.max(
    0,
    clauses.findIndex((clause) => clause.some(isNameWord)),
  );
  const endIndex = clauses.findIndex((clause, index) => {
    if (index <= startIndex) return false;
    if (isSymbol(clause[0], '+/') && clause.some(isNameWord)) return false;
    const isField =
      !isSymbol(clause[0], ',-.') && !(isSymbol(clause[0], ':') && hasWordOf(clause, ['exercise']));
    if ((isField || listsMuscles(clause)) && hasExerciseWord(clauses[startIndex] ?? []))
      return true;
    return (
      !hasWordOf(clause, VARIATION_CLASSES) ||
      hasWordOf(clause, COMMENT_CLASSES) ||
      isSentence(clause)
    );
  });
  return clauses.slice(startIndex, endIndex < 0 ? clauses.length : endIndex).flat();
}

function listsMuscles(terms: readonly Term[]): boolean {
  return terms.every((term) => term.kind === 'symbol' || isWordOf(term, ['muscle', 'and']));
}
