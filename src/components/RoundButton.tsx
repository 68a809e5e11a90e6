import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/palettes';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

export interface RoundButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  isLabelVisible?: boolean;
  size?: number;
  /** Null draws the icon without a circle. */
  fill?: ColorName | null;
  iconColor?: ColorName;
}

export function RoundButton({
  icon,
  label,
  isLabelVisible = false,
  size = MIN_TOUCH_SIZE,
  fill = 'surfaceRaised',
  iconColor = 'text',
  style,
  ...touchableProps
}: RoundButtonProps): ReactNode {
  const palette = usePalette();
  const backgroundColor = fill === null ? undefined : palette[fill];
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.button, style]}>
      <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
        <Icon name={icon} size={Math.max(24, size * 0.48)} color={iconColor} />
      </View>
      {isLabelVisible && (
        <ThemedText variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
          {label}
        </ThemedText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: 6 },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
