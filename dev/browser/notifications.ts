import type {
  NotificationScope,
  NotificationService,
  PermissionStatus,
  ScheduledNotification,
} from '@/services/types';

import { useSimulatedDevice, type SimulatedNotification } from './simulatedDevice';

export const browserNotifications: NotificationService = {
  getPermission,
  requestPermission: getPermission,

  replaceScheduled(scope, notifications) {
    const { pendingNotifications } = useSimulatedDevice.getState();
    for (const pending of pendingNotifications) {
      if (pending.scope === scope) clearTimeout(pending.timeoutId);
    }

    useSimulatedDevice.setState({
      pendingNotifications: [
        ...pendingNotifications.filter((pending) => pending.scope !== scope),
        ...notifications
          .filter(({ fireAtMs }) => fireAtMs > Date.now())
          .map((notification) => scheduleNotification(scope, notification)),
      ],
    });
  },
};

function getPermission(): Promise<PermissionStatus> {
  return Promise.resolve(useSimulatedDevice.getState().isNotificationDenied ? 'denied' : 'granted');
}

function scheduleNotification(
  scope: NotificationScope,
  notification: ScheduledNotification,
): SimulatedNotification {
  const delayMs = notification.fireAtMs - Date.now();
  const timeoutId = window.setTimeout(() => deliverNotification(pending), delayMs);
  const pending: SimulatedNotification = { ...notification, scope, timeoutId };
  return pending;
}

function deliverNotification(notification: SimulatedNotification): void {
  useSimulatedDevice.setState((device) => ({
    pendingNotifications: device.pendingNotifications.filter((pending) => pending !== notification),
    deliveredNotifications: device.isNotificationDenied
      ? device.deliveredNotifications
      : [notification, ...device.deliveredNotifications],
  }));
}
