import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { t } from '@/i18n';
import type { SessionQuery } from '@/state/useSessionsInRange';
import { usePalette } from '@/theme/usePalette';

import { Notice } from './Notice';
import { PillButton } from './PillButton';

/** Shows that sessions are loading or failed to load, and nothing once they are ready. */
export function SessionQueryStatus({ query }: { query: SessionQuery }): ReactNode {
  const palette = usePalette();
  if (query.status === 'ready') return null;
  if (query.status === 'loading') {
    return (
      <ActivityIndicator
        size="large"
        color={palette.accent}
        aria-label={t('history.loading')}
        style={styles.spinner}
      />
    );
  }
  return (
    <Notice tone="danger" title={t('history.loadFailed')} detail={t('storage.readFailedDetail')}>
      <PillButton isSmall label={t('action.tryAgain')} onPress={query.retry} />
    </Notice>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: 32 } });
