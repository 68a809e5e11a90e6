import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { defineStyles } from '@/theme/defineStyles';
import type { ColorName } from '@/theme/palettes';
import { TEXT_VARIANTS } from '@/theme/tokens';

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
  const textColors = useTextColors();
  const isLarge = variant === 'title' || variant === 'numeral';
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? 1.3 : 2}
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        textColors[color],
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const useTextColors = defineStyles((palette) =>
  Object.fromEntries(Object.entries({ ...palette }).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  base: { includeFontPadding: false },
  centered: { textAlign: 'center' },
});
