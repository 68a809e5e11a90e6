import * as z from 'zod';

import { runOutcomeStatusSchema, runPlanSchema } from '../run/runState';

export const MAX_SESSION_NOTE_LENGTH = 500;

const countSchema = z.int().min(0);

/** A finished run. It extends the run's plan, so Repeat works without the workout. */
export const sessionSchema = runPlanSchema.extend({
  id: z.string(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime(),
  totalSec: countSchema,
  workSec: countSchema,
  restSec: countSchema,
  roundsDone: countSchema,
  setsDone: countSchema,
  status: runOutcomeStatusSchema,
  note: z.string().max(MAX_SESSION_NOTE_LENGTH),
  /** Completed repetitions of each step, in the order of `steps`. */
  completedCounts: z.array(countSchema),
});

export type Session = z.infer<typeof sessionSchema>;
