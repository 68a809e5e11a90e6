import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { pl } from './pl';
import type { Vocabulary } from './vocabulary';
import type { Language } from '../../language';

export { foldWord } from './foldWord';

export const VOCABULARIES: Record<Language, Vocabulary> = { en, de, es, fr, it, pl };
