import type { ReactNode } from 'react';
import { Snackbar } from 'react-native-paper';

import { useAppStore } from '@/state/AppModelContext';
import { defineStyles } from '@/theme/defineStyles';
import { RADIUS, SPACE, TEXT_VARIANTS } from '@/theme/tokens';

import { ThemedText } from './ThemedText';

const ACTION_BAR_HEIGHT = 72;

/** Shows the message store's current message above the action bar. */
export function MessageBar(): ReactNode {
  const styles = useStyles();
  const { message, isVisible, hideMessage } = useAppStore('messages', (state) => state);
  if (message === null) return null;
  return (
    <Snackbar
      key={message.id}
      visible={isVisible}
      onDismiss={hideMessage}
      duration={message.action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
      action={message.action && { ...message.action, labelStyle: TEXT_VARIANTS.label }}
      wrapperStyle={styles.wrapper}
      style={styles.bar}
    >
      <ThemedText>{message.text}</ThemedText>
    </Snackbar>
  );
}

const useStyles = defineStyles((palette) => ({
  wrapper: { bottom: ACTION_BAR_HEIGHT },
  bar: {
    marginHorizontal: SPACE.screen,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outline,
  },
}));
