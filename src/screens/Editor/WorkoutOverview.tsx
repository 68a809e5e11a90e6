import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { getLengthError } from '@/components/FieldError';
import { Icon } from '@/components/Icon';
import { LabeledInput } from '@/components/LabeledInput';
import { Notice } from '@/components/Notice';
import { Picker } from '@/components/Picker';
import { SwitchRow } from '@/components/SwitchRow';
import { ThemedText } from '@/components/ThemedText';
import { Touchable } from '@/components/Touchable';
import { WorkoutProfile } from '@/components/WorkoutProfile';
import { formatDuration } from '@/core/duration';
import { changeWorkoutType } from '@/core/workout/draft';
import { WORKOUT_LIMITS } from '@/core/workout/limits';
import { getWorkoutTotals } from '@/core/workout/totals';
import { WORKOUT_TYPES, type Workout } from '@/core/workout/workout';
import { t } from '@/i18n';
import { formatExceededLimit, formatVolume, joinDetails } from '@/i18n/formatWorkout';

import { useStyles } from './EditorScreen.styles';

const LONG_NAME_LENGTH = 14;
const FULL_WIDTH_NAME_LENGTH = 36;

interface WorkoutOverviewProps {
  draft: Workout;
  onChange: (changes: Partial<Workout>) => void;
}

export function WorkoutOverview({ draft, onChange }: WorkoutOverviewProps): ReactNode {
  const styles = useStyles();
  const totals = getWorkoutTotals(draft.steps);
  const limitMessage = formatExceededLimit(totals);
  return (
    <View style={styles.overview}>
      <Card>
        <View style={styles.titleRow}>
          <NameField name={draft.name} onChange={(name) => onChange({ name })} />
          <Picker
            variant="pill"
            label={t('editor.type')}
            options={WORKOUT_TYPES}
            value={draft.type}
            formatOption={(type) => t(`workout.type.${type}`)}
            onChange={(type) => onChange(changeWorkoutType(draft, type))}
          />
        </View>
        {draft.steps.length > 0 && limitMessage === null && (
          <WorkoutProfile steps={draft.steps} height={30} />
        )}
        <View style={styles.totalsRow}>
          <ThemedText variant="numeral" style={styles.total}>
            {formatDuration(totals.totalSec)}
            {totals.hasRepSets && (
              <ThemedText variant="caption" color="textMuted">
                {`  ${t('workout.plusReps')}`}
              </ThemedText>
            )}
          </ThemedText>
          <ThemedText variant="detail" color="textMuted" style={styles.volume}>
            {joinDetails([
              totals.exerciseCount > 0 &&
                totals.roundCount === 0 &&
                t('workout.exerciseCount', { count: totals.exerciseCount }),
              formatVolume(totals),
            ])}
          </ThemedText>
        </View>
      </Card>
      {limitMessage !== null && (
        <Notice tone="danger" title={t('editor.tooLong')} detail={limitMessage} />
      )}
      {draft.type === 'boxing' && (
        <Card hasRows>
          <SwitchRow
            label={t('editor.combos')}
            detail={t('editor.combosDetail')}
            isOn={draft.combosEnabled}
            onChange={(combosEnabled) => onChange({ combosEnabled })}
          />
        </Card>
      )}
    </View>
  );
}

function NameField({
  name,
  onChange,
}: {
  name: string;
  onChange: (name: string) => void;
}): ReactNode {
  const styles = useStyles();
  /** The untrimmed text while the name is being edited. */
  const [text, setText] = useState<string | null>(null);
  const error =
    name === '' ? t('editor.nameRequired') : getLengthError(name, WORKOUT_LIMITS.nameLength);

  if (text === null) {
    return (
      <Touchable
        aria-label={name}
        accessibilityHint={t('editor.renameHint')}
        onPress={() => setText(name)}
        style={[styles.nameButton, name.length > FULL_WIDTH_NAME_LENGTH && styles.fullWidth]}
      >
        <ThemedText
          variant="title"
          style={[styles.name, name.length > LONG_NAME_LENGTH && styles.longName]}
        >
          {name}
        </ThemedText>
        <Icon name="pencil-outline" size={20} color="textMuted" />
      </Touchable>
    );
  }
  return (
    <LabeledInput
      label={t('editor.name')}
      value={text}
      error={error}
      autoFocus
      selectTextOnFocus
      onChangeText={(newText) => {
        setText(newText);
        onChange(newText.trim());
      }}
      onBlur={() => {
        if (error === null) setText(null);
      }}
      style={styles.nameInput}
    />
  );
}
