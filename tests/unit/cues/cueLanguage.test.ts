import { resolveCueLanguage } from '@/core/cues/cueLanguage';
import { LANGUAGES } from '@/core/language';
import { expandWorkout } from '@/core/workout/expandWorkout';
import { PRESETS } from '@/core/workout/presets';

import { buildWorkStep } from '../../support/steps';
import { advanceTime, installFakeClock, launchRun } from '../support/testApp';

const LABELS = {
  en: `Bench, Row, OHP, Curl, Plank, Bicep curls, Leg curl, Push-ups, Pull-ups, Leg presses,
    Front squat, Military press, Z press, Pec deck, Pec fly, Leg extension, Incline DB press,
    Butterfly stretch, Planche push-up, Suspension row, Glute bridge marches, Lat machine pulldown,
    Mountain climbers, Farmer's walk, Do 10 burpees, Work, Warm-up, Cool down, Heavy bag`,
  de: `Liegestütze, LIEGESTUETZE, Kniebeugen, Bankdrücken, Schrägbankdrücken, Kreuzheben,
    Klimmzüge, Bizepscurls, Bizeps Curls, Langhantel Curls, Dips am Barren, Beinpresse,
    Ausfallschritte, Rudern am Kabel, Seilspringen, Aufwärmen, Schattenboxen, Hüftöffner`,
  es: `Sentadillas, Flexiones, Press banca, Press de banca, Press militar, Press de hombros,
    Curl de bíceps, Curl martillo, Curl con barra, Extensión de tríceps, Peso muerto, Dominadas,
    Remo con mancuerna, Zancadas, Plancha lateral, Elevaciones laterales, Calentamiento`,
  fr: `Pompes, Développé couché, Soulevé de terre, Tractions, Fentes, Presse à cuisses, Gainage,
    Squat bulgare, Squats sautés, Curl marteau, Curl haltères, Extension triceps poulie,
    Élévations latérales, Rowing barre, Corde à sauter, Échauffement`,
  it: `Piegamenti, Flessioni, Panca piana, Stacco da terra, Trazioni, Affondi, Alzate laterali,
    Squat con bilanciere, Squat bulgaro, Curl con manubri, Curl bicipiti, Croci ai cavi,
    Lento avanti, Addominali, Salto con la corda, Riscaldamento`,
  pl: `Pompki, Przysiady, Martwy ciąg, Martwy ciag, Wyciskanie sztangi, Podciąganie na drążku,
    Wiosłowanie, Wykroki, Deska, Brzuszki, Hip thrust ze sztangą, Plank bokiem, Pajacyki,
    Skłony, Rozgrzewka`,
};

function resolveLanguage(stepFields, deviceLanguageCode, setting = 'auto') {
  return resolveCueLanguage(
    expandWorkout([buildWorkStep(stepFields)]),
    0,
    setting,
    deviceLanguageCode,
  );
}

/** Lists the labels that resolve to another language on any device. */
function listMisdetected(labels, expectedLanguage) {
  return labels.filter((label) =>
    LANGUAGES.some(
      (deviceLanguage) => resolveLanguage({ label }, deviceLanguage) !== expectedLanguage,
    ),
  );
}

installFakeClock();

it.each(LANGUAGES)('detects ordinary exercise names in %s', (language) => {
  expect(listMisdetected(LABELS[language].split(/,\s+/), language)).toEqual([]);
});

it('detects the preset labels as English', () => {
  const labels = Object.values(PRESETS).flatMap(({ steps }) => steps.map(({ label }) => label));

  expect(listMisdetected(labels.filter(Boolean), 'en')).toEqual([]);
});

it.each([
  ['the fixed setting first', { label: 'Pompes', language: 'it' }, 'de', 'pl', 'pl'],
  [
    "the step's language before the label's",
    { label: 'Pompes', language: 'it' },
    'de',
    'auto',
    'it',
  ],
  ['the device language for an unknown label', { label: 'Xyzzy' }, 'de', 'auto', 'de'],
  ['the device language for an empty label', { label: '' }, 'pl', 'auto', 'pl'],
  ['the device language for a word that it shares', { label: 'Planche' }, 'fr', 'auto', 'fr'],
  ['English on a device in another language', { label: 'Xyzzy' }, 'ja', 'auto', 'en'],
])('takes %s', (_name, stepFields, deviceLanguageCode, setting, expected) => {
  expect(resolveLanguage(stepFields, deviceLanguageCode, setting)).toBe(expected);
});

it('speaks a rest in the language of the exercise before it, and the next one in its own', async () => {
  const app = await launchRun([
    buildWorkStep({ label: 'Liegestütze', restBeforeNextSec: 10 }),
    buildWorkStep({ label: 'Pompki' }),
    buildWorkStep({ kind: 'rest', label: '' }),
  ]);

  await advanceTime(50);

  expect(app.listUtterances().map(({ language, text }) => `${language} ${text}`)).toEqual([
    'de Mach dich bereit',
    'de Liegestütze',
    'de Pause',
    'pl Następnie: Pompki',
    'pl Pompki',
    'pl Przerwa',
  ]);
});
