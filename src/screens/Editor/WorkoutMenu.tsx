import { useState, type ReactNode } from 'react';

import { OverflowMenu } from '@/components/OverflowMenu';
import { PromptDialog } from '@/components/PromptDialog';
import { t } from '@/i18n';
import { useAppStore } from '@/state/AppModelContext';

import type { DraftEditor } from './useDraftEditor';
import type { WorkoutCommands } from './useWorkoutCommands';

interface WorkoutMenuProps {
  editor: DraftEditor;
  commands: WorkoutCommands;
}

export function WorkoutMenu({ editor, commands }: WorkoutMenuProps): ReactNode {
  const { draft, isValid } = editor;
  const isStored = useAppStore('workouts', (state) =>
    state.workouts.some(({ id }) => id === draft.id),
  );
  const canShare = isValid && draft.steps.some((step) => step.kind === 'set');
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  if (!canShare && !isStored) return null;

  return (
    <>
      <OverflowMenu
        label={t('editor.menu')}
        listActions={() => [
          {
            label: t('editor.share'),
            icon: 'share-variant-outline',
            isHidden: !canShare,
            onPress: commands.shareWorkout,
          },
          {
            label: t('editor.duplicateWorkout'),
            icon: 'content-copy',
            isHidden: !isValid || !isStored,
            onPress: commands.duplicateWorkout,
          },
          {
            label: t('editor.deleteWorkout'),
            icon: 'trash-can-outline',
            isHidden: !isStored,
            isDestructive: true,
            onPress: () => setIsConfirmingDelete(true),
          },
        ]}
      />
      {isConfirmingDelete && (
        <PromptDialog
          title={t('editor.deleteTitle')}
          detail={t('editor.deleteDetail', { name: draft.name })}
          cancelLabel={t('action.cancel')}
          confirmLabel={t('action.delete')}
          onCancel={() => setIsConfirmingDelete(false)}
          onConfirm={commands.deleteWorkout}
        />
      )}
    </>
  );
}
