import { hasCompleteSets, type NamedItem } from './item';
import type { Target } from '../terms/scheme';
import { hasWord } from '../tokens/tokenize';

/** More reps than this are a size or a count of something else. */
const MAX_PLAUSIBLE_REPS = 300;
const LAP_METRES = 25;

/** One exercise such as "Squat 3x5" makes a list. */
export function isConclusive(item: NamedItem): boolean {
  return hasCertainName(item) && hasCompleteSets(item) && !isTimed(item);
}

export function hasCertainName(item: NamedItem): boolean {
  return item.name.isCertain === true || isBareLift(item);
}

/** Detects a distance in a swimming or running plan, such as "6x150 free". */
export function isLaps(item: NamedItem): boolean {
  const { wordClass } = item.name;
  if (wordClass === 'exercise' || wordClass === 'hold') return false;
  return listTargets(item).some(
    ({ unitlessValue = 0 }) => unitlessValue > LAP_METRES && unitlessValue % LAP_METRES === 0,
  );
}

/** Timed work is strength work when it is a hold, or a known exercise done in sets. */
export function isStrengthWork(item: NamedItem): boolean {
  const { wordClass } = item.name;
  if (wordClass === 'cardio') return false;
  if (listTargets(item).some(({ isDistance }) => isDistance)) return wordClass === 'exercise';
  if (isTimed(item)) {
    return wordClass === 'hold' || (wordClass !== undefined && hasSetStructure(item));
  }
  return (
    wordClass === 'exercise' ||
    listTargets(item).every(({ reps = 0 }) => reps <= MAX_PLAUSIBLE_REPS)
  );
}

export function isKnown({ name }: NamedItem): boolean {
  return name.kind === 'exercise' || name.wordClass === 'muscle';
}

/** Detects an exercise word that is the whole name before its sets, as in "Bench 3x8". */
function isBareLift(item: NamedItem): boolean {
  const { wordClass, label } = item.name;
  return (
    wordClass === 'exercise' &&
    !label.includes(' ') &&
    !item.isNameLast &&
    (hasCompleteSets(item) || listTargets(item).length > 1)
  );
}

export function isTimed(item: NamedItem): boolean {
  const targets = listTargets(item);
  return targets.length > 0 && targets.every((target) => target.durationSec ?? target.isDistance);
}

export function hasSetStructure(item: NamedItem): boolean {
  return (
    hasCompleteSets(item) ||
    item.sharedScheme?.setCount !== undefined ||
    listTargets(item).length > 1
  );
}

export function hasCleanTarget(item: NamedItem): boolean {
  const hasTarget = listTargets(item).some((target) => Object.keys(target).length > 0);
  return hasTarget && !hasUnusedNumber(item);
}

export function hasUnusedNumber({ parts }: NamedItem): boolean {
  return parts.some(({ details }) => details.warnings.length > 0);
}

/** Detects numbers with no set count and no unit, such as the scores "6-4, 7-5". */
export function isNumberList(item: NamedItem): boolean {
  const isUnitless = listTargets(item).some(({ unitlessValue }) => unitlessValue);
  return isUnitless && !hasCompleteSets(item) && !item.sharedScheme && !item.name.wordClass;
}

/** Words after a scheme can mean that it measures something else, as in "2x4 studs". */
export function hasNote({ parts }: NamedItem): boolean {
  return parts.some(
    ({ details: { note } }) =>
      note !== undefined && !hasWord(note, ['effort', 'remark', 'equipment', 'pause']),
  );
}

function listTargets({ parts, sharedScheme }: NamedItem): Target[] {
  const schemes = parts.flatMap(({ details }) => details.schemes);
  const targets = schemes.flatMap((scheme) => scheme.targets ?? []);
  return targets.length > 0 ? targets : (sharedScheme?.targets ?? []);
}
