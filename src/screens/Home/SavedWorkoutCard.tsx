import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { RoundButton } from '@/components/RoundButton';
import { Touchable } from '@/components/Touchable';
import { formatDuration } from '@/core/duration';
import { createRunPlan } from '@/core/run/runState';
import { getWorkoutTotals } from '@/core/workout/totals';
import type { Workout } from '@/core/workout/workout';
import { t } from '@/i18n';
import { formatVolume, joinDetails } from '@/i18n/formatWorkout';
import { useWorkoutNavigation } from '@/navigation/useWorkoutNavigation';

import { useStyles } from './HomeScreen.styles';

export const SavedWorkoutCard = memo(function SavedWorkoutCard({
  workout,
}: {
  workout: Workout;
}): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { startRun } = useWorkoutNavigation();
  const totals = getWorkoutTotals(workout.steps);
  const duration = formatDuration(totals.totalSec);
  const detail = joinDetails([
    t(`workout.type.${workout.type}`),
    formatVolume(totals),
    totals.hasRepSets ? `${duration} ${t('workout.plusReps')}` : duration,
  ]);

  return (
    <View style={styles.savedCard}>
      <Touchable
        onPress={() => navigation.navigate('Editor', { workout })}
        style={styles.savedCardBody}
      >
        <ListRow title={workout.name} detail={detail} />
      </Touchable>
      <RoundButton
        icon="play"
        iconColor="accent"
        label={t('home.startWorkout', { name: workout.name })}
        onPress={() => void startRun(createRunPlan(workout))}
      />
    </View>
  );
});
