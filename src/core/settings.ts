import * as z from 'zod';

import { LANGUAGES } from './language';
import { WORKOUT_LIMITS } from './workout/limits';

export const VOICE_CHARACTERS = ['natural', 'hero', 'robot', 'coach', 'calm'] as const;
export const CUE_LANGUAGES = ['auto', ...LANGUAGES] as const;
export const HAPTIC_STRENGTHS = ['off', 'light', 'strong'] as const;
export const THEME_NAMES = ['system', 'light', 'dark', 'calm', 'volt', 'highContrast'] as const;

export const settingsSchema = z.object({
  voiceOn: z.boolean().default(true),
  voiceCharacter: z.enum(VOICE_CHARACTERS).default('natural'),
  cueLanguage: z.enum(CUE_LANGUAGES).default('auto'),
  beepsOn: z.boolean().default(true),
  haptics: z.enum(HAPTIC_STRENGTHS).default('light'),
  backgroundCuesOn: z.boolean().default(true),
  theme: z.enum(THEME_NAMES).default('system'),
  autoDim: z.boolean().default(true),
  shakeToPause: z.boolean().default(false),
  keepAwake: z.boolean().default(true),
  analyticsOn: z.boolean().default(true),
  crashReportsOn: z.boolean().default(true),
  /** Rest for a pasted list that names none. */
  defaultRestSec: z.int().min(0).max(WORKOUT_LIMITS.restSec).default(90),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export function hasAudibleCues(settings: Settings): boolean {
  return settings.voiceOn || settings.beepsOn;
}

/** Background audio is allowed only while there is something to hear. */
export function hasBackgroundCues(settings: Settings): boolean {
  return settings.backgroundCuesOn && hasAudibleCues(settings);
}
