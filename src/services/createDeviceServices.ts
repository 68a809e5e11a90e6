import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApiClient } from './apiClient';
import { createAudioModeManager } from './audio/audioMode';
import { createAudioService } from './audio/playback';
import { createRecorderService } from './audio/recorder';
import { createBrightnessService } from './brightness';
import { hapticsService } from './haptics';
import { keepAwakeService } from './keepAwake';
import { lifecycleService } from './lifecycle';
import { motionService } from './motion';
import { networkService } from './network';
import { createNotificationService } from './notifications';
import { createSpeechService } from './speech';
import { systemService } from './system';
import type { Services } from './types';

export function createDeviceServices(apiUrl: string): Services {
  const audioModeManager = createAudioModeManager();

  return {
    api: createApiClient(apiUrl),
    audio: createAudioService(audioModeManager),
    brightness: createBrightnessService(),
    haptics: hapticsService,
    keepAwake: keepAwakeService,
    keyValueStore: AsyncStorage,
    lifecycle: lifecycleService,
    motion: motionService,
    network: networkService,
    notifications: createNotificationService(),
    recorder: createRecorderService(audioModeManager),
    speech: createSpeechService(),
    system: systemService,
  };
}
