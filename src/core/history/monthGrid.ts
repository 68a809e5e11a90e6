import type { Day } from 'date-fns';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { Session } from './session';

const DAYS_PER_WEEK = 7;

export interface CalendarDay {
  dayOfMonth: number;
  startMs: number;
  sessions: Session[];
}

/**
 * Returns the rows of the month that contains `timeMs`, with null for cells outside it.
 * Each of `monthSessions` goes to the local day on which it started.
 */
export function buildMonthGrid(
  timeMs: number,
  monthSessions: Session[],
  weekStartsOn: Day,
): (CalendarDay | null)[][] {
  const monthStart = startOfMonth(timeMs);
  const days = Array.from({ length: getDaysInMonth(monthStart) }, (_, index): CalendarDay => {
    const dayOfMonth = index + 1;
    const startMs = startOfDay(setDate(monthStart, dayOfMonth)).getTime();
    return { dayOfMonth, startMs, sessions: [] };
  });
  for (const session of monthSessions) {
    days[new Date(session.startedAt).getDate() - 1]?.sessions.push(session);
  }

  const leadingCellCount = (monthStart.getDay() - weekStartsOn + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const rowCount = Math.ceil((leadingCellCount + days.length) / DAYS_PER_WEEK);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_, columnIndex) => days[rowIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount] ?? null,
    ),
  );
}
