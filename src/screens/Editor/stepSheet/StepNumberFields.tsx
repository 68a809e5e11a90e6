import type { ReactNode } from 'react';

import { StepperRow } from '@/components/StepperRow';
import type { Register } from '@/components/useRegistrations';
import { changeReps } from '@/core/workout/editStep';
import { WORKOUT_LIMITS } from '@/core/workout/limits';
import { isRestKind, isRoundKind, type Step } from '@/core/workout/step';
import { t } from '@/i18n';

export interface StepFieldsProps {
  step: Step;
  hasRestBeforeNext: boolean;
  onChange: (step: Step) => void;
  registerInvalidInput: Register;
}

export function StepNumberFields({
  step,
  hasRestBeforeNext,
  onChange,
  registerInvalidInput,
}: StepFieldsProps): ReactNode {
  const { durationSec, reps } = step;
  const restProps = {
    registerInvalidInput,
    isDuration: true,
    min: 0,
    max: WORKOUT_LIMITS.restSec,
    step: step.kind === 'set' ? 15 : 5,
  };
  const hasRestFields =
    !isRestKind(step.kind) || step.restAfterSec > 0 || Boolean(step.restBeforeNextSec);

  return (
    <>
      <StepperRow
        label={getRepeatLabel(step)}
        value={step.repeat}
        min={1}
        max={WORKOUT_LIMITS.repeat}
        onChange={(repeat) => onChange({ ...step, repeat })}
        registerInvalidInput={registerInvalidInput}
      />
      {durationSec !== null && (
        <StepperRow
          isDuration
          label={t('stepSheet.duration')}
          value={durationSec}
          min={1}
          max={WORKOUT_LIMITS.durationSec}
          step={durationSec < 180 ? 5 : 30}
          onChange={(value) => onChange({ ...step, durationSec: value })}
          registerInvalidInput={registerInvalidInput}
        />
      )}
      {durationSec === null && (
        <StepperRow
          isOptional
          label={t(step.isAmrap ? 'stepSheet.minimumReps' : 'stepSheet.reps')}
          value={reps ?? 0}
          min={0}
          max={WORKOUT_LIMITS.reps}
          onChange={(value) => onChange(changeReps(step, value))}
          registerInvalidInput={registerInvalidInput}
        />
      )}
      {durationSec === null && reps !== null && !step.isAmrap && (
        <StepperRow
          isOptional
          label={t('stepSheet.repsMax')}
          value={step.repsMax ?? reps}
          min={reps}
          max={WORKOUT_LIMITS.reps}
          onChange={(value) => onChange({ ...step, repsMax: value > reps ? value : undefined })}
          registerInvalidInput={registerInvalidInput}
        />
      )}
      {hasRestFields && (
        <StepperRow
          {...restProps}
          label={getRestLabel(step)}
          value={step.restAfterSec}
          onChange={(restAfterSec) => onChange({ ...step, restAfterSec })}
        />
      )}
      {hasRestFields && hasRestBeforeNext && (
        <StepperRow
          {...restProps}
          label={t('stepSheet.restBeforeNext')}
          value={step.restBeforeNextSec ?? 0}
          onChange={(restBeforeNextSec) => onChange({ ...step, restBeforeNextSec })}
        />
      )}
    </>
  );
}

function getRepeatLabel({ kind }: Step): string {
  if (kind === 'set') return t('stepSheet.sets');
  return t(isRoundKind(kind) ? 'stepSheet.rounds' : 'stepSheet.repeat');
}

function getRestLabel({ kind, groupId }: Step): string {
  if (groupId !== undefined) return t('stepSheet.restAfterEach');
  return t(kind === 'set' ? 'stepSheet.restBetweenSets' : 'stepSheet.restBetween');
}
