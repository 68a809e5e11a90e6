import { isExercise, type Item, type NamedItem } from './item';
import { addComment } from '../line/collectDetails';
import { isDumbbellLift } from '../line/dumbbellLoads';
import type { Details } from '../line/statement';

const MIN_USUAL_REST_SEC = 30;
const LONG_RESTS_SEC = [90, 120, 150, 180];
const MAX_BOX_HEIGHT_INCHES = 48;
/** Inches are an English unit, so these words are not in the vocabularies. */
const BOX_EXERCISE = /\b(?:box|step|hurdle|depth)/i;

/** Rereads the seconds that no word marks as a rest or a load, by the name of their exercise. */
export function resolveBareSeconds(items: readonly Item[]): void {
  const exercises = items.filter(hasBareSeconds);
  // A text that writes the rest of other exercises without a word does so for all.
  const hasBareRests = exercises.some(hasUnambiguousBareRest);
  for (const exercise of exercises) {
    for (const { details } of exercise.parts) {
      if (details.possibleHold && !isDumbbellLift(exercise.name)) {
        const load = details.possibleHold.scheme.loads;
        for (const scheme of details.schemes) if (scheme.loads === load) scheme.loads = undefined;
        addComment(details, [details.possibleHold]);
      }
      if (!hasBareRests) resolveBareRest(details, exercise);
    }
  }
}

function hasBareSeconds(item: Item): item is NamedItem {
  return (
    isExercise(item) &&
    item.parts.some(({ details }) => details.possibleHold ?? details.rests[0]?.bareTerm)
  );
}

function hasUnambiguousBareRest({ name, parts }: NamedItem): boolean {
  const bareRest = parts.map(({ details }) => details.rests[0]).find((rest) => rest?.bareTerm);
  if (bareRest === undefined) return false;
  const isAmbiguousName = isDumbbellLift(name) || BOX_EXERCISE.test(name.label);
  return !isAmbiguousName || LONG_RESTS_SEC.includes(bareRest.restSec);
}

/** Reads "Laterals 3x15 20s" as dumbbells, and flags "Curls 3x10 40s" and 'Box jumps 4x5 24"'. */
function resolveBareRest(details: Details, { name, parts }: NamedItem): void {
  const rest = details.rests[0];
  if (rest?.bareTerm === undefined) return;
  const { bareTerm, restSec } = rest;
  const loads = bareTerm.scheme.targets?.[0]?.dumbbellScheme?.loads;
  const isUsualRest = restSec >= MIN_USUAL_REST_SEC && restSec % 15 === 0;
  const hasLoad = parts.some((part) => part.details.schemes.some((scheme) => scheme.loads));
  const canBeLoad = loads !== undefined && !isUsualRest && !hasLoad && isDumbbellLift(name);
  const canBeInches = bareTerm.text.endsWith('"') && restSec <= MAX_BOX_HEIGHT_INCHES;
  if (!canBeLoad && !(canBeInches && BOX_EXERCISE.test(name.label))) return;
  details.rests.shift();
  if (!canBeLoad || restSec >= MIN_USUAL_REST_SEC) addComment(details, [bareTerm]);
  else for (const scheme of details.schemes) scheme.loads = loads;
}
