import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card, CardSlice } from '@/components/Card';
import { EmptyRow } from '@/components/EmptyRow';
import { RoundButton } from '@/components/RoundButton';
import { Screen, ScreenHeader } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionTitle } from '@/components/SectionTitle';
import { SessionQueryStatus } from '@/components/SessionQueryStatus';
import { SessionRow } from '@/components/SessionRow';
import { ThemedText } from '@/components/ThemedText';
import { sumBy } from '@/core/collections';
import { buildMonthGrid } from '@/core/history/monthGrid';
import { getMonthRange } from '@/core/history/ranges';
import { t } from '@/i18n';
import { formatDay, formatTotalTime } from '@/i18n/formatTime';
import { joinDetails } from '@/i18n/formatWorkout';
import { useServices } from '@/state/AppModelContext';
import { useTodayMs } from '@/state/deviceHooks';
import { useSessionsInRange } from '@/state/useSessionsInRange';

import { useStyles } from './CalendarScreen.styles';
import { MonthGrid } from './MonthGrid';

export function CalendarScreen(): ReactNode {
  const styles = useStyles();
  const todayMs = useTodayMs();
  const firstWeekday = useServices().system.getFirstWeekday();
  const [monthOffset, setMonthOffset] = useState(0);
  const [tappedDayMs, setTappedDayMs] = useState<number | null>(null);
  const monthMs = addMonths(todayMs, monthOffset).getTime();
  // The title changes with the tap, and the grid follows.
  const range = getMonthRange(useDeferredValue(monthMs));
  const query = useSessionsInRange(range);

  const rows = buildMonthGrid(range.fromMs, query.sessions, firstWeekday);
  const days = rows.flat().filter((day) => day !== null);
  const selectedDay =
    days.find((day) => day.startMs === tappedDayMs) ??
    days.find((day) => day.startMs === todayMs) ??
    days.findLast((day) => day.sessions.length > 0);
  const selectedDayMs = selectedDay?.startMs ?? range.fromMs;
  const daySessions = selectedDay?.sessions ?? [];
  const monthTotalSec = sumBy(query.sessions, (session) => session.totalSec);
  const monthTotals = joinDetails([
    t('history.sessionCount', { count: query.sessions.length }),
    monthTotalSec > 0 && formatTotalTime(monthTotalSec),
  ]);

  function showToday(): void {
    setMonthOffset(0);
    setTappedDayMs(null);
  }

  const todayButton = selectedDayMs !== todayMs && (
    <RoundButton
      icon="calendar-today"
      label={t('calendar.goToToday')}
      fill={null}
      onPress={showToday}
    />
  );

  return (
    <Screen
      header={<ScreenHeader leading="menu" title={t('calendar.title')} action={todayButton} />}
    >
      <ScrollBody>
        <Card>
          <View style={styles.monthHeader}>
            <RoundButton
              icon="chevron-left"
              label={t('calendar.previousMonth')}
              onPress={() => setMonthOffset(monthOffset - 1)}
            />
            <View style={styles.monthTitle}>
              <ThemedText variant="title" role="heading" isCentered style={styles.monthName}>
                {format(monthMs, 'MMMM yyyy')}
              </ThemedText>
              <ThemedText variant="detail" color="textMuted" isCentered>
                {query.status === 'ready' ? monthTotals : '–'}
              </ThemedText>
            </View>
            <RoundButton
              icon="chevron-right"
              label={t('calendar.nextMonth')}
              onPress={() => setMonthOffset(monthOffset + 1)}
            />
          </View>
          <MonthGrid
            rows={rows}
            todayMs={todayMs}
            selectedDayMs={selectedDayMs}
            onSelectDay={setTappedDayMs}
          />
        </Card>

        <SectionTitle
          text={joinDetails([
            formatDay(selectedDayMs, todayMs),
            daySessions.length > 0 && t('history.sessionCount', { count: daySessions.length }),
          ])}
        />
        <SessionQueryStatus query={query} />
        {query.status === 'ready' && daySessions.length === 0 && (
          <EmptyRow
            icon="calendar-blank-outline"
            title={t('calendar.emptyDay')}
            detail={t('calendar.emptyDayDetail')}
          />
        )}
        <View>
          {daySessions.map((session, index) => (
            <CardSlice
              key={session.id}
              isFirst={index === 0}
              isLast={index === daySessions.length - 1}
            >
              <SessionRow session={session} />
            </CardSlice>
          ))}
        </View>
      </ScrollBody>
    </Screen>
  );
}
