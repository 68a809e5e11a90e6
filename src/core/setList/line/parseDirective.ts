import { classifyName } from './classifyName';
import { collectDetails } from './collectDetails';
import { isNameWord } from './nameWords';
import { parseGroup } from './parseGroup';
import { createDetails, isDayKind, type StatementValue } from './statement';
import { isBlockLength, isLoneDuration } from '../terms/scheme';
import { givesSets, hasExerciseWord, hasWordOf, isFullScheme, type Term } from '../terms/term';

/** Parses a line that is about other lines: a group heading, a rest, or an interval description. */
export function parseDirective(terms: readonly Term[]): StatementValue | null {
  const namesExercise = hasExerciseWord(terms.filter(isNameWord));
  if (isIntervalDescription(terms, namesExercise)) return { kind: 'interval' };
  return (namesExercise ? null : parseGroup(terms)) ?? parseRest(terms, namesExercise);
}

function isIntervalDescription(terms: readonly Term[], namesExercise: boolean): boolean {
  const hasIntervalWord = hasWordOf(terms, ['interval']);
  if (!hasIntervalWord && !terms.some(({ token }) => token.key === 'amrap')) return false;
  if (namesExercise && terms.some(isFullScheme)) return false;
  if (hasIntervalWord) return !isDayKind(classifyName(terms));
  // "12 min AMRAP"
  return terms.some((term) => term.kind === 'scheme' && isBlockLength(term.scheme));
}

/** Parses a rest that stands alone or in a sentence, unlike one after an exercise or heading. */
function parseRest(terms: readonly Term[], namesExercise: boolean): StatementValue | null {
  const restTerms = terms.filter((term) => term.kind === 'rest');
  const [firstRest] = restTerms;
  if (firstRest === undefined) return null;
  const before = terms.slice(0, terms.indexOf(firstRest));
  const kind = before.some(isNameWord) ? classifyName(before) : 'sentence';
  const isProse = kind === 'sentence' || kind === 'advice';
  const isAnnotation = firstRest.isBracketed && firstRest.rest.scope === undefined;
  if (!isProse && (kind !== 'unknown' || isAnnotation)) return null;

  const hasOwnSets =
    before.some(givesSets) ||
    terms.some((term) => givesSets(term) && term.kind === 'scheme' && !isLoneDuration(term.scheme));
  const mentionsSets =
    isProse && !namesExercise && terms.some(isNameWord) && !terms.some(isFullScheme);
  if (hasOwnSets && !mentionsSets) return null;

  const { rests, warnings } = collectDetails(restTerms);
  for (const term of terms.filter(givesSets)) {
    warnings.push({ code: 'unusedNumber', text: term.text.trim() });
  }
  return {
    kind: 'rest',
    details: createDetails({ rests, warnings }),
    isGlobal: hasWordOf(terms, ['all']),
  };
}
