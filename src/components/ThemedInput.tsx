import type { ReactNode, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { isDarkPalette } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

/** Android draws the selection in exactly this color, so it needs its own transparency. */
const SELECTION_ALPHA = Platform.OS === 'android' ? '59' : '';

export function ThemedInput(props: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const palette = usePalette();
  return (
    <TextInput
      placeholderTextColor={palette.textMuted}
      selectionColor={palette.accent + SELECTION_ALPHA}
      selectionHandleColor={palette.accent}
      cursorColor={palette.accent}
      keyboardAppearance={isDarkPalette(palette) ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...props}
    />
  );
}
