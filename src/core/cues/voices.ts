import type { Settings } from '../settings';

/** Multipliers of the system voice. iOS accepts a pitch from 0.5 to 2. */
export const VOICES: Record<Settings['voiceCharacter'], { pitch: number; rate: number }> = {
  natural: { pitch: 1, rate: 1 },
  hero: { pitch: 0.65, rate: 0.92 },
  robot: { pitch: 1.7, rate: 0.85 },
  coach: { pitch: 1.2, rate: 1.15 },
  calm: { pitch: 0.9, rate: 0.75 },
};
