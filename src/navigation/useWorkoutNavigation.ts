import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { RunPlan } from '@/core/run/runState';
import { createDefaultStep, createWorkout, type WorkoutTemplate } from '@/core/workout/draft';
import { t } from '@/i18n';
import { useAppModel } from '@/state/AppModelContext';

interface WorkoutNavigation {
  /** Opens a new, unsaved workout in the Editor. */
  editNewWorkout: (template: WorkoutTemplate) => void;
  editBlankWorkout: () => void;
  startRun: (plan: RunPlan) => Promise<void>;
}

export function useWorkoutNavigation(): WorkoutNavigation {
  const navigation = useNavigation();
  const { services, stores } = useAppModel();

  function editNewWorkout(template: WorkoutTemplate): void {
    const { createId, getNowMs } = services.system;
    Keyboard.dismiss();
    navigation.navigate('Editor', { workout: createWorkout(template, createId, getNowMs()) });
  }

  return {
    editNewWorkout,
    editBlankWorkout: () =>
      editNewWorkout({
        name: t('editor.defaultName'),
        type: 'custom',
        source: 'manual',
        steps: [createDefaultStep('custom')],
      }),
    startRun: async (plan) => {
      Keyboard.dismiss();
      stores.messages.getState().hideMessage();
      const isStarted = await stores.run.getState().startRun(plan);
      if (isStarted) navigation.navigate('Run');
    },
  };
}
