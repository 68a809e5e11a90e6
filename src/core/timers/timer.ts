import * as z from 'zod';

import {
  elapsedClockSchema,
  getClockStatus,
  getElapsedMs,
  IDLE_CLOCK,
  type ClockStatus,
} from './elapsedClock';

export const MAX_TIMER_MINUTES = 99;

export const timerSchema = z.object({
  durationSec: z
    .int()
    .min(1)
    .max(MAX_TIMER_MINUTES * 60),
  clock: elapsedClockSchema,
});

export type Timer = z.infer<typeof timerSchema>;

export const DEFAULT_TIMER: Timer = { durationSec: 60, clock: IDLE_CLOCK };

export function getTimerRemainingMs({ durationSec, clock }: Timer, nowMs: number): number {
  return Math.max(0, durationSec * 1_000 - getElapsedMs(clock, nowMs));
}

/** A timer is finished once its clock has been stopped at or after zero. */
export function getTimerStatus({ durationSec, clock }: Timer): ClockStatus | 'finished' {
  return clock.accumulatedMs >= durationSec * 1_000 ? 'finished' : getClockStatus(clock);
}
