import { hasCompleteSets, isExercise, isHeading, type Item, type NamedItem } from './item';
import type { Target } from '../terms/scheme';
import { hasAnyClass } from '../tokens/token';
import { tokenize } from '../tokens/tokenize';

/** More reps than this are a size or a count of something else. */
const MAX_PLAUSIBLE_REPS = 300;

/** Tells a strength list from other text with numbers, and from an interval description. */
export function isSetList(items: readonly Item[], text: string): boolean {
  const exercises = items.filter(isExercise);
  const candidates = exercises.filter(isStrengthWork);
  const completeExercises = candidates.filter((item) => hasCompleteSets(item) || item.isExplicit);
  if (completeExercises.length === 0 && items.some((item) => item.kind === 'interval'))
    return false;

  const knownCount = exercises.filter((item) => item.name.wordClass !== undefined).length;
  const knownCandidates = candidates.filter(
    ({ name }) => name.kind === 'exercise' || name.wordClass === 'muscle',
  );
  if (
    knownCandidates.some((item) => completeExercises.includes(item)) &&
    knownCount * 4 > exercises.length
  )
    return true;
  if (completeExercises.length > 0 || candidates.some((item) => item.sharedScheme?.setCount)) {
    if (
      items.some(
        (item) =>
          isHeading(item) &&
          ['focusDay', 'muscle'].includes(item.name.kind) &&
          item.name.wordClass !== undefined,
      )
    )
      return true;
    if (hasTrainingWord(text, candidates)) return true;
  }
  // Counts without sets, such as "20 squats", need mostly known names and no stray numbers.
  const cleanCount = knownCandidates.filter((item) => item.details.warnings.length === 0).length;
  const lineCount = text.split('\n').filter((line) => /\d/.test(line)).length;
  return (
    cleanCount > 0 &&
    knownCount * 2 > exercises.length &&
    (cleanCount > 1 || lineCount <= 1 || knownCandidates.some((item) => item.parts.length > 1))
  );
}

/** Tells a list of exercise names without any sets from a list of other things. */
export function isNameList(items: readonly Item[]): boolean {
  const names = items.filter(
    (item) => item.kind === 'named' && (item.role === 'unparsed' || item.role === 'exercise'),
  );
  const knownNames = names.filter(
    (item) =>
      item.kind === 'named' &&
      item.role === 'unparsed' &&
      item.name.kind === 'exercise' &&
      item.name.wordClass !== 'cardio',
  );
  return knownNames.length * 2 >= names.length && !items.some((item) => item.kind === 'interval');
}

/** Timed work is strength work when it is a hold or is done in sets of a strength exercise. */
function isStrengthWork(item: NamedItem): boolean {
  const { wordClass } = item.name;
  const targets = listTargets(item);
  if (item.isVerbatim) return true;
  if (wordClass === 'cardio') return false;
  if (wordClass !== 'exercise' && targets.some(({ reps = 0 }) => reps > MAX_PLAUSIBLE_REPS))
    return false;
  const isTimed =
    targets.length > 0 && targets.every((target) => target.durationSec ?? target.isDistance);
  if (!isTimed || wordClass === 'hold') return true;
  return wordClass !== undefined && (hasCompleteSets(item) || item.groupNumber !== undefined);
}

function listTargets({ parts, sharedScheme }: NamedItem): Target[] {
  const targets = parts.flatMap(({ details }) =>
    details.schemes.flatMap((scheme) => scheme.targets ?? []),
  );
  return targets.length > 0 ? targets : (sharedScheme?.targets ?? []);
}

/** "Sets" counts only beside a target, because "2 sets of keys" has none. */
function hasTrainingWord(text: string, exercises: readonly NamedItem[]): boolean {
  const tokens = tokenize(text);
  if (!exercises.some((item) => listTargets(item).length > 0)) return false;
  return (
    tokens.some((token) => hasAnyClass(token, ['set', 'rep', 'superset', 'split'])) ||
    exercises.some((item) => item.parts.some(({ details }) => details.rests.length > 0))
  );
}
