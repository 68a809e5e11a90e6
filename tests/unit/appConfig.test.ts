import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { withRequiredApiUrl } from '../../plugins/withRequiredApiUrl';

const PROJECT_ROOT = path.join(__dirname, '../..');

function introspectConfig(settings = {}) {
  const cliArguments = [require.resolve('expo/bin/cli'), 'config', '--type=introspect', '--json'];
  const output = execFileSync(process.execPath, cliArguments, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_NO_DOTENV: '1', API_URL: '', APP_VARIANT: '', ...settings },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return JSON.parse(output);
}

let config, android, ios;

beforeAll(() => {
  config = introspectConfig();
  ({ android, ios } = config._internal.modResults);
});

describe('the Android project', () => {
  function getPermissions() {
    return android.manifest.manifest['uses-permission'].map(({ $: attributes }) => ({
      name: attributes['android:name'].replace('android.permission.', ''),
      isBlocked: attributes['tools:node'] === 'remove',
      maxSdkVersion: attributes['android:maxSdkVersion'],
    }));
  }

  function getApplication() {
    return android.manifest.manifest.application[0];
  }

  it('requests exactly the permissions in use', () => {
    const requestedPermissions = getPermissions().filter(({ isBlocked }) => !isBlocked);

    expect(requestedPermissions.map(({ name }) => name).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it.each([
    'ACCESS_WIFI_STATE',
    'ACTIVITY_RECOGNITION',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
    'WRITE_SETTINGS',
  ])('blocks %s', (name) => {
    expect(getPermissions()).toContainEqual({ name, isBlocked: true });
  });

  it('limits SCHEDULE_EXACT_ALARM to Android 12', () => {
    const permission = getPermissions().find(({ name }) => name === 'SCHEDULE_EXACT_ALARM');

    expect(permission.maxSdkVersion).toBe('32');
  });

  it('declares a foreground service for playback and none for recording', () => {
    const serviceTypes = getApplication().service.map(
      (service) => service.$['android:foregroundServiceType'],
    );

    expect(serviceTypes).toEqual(['mediaPlayback']);
  });

  it('is portrait only', () => {
    expect(getApplication().activity[0].$['android:screenOrientation']).toBe('portrait');
  });

  it('includes the store in backups', () => {
    expect(getApplication().$['android:allowBackup']).toBe('true');
  });

  it('raises the AsyncStorage size limit', () => {
    const expectedProperty = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };

    expect(android.gradleProperties).toContainEqual(expectedProperty);
  });
});

describe('the iOS project', () => {
  it('explains exactly the permissions in use, in its own words', () => {
    const usageEntries = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSMicrophoneUsageDescription: expect.stringContaining('dictate a workout'),
      NSMotionUsageDescription: expect.stringContaining('shake to pause'),
    });
  });

  it('has audio as its only background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  it('is entitled to time-sensitive notifications', () => {
    expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  });

  it('follows the system appearance', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('includes the store in backups', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });
});

describe('settings', () => {
  it('defaults to the production variant, with no API URL', () => {
    expect(config).toMatchObject({ name: 'Setcall', android: { package: 'com.setcall.app' } });
    expect(config.extra.apiUrl).toBeUndefined();
  });

  it('gives the development variant its own identity and allows an http API URL', () => {
    const apiUrl = 'http://localhost:8787';

    expect(introspectConfig({ APP_VARIANT: 'development', API_URL: apiUrl })).toMatchObject({
      name: 'Setcall Dev',
      android: { package: 'com.setcall.app.dev' },
      ios: { bundleIdentifier: 'com.setcall.app.dev' },
      extra: { apiUrl },
    });
  });

  it('rejects an unknown variant', () => {
    expect(() => introspectConfig({ APP_VARIANT: 'staging' })).toThrow('APP_VARIANT must be');
  });

  it('rejects an http API URL in production', () => {
    expect(() => introspectConfig({ API_URL: 'http://localhost:8787' })).toThrow(
      'API_URL must be an https URL',
    );
  });

  it('embeds an https API URL in production', () => {
    const apiUrl = 'https://api.example.com';

    expect(introspectConfig({ API_URL: apiUrl }).extra.apiUrl).toBe(apiUrl);
  });

  it.each(['android', 'ios'])('fails the %s prebuild without an API URL', async (platform) => {
    const { mods } = withRequiredApiUrl({ name: 'Setcall', slug: 'setcall' }, undefined);

    await expect(mods[platform].dangerous({ modRequest: {} })).rejects.toThrow(
      'API_URL must be set',
    );
  });
});
