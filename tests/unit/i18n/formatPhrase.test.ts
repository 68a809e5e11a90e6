import { LANGUAGES } from '@/core/language';
import { expandWorkout } from '@/core/workout/expandWorkout';
import { formatPhrase } from '@/i18n/formatPhrase';

import { buildSetStep, buildWorkStep } from '../../support/steps';

function formatStart(step, language = 'en') {
  return formatPhrase({ type: 'segmentStart', segment: expandWorkout([step])[0] }, language);
}

function listTargets(language, fieldName, counts) {
  return counts
    .map((count) =>
      formatStart(buildSetStep({ [fieldName]: count }), language)
        .split(', ')
        .at(-1),
    )
    .join(', ');
}

it.each([
  [{ repeat: 4, load: '80 kg' }, 'Bench press, Set 1 of 4, 10 reps, 80 kg'],
  [{ reps: 6, repsMax: 8 }, 'Bench press, Set 1 of 1, 6 to 8 reps'],
  [{ reps: 5, isAmrap: true }, 'Bench press, Set 1 of 1, At least 5 reps'],
  [{ reps: null, isAmrap: true }, 'Bench press, Set 1 of 1, As many reps as possible'],
  [{ isPerSide: true }, 'Bench press, Set 1 of 1, 10 reps each side'],
  [{ label: '', reps: null }, 'Set 1 of 1'],
])('announces a set with %j', (fields, expected) => {
  expect(formatStart(buildSetStep(fields))).toBe(expected);
});

it.each([
  ['warmup', 'Warm-up'],
  ['round', 'Round 1'],
])('announces an unlabeled %s step', (kind, expected) => {
  expect(formatStart(buildWorkStep({ kind, label: '' }))).toBe(expected);
});

it.each([
  ['en', [1, 2], '1 rep, 2 reps', '1 second, 2 seconds'],
  ['de', [1, 2], 'eine Wiederholung, 2 Wiederholungen', 'eine Sekunde, 2 Sekunden'],
  ['es', [1, 2], 'una repetición, 2 repeticiones', 'un segundo, 2 segundos'],
  ['fr', [1, 2], 'une répétition, 2 répétitions', 'une seconde, 2 secondes'],
  ['it', [1, 2], 'una ripetizione, 2 ripetizioni', 'un secondo, 2 secondi'],
  ['pl', [1, 3], 'jedno powtórzenie, 3 powtórzenia', 'jedna sekunda, 3 sekundy'],
  ['pl', [5, 12], '5 powtórzeń, 12 powtórzeń', '5 sekund, 12 sekund'],
  ['pl', [21, 24], '21 powtórzeń, 24 powtórzenia', '21 sekund, 24 sekundy'],
])('uses the %s plurals for %j', (language, counts, expectedReps, expectedSeconds) => {
  expect(listTargets(language, 'reps', counts)).toBe(expectedReps);
  expect(listTargets(language, 'durationSec', counts)).toBe(expectedSeconds);
});

it.each(LANGUAGES)('fills in every value of a set in %s', (language) => {
  const step = buildSetStep({ repeat: 4, reps: 6, repsMax: 8, isAmrap: true, isPerSide: true });

  expect(formatStart(step, language).match(/\d+|[{}]/g)).toEqual(['1', '4', '6', '8']);
});
