import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/tokens';

import { ThemedText } from './ThemedText';

/** When less than this is left for the text, the end of the row moves to a second line. */
const MIN_TEXT_WIDTH = { besideValue: 110, besideControl: 76 };
/** The mean advance width of a title's letters. */
const CHARACTER_WIDTH = 8.5;

interface ListRowProps {
  title: string;
  /** Text, or nested text elements. */
  detail?: ReactNode;
  /** Shown before `detail`. */
  badge?: ReactNode;
  /** A figure at the end of the row. */
  value?: string;
  /** A remark across the full width, under everything else. */
  note?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({
  title,
  detail,
  badge,
  value,
  note = '',
  leading,
  trailing,
}: ListRowProps): ReactNode {
  const minTextWidth = Math.max(
    MIN_TEXT_WIDTH[value === undefined ? 'besideControl' : 'besideValue'],
    ...title.split(/[ -]/).map((word) => word.length * CHARACTER_WIDTH),
  );
  const detailText = Boolean(detail) && (
    <ThemedText variant="detail" color="textMuted" style={styles.detail}>
      {detail}
    </ThemedText>
  );
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: minTextWidth * PixelRatio.getFontScale() }]}>
          <ThemedText variant="rowTitle">{title}</ThemedText>
          {badge ? (
            <View style={styles.detailLine}>
              {badge}
              {detailText}
            </View>
          ) : (
            detailText
          )}
        </View>
        {value !== undefined && <ThemedText variant="numeral">{value}</ThemedText>}
        {trailing}
        {note !== '' && (
          <ThemedText variant="caption" color="textMuted" style={styles.note}>
            {note}
          </ThemedText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap, minHeight: 56 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.gap,
    paddingVertical: 6,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2, paddingVertical: 4 },
  detailLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  detail: { flexShrink: 1 },
  note: { width: '100%', paddingBottom: 4 },
});
