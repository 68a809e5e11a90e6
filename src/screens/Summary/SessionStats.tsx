import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { StatRow } from '@/components/StatRow';
import { formatDuration } from '@/core/duration';
import type { Session } from '@/core/history/session';
import { getWorkoutTotals } from '@/core/workout/totals';
import { t } from '@/i18n';

import { useStyles } from './SummaryScreen.styles';

export function SessionStats({ session }: { session: Session }): ReactNode {
  const styles = useStyles();
  const { workSec, restSec } = session;
  const planned = getWorkoutTotals(session.steps);
  return (
    <Card>
      {session.totalSec > 0 && (
        <View style={styles.splitBar}>
          {workSec > 0 && <View style={[styles.workShare, { flex: workSec }]} />}
          {restSec > 0 && <View style={[styles.restShare, { flex: restSec }]} />}
        </View>
      )}
      <StatRow
        stats={[
          { label: t('summary.work'), value: formatDuration(workSec), color: 'work' },
          { label: t('summary.rest'), value: formatDuration(restSec), color: 'rest' },
          {
            label: t('summary.sets'),
            value: planned.setCount > 0 ? String(session.setsDone) : '–',
          },
          {
            label: t('summary.rounds'),
            value: planned.roundCount > 0 ? String(session.roundsDone) : '–',
          },
        ]}
      />
    </Card>
  );
}
