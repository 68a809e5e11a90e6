import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { StatRow } from '@/components/StatRow';
import { ThemedText } from '@/components/ThemedText';
import { sumBy } from '@/core/collections';
import { RECENT_DAY_COUNT } from '@/core/history/ranges';
import type { SessionWeek } from '@/core/history/weeks';
import { t } from '@/i18n';
import { formatTotalTime } from '@/i18n/formatTime';

import { CHART_HEIGHT, useStyles } from './HistoryScreen.styles';

export function TotalsCard({ weeks }: { weeks: SessionWeek[] }): ReactNode {
  const styles = useStyles();
  const sessions = weeks.flatMap((week) => week.sessions);
  const weeklyCounts = weeks.map((week) => week.sessions.length).reverse();
  const maxCount = Math.max(...weeklyCounts);
  return (
    <Card tab={t('history.recent', { count: RECENT_DAY_COUNT })}>
      <StatRow
        stats={[
          { label: t('history.sessions'), value: String(sessions.length) },
          {
            label: t('history.time'),
            value: formatTotalTime(sumBy(sessions, (session) => session.totalSec)),
          },
          {
            label: t('summary.sets'),
            value: String(sumBy(sessions, (session) => session.setsDone)),
          },
        ]}
      />
      <View
        accessible
        role="img"
        aria-label={`${t('history.sessionsPerWeek')}: ${weeklyCounts.join(', ')}`}
      >
        <View style={styles.chart}>
          {weeklyCounts.map((count, index) => (
            <View
              key={index}
              style={[
                styles.bar,
                { height: (count / maxCount) * CHART_HEIGHT },
                index < weeklyCounts.length - 1 && styles.earlierBar,
                count === 0 && styles.emptyBar,
              ]}
            />
          ))}
        </View>
        <ThemedText variant="caption" color="textMuted">
          {t('history.sessionsPerWeek')}
        </ThemedText>
      </View>
    </Card>
  );
}
