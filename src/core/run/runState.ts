import * as z from 'zod';

import { expandWorkout, type Segment } from '../workout/expandWorkout';
import { stepContentSchema } from '../workout/step';
import { WORKOUT_TYPES, type Workout } from '../workout/workout';

/** The `segmentIndex` of the 3-2-1 that opens a run. */
export const OPENING_INDEX = -1;

const OPENING_DURATION_MS = 3_000;

export const runOutcomeStatusSchema = z.enum(['completed', 'ended_early']);

/** A snapshot of a workout, unaffected by later edits or deletion. */
export const runPlanSchema = z.object({
  workoutId: z.string().nullable(),
  workoutName: z.string(),
  workoutType: z.enum(WORKOUT_TYPES),
  combosEnabled: z.boolean(),
  steps: z.array(stepContentSchema).min(1),
});

export const runCheckpointSchema = z.object({
  sessionId: z.string(),
  plan: runPlanSchema,
  startedAtMs: z.number(),
  segmentIndex: z.int().min(OPENING_INDEX),
  /** Increases at every segment start, so a restart differs from the attempt before it. */
  entryCount: z.int(),
  /** Like `deadlineMs`, this moves forward by the length of each pause. */
  segmentStartMs: z.number(),
  /** Null while a set awaits Done. */
  deadlineMs: z.number().nullable(),
  pausedAtMs: z.number().nullable(),
  /** Time spent in the segments that the run has left. */
  workMs: z.number(),
  restMs: z.number(),
  completedSegmentIndexes: z.array(z.int()),
  outcome: z.object({ status: runOutcomeStatusSchema, endedAtMs: z.number() }).nullable(),
});

export type RunPlan = z.infer<typeof runPlanSchema>;
export type RunCheckpoint = z.infer<typeof runCheckpointSchema>;

export interface RunState extends RunCheckpoint {
  segments: Segment[];
}

export function createRunPlan(workout: Workout): RunPlan {
  return {
    workoutId: workout.id,
    workoutName: workout.name,
    workoutType: workout.type,
    combosEnabled: workout.type === 'boxing' && workout.combosEnabled,
    steps: workout.steps,
  };
}

export function createRunState(plan: RunPlan, sessionId: string, nowMs: number): RunState {
  return restoreRunState({
    sessionId,
    plan,
    startedAtMs: nowMs,
    segmentIndex: OPENING_INDEX,
    entryCount: 0,
    segmentStartMs: nowMs,
    deadlineMs: nowMs + OPENING_DURATION_MS,
    pausedAtMs: null,
    workMs: 0,
    restMs: 0,
    completedSegmentIndexes: [],
    outcome: null,
  });
}

export function restoreRunState(checkpoint: RunCheckpoint): RunState {
  return { ...checkpoint, segments: expandWorkout(checkpoint.plan.steps) };
}
