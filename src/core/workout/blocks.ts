import { groupAdjacent, sumBy, type NonEmptyArray } from '../collections';
import type { StepContent } from './step';

/** One step, or a pyramid: adjacent set steps with the same label. */
export type Exercise<S extends StepContent = StepContent> = NonEmptyArray<S>;

/** One exercise, or the members of a superset or circuit. */
export type Block<S extends StepContent = StepContent> = NonEmptyArray<Exercise<S>>;

export function groupIntoExercises<S extends StepContent>(steps: readonly S[]): Exercise<S>[] {
  return groupAdjacent(
    steps,
    (previous, current) =>
      previous.kind === 'set' &&
      current.kind === 'set' &&
      current.label !== '' &&
      current.label === previous.label &&
      current.groupId === previous.groupId,
  );
}

export function groupIntoBlocks<S extends StepContent>(steps: readonly S[]): Block<S>[] {
  return groupAdjacent(
    groupIntoExercises(steps),
    ([previous], [current]) =>
      current.groupId !== undefined && current.groupId === previous.groupId,
  );
}

export function countRepetitions(steps: readonly StepContent[]): number {
  return sumBy(steps, (step) => step.repeat);
}

/** Returns the number of passes through `block`: the repetitions of its longest member. */
export function countPasses(block: Block): number {
  return Math.max(...block.map(countRepetitions));
}
