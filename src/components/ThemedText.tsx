import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/theme/palettes';
import { TEXT_VARIANTS } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

interface ThemedTextProps extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  isCentered?: boolean;
}

export function ThemedText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: ThemedTextProps): ReactNode {
  const palette = usePalette();
  const isLarge = variant === 'title' || variant === 'numeral';
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? 1.3 : 2}
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        { color: palette[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  base: { includeFontPadding: false },
  centered: { textAlign: 'center' },
});
