import {
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { buildNotificationRequest, createAndroidChannels } from './notificationRequest';
import { createTaskQueue } from './taskQueue';
import type {
  NotificationScope,
  NotificationService,
  PermissionStatus,
  ScheduledNotification,
} from './types';

/** The app plays its own cues while it is visible. */
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

export function createNotificationService(): NotificationService {
  // One queue orders channel creation, the permission prompt and scheduling.
  const queue = createTaskQueue();
  const syncedScopes = new Set<NotificationScope>();
  let hasPrompted = false;

  setNotificationHandler({ handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR) });
  if (Platform.OS === 'android') void queue.enqueue(createAndroidChannels);

  async function getPermission(): Promise<PermissionStatus> {
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return 'granted';
    // `status` is no help: Android 13+ reports "denied" before the first prompt.
    return canAskAgain && !hasPrompted ? 'undetermined' : 'denied';
  }

  async function requestPermission(): Promise<PermissionStatus> {
    const status = await getPermission();
    if (status !== 'undetermined') return status;

    const { granted } = await requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    hasPrompted = true;
    return granted ? 'granted' : 'denied';
  }

  async function replaceScheduled(
    scope: NotificationScope,
    notifications: ScheduledNotification[],
  ): Promise<void> {
    const notificationsById = new Map(
      notifications.map((notification) => [getIdentifier(scope, notification), notification]),
    );
    const pendingIds = await getPendingIds(scope);
    const obsoleteIds = pendingIds.filter((id) => !notificationsById.has(id));
    await Promise.allSettled(obsoleteIds.map((id) => cancelScheduledNotificationAsync(id)));

    // A force stop on Android cancels the alarms of an earlier process but leaves them listed.
    const reusableIds = syncedScopes.has(scope) ? pendingIds : [];
    const requests = [...notificationsById]
      .filter(([id, { fireAtMs }]) => !reusableIds.includes(id) && fireAtMs > Date.now())
      .map(([id, notification]) => buildNotificationRequest(id, notification));
    await Promise.allSettled(requests.map((request) => scheduleNotificationAsync(request)));
    syncedScopes.add(scope);
  }

  return {
    getPermission: () => getPermission().catch(() => 'undetermined'),
    requestPermission: () => queue.enqueue(requestPermission).catch(() => 'undetermined'),
    replaceScheduled(scope, notifications) {
      void queue.enqueue(() => replaceScheduled(scope, notifications));
    },
  };
}

/** Equal notifications get equal identifiers, so comparing identifiers finds what has changed. */
function getIdentifier(scope: NotificationScope, notification: ScheduledNotification): string {
  const { fireAtMs, hasSound, title, body } = notification;
  return [scope, fireAtMs, hasSound, title, body].join(':');
}

async function getPendingIds(scope: NotificationScope): Promise<string[]> {
  const requests = await getAllScheduledNotificationsAsync();
  return requests.map(({ identifier }) => identifier).filter((id) => id.startsWith(`${scope}:`));
}
