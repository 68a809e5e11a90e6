import { isExercise, type Item, type NamedItem } from './item';
import { addNote } from '../line/collectDetails';
import { isDumbbellLift } from '../line/dumbbellLoads';
import type { Details } from '../line/statement';

const PLURAL = /^\d+(?:\.\d+)?'?s$/i;
const MAX_BOX_HEIGHT_INCHES = 48;
/** Inches are an English unit, so these words are not in the vocabularies. */
const BOX_EXERCISE = /\b(?:box|step|hurdle|depth)/i;

/** Rereads the seconds that no word marks as a rest or a load, by the name of their exercise. */
export function resolveBareSeconds(items: readonly Item[]): void {
  const exercises = items.filter(isExercise).filter(hasBareSeconds);
  // A text that writes the rest of other exercises without a word does so for all.
  const hasBareRests = exercises.some(
    (item) => hasBareRest(item) && !isDumbbellLift(item.name) && !isBoxExercise(item),
  );
  for (const exercise of exercises) {
    const hasDumbbells = isDumbbellLift(exercise.name);
    for (const { details } of exercise.parts) {
      if (!hasDumbbells) flagPossibleHold(details);
      if (hasBareRests) continue;
      if (hasDumbbells && !hasLoad(exercise)) convertRestToLoad(details);
      if (isBoxExercise(exercise)) flagBoxHeight(details);
    }
  }
}

/** Takes back the load that "Glute bridge 10s 3x10" was given. */
function flagPossibleHold(details: Details): void {
  if (details.possibleHoldText === undefined) return;
  const load = String(parseFloat(details.possibleHoldText));
  for (const scheme of details.schemes) if (scheme.loads?.[0] === load) scheme.loads = undefined;
  flagUnusedText(details, details.possibleHoldText);
}

/** Reads "Laterals 3x15 (20s)" as dumbbells. A multiple of 15 from 30 on stays a rest. */
function convertRestToLoad({ rests, schemes }: Details): void {
  const { bareText = '', restSec = 0 } = rests[0] ?? {};
  if (!PLURAL.test(bareText) || (restSec >= 30 && restSec % 15 === 0)) return;
  rests.shift();
  for (const scheme of schemes) scheme.loads = [String(parseFloat(bareText))];
}

/** Takes back the rest that 'Box jumps 4x5 (24")' was given. */
function flagBoxHeight(details: Details): void {
  const { bareText = '', restSec = 0 } = details.rests[0] ?? {};
  if (!bareText.endsWith('"') || restSec > MAX_BOX_HEIGHT_INCHES) return;
  details.rests.shift();
  flagUnusedText(details, bareText);
}

function flagUnusedText(details: Details, text: string): void {
  details.warnings.push({ code: 'unusedNumber', text });
  addNote(details, text);
}

function hasBareSeconds({ parts }: NamedItem): boolean {
  return parts.some(({ details }) => details.possibleHoldText ?? details.rests[0]?.bareText);
}

function hasBareRest({ parts }: NamedItem): boolean {
  return parts.some(({ details }) => details.rests[0]?.bareText);
}

function hasLoad({ parts }: NamedItem): boolean {
  return parts.some(({ details }) => details.schemes.some(({ loads }) => loads));
}

function isBoxExercise({ name }: NamedItem): boolean {
  return BOX_EXERCISE.test(name.label);
}
