import * as z from 'zod';

import { WORKOUT_LIMITS } from './limits';
import { stepContentSchema, stepSchema, type StepContent } from './step';
import { findExceededLimit, getWorkoutTotals } from './totals';

export const WORKOUT_TYPES = [
  'tabata',
  'hiit',
  'emom',
  'custom',
  'strength',
  'boxing',
  'endurance',
  'sprint',
] as const;

export const WORKOUT_SOURCES = ['prompt', 'preset', 'manual', 'paste'] as const;

export type WorkoutType = (typeof WORKOUT_TYPES)[number];
export type WorkoutSource = (typeof WORKOUT_SOURCES)[number];

function createStepListSchema<S extends StepContent>(itemSchema: z.ZodType<S>): z.ZodType<S[]> {
  return z
    .array(itemSchema)
    .min(1)
    .max(WORKOUT_LIMITS.segmentCount)
    .superRefine((steps, context) => {
      // Expansion requires valid steps: an out-of-range repeat would allocate without bound.
      if (context.issues.length > 0) return;
      const totals = getWorkoutTotals(steps);
      const limitName = findExceededLimit(totals);
      if (limitName === null) return;
      context.addIssue(
        `${limitName} must be at most ${WORKOUT_LIMITS[limitName]}, received ${totals[limitName]}`,
      );
    });
}

/** A workout without ids or timestamps, as presets, the parser and the API produce it. */
export const workoutContentSchema = z.object({
  name: z.string().trim().min(1).max(WORKOUT_LIMITS.nameLength),
  type: z.enum(WORKOUT_TYPES),
  steps: createStepListSchema(stepContentSchema),
});

export const workoutSchema = workoutContentSchema.extend({
  id: z.string(),
  source: z.enum(WORKOUT_SOURCES),
  prompt: z.string().nullable(),
  combosEnabled: z.boolean(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  steps: createStepListSchema(stepSchema),
});

export type WorkoutContent = z.infer<typeof workoutContentSchema>;
export type Workout = z.infer<typeof workoutSchema>;
