import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { createRunPlan } from '@/core/run/runState';
import { formatSetList } from '@/core/setList/formatSetList';
import { createNumberedName, createWorkout } from '@/core/workout/draft';
import { t } from '@/i18n';
import { useWorkoutNavigation } from '@/navigation/useWorkoutNavigation';
import { useAppModel } from '@/state/AppModelContext';

import type { DraftEditor } from './useDraftEditor';

export interface WorkoutCommands {
  /** Set while a back action waits for the answer to "Discard changes?". */
  discardPrompt: { confirm: () => void; cancel: () => void } | null;
  saveAndClose: () => Promise<void>;
  saveAndStart: () => Promise<void>;
  duplicateWorkout: () => void;
  deleteWorkout: () => void;
  shareWorkout: () => void;
}

/** Returns the commands that take the draft out of the Editor, and guards unsaved changes. */
export function useWorkoutCommands({ draft, updateDraft }: DraftEditor): WorkoutCommands {
  const navigation = useNavigation();
  const { services, stores } = useAppModel();
  const { startRun } = useWorkoutNavigation();
  const { saveWorkout, deleteWorkout } = stores.workouts.getState();
  const { showMessage, hideMessage } = stores.messages.getState();
  const isFromCompose = navigation.getState()?.routes.some((route) => route.name === 'Compose');
  const [original, setOriginal] = useState(draft);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // A ref, because navigation follows a save before the next render.
  const isClosingRef = useRef(false);

  usePreventRemove(JSON.stringify(draft) !== JSON.stringify(original), ({ data }) => {
    if (isClosingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function clearSourceText(): void {
    if (isFromCompose && draft.source !== 'manual') stores.compose.getState().setText('');
  }

  function closeToHome(): void {
    isClosingRef.current = true;
    navigation.navigate('Main', undefined, { pop: true });
  }

  return {
    discardPrompt: blockedAction && {
      confirm: () => {
        hideMessage();
        navigation.dispatch(blockedAction);
      },
      cancel: () => setBlockedAction(null),
    },

    saveAndClose: async () => {
      if (!(await saveWorkout(draft))) return;
      clearSourceText();
      showMessage({ text: t('editor.saved') });
      closeToHome();
    },

    // A full disk must not prevent training, so the run starts whether or not the write succeeds.
    saveAndStart: async () => {
      isClosingRef.current = true;
      void saveWorkout(draft);
      navigation.addListener('beforeRemove', clearSourceText);
      await startRun(createRunPlan(draft));
    },

    duplicateWorkout: () => {
      const existingNames = stores.workouts.getState().workouts.map((workout) => workout.name);
      const name = createNumberedName(draft.name, existingNames);
      const copy = createWorkout(
        { ...draft, name },
        services.system.createId,
        services.system.getNowMs(),
      );
      void saveWorkout(copy);
      setOriginal(copy);
      updateDraft(copy);
      showMessage({ text: t('editor.duplicated') });
    },

    deleteWorkout: () => {
      void deleteWorkout(original);
      closeToHome();
    },

    shareWorkout: () => {
      if (draft.steps.some((step) => step.kind !== 'set'))
        showMessage({ text: t('editor.sharedSetsOnly') });
      services.system
        .shareText(formatSetList(draft))
        .catch(() => showMessage({ text: t('editor.shareFailed') }));
    },
  };
}
