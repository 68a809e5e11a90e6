import type { ReactNode } from 'react';

import { PromptDialog } from '@/components/PromptDialog';
import { t } from '@/i18n';

interface DiscardDialogProps {
  onCancel: () => void;
  onConfirm: () => void;
}

export function DiscardDialog(props: DiscardDialogProps): ReactNode {
  return (
    <PromptDialog
      title={t('editor.discardTitle')}
      detail={t('editor.discardDetail')}
      cancelLabel={t('editor.keepEditing')}
      confirmLabel={t('editor.discard')}
      {...props}
    />
  );
}
