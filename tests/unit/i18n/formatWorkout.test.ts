import { groupIntoExercises } from '@/core/workout/blocks';
import { PRESETS } from '@/core/workout/presets';
import { getWorkoutTotals } from '@/core/workout/totals';
import {
  formatExceededLimit,
  formatGroupName,
  formatScheme,
  formatSetDetails,
  formatVolume,
} from '@/i18n/formatWorkout';

import { buildSetStep, buildWorkStep } from '../../support/steps';

it.each([
  ['4 × 6–8', [{ repeat: 4, reps: 6, repsMax: 8 }]],
  ['1 × 5+', [{ reps: 5, isAmrap: true }]],
  ['3 × max', [{ repeat: 3, reps: null, isAmrap: true }]],
  ['3 × 0:45', [{ repeat: 3, reps: null, durationSec: 45 }]],
  ['5:00', [{ reps: null, durationSec: 300 }]],
  ['1 set', [{ reps: null }]],
  ['3 × 10', [{ repeat: 2 }, { load: '90 kg' }]],
  ['3 sets', [{ repeat: 2 }, { reps: 8 }]],
])('formatScheme returns "%s" for %j', (expected, fieldsByStep) => {
  expect(formatScheme(fieldsByStep.map(buildSetStep))).toBe(expected);
});

it.each([
  ['20 kg', '20 kg · each side'],
  ['24 kg', 'each side'],
])('formatSetDetails for 20 kg and %s lists what both steps share', (secondLoad, expected) => {
  const exercise = ['20 kg', secondLoad].map((load) => buildSetStep({ load, isPerSide: true }));

  expect(formatSetDetails(exercise)).toBe(expected);
});

it.each([
  ['Intervals', PRESETS.tabata.steps],
  ['Superset', ['A', 'B'].map((label) => buildSetStep({ label }))],
  ['Circuit', ['A', 'B', 'C'].map((label) => buildSetStep({ label }))],
])('formatGroupName returns %s', (expected, steps) => {
  expect(formatGroupName(groupIntoExercises(steps))).toBe(expected);
});

it.each([
  ['8 rounds', PRESETS.tabata.steps],
  ['4 sets · 1 round', [buildWorkStep(), buildSetStep({ repeat: 4 })]],
])('formatVolume returns "%s"', (expected, steps) => {
  expect(formatVolume(getWorkoutTotals(steps))).toBe(expected);
});

it.each([
  [{ segmentCount: 200, totalSec: 86_400 }, null],
  [{ segmentCount: 201, totalSec: 60 }, expect.stringMatching(/201 intervals.*up to 200/)],
  [{ segmentCount: 13, totalSec: 86_401 }, expect.stringContaining('24 hours')],
])('formatExceededLimit explains %j', (totals, expected) => {
  expect(formatExceededLimit(totals)).toEqual(expected);
});
