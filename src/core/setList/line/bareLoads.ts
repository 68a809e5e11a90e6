import type { Details } from './statement';
import { convertToLoads } from '../terms/scheme';
import { givesSets, hasExerciseWord, isWordOf, type Term } from '../terms/term';

const MAX_USUAL_REPS = 30;
/** A rep count above this value is a multiple of `LARGE_REPS_STEP`, as in "push-ups 150". */
const MAX_EXACT_REPS = 100;
const LARGE_REPS_STEP = 50;

export function isAboveUsualReps(term: Term | undefined): boolean {
  return (
    term?.kind === 'number' && term.factor.length === 1 && term.factor[0].value > MAX_USUAL_REPS
  );
}

/** Changes the only number of "Bench 80" or "Squat 275" in `details` from reps to a load. */
export function resolveBareLoad(
  details: Details,
  nameTerms: readonly Term[],
  otherTerms: readonly Term[],
): void {
  const [term, nextTerm] = otherTerms.filter(givesSets);
  if (term?.kind !== 'number' || nextTerm !== undefined || !isAboveUsualReps(term)) return;
  const word = nameTerms.findLast((nameTerm) => hasExerciseWord([nameTerm]));
  const { value } = term.factor[0];
  const isUnlikelyReps = value > MAX_EXACT_REPS && value % LARGE_REPS_STEP !== 0;
  const isLift = isWordOf(word, ['exercise']) && !isWordOf(word, ['everyday']);
  if (isWordOf(word, ['machine']) || (isLift && isUnlikelyReps)) {
    details.schemes = [{ loads: convertToLoads(term.factor) }];
  }
}
