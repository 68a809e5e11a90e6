import { getWordClasses } from './lexicon';
import type { Token } from './token';
import { foldWord, VOCABULARIES } from '../vocabulary';

const UNIT_CLASSES = ['set', 'rep', 'round', 'second', 'minute'] as const;
/** Below these lengths, a swapped or a missing letter often spells another word. */
const MIN_LENGTH_FOR_SWAP = 4;
const MIN_LENGTH_FOR_OMISSION = 7;

const unitByMisspelling = new Map(
  Object.values(VOCABULARIES)
    .flatMap((vocabulary) => UNIT_CLASSES.flatMap((unitClass) => vocabulary[`${unitClass}Words`]))
    .filter((unit) => unit.length >= MIN_LENGTH_FOR_SWAP && !unit.includes(' '))
    .map(foldWord)
    .flatMap((unit) => listMisspellings(unit).map((misspelling) => [misspelling, unit])),
);

/** Gives an unknown word after a number, such as the "stes" of "4 stes", the classes of its unit. */
export function correctUnitWord(token: Token): void {
  const unit = unitByMisspelling.get(token.key);
  if (unit !== undefined) token.classes = getWordClasses(unit);
}

/** Lists `word` with one letter after the first swapped, doubled or missing. */
function listMisspellings(word: string): string[] {
  return [...word.slice(1)].flatMap((letter, index) => {
    const head = word.slice(0, index + 1);
    const tail = word.slice(index + 2);
    const misspellings = [
      head + tail.charAt(0) + letter + tail.slice(1),
      head + letter + letter + tail,
    ];
    return word.length < MIN_LENGTH_FOR_OMISSION ? misspellings : [...misspellings, head + tail];
  });
}
