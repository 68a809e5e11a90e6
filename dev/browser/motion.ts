import type { MotionService } from '@/services/types';

const SAMPLE_RATE_HZ = 50;
const SHAKE_DURATION_SEC = 2;
const SHAKE_FREQUENCY_HZ = 5;
const SHAKE_AMPLITUDE_G = 3;

const listeners = new Set<Parameters<MotionService['subscribe']>[0]>();

export const browserMotion: MotionService = {
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

/** Emits the samples of an upright phone that is shaken from side to side. */
export function simulateShake(): void {
  for (let index = 0; index < SHAKE_DURATION_SEC * SAMPLE_RATE_HZ; index += 1) {
    const timeSec = index / SAMPLE_RATE_HZ;
    const x = SHAKE_AMPLITUDE_G * Math.cos(2 * Math.PI * SHAKE_FREQUENCY_HZ * timeSec);
    setTimeout(() => {
      for (const listener of listeners) listener({ x, y: -1, z: 0 });
    }, timeSec * 1000);
  }
}
