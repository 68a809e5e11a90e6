/** Languages of spoken cues and of pasted set lists. */
export const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'pl'] as const;

export type Language = (typeof LANGUAGES)[number];
