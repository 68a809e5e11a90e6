import { createStepContent } from '@/core/workout/step';

export function buildWorkStep(fields = {}) {
  return createStepContent({ kind: 'work', label: 'Burpees', durationSec: 20, ...fields });
}

export function buildSetStep(fields = {}) {
  return createStepContent({ kind: 'set', label: 'Bench press', reps: 10, ...fields });
}
