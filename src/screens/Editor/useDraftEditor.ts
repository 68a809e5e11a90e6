import { useMemo, useState } from 'react';

import type { Exercise } from '@/core/workout/blocks';
import { createDefaultStep } from '@/core/workout/draft';
import { deleteSteps } from '@/core/workout/editStepList';
import type { Step } from '@/core/workout/step';
import { workoutSchema, type Workout } from '@/core/workout/workout';
import { t } from '@/i18n';
import { formatLabel } from '@/i18n/formatWorkout';
import { useAppModel } from '@/state/AppModelContext';

export interface DraftEditor {
  draft: Workout;
  isValid: boolean;
  updateDraft: (changes: Partial<Workout>) => void;
  /** Returns a step with defaults for the draft's type, without adding it. */
  createStep: () => Step;
  deleteWithUndo: (steps: Exercise<Step>) => void;
}

/** Holds the unsaved workout. The result changes only when the draft does. */
export function useDraftEditor(initialWorkout: Workout): DraftEditor {
  const { services, stores } = useAppModel();
  const [draft, setDraft] = useState(initialWorkout);

  return useMemo(() => {
    const { showMessage, hideMessage } = stores.messages.getState();

    function updateDraft(changes: Partial<Workout>): void {
      // An Undo that is still on screen would revert this change too.
      hideMessage();
      setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
    }

    return {
      draft,
      isValid: workoutSchema.safeParse(draft).success,
      updateDraft,
      createStep: () => ({
        ...createDefaultStep(draft.type, draft.steps.at(-1)),
        id: services.system.createId(),
      }),
      deleteWithUndo: (steps) => {
        updateDraft({ steps: deleteSteps(draft.steps, steps) });
        showMessage({
          text: t('editor.stepDeleted', { label: formatLabel(steps[0]) }),
          action: { label: t('action.undo'), onPress: () => updateDraft({ steps: draft.steps }) },
        });
      },
    };
  }, [draft, services, stores]);
}
