import Constants from 'expo-constants';

/** Returns the API_URL setting that app.config.ts embedded in this build. */
export function getConfiguredApiUrl(): string | undefined {
  return Constants.expoConfig?.extra?.apiUrl as string | undefined;
}
