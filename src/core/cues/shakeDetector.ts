const PEAK_THRESHOLD_G = 1.8;
/** A slow shake needs more peaks, to tell it from a sprinter's arm swing of up to 2.5 Hz. */
const FAST_SHAKE = { peakCount: 5, windowMs: 500 };
const SLOW_SHAKE = { peakCount: 7, windowMs: 1_000 };
/** Faster reversals are the vibration after one impact; a hand cannot produce them. */
const MIN_PEAK_GAP_MS = 50;

export interface Acceleration {
  x: number;
  y: number;
  z: number;
}

interface Peak extends Acceleration {
  atMs: number;
}

/**
 * Returns a function that takes each accelerometer sample and returns true once per shake.
 * A shake is a quick series of peaks in alternating directions. Running does not qualify:
 * footfalls all point one way, and an arm swing reverses too slowly.
 */
export function createShakeDetector(): (sample: Acceleration, nowMs: number) => boolean {
  let peaks: Peak[] = [];

  return ({ x, y, z }, nowMs) => {
    if (Math.hypot(x, y, z) < PEAK_THRESHOLD_G) return false;
    peaks = listRecentPeaks(peaks, nowMs, SLOW_SHAKE.windowMs);
    const lastPeak = peaks.at(-1);
    if (lastPeak) {
      const isReversal = x * lastPeak.x + y * lastPeak.y + z * lastPeak.z < 0;
      if (!isReversal || nowMs - lastPeak.atMs < MIN_PEAK_GAP_MS) return false;
    }
    peaks.push({ x, y, z, atMs: nowMs });
    const isShake = [FAST_SHAKE, SLOW_SHAKE].some(
      ({ peakCount, windowMs }) => listRecentPeaks(peaks, nowMs, windowMs).length >= peakCount,
    );
    if (isShake) peaks = [];
    return isShake;
  };
}

function listRecentPeaks(peaks: Peak[], nowMs: number, windowMs: number): Peak[] {
  return peaks.filter(({ atMs }) => atMs >= nowMs - windowMs && atMs <= nowMs);
}
