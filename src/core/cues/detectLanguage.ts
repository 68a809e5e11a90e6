import { sumBy } from '../collections';
import { LANGUAGES, type Language } from '../language';
import { DISTINCTIVE_LETTERS, LABEL_WORDS } from './labelWords';
import { foldWord, VOCABULARIES } from '../setList/vocabulary';

/** Every language borrows English terms, so one native word outweighs two: "Curl de bíceps". */
const ENGLISH_TERM_SCORE = 1;
const NATIVE_TERM_SCORE = 3;

const termsByLanguage = new Map<Language, string[]>();

/** Returns the language of `label`, or null without evidence. `preferredLanguage` wins a tie. */
export function detectLanguage(label: string, preferredLanguage: Language): Language | null {
  let bestMatch: { language: Language | null; score: number } = { language: null, score: 0 };
  for (const language of [preferredLanguage, ...LANGUAGES]) {
    const score = scoreLabel(label, language);
    if (score > bestMatch.score) bestMatch = { language, score };
  }
  return bestMatch.language;
}

function scoreLabel(label: string, language: Language): number {
  const text = ` ${foldPhrase(label)} `;
  const termScore = sumBy(
    getTerms(language).filter((term) => text.includes(term)),
    (term) => (getTerms('en').includes(term) ? ENGLISH_TERM_SCORE : NATIVE_TERM_SCORE),
  );
  const hasNativeSpelling =
    hasCompoundWord(text, language) || DISTINCTIVE_LETTERS[language]?.test(label);
  return termScore + (hasNativeSpelling ? NATIVE_TERM_SCORE : 0);
}

/** A suffix counts only after a stem: "Bizepscurls" is German, and "curls" is not. */
function hasCompoundWord(foldedText: string, language: Language): boolean {
  const suffixes = VOCABULARIES[language].exerciseSuffixes?.map(foldPhrase) ?? [];
  return foldedText
    .split(' ')
    .some((word) => suffixes.some((suffix) => word !== suffix && word.endsWith(suffix)));
}

/** Returns the folded words and phrases of `language`, with a space at each word boundary. */
function getTerms(language: Language): string[] {
  const cachedTerms = termsByLanguage.get(language);
  if (cachedTerms) return cachedTerms;

  const vocabulary = VOCABULARIES[language];
  const phrases = [
    ...vocabulary.exerciseWords,
    ...vocabulary.holdWords,
    ...vocabulary.cardioWords,
    ...vocabulary.equipmentWords,
    ...vocabulary.muscleWords,
    ...vocabulary.sectionWords,
    ...LABEL_WORDS[language],
  ];
  const terms = [...new Set(phrases.map((phrase) => ` ${foldPhrase(phrase)} `))];
  termsByLanguage.set(language, terms);
  return terms;
}

/** Removes case, accents, punctuation and each word's plural "s". */
function foldPhrase(phrase: string): string {
  const words = foldWord(phrase).match(/[\p{L}\d]+/gu) ?? [];
  return words.map((word) => word.replace(/s$/, '')).join(' ');
}
