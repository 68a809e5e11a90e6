import { getStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { Linking, Platform, Share } from 'react-native';

import { runBestEffort } from './bestEffort';
import type { SystemService } from './types';

type WeekdayIndex = ReturnType<SystemService['getFirstWeekday']>;

export const systemService: SystemService = {
  appVersion: Constants.expoConfig?.version ?? '',
  platform: Platform.select({ ios: 'ios', android: 'android', default: 'other' }),
  getNowMs: () => Date.now(),
  createId: randomUUID,
  getLanguageCode: () => getLocales()[0].languageCode,

  getFirstWeekday() {
    const firstWeekday = getCalendars()[0].firstWeekday ?? Weekday.MONDAY;
    return (firstWeekday - Weekday.SUNDAY) as WeekdayIndex;
  },

  has24HourClock: () => getCalendars()[0].uses24hourClock ?? true,

  readClipboardText: () => getStringAsync().catch(() => ''),

  async shareText(text) {
    await Share.share({ message: text });
  },

  openSettings: () => runBestEffort(() => Linking.openSettings()),
};
