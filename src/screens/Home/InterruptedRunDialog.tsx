import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { PromptDialog } from '@/components/PromptDialog';
import { t } from '@/i18n';
import { formatRunPosition } from '@/i18n/formatWorkout';
import { useAppStore } from '@/state/AppModelContext';

/** Offers to resume or end a run that a killed process left unfinished. */
export function InterruptedRunDialog(): ReactNode {
  const navigation = useNavigation();
  const runState = useAppStore('run', (state) => (state.isInterrupted ? state.runState : null));
  const dispatch = useAppStore('run', (state) => state.dispatch);
  if (runState === null) return null;

  // Run leads on to Summary when the run has ended.
  function openRun(type: 'resume' | 'end'): void {
    dispatch({ type });
    navigation.navigate('Run');
  }

  return (
    <PromptDialog
      title={t('home.interrupted')}
      detail={t('home.interruptedDetail', {
        name: runState.plan.workoutName,
        position: formatRunPosition(runState),
      })}
      cancelLabel={t('run.end')}
      confirmLabel={t('action.resume')}
      confirmTone="primary"
      isDismissible={false}
      onCancel={() => openRun('end')}
      onConfirm={() => openRun('resume')}
    />
  );
}
