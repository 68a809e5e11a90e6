import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/components/Icon';
import { ThemedText } from '@/components/ThemedText';
import { t } from '@/i18n';

import { useStyles } from './RunScreen.styles';

/** Covers the screen and ignores every touch except a double tap or a screen reader's activation. */
export function LockOverlay({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .runOnJS(true)
    .onStart(onUnlock)
    .withTestId('unlock');
  return (
    <GestureDetector gesture={doubleTap}>
      <View
        accessible
        role="button"
        aria-label={t('run.locked')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onUnlock}
        onAccessibilityTap={onUnlock}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}

export function LockedHint(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.lockedHint}>
      <Icon name="gesture-double-tap" size={30} color="accent" />
      <ThemedText variant="rowTitle" isCentered maxFontSizeMultiplier={1.3}>
        {t('run.locked')}
      </ThemedText>
    </View>
  );
}
