import { planAlerts } from '@/core/run/planAlerts';
import type { RunState } from '@/core/run/runState';
import { hasAudibleCues, hasBackgroundCues, type Settings } from '@/core/settings';
import { t } from '@/i18n';
import { formatSegmentPosition } from '@/i18n/formatWorkout';
import type { ScheduledNotification } from '@/services/types';

/** Time for the live cue to play and cancel its notification, which is only the fallback. */
const FALLBACK_DELAY_MS = 2_000;

export function listRunNotifications(
  runState: RunState,
  settings: Settings,
): ScheduledNotification[] {
  const { workoutName } = runState.plan;
  return planAlerts(runState).map((alert) => {
    if (alert.type === 'finish') {
      return {
        fireAtMs: alert.atMs,
        title: t('summary.completed'),
        body: workoutName,
        hasSound: true,
      };
    }
    return {
      fireAtMs: alert.atMs + (hasBackgroundCues(settings) ? FALLBACK_DELAY_MS : 0),
      title: workoutName,
      body: t(`run.notification.${alert.type}`, { next: formatSegmentPosition(alert.nextSegment) }),
      hasSound: hasAudibleCues(settings),
    };
  });
}
