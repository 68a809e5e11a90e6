import { truncateText } from '../text';
import { WORKOUT_LIMITS } from './limits';
import { createStepContent, isRoundKind, type StepContent } from './step';
import type { Workout, WorkoutContent, WorkoutSource, WorkoutType } from './workout';

const DEFAULT_STEP_FIELDS: Record<WorkoutType, Parameters<typeof createStepContent>[0]> = {
  tabata: { kind: 'work', durationSec: 20, repeat: 8, restAfterSec: 10, restBeforeNextSec: 60 },
  hiit: { kind: 'work', durationSec: 40, repeat: 5, restAfterSec: 20, restBeforeNextSec: 20 },
  emom: { kind: 'work', durationSec: 60, repeat: 10 },
  custom: { kind: 'work', durationSec: 30 },
  strength: { kind: 'set', reps: 10, repeat: 3, restAfterSec: 90, restBeforeNextSec: 90 },
  boxing: { kind: 'round', durationSec: 180, repeat: 3, restAfterSec: 60, restBeforeNextSec: 60 },
  endurance: { kind: 'work', durationSec: 1_200 },
  sprint: { kind: 'work', durationSec: 30, repeat: 6, restAfterSec: 90, restBeforeNextSec: 90 },
};

/** Returns an unlabeled step that suits `type`, with as many rounds as a repeated `previousStep`. */
export function createDefaultStep(type: WorkoutType, previousStep?: StepContent): StepContent {
  const step = createStepContent(DEFAULT_STEP_FIELDS[type]);
  const hasPreviousRounds =
    previousStep && isRoundKind(previousStep.kind) && previousStep.repeat > 1;
  return hasPreviousRounds && isRoundKind(step.kind)
    ? { ...step, repeat: previousStep.repeat }
    : step;
}

/** Everything that a new workout takes from a preset, a pasted list, a prompt or another workout. */
export interface WorkoutTemplate extends WorkoutContent {
  source: WorkoutSource;
  prompt?: string | null;
  combosEnabled?: boolean;
}

/** Creates an unsaved workout with new ids. */
export function createWorkout(
  template: WorkoutTemplate,
  createId: () => string,
  nowMs: number,
): Workout {
  const createdAt = new Date(nowMs).toISOString();
  return {
    ...template,
    prompt: template.prompt ?? null,
    combosEnabled: template.combosEnabled ?? false,
    id: createId(),
    createdAt,
    updatedAt: createdAt,
    steps: template.steps.map((step) => ({ ...step, id: createId() })),
  };
}

/** Returns `name` with the lowest number from 2 that makes it differ from every existing name. */
export function createNumberedName(
  name: string,
  existingNames: string[],
  maxLength: number = WORKOUT_LIMITS.nameLength,
): string {
  for (let number = 2; ; number++) {
    const suffix = ` ${number}`;
    const candidate = truncateText(name, maxLength - suffix.length) + suffix;
    if (!existingNames.includes(candidate)) return candidate;
  }
}

/** Sets the type. A single default step that was never edited takes the new type's defaults. */
export function changeWorkoutType(workout: Workout, type: WorkoutType): Workout {
  const id = workout.steps[0]?.id ?? '';
  const blankSteps = [{ ...createDefaultStep(workout.type), id }];
  const isBlank = JSON.stringify(workout.steps) === JSON.stringify(blankSteps);
  return {
    ...workout,
    type,
    steps: isBlank ? [{ ...createDefaultStep(type), id }] : workout.steps,
  };
}
