import { classifyName } from './classifyName';
import { collectDetails } from './collectDetails';
import { isNameWord } from './nameWords';
import { createDetails, type StatementValue } from './statement';
import { isBlockLength } from '../terms/scheme';
import { givesSets, hasWordOf, isFullScheme, isSymbol, isWordOf, type Term } from '../terms/term';

/** Parses a line without an exercise such as "Superset 1", "4 rounds" or "Repeat 3 times". */
export function parseGroup(terms: readonly Term[]): StatementValue | null {
  const isSuperset = hasWordOf(terms, ['superset']);
  const countTerm = terms.find((term) => getRoundCount(term) !== undefined);
  const isGroup =
    isSuperset || hasWordOf(terms, ['circuit'])
      ? countTerm !== undefined || classifyName(terms) !== 'sentence'
      : countTerm !== undefined && isRoundCount(countTerm, terms);
  if (!isGroup || hasWordOf(terms, ['condition', 'program'])) return null;
  // "Ab circuit 3x20" is an exercise.
  const hasOwnSets = terms.some((term) => isFullScheme(term) && !term.isBracketed);
  if (!isSuperset && hasOwnSets && hasWordOf(terms, ['muscle'])) return null;
  if (isSuperset && endsWithConnector(terms)) return { kind: 'link' };

  const { schemes, rests } = collectDetails(
    terms.filter((term) => term !== countTerm && isSharedValue(term)),
  );
  const setCount = countTerm === undefined ? schemes[0]?.setCount : getRoundCount(countTerm);
  const details = createDetails({ schemes: [{ ...schemes[0], setCount }], rests });
  return { kind: 'group', details, isSuperset, isRepeat: hasWordOf(terms, ['repeat']) };
}

/** Tells "3 rounds" and "Core (3 sets):" from an exercise such as "Calves 3 sets". */
function isRoundCount(countTerm: Term, terms: readonly Term[]): boolean {
  const kind = classifyName(terms);
  const hasName = terms.some((term) => isNameWord(term) && !isWordOf(term, ['prose', 'previous']));
  const isSection = kind === 'section' || kind === 'topic';
  const hasTarget = terms.some(
    (term) => term !== countTerm && givesSets(term) && !(isSection && term.kind === 'number'),
  );
  if (countTerm.kind === 'rounds') {
    return !hasName || isSection || !hasTarget || kind === 'sentence' || countTerm === terms[0];
  }
  // "Do each exercise for 40 s. Repeat 3 times."
  if (hasTarget) return hasWordOf(terms, ['repeat']) && hasWordOf(terms, ['movement']);
  const introducesList =
    isSymbol(terms.at(-1), ':') && !hasName && !hasWordOf(terms, ['each', 'all']);
  return (
    hasWordOf(terms, ['repeat']) ||
    introducesList ||
    (kind === 'section' && !hasWordOf(terms, ['setType'])) ||
    (isSection && (countTerm.isBracketed || countTerm.kind === 'multiplier'))
  );
}

/** Detects "superset with", unlike "Superset A", whose letter is a connector in some languages. */
function endsWithConnector(terms: readonly Term[]): boolean {
  const lastWord = terms.findLast((term) => term.kind !== 'symbol');
  return isWordOf(lastWord, ['with']) && lastWord?.token.key !== 'a';
}

function getRoundCount(term: Term): number | undefined {
  if (term.kind === 'rounds') return term.count;
  if (term.kind === 'multiplier') return Math.max(1, Math.floor(term.factor[0].value));
  return term.kind === 'scheme' && !term.scheme.targets ? term.scheme.setCount : undefined;
}

function isSharedValue(term: Term): boolean {
  if (term.kind !== 'scheme') return term.kind === 'rest' && term.rest.restSec > 0;
  return !isBlockLength(term.scheme);
}
