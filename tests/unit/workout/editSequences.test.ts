import fc from 'fast-check';

import { groupIntoBlocks } from '@/core/workout/blocks';
import { createDefaultStep } from '@/core/workout/draft';
import {
  changeReps,
  changeStepKind,
  changeTargetMode,
  TARGET_MODES,
} from '@/core/workout/editStep';
import {
  addPyramidSet,
  deleteSteps,
  duplicateExercise,
  groupWithNextBlock,
  moveBlock,
  moveExercise,
  replaceStep,
  ungroupBlock,
} from '@/core/workout/editStepList';
import { expandWorkout } from '@/core/workout/expandWorkout';
import { PRESETS } from '@/core/workout/presets';
import { STEP_KINDS, stepSchema } from '@/core/workout/step';

import { buildWorkout } from '../../support/records';
import { buildSetStep } from '../../support/steps';

const INITIAL_STEPS = buildWorkout({
  steps: [
    ...PRESETS.tabata.steps,
    createDefaultStep('boxing'),
    buildSetStep({ reps: 6, repsMax: 8, repeat: 99, restAfterSec: 600 }),
    buildSetStep({ reps: 5, isAmrap: true, repeat: 99 }),
    { ...PRESETS.tabata.steps[1], groupId: undefined },
    buildSetStep({ label: 'x'.repeat(40), isPerSide: true, load: '20 kg' }),
  ],
}).steps;

function pickItem(items, index) {
  return items[index % items.length];
}

/** Returns every edit that the Editor offers for `step`. `choice` selects an edit's argument. */
function listEdits(steps, step, choice, createId) {
  const blocks = groupIntoBlocks(steps);
  const block = blocks.find((candidate) => candidate.flat().includes(step));
  const exercise = block.find((member) => member.includes(step));
  return {
    drag: () => moveBlock(steps, blocks.indexOf(block), choice % blocks.length),
    move: () => moveExercise(steps, exercise, pickItem([-1, 1], choice)),
    duplicate: () => duplicateExercise(steps, exercise, createId),
    addSet: () => addPyramidSet(steps, exercise, createId()),
    group: () => groupWithNextBlock(steps, block, `group-${choice}`),
    ungroup: () => ungroupBlock(steps, block),
    delete: () => deleteSteps(steps, [step]),
    rename: () => replaceStep(steps, { ...step, label: pickItem(steps, choice).label }),
    setKind: () => replaceStep(steps, changeStepKind(step, pickItem(STEP_KINDS, choice))),
    setReps: () => replaceStep(steps, changeReps(step, choice % 12)),
    setTarget: () =>
      replaceStep(
        steps,
        changeTargetMode(changeStepKind(step, 'set'), pickItem(TARGET_MODES, choice)),
      ),
  };
}

it('keeps every step valid and loses none through any sequence of edits', () => {
  const editNames = Object.keys(listEdits(INITIAL_STEPS, INITIAL_STEPS[0]));
  const editSequences = fc.array(fc.tuple(fc.constantFrom(...editNames), fc.nat(), fc.nat()), {
    maxLength: 30,
    size: 'max',
  });

  fc.assert(
    fc.property(editSequences, (edits) => {
      let steps = INITIAL_STEPS;
      const expectedIds = new Set(steps.map(({ id }) => id));
      let idCount = 0;
      const createId = () => {
        expectedIds.add(`new-${++idCount}`);
        return `new-${idCount}`;
      };

      for (const [editName, stepIndex, choice] of edits) {
        const step = pickItem(steps, stepIndex);
        if (!step) break;
        if (editName === 'delete') expectedIds.delete(step.id);
        steps = listEdits(steps, step, choice, createId)[editName]();

        expect(stepSchema.array().parse(steps)).toHaveLength(expectedIds.size);
      }

      expect(new Set(expandWorkout(steps).map(({ step }) => step.id))).toEqual(expectedIds);
    }),
    { seed: 1, numRuns: 300 },
  );
});
