import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { ActionBar } from '@/components/ActionBar';
import { Icon } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { Screen, ScreenHeader } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { ThemedText } from '@/components/ThemedText';
import { useDoubleTapGuard } from '@/components/useDoubleTapGuard';
import { formatDuration } from '@/core/duration';
import { runPlanSchema } from '@/core/run/runState';
import { t } from '@/i18n';
import { formatDay, formatTimeOfDay } from '@/i18n/formatTime';
import { joinDetails } from '@/i18n/formatWorkout';
import type { ScreenProps } from '@/navigation/routes';
import { useWorkoutNavigation } from '@/navigation/useWorkoutNavigation';
import { useAppStore, useServices } from '@/state/AppModelContext';
import { useTodayMs } from '@/state/deviceHooks';
import { MOTION_MS } from '@/theme/tokens';

import { ExerciseResults } from './ExerciseResults';
import { NoteField } from './NoteField';
import { SessionStats } from './SessionStats';
import { useStyles } from './SummaryScreen.styles';

export function SummaryScreen({ route, navigation }: ScreenProps<'Summary'>): ReactNode {
  const styles = useStyles();
  const { system } = useServices();
  const todayMs = useTodayMs();
  const { startRun } = useWorkoutNavigation();
  const { sessionId, isJustFinished = false } = route.params;
  const { guardStyle } = useDoubleTapGuard(isJustFinished);
  const session = useAppStore('sessions', (state) =>
    state.sessions.find(({ id }) => id === sessionId),
  );
  if (!session) throw new Error('SummaryScreen requires the sessionId of a loaded session');

  const isCompleted = session.status === 'completed';
  const startedAtMs = Date.parse(session.startedAt);
  const startTime = formatTimeOfDay(startedAtMs, system.has24HourClock());

  function closeSummary(): void {
    if (isJustFinished) navigation.popTo('Main', { screen: 'History' });
    else navigation.goBack();
  }

  return (
    <Screen header={!isJustFinished && <ScreenHeader leading="back" title={t('summary.title')} />}>
      <ScrollBody hasActionBar>
        <View style={styles.hero}>
          <Animated.View
            entering={ZoomIn.duration(MOTION_MS)}
            style={[styles.statusCircle, !isCompleted && styles.endedEarlyCircle]}
          >
            <Icon name={isCompleted ? 'check-bold' : 'flag-variant'} size={30} color="onPhase" />
          </Animated.View>
          <ThemedText
            variant="title"
            role="heading"
            color={isCompleted ? 'text' : 'prepare'}
            isCentered
            style={styles.headline}
          >
            {t(`summary.${session.status}`)}
          </ThemedText>
          <ThemedText variant="detail" color="textMuted" isCentered>
            {joinDetails([session.workoutName, `${formatDay(startedAtMs, todayMs)}, ${startTime}`])}
          </ThemedText>
          <ThemedText
            variant="numeral"
            aria-label={t('summary.total', { duration: formatDuration(session.totalSec) })}
            allowFontScaling={false}
            style={[styles.total, session.totalSec >= 3_600 && styles.longTotal]}
          >
            {formatDuration(session.totalSec)}
          </ThemedText>
        </View>
        <SessionStats session={session} />
        <NoteField session={session} />
        <ExerciseResults session={session} />
      </ScrollBody>
      <ActionBar style={guardStyle}>
        <PillButton
          icon="repeat"
          label={t('summary.repeat')}
          onPress={() => void startRun(runPlanSchema.parse(session))}
          style={styles.action}
        />
        <PillButton
          tone="primary"
          label={t('action.done')}
          onPress={closeSummary}
          style={styles.action}
        />
      </ActionBar>
    </Screen>
  );
}
