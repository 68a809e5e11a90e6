import { createContext, use, type ReactNode } from 'react';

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

export interface StepListModel {
  steps: Step[];
  setSteps: (steps: Step[]) => void;
  deleteWithUndo: (steps: Exercise<Step>) => void;
}

/** Passes the current steps to the menus without rendering the cards around them again. */
export const StepListContext = createContext<StepListModel | null>(null);

interface ExerciseMenuProps {
  exercise: Exercise<Step>;
  block: Block<Step>;
  isLastBlock: boolean;
}

export function ExerciseMenu({ exercise, block, isLastBlock }: ExerciseMenuProps): ReactNode {
  const { createId } = useServices().system;
  const model = use(StepListContext);
  if (model === null) throw new Error('ExerciseMenu requires a StepListContext provider');

  const { steps, setSteps, deleteWithUndo } = model;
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
          isHidden: isLastBlock || exercise !== getLast(block),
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
          onPress: () => deleteWithUndo(exercise),
        },
      ]}
    />
  );
}
