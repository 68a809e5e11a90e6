const PEAK_THRESHOLD_G = 1.8;
const REQUIRED_PEAK_COUNT = 5;
const WINDOW_MS = 700;
/** Faster reversals are the vibration after one impact; a hand cannot produce them. */
const MIN_PEAK_GAP_MS = 60;

export interface Acceleration {
  x: number;
  y: number;
  z: number;
}

/**
 * Returns a function that takes each accelerometer sample and returns true once per shake.
 * A shake is a quick series of peaks in alternating directions. Running does not qualify:
 * footfalls all point one way, and an arm swing reverses too slowly.
 */
export function createShakeDetector(): (sample: Acceleration, nowMs: number) => boolean {
  let peaks: (Acceleration & { atMs: number })[] = [];

  return ({ x, y, z }, nowMs) => {
    if (Math.hypot(x, y, z) < PEAK_THRESHOLD_G) return false;
    peaks = peaks.filter((peak) => nowMs - peak.atMs <= WINDOW_MS);
    const lastPeak = peaks.at(-1);
    if (lastPeak) {
      const isReversal = x * lastPeak.x + y * lastPeak.y + z * lastPeak.z < 0;
      if (!isReversal || nowMs - lastPeak.atMs < MIN_PEAK_GAP_MS) return false;
    }
    peaks.push({ x, y, z, atMs: nowMs });
    if (peaks.length < REQUIRED_PEAK_COUNT) return false;
    peaks = [];
    return true;
  };
}
