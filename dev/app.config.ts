// Expo compiles only this file; tsx compiles the TypeScript that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../app.config';

export default function getAppConfig(): ExpoConfig {
  return {
    ...createAppConfig('development', '../assets'),
    platforms: ['ios', 'android', 'web'],
    web: { favicon: '../assets/icons/favicon.png' },
  };
}
