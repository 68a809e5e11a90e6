import * as z from 'zod';

import { elapsedClockSchema, IDLE_CLOCK } from './elapsedClock';

export const stopwatchSchema = z.object({
  clock: elapsedClockSchema,
  /** The elapsed time at the end of each lap. */
  lapTotalsMs: z.array(z.number()),
});

export type Stopwatch = z.infer<typeof stopwatchSchema>;

export const IDLE_STOPWATCH: Stopwatch = { clock: IDLE_CLOCK, lapTotalsMs: [] };

export interface Lap {
  lapNumber: number;
  durationMs: number;
  totalMs: number;
  rank: 'fastest' | 'slowest' | null;
}

/** Lists the finished laps, newest first. Ranks appear once two laps differ. */
export function listLaps(lapTotalsMs: number[]): Lap[] {
  const laps = lapTotalsMs.map((totalMs, index) => ({
    lapNumber: index + 1,
    durationMs: Math.max(0, totalMs - (lapTotalsMs[index - 1] ?? 0)),
    totalMs,
  }));
  const durationsMs = laps.map((lap) => lap.durationMs);
  const fastestIndex = durationsMs.indexOf(Math.min(...durationsMs));
  const slowestIndex = durationsMs.indexOf(Math.max(...durationsMs));

  function getRank(index: number): Lap['rank'] {
    if (fastestIndex === slowestIndex) return null;
    if (index === fastestIndex) return 'fastest';
    return index === slowestIndex ? 'slowest' : null;
  }

  return laps.map((lap, index) => ({ ...lap, rank: getRank(index) })).reverse();
}
