import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { runBestEffort } from './bestEffort';
import type { KeepAwakeService } from './types';

// Both calls reject on Android while the app has no activity.
export const keepAwakeService: KeepAwakeService = {
  activate: (tag) => runBestEffort(() => activateKeepAwakeAsync(tag)),
  deactivate: (tag) => runBestEffort(() => deactivateKeepAwake(tag)),
};
