import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { PagedCard } from '@/components/PagedCard';
import { PyramidSets } from '@/components/PyramidSets';
import type { Session } from '@/core/history/session';
import { countRepetitions, groupIntoExercises, type Exercise } from '@/core/workout/blocks';
import { isRestKind, type StepContent } from '@/core/workout/step';
import { t } from '@/i18n';
import { formatLabel, formatScheme, formatSetDetails, joinDetails } from '@/i18n/formatWorkout';

import { useStyles } from './SummaryScreen.styles';

type StepResult = StepContent & { stepIndex: number; completedCount: number };

export function ExerciseResults({ session }: { session: Session }): ReactNode {
  const stepResults = session.steps.map((step, stepIndex) => ({
    ...step,
    stepIndex,
    completedCount: session.completedCounts[stepIndex] ?? 0,
  }));
  const exercises = groupIntoExercises(stepResults).filter(([step]) => !isRestKind(step.kind));
  if (exercises.length === 0) return null;
  return (
    <PagedCard
      tab={t('summary.results')}
      items={exercises}
      pageSize={15}
      renderItem={(exercise) => <ResultRow key={exercise[0].stepIndex} exercise={exercise} />}
    />
  );
}

function ResultRow({ exercise }: { exercise: Exercise<StepResult> }): ReactNode {
  const styles = useStyles();
  const title = formatLabel(exercise[0]);
  const [firstStep, ...laterSteps] = exercise
    .filter((step) => step.completedCount > 0)
    .map((step) => ({ ...step, repeat: step.completedCount }));
  if (!firstStep) {
    return (
      <ListRow
        leading={<Icon name="minus-circle-outline" color="textMuted" />}
        title={title}
        detail={t('summary.notDone')}
      />
    );
  }

  const completedSteps: Exercise = [firstStep, ...laterSteps];
  const completedCount = countRepetitions(completedSteps);
  const plannedCount = countRepetitions(exercise);
  const isComplete = completedCount === plannedCount;
  return (
    <View>
      <ListRow
        leading={
          isComplete ? (
            <Icon name="check-circle" color="work" />
          ) : (
            <Icon name="circle-slice-4" color="prepare" />
          )
        }
        title={title}
        detail={joinDetails([
          formatSetDetails(completedSteps),
          !isComplete && t('summary.partlyDone', { completedCount, plannedCount }),
        ])}
        value={formatScheme(completedSteps)}
      />
      <View style={styles.pyramid}>
        <PyramidSets steps={completedSteps} />
      </View>
    </View>
  );
}
