import type { ReactNode } from 'react';

import { OverflowMenu } from '@/components/OverflowMenu';
import { getLast } from '@/core/collections';
import type { Block, Exercise } from '@/core/workout/blocks';
import {
  addPyramidSet,
  duplicateExercise,
  groupWithNextBlock,
  moveExercise,
  ungroupBlock,
} from '@/core/workout/editStepList';
import type { Step } from '@/core/workout/step';
import { t } from '@/i18n';
import { formatLabel } from '@/i18n/formatWorkout';
import { useServices } from '@/state/AppModelContext';

export interface StepListActions {
  steps: Step[];
  setSteps: (steps: Step[]) => void;
  editStep: (step: Step) => void;
  deleteWithUndo: (steps: Exercise<Step>) => void;
}

interface ExerciseMenuProps {
  exercise: Exercise<Step>;
  block: Block<Step>;
  nextBlock: Block<Step> | undefined;
  actions: StepListActions;
}

export function ExerciseMenu({
  exercise,
  block,
  nextBlock,
  actions,
}: ExerciseMenuProps): ReactNode {
  const { createId } = useServices().system;
  const { steps, setSteps } = actions;
  const [firstStep] = exercise;
  const isSet = firstStep.kind === 'set';

  return (
    <OverflowMenu
      label={t('editor.stepMenu', { label: formatLabel(firstStep) })}
      listActions={() => [
        {
          label: t('editor.moveUp'),
          icon: 'arrow-up',
          isHidden: firstStep === steps[0],
          onPress: () => setSteps(moveExercise(steps, exercise, -1)),
        },
        {
          label: t('editor.moveDown'),
          icon: 'arrow-down',
          isHidden: getLast(exercise) === steps.at(-1),
          onPress: () => setSteps(moveExercise(steps, exercise, 1)),
        },
        {
          label: t('editor.duplicate'),
          icon: 'content-copy',
          onPress: () => setSteps(duplicateExercise(steps, exercise, createId)),
        },
        {
          label: t('editor.addPyramidSet'),
          icon: 'stairs-up',
          isHidden: !isSet || firstStep.label === '',
          onPress: () => setSteps(addPyramidSet(steps, exercise, createId())),
        },
        {
          label: t(isSet ? 'editor.supersetWithNext' : 'editor.groupWithNext'),
          icon: 'link-variant',
          isHidden: !nextBlock || exercise !== getLast(block),
          onPress: () => setSteps(groupWithNextBlock(steps, block, createId())),
        },
        {
          label: t('editor.ungroup'),
          icon: 'link-variant-off',
          isHidden: block.length === 1,
          onPress: () => setSteps(ungroupBlock(steps, block)),
        },
        {
          label: t('action.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => actions.deleteWithUndo(exercise),
        },
      ]}
    />
  );
}
