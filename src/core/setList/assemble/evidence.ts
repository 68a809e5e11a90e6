import { hasCompleteSets, type NamedItem } from './item';
import { isBlockLength, type Scheme, type Target } from '../terms/scheme';
import { hasWord } from '../tokens/tokenize';

/** More reps than this are a size or a count of something else. */
const MAX_PLAUSIBLE_REPS = 300;
/** A unitless "A x B" is a size rather than load × reps from this B on. */
const MIN_SIZE = 40;
const MAX_PIECE_COUNT = 4;
const LAP_METRES = 25;
const CURRENCY = /[$£€]|\d ?zł/i;

/** One exercise such as "Squat 3x5" makes a list. */
export function isConclusive(item: NamedItem): boolean {
  return hasCertainName(item) && hasCompleteSets(item) && !isTimed(item);
}

/** An everyday word is certain too as the whole name before its sets, as in "Bench 3x8". */
export function hasCertainName(item: NamedItem): boolean {
  const { isCertain, wordClass, label } = item.name;
  if (isCertain) return true;
  const isOneExerciseWord = wordClass === 'exercise' && !label.includes(' ') && !item.isNameLast;
  return isOneExerciseWord && (hasCompleteSets(item) || listTargets(item).length > 1);
}

export function hasPrice({ line }: NamedItem): boolean {
  return CURRENCY.test(line.text);
}

/** Detects a lap ("6x150 free") or a size ("Bench 120x40") beside a name that is not certain. */
export function hasLapOrSize(item: NamedItem): boolean {
  if (item.name.isCertain) return false;
  return item.details.schemes.some(isSize) || hasLaps(item);
}

/** Detects a lone count of equipment ("6x barbell"), or one too small for reps ("1x leg press"). */
export function countsPieces({ name, details, parts, line }: NamedItem): boolean {
  const scheme = details.schemes[0];
  if (!scheme || scheme.setCount || details.schemes.length > 1 || parts.length > 1) return false;
  const count = scheme.targets?.length === 1 ? scheme.targets[0]?.unitlessValue : undefined;
  if (count === undefined) return false;
  const isEquipment = name.wordClass === 'equipment' && /^\d+ ?[x×] /i.test(line.text);
  return isEquipment || (count <= MAX_PIECE_COUNT && !scheme.loads);
}

function isSize({ setCount, targets, loads }: Scheme): boolean {
  const value = targets?.[0]?.unitlessValue ?? 0;
  return setCount === undefined && Number(loads?.[0]) > 0 && value >= MIN_SIZE;
}

/** An exercise word such as "kick" names a stroke only after a product, as in "8x50 kick". */
function hasLaps(item: NamedItem): boolean {
  const { wordClass } = item.name;
  const isLift = wordClass === 'exercise' && !(item.isNameLast && hasCompleteSets(item));
  if (isLift || wordClass === 'hold') return false;
  return listTargets(item).some(
    ({ unitlessValue = 0 }) => unitlessValue > LAP_METRES && unitlessValue % LAP_METRES === 0,
  );
}

/** Timed work is strength work when it is a hold, or a known exercise done in short sets. */
export function isStrengthWork(item: NamedItem): boolean {
  const { wordClass } = item.name;
  if (wordClass === 'cardio') return false;
  const targets = listTargets(item);
  if (targets.some(({ isDistance }) => isDistance)) return wordClass === 'exercise';
  if (!isTimed(item)) {
    return wordClass === 'exercise' || targets.every(({ reps = 0 }) => reps <= MAX_PLAUSIBLE_REPS);
  }
  if (!item.name.isCertain && item.details.schemes.some(isBlockLength)) return false;
  return wordClass === 'hold' || (wordClass !== undefined && hasSetStructure(item));
}

export function isKnown({ name }: NamedItem): boolean {
  return name.kind === 'exercise' || name.wordClass === 'muscle';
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

export function hasTarget(item: NamedItem): boolean {
  return listTargets(item).some((target) => Object.keys(target).length > 0);
}

export function hasCleanTarget(item: NamedItem): boolean {
  return hasTarget(item) && !hasUnusedNumber(item);
}

export function hasUnusedNumber({ parts }: NamedItem): boolean {
  return parts.some(({ details }) => details.warnings.length > 0);
}

/** Detects numbers with no set count and no unit, such as the scores "6-4, 7-5". */
export function isNumberList(item: NamedItem): boolean {
  const isUnitless = listTargets(item).some(({ unitlessValue }) => unitlessValue);
  return isUnitless && !hasCompleteSets(item) && !item.sharedScheme && !item.name.wordClass;
}

/** Returns false for a count with a comment, and for a girth such as "Chest 102". */
export function isPlainCount(item: NamedItem): boolean {
  const { name, isBareNumber, isNameLast } = item;
  const isGirth =
    name.wordClass === 'muscle' && isBareNumber && !isNameLast && !hasSetStructure(item);
  return !isGirth && !hasNote(item);
}

/** Detects sets that are only asked about, as in "Is bench 3x10 enough?". */
export function isInQuestion({ line }: NamedItem): boolean {
  return line.text.endsWith('?') && hasWord(line.text, ['prose']);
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
