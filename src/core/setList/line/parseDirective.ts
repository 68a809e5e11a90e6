import { classifyName } from './classifyName';
import { collectDetails } from './collectDetails';
import { givesSets } from './splitExercises';
import { isNameWord } from './splitName';
import { createDetails, type StatementValue } from './statement';
import { isComplete, isLoneDuration } from '../terms/scheme';
import { hasExerciseWord, hasWordOf, isSymbol, isWordOf, type Term } from '../terms/term';

/** A longer time in a group's heading is the length of the group, not of each set. */
const MAX_SHARED_DURATION_SEC = 120;

/** Parses a line that is about other lines: a group heading, a rest, or an interval description. */
export function parseDirective(terms: readonly Term[]): StatementValue | null {
  const namesExercise = hasExerciseWord(terms.filter(isNameWord));
  if (isIntervalDescription(terms, namesExercise)) return { kind: 'interval' };
  return parseGroup(terms, namesExercise) ?? parseRest(terms, namesExercise);
}

function isIntervalDescription(terms: readonly Term[], namesExercise: boolean): boolean {
  const schemes = terms.filter((term) => term.kind === 'scheme').map((term) => term.scheme);
  if (namesExercise && schemes.some((scheme) => isComplete(scheme) && scheme.targets)) return false;
  if (hasWordOf(terms, ['interval'])) {
    const isDay = ['numberedDay', 'focusDay'].includes(classifyName(terms));
    return !isDay;
  }
  // "12 min AMRAP"
  const hasAmrap = terms.some((term) => term.token.key === 'amrap');
  return (
    hasAmrap &&
    schemes.some((scheme) => (scheme.targets?.[0]?.durationSec ?? 0) > MAX_SHARED_DURATION_SEC) &&
    !schemes.some(isComplete)
  );
}

function parseGroup(terms: readonly Term[], namesExercise: boolean): StatementValue | null {
  const isSuperset = hasWordOf(terms, ['superset']);
  const isRepeat = hasWordOf(terms, ['repeat']);
  const isNamed = isSuperset || hasWordOf(terms, ['circuit']);
  const countTerm = terms.find((term) => getRoundCount(term) !== undefined);
  if (namesExercise || (!isNamed && countTerm === undefined)) return null;
  if (hasWordOf(terms, ['condition', 'program'])) return null;

  const nameWords = terms.filter(
    (term) => isNameWord(term) && !isWordOf(term, ['circuit', 'prose', 'previous']),
  );
  const kind = classifyName(terms);
  const isHeading = nameWords.length === 0 || ['section', 'topic'].includes(kind);
  if (countTerm === undefined) {
    if (kind === 'sentence') return null;
    if (
      isSuperset &&
      isWordOf(
        terms.findLast((term) => term.kind === 'word'),
        ['with'],
      ) &&
      (terms.at(-1)?.text.length ?? 0) > 2
    )
      return { kind: 'link' };
  } else if (!isNamed) {
    const hasTarget = terms.some((term) => term !== countTerm && givesSets(term));
    const isGroup =
      countTerm.kind === 'rounds'
        ? isHeading || kind === 'sentence' || !hasTarget || countTerm === terms[0]
        : !hasTarget &&
          (isRepeat || (isHeading && (isSymbol(terms.at(-1), ':') || nameWords.length > 0)));
    if (!isGroup) return null;
  }

  const details = collectDetails(terms.filter((term) => term !== countTerm && isSharedValue(term)));
  const setCount = countTerm && getRoundCount(countTerm);
  const scheme = { ...details.schemes[0], setCount: setCount ?? details.schemes[0]?.setCount };
  return {
    kind: 'group',
    details: createDetails({ schemes: [scheme], rests: details.rests }),
    isSuperset,
    isRepeat,
  };
}

function getRoundCount(term: Term): number | undefined {
  if (term.kind === 'rounds') return term.count;
  if (term.kind === 'multiplier') return Math.max(1, Math.floor(term.factor[0].value));
  return term.kind === 'scheme' && !term.scheme.targets ? term.scheme.setCount : undefined;
}

function isSharedValue(term: Term): boolean {
  if (term.kind !== 'scheme') return term.kind === 'rest';
  return (term.scheme.targets?.[0]?.durationSec ?? 0) <= MAX_SHARED_DURATION_SEC;
}

function parseRest(terms: readonly Term[], namesExercise: boolean): StatementValue | null {
  const restIndex = terms.findIndex((term) => term.kind === 'rest');
  if (restIndex < 0) return null;
  const before = terms.slice(0, restIndex);
  const kind = before.some(isNameWord) ? classifyName(before) : 'sentence';
  const isProse = kind === 'sentence' || kind === 'advice';
  const hasOwnSets = terms.some(
    (term, index) =>
      givesSets(term) &&
      (index < restIndex || (term.kind === 'scheme' && !isLoneDuration(term.scheme))),
  );
  // "3x10, rest 60s" belongs to an exercise, but a sentence may mention reps beside the rest.
  if (hasOwnSets && (!isProse || namesExercise || !terms.some(isNameWord))) return null;

  const { rests, warnings } = collectDetails(terms.filter((term) => term.kind === 'rest'));
  const hasScope = rests.some((rest) => rest.scope !== undefined);
  if (!isProse && !(kind === 'unknown' && (hasScope || !terms[restIndex]?.isBracketed)))
    return null;
  for (const term of terms.filter(givesSets))
    warnings.push({ code: 'unusedNumber', text: term.text.trim() });
  return {
    kind: 'rest',
    details: createDetails({ rests, warnings }),
    isGlobal: hasWordOf(terms, ['all']),
  };
}
