import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { createTaskQueue } from '../taskQueue';

type AudioUsage = 'playback' | 'recording';

export interface AudioLease {
  /** Resolves once the native audio mode allows the leased usage. */
  ready: Promise<void>;
  /** Idempotent. */
  release(): void;
}

export interface AudioModeManager {
  acquireLease(usage: AudioUsage): AudioLease;
}

/**
 * Players and recorders share one native audio mode. Each holds a lease, so that one that finishes
 * cannot change the mode or deactivate audio while another is in use.
 */
export function createAudioModeManager(): AudioModeManager {
  const queue = createTaskQueue();
  const holders = new Set<{ usage: AudioUsage }>();
  let appliedUsage: AudioUsage | null = null;

  function getRequiredUsage(): AudioUsage | null {
    if (holders.size === 0) return null;
    return [...holders].some(({ usage }) => usage === 'recording') ? 'recording' : 'playback';
  }

  async function applyRequiredUsage(): Promise<void> {
    const usage = getRequiredUsage();
    if (usage === appliedUsage) return;

    // The native defaults of omitted fields obey the silent switch and pause other apps' music.
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'mixWithOthers',
      shouldRouteThroughEarpiece: false,
      allowsRecording: usage === 'recording',
      allowsBackgroundRecording: false,
    });
    appliedUsage = usage;

    // iOS reactivates audio on the next play(); Android would ignore every later play().
    if (usage === null && Platform.OS === 'ios') await setIsAudioActiveAsync(false);
  }

  return {
    acquireLease(usage) {
      const holder = { usage };
      holders.add(holder);

      return {
        ready: queue.enqueue(applyRequiredUsage),
        release() {
          holders.delete(holder);
          void queue.enqueue(applyRequiredUsage);
        },
      };
    },
  };
}
