import type { RunState } from './runState';
import { getActiveDeadlineMs, getCurrentSegment } from './selectors';
import type { Segment } from '../workout/expandWorkout';
import { isRestKind } from '../workout/step';

/** iOS keeps 64 pending notifications, and Android limits exact alarms per hour. */
const MAX_SEGMENT_ALERT_COUNT = 50;

export type RunAlert =
  | { type: 'finish'; atMs: number }
  | { type: 'restEnd' | 'setStart'; atMs: number; nextSegment: Segment };

/** Lists the times that deserve a notification, up to the next set that awaits Done. */
export function planAlerts(runState: RunState): RunAlert[] {
  let atMs = getActiveDeadlineMs(runState);
  if (atMs === null) return [];

  const alerts: RunAlert[] = [];
  let previousSegment = getCurrentSegment(runState);
  for (const nextSegment of runState.segments.slice(runState.segmentIndex + 1)) {
    const isRestEnd =
      previousSegment !== undefined &&
      isRestKind(previousSegment.kind) &&
      !isRestKind(nextSegment.kind);
    const isSetStart = previousSegment !== undefined && nextSegment.durationSec === null;
    if ((isRestEnd || isSetStart) && alerts.length < MAX_SEGMENT_ALERT_COUNT) {
      alerts.push({ type: isRestEnd ? 'restEnd' : 'setStart', atMs, nextSegment });
    }
    if (nextSegment.durationSec === null) return alerts;
    atMs += nextSegment.durationSec * 1_000;
    previousSegment = nextSegment;
  }
  return [...alerts, { type: 'finish', atMs }];
}
