import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { useAppStore } from '@/state/AppModelContext';
import { defineStyles } from '@/theme/defineStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACE, TEXT_VARIANTS } from '@/theme/tokens';

import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';

const ACTION_BAR_HEIGHT = 72;

/** Shows the message store's current message above the action bar and the keyboard. */
export function MessageBar(): ReactNode {
  const styles = useStyles();
  const { message, isVisible, hideMessage } = useAppStore('messages', (state) => state);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  useAnnouncement(isVisible && message ? message.text : null);
  if (message === null) return null;
  return (
    <Snackbar
      key={message.id}
      visible={isVisible}
      onDismiss={hideMessage}
      duration={message.action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
      action={
        message.action && {
          ...message.action,
          labelStyle: TEXT_VARIANTS.label,
          contentStyle: styles.action,
        }
      }
      wrapperStyle={{ bottom: ACTION_BAR_HEIGHT + keyboardHeight }}
      style={styles.bar}
    >
      <ThemedText>{message.text}</ThemedText>
    </Snackbar>
  );
}

const useStyles = defineStyles((palette) => ({
  action: { minHeight: MIN_TOUCH_SIZE },
  bar: {
    marginHorizontal: SPACE.screen,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outline,
  },
}));
