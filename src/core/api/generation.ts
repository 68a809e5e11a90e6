import * as z from 'zod';

import { WORKOUT_LIMITS } from '../workout/limits';

/** The response is a `workoutContentSchema`. */
export const generateRequestSchema = z.strictObject({
  prompt: z.string().trim().min(1).max(WORKOUT_LIMITS.promptLength),
});
