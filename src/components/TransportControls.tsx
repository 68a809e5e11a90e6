import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/palettes';

import { RoundButton, type RoundButtonProps } from './RoundButton';

const SIDE_SIZE = 58;

interface TransportControlsProps {
  left?: RoundButtonProps;
  center: RoundButtonProps;
  right?: RoundButtonProps;
  color: ColorName;
}

/** The row of round buttons under a ring. */
export function TransportControls({
  left,
  center,
  right,
  color,
}: TransportControlsProps): ReactNode {
  const iconColor = color === 'accent' ? 'onAccent' : 'onPhase';
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        {left && <RoundButton {...left} size={SIDE_SIZE} isLabelVisible />}
      </View>
      <RoundButton {...center} size={80} fill={color} iconColor={iconColor} isLabelVisible />
      <View style={styles.side}>
        {right && <RoundButton {...right} size={SIDE_SIZE} isLabelVisible />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',
  },
  side: { width: SIDE_SIZE },
});
