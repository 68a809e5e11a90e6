import {
  AndroidImportance,
  AndroidNotificationPriority,
  SchedulableTriggerInputTypes,
  setNotificationChannelAsync,
  type NotificationRequestInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { ScheduledNotification } from './types';

// Android fixes a channel's sound and vibration at creation; a change needs a new id.
const SOUND_CHANNEL_ID = 'alerts';
const VIBRATION_CHANNEL_ID = 'alerts-vibration-only';

const VIBRATION_PATTERN_MS = [0, 300, 150, 300];
const MIN_LEAD_TIME_MS = 1000;

/** iOS vibrates only for a notification that has a sound, so app.config.ts bundles a silent one. */
const NO_SOUND = Platform.OS === 'ios' ? 'silence.wav' : false;

export async function createAndroidChannels(): Promise<void> {
  const channel = {
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
  };
  // Omitting `sound` selects the default sound; 'default' would be read as a file name.
  await setNotificationChannelAsync(SOUND_CHANNEL_ID, { ...channel, name: 'Alerts with sound' });
  await setNotificationChannelAsync(VIBRATION_CHANNEL_ID, {
    ...channel,
    name: 'Alerts without sound',
    sound: null,
  });
}

export function buildNotificationRequest(
  identifier: string,
  { fireAtMs, title, body, hasSound }: ScheduledNotification,
): NotificationRequestInput {
  // iOS truncates the date to whole seconds, and Android drops a date that has just passed.
  const earliestMs = Math.max(fireAtMs, Date.now() + MIN_LEAD_TIME_MS);
  const triggerAtMs = Math.ceil(earliestMs / 1000) * 1000;

  return {
    identifier,
    content: {
      title,
      body,
      sound: hasSound ? true : NO_SOUND,
      // Android mutes the channel's vibration for content with neither a sound nor a pattern.
      vibrate: VIBRATION_PATTERN_MS,
      priority: AndroidNotificationPriority.HIGH,
      interruptionLevel: 'timeSensitive',
    },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: triggerAtMs,
      channelId: hasSound ? SOUND_CHANNEL_ID : VIBRATION_CHANNEL_ID,
    },
  };
}
