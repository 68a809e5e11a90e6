import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { defineStyles } from '@/theme/defineStyles';
import { MOTION_MS, RADIUS } from '@/theme/tokens';

import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_OFFSET = 20;

interface SwitchRowProps {
  label: string;
  detail?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that toggles as a whole. */
export function SwitchRow({ label, detail, isOn, onChange }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: MOTION_MS }) }],
  }));
  const indicator = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={detail}
      onPress={() => onChange(!isOn)}
    >
      <ListRow title={label} detail={detail} trailing={indicator} />
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  track: {
    width: 48,
    padding: 2,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: palette.textMuted,
    backgroundColor: palette.surfaceRaised,
  },
  trackOn: { borderColor: palette.accent, backgroundColor: palette.accent },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.full, backgroundColor: palette.textMuted },
  thumbOn: { backgroundColor: palette.onAccent },
}));
