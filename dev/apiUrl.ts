import { Platform, TurboModuleRegistry } from 'react-native';

import { getConfiguredApiUrl } from '@/services/apiUrl';

const DEV_API_PORT = 8787;

interface SourceCodeModule {
  getConstants(): { scriptURL: string };
}

/** Returns API_URL if set, otherwise the dev API on the computer that served this bundle. */
export function getDevApiUrl(): string {
  return getConfiguredApiUrl() ?? `http://${new URL(getSourceUrl()).hostname}:${DEV_API_PORT}`;
}

function getSourceUrl(): string {
  if (Platform.OS === 'web') return window.location.href;
  // Unlike expoConfig.hostUri, scriptURL is set in a plain debug build as well as in Expo Go.
  return TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants().scriptURL;
}
