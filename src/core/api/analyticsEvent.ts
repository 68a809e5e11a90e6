import * as z from 'zod';

import { API_ERROR_REASONS } from './apiError';
import { WORKOUT_SOURCES, WORKOUT_TYPES } from '../workout/workout';

/** Every field is an enum, so an event cannot hold an identifier or user text. */
export const analyticsEventSchema = z.discriminatedUnion('name', [
  z.strictObject({
    name: z.literal('workout_created'),
    source: z.enum(WORKOUT_SOURCES),
    type: z.enum(WORKOUT_TYPES),
  }),
  z.strictObject({
    name: z.literal('workout_started'),
    type: z.enum(WORKOUT_TYPES),
  }),
  z.strictObject({
    name: z.literal('workout_finished'),
    type: z.enum(WORKOUT_TYPES),
    status: z.enum(['completed', 'ended_early']),
  }),
  z.strictObject({
    name: z.literal('generation_failed'),
    reason: z.enum(API_ERROR_REASONS),
  }),
  z.strictObject({
    name: z.literal('dictation_finished'),
    outcome: z.enum(['transcribed', 'silent', 'cancelled', 'permissionDenied', 'failed']),
  }),
]);

export type AnalyticsEvent = z.infer<typeof analyticsEventSchema>;
