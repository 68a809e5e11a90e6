import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { t } from '@/i18n';
import { useServices } from '@/state/AppModelContext';
import type { DictationFailure } from '@/state/dictateText';

import type { RequestFailure } from './useGeneration';

interface FailureNoticeProps {
  failure: RequestFailure | DictationFailure;
  onRetry?: () => void;
  onBuildManually?: () => void;
}

export function FailureNotice({
  failure,
  onRetry,
  onBuildManually,
}: FailureNoticeProps): ReactNode {
  const { system } = useServices();
  const message = {
    title: t(`compose.failure.${failure}`),
    detail: t(`compose.failureDetail.${failure}`),
  };

  if (failure === 'permissionDenied') {
    return (
      <Notice {...message} icon="microphone-off">
        <PillButton
          isSmall
          label={t('action.openSystemSettings')}
          onPress={() => system.openSettings()}
        />
      </Notice>
    );
  }
  return (
    <Notice
      {...message}
      icon={failure === 'offline' ? 'wifi-off' : undefined}
      tone={failure === 'offline' ? 'prepare' : 'danger'}
    >
      {onRetry && (
        <>
          {onBuildManually && (
            <PillButton isSmall label={t('compose.buildManually')} onPress={onBuildManually} />
          )}
          <PillButton isSmall label={t('action.tryAgain')} onPress={onRetry} />
        </>
      )}
    </Notice>
  );
}
