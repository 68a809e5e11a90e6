import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { useAppStore } from '@/state/AppModelContext';
import { SPACE } from '@/theme/tokens';

import { Notice } from './Notice';
import { PillButton } from './PillButton';

/** Reports unreadable records and failed writes. */
export function StorageNotice(): ReactNode {
  const hasFailedWrites = useAppStore('persistence', (state) => state.failedWrites.length > 0);
  const readProblems = useAppStore('persistence', (state) => state.readProblems);
  const retryFailedWrites = useAppStore('persistence', (state) => state.retryFailedWrites);
  const dismissReadProblems = useAppStore('persistence', (state) => state.dismissReadProblems);
  if (!hasFailedWrites && readProblems.length === 0) return null;

  const readProblem = readProblems.includes('newerFormat') ? 'newerFormat' : 'corrupt';
  return (
    <View style={styles.container}>
      {readProblems.length > 0 && (
        <Notice
          title={t('storage.unreadable', { count: readProblems.length })}
          detail={t(`storage.${readProblem}`)}
        >
          <PillButton isSmall label={t('action.dismiss')} onPress={dismissReadProblems} />
        </Notice>
      )}
      {hasFailedWrites && (
        <Notice
          tone="danger"
          title={t('storage.writeFailed')}
          detail={t('storage.writeFailedDetail')}
        >
          <PillButton
            isSmall
            label={t('action.tryAgain')}
            onPress={() => void retryFailedWrites()}
          />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.gap, paddingHorizontal: SPACE.screen, paddingBottom: SPACE.gap },
});
