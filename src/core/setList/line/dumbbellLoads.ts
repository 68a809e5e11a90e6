import { isNameWord } from './nameWords';
import type { Name } from './statement';
import {
  hasWordOf,
  isFullScheme,
  isSymbol,
  isWordOf,
  type SchemeTerm,
  type Term,
} from '../terms/term';

/** "3x5 @ 90s" is as likely a rest as a load, so these values stay flagged. */
const USUAL_RESTS_SEC = [30, 45, 60, 90, 120, 150, 180];
const USUAL_HOLDS_SEC = [10, 15, 20, 30, 45, 60];
/** The plural of a weight is an English idiom, so these words are not in the vocabularies. */
const DUMBBELL_LIFT =
  /\b(?:db|dumbbell|bench|incline|curl|fl[yi]e?s?\b|shrug|laterals|(?:lat|lateral|side|front|delt) raise|(?:shoulder|arnold) press)/i;
const CARRY = /\b(?:carry|carries|farmer)/i;

export function isDumbbellLift({ label, wordClass }: Name): boolean {
  const isTimed = wordClass === 'hold' || wordClass === 'cardio' || CARRY.test(label);
  return !isTimed && DUMBBELL_LIFT.test(label);
}

/** Detects "2x24kg", which names two dumbbells. */
export function isDumbbellPair({ scheme, text }: SchemeTerm): boolean {
  return scheme.setCount === undefined && scheme.loads !== undefined && /^\D*2 ?[x×]/i.test(text);
}

/** Reads the "2x24kg" of "2x24kg 3x10" as a load. */
export function convertLeadingPair(terms: readonly Term[]): readonly Term[] {
  const [first, second] = terms.filter((term) => term.kind === 'scheme');
  if (!first || !isDumbbellPair(first) || second?.scheme.setCount === undefined) return terms;
  return terms.map((term) =>
    term === first ? { ...first, scheme: { loads: first.scheme.loads } } : term,
  );
}

/** Changes the "25s" of "Curls 25s 3x10" or "Curls 3x10 with the 25s" from seconds to a load. */
export function resolvePluralLoads(terms: readonly Term[]): void {
  let isTimedExercise: boolean | undefined;
  terms.forEach((term, index) => {
    if (term.kind !== 'scheme') return;
    const scheme = term.scheme.targets?.[0]?.dumbbellScheme;
    if (scheme === undefined || scheme.targets || !isLoadPosition(terms, index, term)) return;
    isTimedExercise ??= hasWordOf(terms, ['hold', 'cardio']);
    if (isTimedExercise) return;
    term.scheme = scheme;
    term.isPossibleHold =
      USUAL_HOLDS_SEC.includes(term.token.value) && !/the$/i.test(terms[index - 1]?.text ?? '');
  });
}

/** A load follows "@" or "with", or stands between a name and reps. */
function isLoadPosition(terms: readonly Term[], index: number, { token }: Term): boolean {
  if (terms[index + 1]?.kind === 'word') return false;
  const next = terms[terms[index + 1]?.kind === 'symbol' ? index + 2 : index + 1];
  const connector = terms[index - 1];
  if (isSymbol(connector, '@') || isWordOf(connector, ['with'])) {
    const canBeRest = !/the$/i.test(connector?.text ?? '') && USUAL_RESTS_SEC.includes(token.value);
    const followsReps = terms.slice(Math.max(0, index - 4), index).some(givesReps);
    return givesReps(next) || (followsReps && !canBeRest);
  }
  const previous = terms[terms[index - 1]?.kind === 'symbol' ? index - 2 : index - 1];
  // In "Burpees 30s, 3x10 squats" the reps belong to the next name.
  const startsNextExercise =
    isSymbol(terms[index + 1], ',;+/') && terms[index + 3]?.kind === 'word';
  return (previous === undefined || isNameWord(previous)) && givesReps(next) && !startsNextExercise;
}

function givesReps(term: Term | undefined): boolean {
  return isFullScheme(term) || (term?.kind === 'number' && term.factor.length > 1);
}
