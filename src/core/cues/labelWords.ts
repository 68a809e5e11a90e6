import type { Language } from '../language';
import { splitList } from '../setList/vocabulary/vocabulary';

/**
 * Words of step labels that the set-list vocabulary has no need for. The English list includes
 * words that another vocabulary claims, such as "butterfly", so that they count as shared.
 */
export const LABEL_WORDS: Record<Language, string[]> = {
  en: splitList(`work, steady, pace, easy, hard, slow, heavy, bag, shadow, footwork, leg, side, left,
    right, butterfly, ergometer, crosstrainer, planche, suspension, course,
    marches, footing, barre, pec, do, pulley, lat machine, abdomen, femoral`),
  de: splitList(`mit, ohne, und, am, auf, der, Bein, Beine, Barren, links, rechts, locker, schnell,
    Gehen, Traben, Boxen, Schattenboxen, Sandsack, Belastung`),
  es: splitList(`de, con, en, pierna, bíceps, tríceps, martillo, francés, izquierda, derecha, suave,
    boxeo, sombra, saco, trabajo`),
  fr: splitList(`de, avec, au, aux, sur, en, jambe, biceps, triceps, extension, marteau, bulgare,
    sauté, latéral, gauche, droite, boxe, sac de frappe`),
  it: splitList(`di, con, ai, alla, alle, gamba, gambe, martello, bulgaro, salto, corda, sinistra,
    destra, scatto, scatti, sacco, lavoro`),
  pl: splitList(`na, ze, nogi, nóg, bokiem, przodem, tyłem, lewa, prawa, trucht, boks, worek,
    walka z cieniem, praca`),
};

/** Letters that only one of the six languages commonly uses. */
export const DISTINCTIVE_LETTERS: Partial<Record<Language, RegExp>> = {
  de: /[äöüß]/i,
  es: /[áíúñ]/i,
  fr: /[âêîôûçœ]/i,
  pl: /[ąćęłńśźż]/i,
};
