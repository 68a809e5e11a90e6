import { LANGUAGES, type Language } from '../language';
import type { Settings } from '../settings';
import { detectLanguage } from './detectLanguage';
import type { Segment } from '../workout/expandWorkout';
import { isRestKind } from '../workout/step';

/**
 * Returns the language in which the segment at `segmentIndex` is spoken: the fixed setting, the
 * step's language, the language of its label, the device language, or English. A rest that names
 * no language of its own takes that of the exercise before it.
 */
export function resolveCueLanguage(
  segments: Segment[],
  segmentIndex: number,
  setting: Settings['cueLanguage'],
  deviceLanguageCode: string | null,
): Language {
  if (setting !== 'auto') return setting;
  const fallbackLanguage = LANGUAGES.find((language) => language === deviceLanguageCode) ?? 'en';
  // The opening countdown (index -1) takes the language of the first segment.
  for (const segment of segments.slice(0, Math.max(segmentIndex, 0) + 1).reverse()) {
    const language = segment.step.language ?? detectLanguage(segment.label, fallbackLanguage);
    if (language !== null) return language;
    if (!isRestKind(segment.kind)) break;
  }
  return fallbackLanguage;
}
