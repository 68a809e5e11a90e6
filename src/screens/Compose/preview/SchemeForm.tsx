import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/PillButton';
import { StepperRow } from '@/components/StepperRow';
import { WORKOUT_LIMITS } from '@/core/workout/limits';
import { t } from '@/i18n';

import { useStyles } from './SetListPreview.styles';

export interface Scheme {
  setCount: number;
  reps: number;
}

interface SchemeFormProps {
  isForAll?: boolean;
  onSubmit: (scheme: Scheme) => void;
}

export function SchemeForm({ isForAll = false, onSubmit }: SchemeFormProps): ReactNode {
  const styles = useStyles();
  const [setCount, updateSetCount] = useState(3);
  const [reps, updateReps] = useState(10);
  return (
    <View>
      <StepperRow
        label={t('stepSheet.sets')}
        value={setCount}
        min={1}
        max={WORKOUT_LIMITS.repeat}
        onChange={updateSetCount}
      />
      <StepperRow
        label={t('stepSheet.reps')}
        value={reps}
        min={1}
        max={WORKOUT_LIMITS.reps}
        onChange={updateReps}
      />
      <PillButton
        isSmall
        tone="primary"
        label={t(isForAll ? 'preview.addSchemeToAll' : 'preview.addScheme', { setCount, reps })}
        onPress={() => onSubmit({ setCount, reps })}
        style={styles.schemeButton}
      />
    </View>
  );
}
