import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/palettes';
import { FONTS, RADIUS } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { ThemedText } from './ThemedText';

interface TagProps {
  text: string;
  color: ColorName;
  /** Draws a headline tag with this font size. */
  fontSize?: number;
}

/** A word on a phase color. */
export function Tag({ text, color, fontSize }: TagProps): ReactNode {
  const palette = usePalette();
  const isHeadline = fontSize !== undefined;
  return (
    <View
      style={[
        styles.tag,
        isHeadline && { paddingHorizontal: fontSize * 0.8, paddingVertical: fontSize * 0.2 },
        { backgroundColor: palette[color] },
      ]}
    >
      <ThemedText
        variant="overline"
        color={color === 'accent' ? 'onAccent' : 'onPhase'}
        maxFontSizeMultiplier={isHeadline ? 1 : 1.5}
        style={isHeadline ? [styles.headlineText, { fontSize }] : styles.text}
      >
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 8, paddingVertical: 2.5, borderRadius: RADIUS.full },
  text: { fontSize: 11, letterSpacing: 0.6 },
  headlineText: { fontFamily: FONTS.condensed },
});
