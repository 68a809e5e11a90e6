import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

interface ActionBarProps extends PropsWithChildren {
  background?: 'background' | 'surface';
  style?: StyleProp<ViewStyle>;
}

/** The fixed row of buttons at the bottom. It moves up with the keyboard. */
export function ActionBar({
  background = 'background',
  style,
  children,
}: ActionBarProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[
        styles.bar,
        { backgroundColor: palette[background], paddingBottom: insets.bottom + SPACE.gap },
        style,
      ]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    paddingTop: SPACE.gap,
    paddingHorizontal: SPACE.screen,
  },
});
