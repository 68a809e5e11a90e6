import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { PagedCard } from '@/components/PagedCard';
import { PyramidSets } from '@/components/PyramidSets';
import { ThemedText } from '@/components/ThemedText';
import { Touchable } from '@/components/Touchable';
import type { SetListDay } from '@/core/setList/types';
import { getWorkoutTotals } from '@/core/workout/totals';
import type { WorkoutContent } from '@/core/workout/workout';
import { t } from '@/i18n';
import {
  formatExceededLimit,
  formatLabel,
  formatNotes,
  formatScheme,
  formatVolume,
  joinDetails,
} from '@/i18n/formatWorkout';

import { formatWarning, listPreviewRows, type PreviewRow } from './previewRows';
import { useStyles } from './SetListPreview.styles';

interface DayCardProps {
  day: SetListDay;
  workout: WorkoutContent;
  onEditLine: (lineNumber: number) => void;
}

export function DayCard({ day, workout, onEditLine }: DayCardProps): ReactNode {
  const totals = getWorkoutTotals(workout.steps);
  const limitMessage = formatExceededLimit(totals);
  return (
    <>
      {limitMessage !== null && (
        <Notice tone="danger" title={t('editor.tooLong')} detail={limitMessage} />
      )}
      {day.warnings.map((warning) => (
        <Notice key={warning.code} title={t('preview.checkThis')} detail={formatWarning(warning)} />
      ))}
      <PagedCard
        tab={joinDetails([
          day.name !== null && workout.name,
          t('workout.exerciseCount', { count: totals.exerciseCount }),
          formatVolume(totals),
        ])}
        items={listPreviewRows(day, workout.steps)}
        pageSize={15}
        renderItem={(row) => (
          <ExerciseRow
            key={row.firstStepIndex}
            row={row}
            onPress={() => onEditLine(row.lineNumber)}
          />
        )}
      />
    </>
  );
}

function ExerciseRow({ row, onPress }: { row: PreviewRow; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const { exercise, groupTag, detail, warnings } = row;
  const leading = groupTag !== null && (
    <ThemedText variant="numeral" color="accent" style={styles.groupTag}>
      {groupTag}
    </ThemedText>
  );
  return (
    <Touchable testID="preview-row" accessibilityHint={t('preview.editLineHint')} onPress={onPress}>
      <ListRow
        leading={leading}
        title={formatLabel(exercise[0])}
        detail={detail}
        value={formatScheme(exercise)}
        note={formatNotes(exercise)}
      />
      <PyramidSets steps={exercise} />
      {warnings.length > 0 && (
        <View style={styles.warning}>
          <Icon name="alert-circle-outline" size={18} color="prepare" />
          <ThemedText variant="detail" color="prepare" style={styles.shrinkingText}>
            <ThemedText variant="detail" color="prepare" style={styles.warningTitle}>
              {t('preview.checkThis')}
            </ThemedText>
            {` · ${warnings.join(' ')}`}
          </ThemedText>
        </View>
      )}
    </Touchable>
  );
}
