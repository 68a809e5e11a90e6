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
  const tomorrow = addDays(startOfDay(nowMs), 1);
  return { fromMs: addDays(tomorrow, -RECENT_DAY_COUNT).getTime(), toMs: tomorrow.getTime() };
}

/** Returns the local month that contains `timeMs`. */
export function getMonthRange(timeMs: number): TimeRange {
  const monthStart = startOfMonth(timeMs);
  return { fromMs: monthStart.getTime(), toMs: addMonths(monthStart, 1).getTime() };
}
