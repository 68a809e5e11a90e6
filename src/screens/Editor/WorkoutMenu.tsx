import { useState, type ReactNode } from 'react';

import { OverflowMenu } from '@/components/OverflowMenu';
import { PromptDialog } from '@/components/PromptDialog';
import { t } from '@/i18n';

import type { WorkoutEditor } from './useWorkoutEditor';

export function WorkoutMenu({ editor }: { editor: WorkoutEditor }): ReactNode {
  const { draft, isValid, isStored } = editor;
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  return (
    <>
      <OverflowMenu
        label={t('editor.menu')}
        actions={[
          {
            label: t('editor.share'),
            icon: 'share-variant-outline',
            isHidden: !isValid || draft.type !== 'strength',
            onPress: editor.shareWorkout,
          },
          {
            label: t('editor.duplicateWorkout'),
            icon: 'content-copy',
            isHidden: !isValid || !isStored,
            onPress: editor.duplicateWorkout,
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
          onConfirm={editor.deleteWorkout}
        />
      )}
    </>
  );
}
