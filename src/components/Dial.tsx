import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { sumBy } from '@/core/collections';
import type { ColorName } from '@/theme/palettes';

import { Tag } from './Tag';
import { ThemedText } from './ThemedText';

/** Advance widths of Barlow Condensed Bold, in em. */
const CHARACTER_WIDTHS: Record<string, number> = { ':': 0.26, '.': 0.24, m: 0.68 };
const DIGIT_WIDTH = 0.5;
const SUFFIX_SCALE = 0.5;

/** A countdown pulses in its last seconds. */
export const PULSE_FROM_SEC = 3;

interface DialProps extends PropsWithChildren {
  size: number;
  ring: ReactNode;
  tag?: { text: string; color: ColorName };
  caption?: string;
  /** Fades the ring, as while paused. */
  isMuted?: boolean;
}

/** Lays out a ring with a tag above and a caption below its digits. */
export function Dial({
  size,
  ring,
  tag,
  caption,
  isMuted = false,
  children,
}: DialProps): ReactNode {
  return (
    <View style={[styles.dial, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, isMuted && styles.mutedRing]}>{ring}</View>
      <View style={styles.tag}>
        {tag && <Tag {...tag} fontSize={Math.max(11, size * 0.058)} />}
      </View>
      {children}
      <ThemedText
        variant="numeral"
        color="textMuted"
        allowFontScaling={false}
        style={[styles.caption, { fontSize: size * 0.08 }]}
      >
        {caption}
      </ThemedText>
    </View>
  );
}

interface DialDigitsProps {
  dialSize: number;
  text: string;
  /** Smaller text after `text`, such as hundredths. */
  suffix?: string;
  color?: ColorName;
  /** Pulses once for each new `text`. */
  isPulsing?: boolean;
}

/** Text at the largest size that fits inside the ring. */
export function DialDigits({
  dialSize,
  text,
  suffix = '',
  color,
  isPulsing = false,
}: DialDigitsProps): ReactNode {
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    if (!isPulsing) return;
    scale.set(withSequence(withTiming(1.12, { duration: 80 }), withTiming(1, { duration: 180 })));
  }, [scale, isPulsing, text]);

  const widthEm = measureWidthEm(text) + measureWidthEm(suffix) * SUFFIX_SCALE;
  const fontSize = dialSize * Math.min(0.56, 0.76 / widthEm);
  // The offset centers the digits themselves, which sit below the middle of their line box.
  const textStyle = { fontSize, marginTop: -fontSize * 0.1 };
  return (
    <Animated.View style={pulseStyle}>
      <ThemedText
        role="timer"
        variant="numeral"
        color={color}
        allowFontScaling={false}
        numberOfLines={1}
        style={textStyle}
      >
        {text}
        {suffix !== '' && (
          <ThemedText
            variant="numeral"
            color={color}
            allowFontScaling={false}
            style={{ fontSize: fontSize * SUFFIX_SCALE }}
          >
            {suffix}
          </ThemedText>
        )}
      </ThemedText>
    </Animated.View>
  );
}

function measureWidthEm(text: string): number {
  return sumBy(text.split(''), (character) => CHARACTER_WIDTHS[character] ?? DIGIT_WIDTH);
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  mutedRing: { opacity: 0.55 },
  tag: { position: 'absolute', bottom: '75%' },
  caption: { position: 'absolute', top: '73%' },
});
