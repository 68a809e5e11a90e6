import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

function throwMissingApiUrl(): never {
  throw new Error('API_URL must be set to prebuild the production variant');
}

/** Rejects an `apiUrl` that is not HTTPS, and fails `expo prebuild` when there is none. */
export const withRequiredApiUrl: ConfigPlugin<string | undefined> = (config, apiUrl) => {
  if (apiUrl === undefined) {
    // Dangerous mods run only in prebuild, so exports and introspection need no API_URL.
    const androidConfig = withDangerousMod(config, ['android', throwMissingApiUrl]);
    return withDangerousMod(androidConfig, ['ios', throwMissingApiUrl]);
  }

  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(`API_URL must be an https URL in the production variant, received "${apiUrl}"`);
  }
  return config;
};
