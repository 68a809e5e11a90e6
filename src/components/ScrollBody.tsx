import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/theme/tokens';

/** Space between the caret and the keyboard, which also has to fit the action bar. */
const KEYBOARD_CLEARANCE = 140;

interface ScrollBodyProps extends ComponentProps<typeof KeyboardAwareScrollView> {
  /** True when an ActionBar below this view covers the bottom safe area. */
  hasActionBar?: boolean;
}

/** Scrolling content that keeps the focused field above the keyboard. */
export function ScrollBody({ hasActionBar = false, ...scrollProps }: ScrollBodyProps): ReactNode {
  const contentPadding = useContentPadding(hasActionBar);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={[contentPadding, styles.content]}
      {...scrollProps}
    />
  );
}

/** Returns the padding of a screen's scrolling content. */
export function useContentPadding(hasActionBar: boolean): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    paddingHorizontal: SPACE.screen,
    paddingBottom: SPACE.screen + (hasActionBar ? 0 : insets.bottom),
  };
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { gap: SPACE.gap },
});
