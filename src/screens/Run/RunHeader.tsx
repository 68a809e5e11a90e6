import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/RoundButton';
import { ThemedText } from '@/components/ThemedText';
import { formatDuration } from '@/core/duration';
import { getExercisePosition } from '@/core/run/progress';
import type { RunState } from '@/core/run/runState';
import { getTotalElapsedMs, getTotalRemainingMs } from '@/core/run/selectors';
import { hasRepSets } from '@/core/workout/totals';
import { t } from '@/i18n';
import { joinDetails } from '@/i18n/formatWorkout';
import { useClockValue } from '@/state/deviceHooks';

import { useStyles } from './RunScreen.styles';

interface RunHeaderProps {
  runState: RunState;
  isLocked: boolean;
  onEnd: () => void;
  onLock: () => void;
}

export function RunHeader({ runState, isLocked, onEnd, onLock }: RunHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <RoundButton icon="stop" label={t('run.end')} onPress={onEnd} />
      <View style={styles.fill}>
        <ThemedText
          variant="rowTitle"
          role="heading"
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {runState.plan.workoutName}
        </ThemedText>
        <RunTime runState={runState} />
      </View>
      <RoundButton
        icon={isLocked ? 'lock' : 'lock-open-variant-outline'}
        label={t('run.lock')}
        onPress={onLock}
      />
    </View>
  );
}

/** Shows the time left or, when rep sets make that unknown, the time so far. */
function RunTime({ runState }: { runState: RunState }): ReactNode {
  const isOpenEnded = hasRepSets(runState.plan.steps);
  const seconds = useClockValue((nowMs) =>
    isOpenEnded
      ? Math.floor(getTotalElapsedMs(runState, nowMs) / 1_000)
      : Math.ceil(getTotalRemainingMs(runState, nowMs) / 1_000),
  );
  const duration = formatDuration(seconds);
  return (
    <ThemedText variant="detail" color="textMuted" isCentered maxFontSizeMultiplier={1.3}>
      {isOpenEnded
        ? joinDetails([t('run.exercisePosition', getExercisePosition(runState)), duration])
        : t('run.timeLeft', { duration })}
    </ThemedText>
  );
}
