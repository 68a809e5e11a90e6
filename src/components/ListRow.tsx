import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/tokens';

import { ThemedText } from './ThemedText';

interface ListRowProps {
  title: string;
  /** Text, or nested text elements. */
  detail?: ReactNode;
  /** Shown before `detail`. */
  badge?: ReactNode;
  /** A figure at the end of the row. */
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({
  title,
  detail,
  badge,
  value,
  leading,
  trailing,
}: ListRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <ThemedText variant="rowTitle">{title}</ThemedText>
        {(Boolean(detail) || Boolean(badge)) && (
          <View style={styles.detailLine}>
            {badge}
            <ThemedText variant="detail" color="textMuted" style={styles.detail}>
              {detail}
            </ThemedText>
          </View>
        )}
      </View>
      {value !== undefined && <ThemedText variant="numeral">{value}</ThemedText>}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap, minHeight: 56 },
  text: { flex: 1, gap: 2, paddingVertical: 10 },
  detailLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 2 },
  detail: { flexShrink: 1 },
});
