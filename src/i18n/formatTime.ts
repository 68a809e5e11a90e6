import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { t } from '.';

/** Returns "Today", "Yesterday" or a date, with the year if it is not the current one. */
export function formatDay(timeMs: number, nowMs: number): string {
  const ageInDays = differenceInCalendarDays(nowMs, timeMs);
  if (ageInDays === 0) return t('time.today');
  if (ageInDays === 1) return t('time.yesterday');
  return format(timeMs, isSameYear(timeMs, nowMs) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

export function formatTimeOfDay(timeMs: number, has24HourClock: boolean): string {
  return format(timeMs, has24HourClock ? 'HH:mm' : 'h:mm a');
}

/** Returns a sum of training time as "45 s", "54 min" or "14 h 20". */
export function formatTotalTime(totalSec: number): string {
  if (totalSec > 0 && totalSec < 60) return t('time.seconds', { seconds: totalSec });
  const totalMinutes = Math.round(totalSec / 60);
  if (totalMinutes < 60) return t('time.minutes', { minutes: totalMinutes });
  return t('time.hours', {
    hours: Math.floor(totalMinutes / 60),
    minutes: String(totalMinutes % 60).padStart(2, '0'),
  });
}
