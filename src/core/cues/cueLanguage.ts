import { LANGUAGES, type Language } from '../language';
import { foldWord, VOCABULARIES } from '../setList/vocabulary';
import type { Settings } from '../settings';
import type { Segment } from '../workout/expandWorkout';
import { isRestKind } from '../workout/step';

const termsByLanguage = new Map<Language, string[]>();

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

/** Returns the language whose terms cover most of `label`. `preferredLanguage` wins a tie. */
function detectLanguage(label: string, preferredLanguage: Language): Language | null {
  const text = ` ${foldPhrase(label)} `;
  let bestMatch: { language: Language | null; length: number } = { language: null, length: 0 };
  for (const language of [preferredLanguage, ...LANGUAGES]) {
    const matchedTerms = getTerms(language).filter((term) => text.includes(term));
    const length = matchedTerms.join('').length;
    if (length > bestMatch.length) bestMatch = { language, length };
  }
  return bestMatch.language;
}

/** Returns the name words of the set-list vocabulary, with a space at each word boundary. */
function getTerms(language: Language): string[] {
  const cachedTerms = termsByLanguage.get(language);
  if (cachedTerms) return cachedTerms;

  const {
    exerciseWords,
    holdWords,
    cardioWords,
    equipmentWords,
    exerciseSuffixes = [],
  } = VOCABULARIES[language];
  const words = [...exerciseWords, ...holdWords, ...cardioWords, ...equipmentWords];
  const terms = [
    ...new Set(words.map((word) => ` ${foldPhrase(word)} `)),
    ...exerciseSuffixes.map((suffix) => `${foldPhrase(suffix)} `),
  ];
  termsByLanguage.set(language, terms);
  return terms;
}

/** Removes case, accents, punctuation and each word's plural "s". */
function foldPhrase(phrase: string): string {
  const words = foldWord(phrase).match(/[\p{L}\d]+/gu) ?? [];
  return words.map((word) => word.replace(/s$/, '')).join(' ');
}
