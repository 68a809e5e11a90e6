import { getLast } from '../collections';
import {
  countPasses,
  groupIntoBlocks,
  groupIntoExercises,
  type Block,
  type Exercise,
} from './blocks';
import { createNumberedName } from './draft';
import { WORKOUT_LIMITS } from './limits';
import { isRestKind, type Step } from './step';

// Each function returns a new step list. An `exercise` or `block` argument comes from `steps`.

export function moveBlock(steps: Step[], fromIndex: number, toIndex: number): Step[] {
  return moveItem(groupIntoBlocks(steps), fromIndex, toIndex).flat(2);
}

/** Moves `exercise` within its group. At the edge of the group, the whole group moves. */
export function moveExercise(steps: Step[], exercise: Exercise<Step>, offset: -1 | 1): Step[] {
  const blocks = groupIntoBlocks(steps);
  const blockIndex = findBlockIndex(blocks, exercise[0]);
  const members = blocks[blockIndex] ?? [];
  const memberIndex = members.findIndex(([step]) => step.id === exercise[0].id);
  if (!members[memberIndex + offset]) return moveBlock(steps, blockIndex, blockIndex + offset);

  const movedMembers = moveItem(members, memberIndex, memberIndex + offset);
  const lastMember = members.at(-1);
  const newLastMember = movedMembers.at(-1);
  // The last member's rests separate the rounds, so they stay at the end of the group.
  const reorderedSteps = movedMembers.flatMap((member) => {
    if (member === newLastMember && lastMember) return copyRests(lastMember, member);
    if (member === lastMember && newLastMember) return copyRests(newLastMember, member);
    return member;
  });
  return blocks.flatMap((block, index) => (index === blockIndex ? reorderedSteps : block.flat()));
}

/** Replaces the step with the same id. A new label applies to its whole pyramid. */
export function replaceStep(steps: Step[], editedStep: Step): Step[] {
  const blocks = groupIntoBlocks(steps);
  const block = blocks[findBlockIndex(blocks, editedStep)];
  const exercise = block?.find((member) => member.some((step) => step.id === editedStep.id));
  if (!block || !exercise) return steps;

  const editedSteps = patchSteps(steps, exercise, { label: editedStep.label }).map((step) =>
    step.id === editedStep.id ? editedStep : step,
  );
  // In a pair of one exercise and one rest step, such as Tabata, both keep the same repeat.
  const [first, second, third] = block.flat();
  const isIntervalPair =
    first && second && !third && isRestKind(second.kind) && first.repeat === second.repeat;
  return isIntervalPair
    ? patchSteps(editedSteps, [first, second], { repeat: editedStep.repeat })
    : editedSteps;
}

/** The last step of a superset or pyramid holds its rests, so the set before it inherits them. */
export function deleteSteps(steps: Step[], deletedSteps: Step[]): Step[] {
  const isKept = (step: Step): boolean => !deletedSteps.some(({ id }) => id === step.id);
  let remainingSteps = steps.filter(isKept);
  for (const block of groupIntoBlocks(steps)) {
    const lastStep = getLast(getLast(block));
    const newLastMember = groupIntoExercises(block.flat().filter(isKept)).at(-1);
    if (isKept(lastStep) || newLastMember?.[0].kind !== 'set') continue;
    const newLastStep = getLast(newLastMember);
    const { restAfterSec, restBeforeNextSec = newLastStep.restBeforeNextSec } = lastStep;
    remainingSteps = patchSteps(remainingSteps, listSetsWithoutRest(newLastMember), {
      restAfterSec,
    });
    remainingSteps = patchSteps(remainingSteps, [newLastStep], { restBeforeNextSec });
  }
  const ungroupedSteps = groupIntoBlocks(remainingSteps).filter((block) => block.length === 1);
  return patchSteps(remainingSteps, ungroupedSteps.flat(2), { groupId: undefined });
}

