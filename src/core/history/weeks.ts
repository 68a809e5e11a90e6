import type { Day } from 'date-fns';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';

import type { TimeRange } from './ranges';
import type { Session } from './session';

export interface SessionWeek {
  startMs: number;
  sessions: Session[];
}

/** Lists every week that overlaps `range`, newest first, with its sessions in the given order. */
export function groupSessionsByWeek(
  sessions: Session[],
  range: TimeRange,
  weekStartsOn: Day,
): SessionWeek[] {
  const weeks = eachWeekOfInterval({ start: range.fromMs, end: range.toMs - 1 }, { weekStartsOn })
    .map((start): SessionWeek => ({ startMs: start.getTime(), sessions: [] }))
    .reverse();
  for (const session of sessions) {
    const startedAtMs = Date.parse(session.startedAt);
    weeks.find((week) => week.startMs <= startedAtMs)?.sessions.push(session);
  }
  return weeks;
}
