import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { t } from '@/i18n';

interface FailureScreenProps {
  title: string;
  detail: string;
  onRetry: () => void;
}

export function FailureScreen({ title, detail, onRetry }: FailureScreenProps): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={title}
        detail={detail}
        actionLabel={t('action.tryAgain')}
        onAction={onRetry}
      />
    </Screen>
  );
}
