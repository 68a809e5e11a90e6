import * as z from 'zod';

import type { GenerationResult } from './aiProvider';
import { LANGUAGES } from '../../../src/core/language';
import { STEP_KINDS, type StepContent } from '../../../src/core/workout/step';
import { WORKOUT_TYPES } from '../../../src/core/workout/workout';

/**
 * Strict structured output requires every field, so an optional field is nullable here. There are
 * no bounds: they would force the model to alter a value that the route must reject.
 */
const modelStepSchema = z.object({
  kind: z.enum(STEP_KINDS),
  label: z.string(),
  durationSec: z.int().nullable(),
  reps: z.int().nullable(),
  repeat: z.int(),
  restAfterSec: z.int(),
  language: z.enum(LANGUAGES).nullable(),
  repsMax: z.int().nullable(),
  isAmrap: z.boolean(),
  isPerSide: z.boolean(),
  load: z.string().nullable(),
  note: z.string().nullable(),
  restBeforeNextSec: z.int(),
  groupId: z.string().nullable(),
} satisfies Record<keyof StepContent, z.ZodType>);

/** `workout` is null when the prompt does not describe one. */
export const modelOutputSchema = z.object({
  workout: z
    .object({ name: z.string(), type: z.enum(WORKOUT_TYPES), steps: z.array(modelStepSchema) })
    .nullable(),
});

export type ModelStep = z.infer<typeof modelStepSchema>;
export type ModelOutput = z.infer<typeof modelOutputSchema>;

/** Converts the model's JSON text to the API's workout shape. */
export function parseModelOutput(json: string): GenerationResult {
  let workout: ModelOutput['workout'];
  try {
    workout = modelOutputSchema.parse(JSON.parse(json)).workout;
  } catch {
    return { status: 'malformed' };
  }
  if (workout === null) return { status: 'notAWorkout' };
  const steps = workout.steps.map(omitUnsetFields);
  return { status: 'generated', workout: { ...workout, steps } };
}

/** An optional field is unset when it is null, false, 0 or empty. */
function omitUnsetFields(step: ModelStep): StepContent {
  const { kind, label, durationSec, reps, repeat, restAfterSec, language, ...optional } = step;
  const setFields = Object.fromEntries(Object.entries(optional).filter(([, value]) => value));
  return { kind, label, durationSec, reps, repeat, restAfterSec, language, ...setFields };
}
