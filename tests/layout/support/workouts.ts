import { buildWorkout } from '../../support/records';
import { buildSetStep, buildWorkStep } from '../../support/steps';

/** Has the longest name, label, load, note and step that the limits allow, and 200 segments. */
export const LARGEST_WORKOUT = buildWorkout({
  name: 'Pull Day with a very long name that goes on for sixty chars.',
  type: 'strength',
  steps: [
    buildSetStep({
      label: 'Single-arm half-kneeling landmine pushes',
      reps: 10,
      repsMax: 12,
      repeat: 2,
      restAfterSec: 600,
      restBeforeNextSec: 60,
      load: 'BW + 1,002.25 lb',
      isPerSide: true,
      note: 'RPE 8, tempo 3-1-1, keep the ribs down and squeeze the glute of the rear leg too',
    }),
    buildWorkStep({ label: 'Einarmiges Kurzhantelrudern', durationSec: 7_200 }),
    buildWorkStep({
      kind: 'rest',
      label: 'Walk back slowly to the start line again',
      durationSec: 90,
    }),
    buildWorkStep({ label: 'Sprint', repeat: 97, restAfterSec: 5 }),
    buildWorkStep({ kind: 'cooldown', label: '', durationSec: 300 }),
  ],
});

export const BOXING_WORKOUT = {
  ...buildWorkout({
    name: 'Heavy Bag',
    type: 'boxing',
    steps: [
      buildWorkStep({ kind: 'round', label: '', durationSec: 180, repeat: 6, restAfterSec: 60 }),
    ],
  }),
  combosEnabled: true,
};

export const PUSH_DAY = `Push Day
Incline dumbbell bench press 4x6-8 @ 32.5kg, rest 2 min
Row 26kg x12, 30kg x10, 32kg x8
A1 Lateral raise 3x15
A2 Dips 3xAMRAP rest 60s`;
