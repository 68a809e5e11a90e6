// Expo compiles only this file; tsx compiles the TypeScript that it imports.
import 'tsx/cjs';

import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../app.config';

export default function getAppConfig(): ExpoConfig {
  return {
    ...createAppConfig('development', '../assets'),
    platforms: ['ios', 'android', 'web'],
    // `expo export` resolves a relative favicon against the working directory.
    web: { favicon: path.join(__dirname, '../assets/icons/favicon.png') },
  };
}
