import { isRestKind, type Step, type StepKind } from './step';

const DEFAULT_DURATION_SEC = 30;
const DEFAULT_REPS = 10;

export const TARGET_MODES = ['reps', 'amrap', 'time'] as const;

type TargetMode = (typeof TARGET_MODES)[number];

export function getTargetMode(step: Step): TargetMode {
  if (step.durationSec !== null) return 'time';
  return step.isAmrap ? 'amrap' : 'reps';
}

export function changeTargetMode(step: Step, mode: TargetMode): Step {
  if (mode === getTargetMode(step)) return step;
  return {
    ...step,
    durationSec: mode === 'time' ? DEFAULT_DURATION_SEC : null,
    reps: mode === 'reps' ? (step.reps ?? DEFAULT_REPS) : null,
    repsMax: undefined,
    isAmrap: mode === 'amrap' ? true : undefined,
  };
}

/** Sets the kind and removes the fields that it has no use for. */
export function changeStepKind(step: Step, kind: StepKind): Step {
  if (kind === step.kind) return step;
  if (kind === 'set') return { ...changeTargetMode(step, 'reps'), kind };
  const timedStep = {
    ...changeTargetMode(step, 'time'),
    kind,
    load: undefined,
    isPerSide: undefined,
  };
  return isRestKind(kind)
    ? { ...timedStep, restAfterSec: 0, restBeforeNextSec: undefined }
    : timedStep;
}

/** Sets the rep target, where 0 means none. A range ends once `reps` reaches its upper bound. */
export function changeReps(step: Step, reps: number): Step {
  const hasRange = reps > 0 && step.repsMax !== undefined && step.repsMax > reps;
  return { ...step, reps: reps === 0 ? null : reps, repsMax: hasRange ? step.repsMax : undefined };
}

/** Trims the text fields and removes the optional ones that are empty. */
export function trimStepText(step: Step): Step {
  return {
    ...step,
    label: step.label.trim(),
    load: step.load?.trim() || undefined,
    note: step.note?.trim() || undefined,
  };
}
