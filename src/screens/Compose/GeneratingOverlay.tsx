import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Spinner from 'react-native-loading-spinner-overlay';

import { PillButton } from '@/components/PillButton';
import { ThemedText } from '@/components/ThemedText';
import { t } from '@/i18n';
import { SCRIM_COLOR } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

import { useStyles } from './ComposeScreen.styles';

export function GeneratingOverlay({ onCancel }: { onCancel: () => void }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Spinner visible cancelable spinnerKey="generating" overlayColor={SCRIM_COLOR}>
      <UnmountListener onUnmount={onCancel} />
      <View style={styles.overlay}>
        <View style={styles.overlayCard}>
          <ActivityIndicator size="large" color={palette.accent} style={styles.overlaySpinner} />
          <ThemedText variant="title" isCentered role="heading">
            {t('compose.generating')}
          </ThemedText>
          <ThemedText color="textMuted" isCentered>
            {t('compose.generatingDetail')}
          </ThemedText>
          <PillButton
            isSmall
            label={t('action.cancel')}
            onPress={onCancel}
            style={styles.overlayCancel}
          />
        </View>
      </View>
    </Spinner>
  );
}

/** On Android Back, Spinner unmounts its children and offers no callback. */
function UnmountListener({ onUnmount }: { onUnmount: () => void }): ReactNode {
  const notifyUnmount = useEffectEvent(onUnmount);
  useEffect(() => () => notifyUnmount(), []);
  return null;
}
