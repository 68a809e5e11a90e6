import { useNavigation } from '@react-navigation/native';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { useEffect, useState, type ReactNode } from 'react';
import { SectionList, View } from 'react-native';

import { CardSlice } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { RoundButton } from '@/components/RoundButton';
import { Screen, ScreenHeader } from '@/components/Screen';
import { useContentPadding } from '@/components/ScrollBody';
import { SectionTitle } from '@/components/SectionTitle';
import { SessionQueryStatus } from '@/components/SessionQueryStatus';
import { SessionRow } from '@/components/SessionRow';
import { getRecentRange } from '@/core/history/ranges';
import { groupSessionsByWeek } from '@/core/history/weeks';
import { t } from '@/i18n';
import { useDeferredStore, useServices } from '@/state/AppModelContext';
import { useTodayMs } from '@/state/deviceHooks';
import { useSessionsInRange } from '@/state/useSessionsInRange';

import { useStyles } from './HistoryScreen.styles';
import { TotalsCard } from './TotalsCard';

export function HistoryScreen(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const contentPadding = useContentPadding(false);
  const { system } = useServices();
  const range = getRecentRange(useTodayMs());
  const query = useSessionsInRange(range);
  const hasOlderSessions = useHasSessionsBefore(range.fromMs);

  const sessions = query.status === 'ready' ? query.sessions : [];
  const weeks = groupSessionsByWeek(sessions, range, system.getFirstWeekday());
  const sections = weeks
    .map((week, weekIndex) => ({
      key: String(week.startMs),
      title: formatWeek(week.startMs, weekIndex),
      data: week.sessions,
    }))
    .filter((section) => section.data.length > 0);
  const openCalendar = (): void => navigation.navigate('Main', { screen: 'Calendar' });

  return (
    <Screen
      header={
        <ScreenHeader
          leading="menu"
          title={t('history.title')}
          action={
            <RoundButton
              icon="calendar-month-outline"
              label={t('calendar.title')}
              fill={null}
              onPress={openCalendar}
            />
          }
        />
      }
    >
      <SectionList
        sections={sections}
        initialNumToRender={12}
        windowSize={3}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={sessions.length > 0 ? <TotalsCard weeks={weeks} /> : null}
        renderSectionHeader={({ section }) => (
          <View style={styles.weekTitle}>
            <SectionTitle text={section.title} />
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <CardSlice isFirst={index === 0} isLast={index === section.data.length - 1}>
            <SessionRow session={item} />
          </CardSlice>
        )}
        ListEmptyComponent={
          query.status === 'ready' ? (
            <EmptyState
              icon="history"
              title={t(hasOlderSessions ? 'history.emptyRecent' : 'history.empty')}
              detail={t('history.emptyDetail')}
              actionLabel={t('history.pickWorkout')}
              onAction={() => navigation.navigate('Main', { screen: 'Home' })}
            />
          ) : (
            <SessionQueryStatus query={query} />
          )
        }
        ListFooterComponent={
          hasOlderSessions ? (
            <PillButton
              isSmall
              icon="calendar-month-outline"
              label={t('history.older')}
              onPress={openCalendar}
              style={styles.olderButton}
            />
          ) : null
        }
      />
    </Screen>
  );
}

function useHasSessionsBefore(timeMs: number): boolean {
  const { sessions, hasSessionsBefore } = useDeferredStore('sessions');
  const [hasSessions, setHasSessions] = useState(false);
  // A change of `sessions` repeats the check, because the last old session may have been deleted.
  useEffect(() => {
    void hasSessionsBefore(timeMs).then(setHasSessions);
  }, [hasSessionsBefore, timeMs, sessions]);
  return hasSessions;
}

/** `weekIndex` counts back from the current week. */
function formatWeek(startMs: number, weekIndex: number): string {
  if (weekIndex === 0) return t('history.thisWeek');
  if (weekIndex === 1) return t('history.lastWeek');
  return `${format(startMs, 'd MMM')} – ${format(addDays(startMs, 6), 'd MMM')}`;
}
