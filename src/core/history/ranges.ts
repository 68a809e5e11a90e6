import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';

export const RECENT_DAY_COUNT = 90;

/** Includes `fromMs` and excludes `toMs`. */
export interface TimeRange {
  fromMs: number;
  toMs: number;
}

/** Returns the last 90 local days, today included. */
export function getRecentRange(nowMs: number): TimeRange {
  return {
    fromMs: startOfDay(addDays(nowMs, 1 - RECENT_DAY_COUNT)).getTime(),
    toMs: startOfDay(addDays(nowMs, 1)).getTime(),
  };
}

/** Returns the local month that contains `timeMs`. */
export function getMonthRange(timeMs: number): TimeRange {
  return {
    fromMs: startOfMonth(timeMs).getTime(),
    toMs: startOfMonth(addMonths(timeMs, 1)).getTime(),
  };
}
