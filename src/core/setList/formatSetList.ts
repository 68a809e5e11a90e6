import type { StepContent } from '../workout/step';

/** Formats a workout as a set list. */
export function formatSetList(workout: { name: string; steps: readonly StepContent[] }): string {
  const lines = workout.steps.map(
    (step) => `${step.label} ${step.repeat}x${step.reps ?? 'max'}, rest ${step.restAfterSec}s`,
  );
  return [workout.name, ...lines].join('\n');
}
