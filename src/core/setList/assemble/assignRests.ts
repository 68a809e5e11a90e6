import {
  hasRest,
  isExercise,
  isHeading,
  type Item,
  type ItemOf,
  type NamedItem,
  type Part,
} from './item';
import type { DayItems } from './splitDays';
import { createDetails, type Details } from '../line/statement';
import type { RestScope } from '../terms/readRest';

/** A rest for every exercise in a range that has no rest of its own. */
interface SharedRest {
  part: Part;
  exercises: readonly NamedItem[];
}

interface DayContext extends DayItems {
  /** The exercises of the day, or of all days for text that precedes or follows them. */
  exercises: readonly NamedItem[];
  /** True when several exercises are followed by a rest line, which makes each one local. */
  hasRepeatedRests: boolean;
  /** The last exercise of a text with no groups and no rests on its exercises' lines. */
  finalExercise: NamedItem | undefined;
}

/** The most lines that can separate a rest from the exercise that it refers to. */
const MAX_DISTANCE = 20;

/** Gives each rest line and each rest in a heading to the exercises that it applies to. */
export function assignRests(days: readonly DayItems[]): void {
  if (!days.some(({ items }) => items.some(hasUnassignedRest))) return;
  const allItems = days.flatMap(({ items }) => items);
  const allExercises = allItems.filter(isExercise);
  const restLineCount = allItems.filter(({ kind }) => kind === 'rest').length;
  const hasOtherRests =
    restLineCount > 1 || allExercises.some((item) => hasRest(item) || item.groupNumber);
  const finalExercise = hasOtherRests ? undefined : allExercises.at(-1);
  const sharedRests = days.flatMap((day) => {
    const { items } = day;
    const exercises = items.some(isExercise) ? items.filter(isExercise) : allExercises;
    const hasRepeatedRests =
      items.filter((item, index) => item.kind === 'rest' && isExercise(items[index - 1])).length >
      1;
    const context = { ...day, exercises, hasRepeatedRests, finalExercise };
    return items.flatMap((_, index) => assignRest(context, index) ?? []);
  });

  // Rests that appear only after the last day are for the whole plan.
  const lastLineNumber = allExercises.at(-1)?.line.lineNumber ?? 0;
  const isForPlan = sharedRests.every(({ part }) => part.lineNumber > lastLineNumber);
  applySharedRests(
    isForPlan ? sharedRests.map(({ part }) => ({ part, exercises: allExercises })) : sharedRests,
  );
}

/** Detects a rest that is not yet part of an exercise or a group. */
function hasUnassignedRest(item: Item | undefined): item is ItemOf<'rest' | 'details' | 'named'> {
  const isUnassigned = item?.kind === 'rest' || item?.kind === 'details' || isHeading(item);
  return isUnassigned && item.details.rests.length > 0;
}

/** Attaches the rest of the item at `index` to its exercise or group, or returns its range. */
function assignRest(day: DayContext, index: number): SharedRest | null {
  const { items, exercises } = day;
  const item = items[index];
  if (!hasUnassignedRest(item)) return null;
  const { rests, warnings } = item.details;

  const part = { details: createDetails({ rests, warnings }), lineNumber: item.line.lineNumber };
  const introduction = item.kind === 'rest' ? items[index - 1] : item;
  const opensSection =
    introduction?.kind === 'group' ||
    introduction?.kind === 'details' ||
    (isHeading(introduction) && introduction !== day.heading);
  const section = opensSection ? listSection(items, index) : [];
  const exerciseAbove = findExerciseAbove(items, index);
  const { groupNumber } = section[0] ?? exerciseAbove ?? items.find(isExercise) ?? {};
  const isWordedForGroup =
    hasScope(item.details, ['rounds', 'exercises']) && !hasScope(item.details, ['sets']);
  if (groupNumber !== undefined && (introduction?.kind === 'group' || isWordedForGroup)) {
    const members = exercises.filter((exercise) => exercise.groupNumber === groupNumber);
    assignGroupRest(part, members);
    return null;
  }
  if (section.length > 0) return { part, exercises: section };
  const followsExercise =
    item.kind === 'rest' && exerciseAbove !== undefined && !isHeading(introduction);
  if (!followsExercise || isGlobal(item, day, exerciseAbove)) return { part, exercises };
  if (hasScope(item.details, ['sets'])) {
    return { part, exercises: listExercisesAbove(items, index) };
  }
  exerciseAbove.parts.push(part);
  return null;
}

function isGlobal(item: ItemOf<'rest'>, day: DayContext, exerciseAbove: NamedItem): boolean {
  const isWordedAsGlobal = hasScope(item.details, ['sets', 'exercises']) && !day.hasRepeatedRests;
  return item.isGlobal || isWordedAsGlobal || exerciseAbove === day.finalExercise;
}

/** A rest between exercises follows each member, and any other rest follows the round. */
function assignGroupRest({ details, lineNumber }: Part, members: readonly NamedItem[]): void {
  const memberRest = details.rests.find(
    ({ scope, restSec }) => scope === 'exercises' && restSec > 0,
  );
  const roundRest = details.rests.find(({ scope }) => scope !== 'exercises');
  for (const member of members) {
    const rest = member.isInnerMember ? memberRest : (roundRest ?? memberRest);
    if (rest) member.parts.push({ details: { ...details, rests: [rest] }, lineNumber });
  }
}

/** The narrowest range wins. A range takes one rest for sets and one for exercises. */
function applySharedRests(sharedRests: SharedRest[]): void {
  const partsByRange = new Map<SharedRest['exercises'], Part[]>();
  sharedRests.sort((first, second) => first.exercises.length - second.exercises.length);
  for (const { part, exercises } of sharedRests) {
    const parts = partsByRange.get(exercises) ?? [];
    const isForExercises = hasScope(part.details, ['exercises']);
    const isNew = parts.every(({ details }) => hasScope(details, ['exercises']) !== isForExercises);
    if (isNew) partsByRange.set(exercises, [...parts, part]);
  }
  for (const [exercises, parts] of partsByRange) {
    for (const exercise of exercises) {
      if (!hasRest(exercise) && !exercise.isInnerMember) exercise.parts.push(...parts);
    }
  }
}

function hasScope({ rests }: Details, scopes: readonly RestScope[]): boolean {
  return rests.some(({ scope }) => scope !== undefined && scopes.includes(scope));
}

/** Lists the exercises after `index` up to the next heading or shared scheme. */
function listSection(items: readonly Item[], index: number): NamedItem[] {
  let endIndex = index + 1;
  const isInSection = (item?: Item): boolean =>
    !!item && !isHeading(item) && item.kind !== 'details';
  while (isInSection(items[endIndex])) endIndex++;
  return items.slice(index, endIndex).filter(isExercise);
}

function listExercisesAbove(items: readonly Item[], index: number): NamedItem[] {
  let startIndex = index;
  while (isExercise(items[startIndex - 1])) startIndex--;
  return items.slice(startIndex, index).filter(isExercise);
}

function findExerciseAbove(items: readonly Item[], index: number): NamedItem | undefined {
  return items.slice(Math.max(0, index - MAX_DISTANCE), index).findLast(isExercise);
}
