// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import type { Language } from '@/core/language';

import { de } from './cues/de';
import { en } from './cues/en';
import { es } from './cues/es';
import { fr } from './cues/fr';
import { it } from './cues/it';
import { pl } from './cues/pl';
import { common } from './ui/common';
import { compose, dictation, preview } from './ui/compose';
import { editor, stepSheet } from './ui/editor';
import { calendar, history, summary } from './ui/history';
import { home } from './ui/home';
import { run } from './ui/run';
import { combos, settings } from './ui/settings';
import { stopwatch, timer } from './ui/timer';

const ui = {
  ...common,
  calendar,
  combos,
  compose,
  dictation,
  editor,
  history,
  home,
  preview,
  run,
  settings,
  stepSheet,
  stopwatch,
  summary,
  timer,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'ui';
    resources: { ui: typeof ui; cues: typeof en };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  defaultNS: 'ui',
  initAsync: false,
  interpolation: { escapeValue: false },
  resources: {
    en: { ui, cues: en },
    de: { cues: de },
    es: { cues: es },
    fr: { cues: fr },
    it: { cues: it },
    pl: { cues: pl },
  },
});

/** Translates interface text, which is English only. */
export const t = i18n.getFixedT('en', 'ui');

export function getCueTranslator(language: Language): TFunction<'cues'> {
  return i18n.getFixedT(language, 'cues');
}
