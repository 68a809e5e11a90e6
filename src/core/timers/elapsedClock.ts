import * as z from 'zod';

/** Elapsed time as timestamps, so it stays correct across suspension and a killed process. */
export const elapsedClockSchema = z.object({
  accumulatedMs: z.number().min(0),
  runningSinceMs: z.number().nullable(),
});

export type ElapsedClock = z.infer<typeof elapsedClockSchema>;
export type ClockStatus = 'idle' | 'running' | 'paused';

export const IDLE_CLOCK: ElapsedClock = { accumulatedMs: 0, runningSinceMs: null };

export function getElapsedMs(clock: ElapsedClock, nowMs: number): number {
  return clock.accumulatedMs + Math.max(0, nowMs - (clock.runningSinceMs ?? nowMs));
}

export function getClockStatus(clock: ElapsedClock): ClockStatus {
  if (clock.runningSinceMs !== null) return 'running';
  return clock.accumulatedMs > 0 ? 'paused' : 'idle';
}

export function startClock(clock: ElapsedClock, nowMs: number): ElapsedClock {
  return { accumulatedMs: getElapsedMs(clock, nowMs), runningSinceMs: nowMs };
}

export function pauseClock(clock: ElapsedClock, nowMs: number): ElapsedClock {
  return { accumulatedMs: getElapsedMs(clock, nowMs), runningSinceMs: null };
}
