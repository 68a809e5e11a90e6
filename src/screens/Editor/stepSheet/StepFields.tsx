import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceGroup } from '@/components/ChoiceGroup';
import { getLengthError } from '@/components/FieldError';
import { LabeledInput } from '@/components/LabeledInput';
import { Picker } from '@/components/Picker';
import { SwitchRow } from '@/components/SwitchRow';
import { CUE_LANGUAGES } from '@/core/settings';
import {
  changeStepKind,
  changeTargetMode,
  getTargetMode,
  TARGET_MODES,
} from '@/core/workout/editStep';
import { WORKOUT_LIMITS } from '@/core/workout/limits';
import { STEP_KINDS } from '@/core/workout/step';
import { t } from '@/i18n';

import { StepNumberFields, type StepFieldsProps } from './StepNumberFields';
import { useStyles } from './StepSheet.styles';

export function StepFields(props: StepFieldsProps): ReactNode {
  const styles = useStyles();
  const { step, onChange } = props;
  const isSet = step.kind === 'set';

  function getTextProps(field: 'label' | 'load' | 'note'): ComponentProps<typeof LabeledInput> {
    const value = step[field] ?? '';
    return {
      label: t(`stepSheet.${field}`),
      value,
      error: getLengthError(value, WORKOUT_LIMITS[`${field}Length`]),
      onChangeText: (text) => onChange({ ...step, [field]: text }),
    };
  }

  return (
    <>
      <ChoiceGroup
        variant="chips"
        label={t('stepSheet.kind')}
        options={STEP_KINDS}
        value={step.kind}
        formatOption={(kind) => t(`kind.${kind}`)}
        onChange={(kind) => onChange(changeStepKind(step, kind))}
      />
      <View style={styles.inputRow}>
        <LabeledInput {...getTextProps('label')} style={styles.labelInput} />
        {(isSet || step.load !== undefined) && (
          <LabeledInput {...getTextProps('load')} autoCapitalize="none" style={styles.loadInput} />
        )}
      </View>
      {isSet && (
        <ChoiceGroup
          variant="segments"
          label={t('stepSheet.target')}
          options={TARGET_MODES}
          value={getTargetMode(step)}
          formatOption={(mode) => t(`stepSheet.targetMode.${mode}`)}
          onChange={(mode) => onChange(changeTargetMode(step, mode))}
        />
      )}
      <View style={styles.rows}>
        <StepNumberFields {...props} />
        {(isSet || step.isPerSide !== undefined) && (
          <SwitchRow
            label={t('stepSheet.eachSide')}
            isOn={step.isPerSide ?? false}
            onChange={(isPerSide) => onChange({ ...step, isPerSide })}
          />
        )}
        <Picker
          variant="row"
          label={t('stepSheet.language')}
          options={CUE_LANGUAGES}
          value={step.language ?? 'auto'}
          formatOption={(language) => t(`language.${language}`)}
          onChange={(language) =>
            onChange({ ...step, language: language === 'auto' ? null : language })
          }
        />
      </View>
      <LabeledInput {...getTextProps('note')} />
    </>
  );
}
