import { setStringAsync } from 'expo-clipboard';

import type { Services } from '@/services/types';

import { browserAudio } from './audio';
import { browserMotion } from './motion';
import { browserNotifications } from './notifications';
import { browserRecorder } from './recorder';
import { useSimulatedDevice } from './simulatedDevice';

/** Replaces the parts of `deviceServices` that a browser lacks. */
export function createBrowserServices(deviceServices: Services): Services {
  const { speech, system } = deviceServices;

  return {
    ...deviceServices,
    audio: browserAudio,
    motion: browserMotion,
    notifications: browserNotifications,
    recorder: browserRecorder,
    brightness: {
      dim: () => useSimulatedDevice.setState({ isDimmed: true }),
      restore: () => useSimulatedDevice.setState({ isDimmed: false }),
    },
    haptics: {
      pulse(strength) {
        useSimulatedDevice.setState(({ pulseCount }) => ({
          pulseCount: pulseCount + 1,
          lastPulseStrength: strength,
        }));
      },
    },
    speech: {
      ...speech,
      // In a browser without voices, expo-speech waits for them forever.
      getMissingLanguages: async () =>
        speechSynthesis.getVoices().length === 0 ? [] : speech.getMissingLanguages(),
    },
    system: {
      ...system,
      async shareText(text) {
        await setStringAsync(text);
      },
      // The panel holds the permission switches.
      openSettings: () => useSimulatedDevice.setState({ isPanelOpen: true }),
    },
  };
}
