import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/palettes';
import { useIsCompactWindow } from '@/theme/useIsCompactWindow';

import { ThemedText } from './ThemedText';

interface Stat {
  label: string;
  value: string;
  color?: ColorName;
}

export function StatRow({ stats }: { stats: Stat[] }): ReactNode {
  const isCompact = useIsCompactWindow();
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, color }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.stat}>
          <ThemedText variant="detail" color="textMuted">
            {label}
          </ThemedText>
          <ThemedText variant="numeral" color={color} style={!isCompact && styles.largeValue}>
            {value}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  stat: { flexGrow: 1 },
  largeValue: { fontSize: 30 },
});