/** Inserts a copy after `exercise`, numbered if the same label would merge both into a pyramid. */
export function duplicateExercise(
  steps: Step[],
  exercise: Exercise<Step>,
  createId: () => string,
): Step[] {
  const wouldMerge = groupIntoExercises([...exercise, ...exercise]).length === 1;
  const existingLabels = steps.map((step) => step.label);
  const label = wouldMerge
    ? createNumberedName(exercise[0].label, existingLabels, WORKOUT_LIMITS.labelLength)
    : exercise[0].label;
  const copies = exercise.map((step) => ({ ...step, id: createId(), label }));
  return insertAfter(steps, exercise, copies);
}

/** Appends one set that can take its own reps and load. */
export function addPyramidSet(steps: Step[], exercise: Exercise<Step>, id: string): Step[] {
  const lastStep = getLast(exercise);
  const extendedSteps = insertAfter(steps, exercise, [{ ...lastStep, id, repeat: 1 }]);
  const restBeforeNextSec = lastStep.restAfterSec || lastStep.restBeforeNextSec;
  return patchSteps(extendedSteps, [lastStep], { restBeforeNextSec });
}

/** Joins `block` and the block after it into one superset or circuit. */
export function groupWithNextBlock(steps: Step[], block: Block<Step>, groupId: string): Step[] {
  const blocks = groupIntoBlocks(steps);
  const nextBlock = blocks[findBlockIndex(blocks, block[0][0]) + 1];
  if (!nextBlock) return steps;

  const lastMember = getLast(block);
  const nextMember = nextBlock[0];
  const groupedSteps = patchSteps(steps, [block, nextBlock].flat(2), { groupId });
  const stepsWithoutInnerRest = patchSteps(groupedSteps, lastMember, { restAfterSec: 0 });
  if (isRestKind(nextMember[0].kind)) {
    const repeat = Math.min(countPasses(block), WORKOUT_LIMITS.repeat);
    return patchSteps(stepsWithoutInnerRest, nextMember, { repeat });
  }
  // A timed circuit keeps the rest between its members; a superset rests only after each round.
  if (lastMember[0].kind !== 'set') return groupedSteps;
  return patchSteps(stepsWithoutInnerRest, listSetsWithoutRest(getLast(nextBlock)), {
    restAfterSec: getLast(lastMember).restAfterSec,
  });
}

/** Splits a group. Sets that had no rest of their own take the rest between its rounds. */
export function ungroupBlock(steps: Step[], block: Block<Step>): Step[] {
  const { restAfterSec } = getLast(getLast(block));
  const ungroupedSteps = patchSteps(steps, block.flat(), { groupId: undefined });
  if (restAfterSec === 0) return ungroupedSteps;
  return patchSteps(ungroupedSteps, listSetsWithoutRest(block.flat()), {
    restAfterSec,
    restBeforeNextSec: restAfterSec,
  });
}

function listSetsWithoutRest(steps: Step[]): Step[] {
  return steps.filter((step) => step.kind === 'set' && step.restAfterSec === 0);
}

function patchSteps(steps: Step[], targets: Step[], fields: Partial<Step>): Step[] {
  const targetIds = new Set(targets.map((step) => step.id));
  return steps.map((step) => (targetIds.has(step.id) ? { ...step, ...fields } : step));
}

function copyRests(source: Exercise<Step>, target: Exercise<Step>): Step[] {
  if (source === target) return target;
  const { restAfterSec, restBeforeNextSec } = getLast(source);
  return target.map((step) => ({ ...step, restAfterSec, restBeforeNextSec }));
}

function insertAfter(steps: Step[], exercise: Exercise<Step>, newSteps: Step[]): Step[] {
  return steps.flatMap((step) => (step.id === getLast(exercise).id ? [step, ...newSteps] : step));
}

function findBlockIndex(blocks: Block<Step>[], step: Step): number {
  return blocks.findIndex((block) => block.flat().some(({ id }) => id === step.id));
}

function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = items.slice(fromIndex, fromIndex + 1);
  return items.toSpliced(fromIndex, 1).toSpliced(Math.max(0, toIndex), 0, ...movedItems);
}
