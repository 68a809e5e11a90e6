// Expo compiles only this file; tsx compiles the TypeScript that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { withAndroidPermissions } from './plugins/withAndroidPermissions';
import { withAsyncStorageSize } from './plugins/withAsyncStorageSize';
import { withRequiredApiUrl } from './plugins/withRequiredApiUrl';
import { PALETTES } from './src/theme/palettes';

const VARIANTS = {
  development: { name: 'Setcall Dev', applicationId: 'com.setcall.app.dev' },
  production: { name: 'Setcall', applicationId: 'com.setcall.app' },
};

type Variant = keyof typeof VARIANTS;

/** Both stores require a higher number for every upload. */
const BUILD_NUMBER = 1;

const ASYNC_STORAGE_SIZE_MB = 200;

const { dark, light } = PALETTES;

/** `assetDirectory` is relative to the Expo project root. */
export function createAppConfig(variant: Variant, assetDirectory: string): ExpoConfig {
  const { name, applicationId } = VARIANTS[variant];
  const apiUrl = getSetting('API_URL');

  let config: ExpoConfig = {
    name,
    slug: 'setcall',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icons/app.png`,
    extra: { apiUrl },
    experiments: { reactCompiler: true },
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      // There is no account, so the phone's backup is how history reaches a new phone.
      infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    },
    android: {
      package: applicationId,
      versionCode: BUILD_NUMBER,
      allowBackup: true,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/icons/adaptive.png`,
        monochromeImage: `${assetDirectory}/icons/monochrome.png`,
        backgroundColor: dark.background,
      },
    },
    plugins: [
      [
        'expo-audio',
        {
          microphonePermission:
            'Setcall records while you dictate a workout. The recording is transcribed, then deleted.',
          enableBackgroundPlayback: true,
          enableBackgroundRecording: false,
        },
      ],
      [
        'expo-notifications',
        {
          icon: `${assetDirectory}/icons/notification.png`,
          color: light.accent,
          sounds: [`${assetDirectory}/sounds/silence.wav`],
        },
      ],
      ['expo-sensors', { motionPermission: 'Setcall detects a shake to pause your workout.' }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/icons/splash-light.png`,
          imageWidth: 120,
          backgroundColor: light.background,
          dark: {
            image: `${assetDirectory}/icons/splash-dark.png`,
            backgroundColor: dark.background,
          },
        },
      ],
    ],
  };

  config = withAndroidPermissions(config);
  config = withAsyncStorageSize(config, ASYNC_STORAGE_SIZE_MB);
  return variant === 'production' ? withRequiredApiUrl(config, apiUrl) : config;
}

function getSetting(name: 'API_URL' | 'APP_VARIANT'): string | undefined {
  const environment: Partial<Record<string, string>> = process.env;
  return environment[name] === '' ? undefined : environment[name];
}

function getVariant(): Variant {
  const variant = getSetting('APP_VARIANT') ?? 'production';
  if (variant === 'development' || variant === 'production') return variant;
  throw new Error(`APP_VARIANT must be "development" or "production", received "${variant}"`);
}

export default function getAppConfig(): ExpoConfig {
  return createAppConfig(getVariant(), './assets');
}
