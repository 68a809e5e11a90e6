import type { Token } from './token';
import { foldWord, VOCABULARIES } from '../vocabulary';
import type { WordClass } from '../vocabulary/vocabulary';

/** A shorter word with swapped letters is often another word. */
const MIN_UNIT_LENGTH = 4;

const classesByMisspelling = new Map<string, WordClass[]>();
for (const unitClass of ['set', 'rep', 'round', 'second', 'minute'] as const) {
  const units = Object.values(VOCABULARIES).flatMap((words) => words[`${unitClass}Words`]);
  for (const unit of units.map(foldWord).filter(({ length }) => length >= MIN_UNIT_LENGTH)) {
    for (let index = 1; index < unit.length; index++) {
      const [letter, next] = [unit.charAt(index), unit.charAt(index + 1)];
      for (const typo of [next + letter, letter + letter + next]) {
        classesByMisspelling.set(unit.slice(0, index) + typo + unit.slice(index + 2), [unitClass]);
      }
    }
  }
}

/** Gives a unit with swapped or doubled letters, such as "stes" or "setts", its class. */
export function correctUnitWord(token: Token): void {
  token.classes = classesByMisspelling.get(token.key) ?? token.classes;
}
