import { getStringAsync } from 'expo-clipboard';
import { getCalendars } from 'expo-localization';
import { Linking, Platform, Share } from 'react-native';

import { getConfiguredApiUrl } from '@/services/apiUrl';
import { systemService } from '@/services/system';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '2.1.0', extra: { apiUrl: 'https://api.example.com' } },
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'random-uuid' }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: () => [{ languageCode: 'pl' }, { languageCode: 'en' }],
}));

it('reads the version and the API URL from the app config', () => {
  expect(systemService.appVersion).toBe('2.1.0');
  expect(getConfiguredApiUrl()).toBe('https://api.example.com');
});

it('reports the platform', () => {
  expect(systemService.platform).toBe(Platform.OS);
});

it('creates ids as random UUIDs', () => {
  expect(systemService.createId()).toBe('random-uuid');
});

it('reports the first preferred language', () => {
  expect(systemService.getLanguageCode()).toBe('pl');
});

it.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 1],
])('converts firstWeekday %s to index %s', (firstWeekday, expectedIndex) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);

  expect(systemService.getFirstWeekday()).toBe(expectedIndex);
});

it('reads the 12-hour clock preference', () => {
  getCalendars.mockReturnValue([{ uses24hourClock: false }]);

  expect(systemService.has24HourClock()).toBe(false);
});

it('reads the clipboard', async () => {
  getStringAsync.mockResolvedValue('Squat 5x5');

  await expect(systemService.readClipboardText()).resolves.toBe('Squat 5x5');
});

it('reads an inaccessible clipboard as empty', async () => {
  getStringAsync.mockRejectedValue(new Error('Access denied'));

  await expect(systemService.readClipboardText()).resolves.toBe('');
});

it('shares text through the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await systemService.shareText('Squat 5x5');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Squat 5x5' });
});

it('opens the system settings', () => {
  systemService.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
