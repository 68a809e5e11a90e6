import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ThemedText } from '@/components/ThemedText';
import { Touchable } from '@/components/Touchable';
import type { CalendarDay } from '@/core/history/monthGrid';
import { t } from '@/i18n';

import { useStyles } from './CalendarScreen.styles';

interface DaySelection {
  todayMs: number;
  selectedDayMs: number;
  onSelectDay: (dayMs: number) => void;
}

export function MonthGrid({
  rows,
  ...selection
}: DaySelection & { rows: (CalendarDay | null)[][] }): ReactNode {
  const styles = useStyles();
  // The second row of a month always holds a whole week.
  const weekdayInitials = rows[1]?.map((day) => day && format(day.startMs, 'EEEEE'));
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.row}>
        {weekdayInitials?.map((initial, columnIndex) => (
          <ThemedText
            key={columnIndex}
            variant="overline"
            color="textMuted"
            isCentered
            style={styles.cell}
          >
            {initial}
          </ThemedText>
        ))}
      </View>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((day, columnIndex) =>
            day ? (
              <DayCell key={columnIndex} day={day} {...selection} />
            ) : (
              <View key={columnIndex} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

function DayCell({
  day,
  todayMs,
  selectedDayMs,
  onSelectDay,
}: DaySelection & { day: CalendarDay }): ReactNode {
  const styles = useStyles();
  const count = day.sessions.length;
  const isToday = day.startMs === todayMs;
  const isSelected = day.startMs === selectedDayMs;
  const isFuture = day.startMs > todayMs;
  const textColor = isFuture ? 'textMuted' : 'text';
  const labelParts = [
    isToday && t('time.today'),
    format(day.startMs, 'EEEE d MMMM'),
    t('history.sessionCount', { count }),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onSelectDay(day.startMs)}
      style={styles.cell}
    >
      <View
        style={[
          styles.day,
          count > 0 && styles.markedDay,
          isToday && styles.today,
          isSelected && styles.selectedDay,
        ]}
      >
        <ThemedText
          variant={isFuture && !isSelected ? 'body' : 'rowTitle'}
          color={isSelected ? 'onAccent' : textColor}
          maxFontSizeMultiplier={1.4}
        >
          {day.dayOfMonth}
        </ThemedText>
      </View>
      {count > 0 && (
        <View style={styles.badge}>
          <ThemedText
            variant="label"
            color="background"
            allowFontScaling={false}
            style={styles.badgeText}
          >
            {count}
          </ThemedText>
        </View>
      )}
    </Touchable>
  );
}
