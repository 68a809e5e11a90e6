import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { AppState, Platform } from 'react-native';

import { createTaskQueue } from './taskQueue';
import type { BrightnessService } from './types';

/** About 30% on the system slider, which on Android is not linear in this value. */
const DIMMED_LEVEL = Platform.OS === 'android' ? 0.03 : 0.3;

export function createBrightnessService(): BrightnessService {
  const queue = createTaskQueue();
  let levelBeforeDimming: number | null = null;

  async function dimScreen(): Promise<void> {
    if (levelBeforeDimming !== null) return;

    const level = await getBrightnessAsync();
    if (level <= DIMMED_LEVEL) return;
    await setBrightnessAsync(DIMMED_LEVEL);
    levelBeforeDimming = level;
  }

  async function restoreScreen(): Promise<void> {
    if (levelBeforeDimming === null) return;

    // Setting the saved level on Android would keep overriding adaptive brightness.
    if (Platform.OS === 'android') await restoreSystemBrightnessAsync();
    else await setBrightnessAsync(levelBeforeDimming);
    levelBeforeDimming = null;
  }

  // iOS brightness is device-wide, so other apps would stay dimmed.
  AppState.addEventListener('change', (status) => {
    if (status !== 'active') void queue.enqueue(restoreScreen);
  });

  return {
    dim: () => void queue.enqueue(dimScreen),
    restore: () => void queue.enqueue(restoreScreen),
  };
}
