import { PRESETS } from '../../src/core/workout/presets';
import { createStepContent, type StepContent } from '../../src/core/workout/step';
import type { WorkoutContent } from '../../src/core/workout/workout';

function createLift(label: string, repeat: number, reps: number, restSec: number): StepContent {
  const rest = { restAfterSec: restSec, restBeforeNextSec: restSec };
  return createStepContent({ kind: 'set', label, repeat, reps, ...rest });
}

const EMOM: WorkoutContent = {
  name: 'EMOM 10',
  type: 'emom',
  steps: ['12 kettlebell swings', '8 burpees'].map((label) =>
    createStepContent({ kind: 'work', label, durationSec: 60, repeat: 5, groupId: 'a' }),
  ),
};

const STRENGTH: WorkoutContent = {
  name: 'Full-Body Strength',
  type: 'strength',
  steps: [
    createLift('Back squat', 5, 5, 180),
    createLift('Bench press', 4, 8, 120),
    createLift('Barbell row', 3, 10, 90),
  ],
};

const CIRCUIT: WorkoutContent = {
  name: 'Bodyweight Circuit',
  type: 'custom',
  steps: ['Squats', 'Push-ups', 'Plank'].map((label) =>
    createStepContent({
      kind: 'work',
      label,
      durationSec: 40,
      repeat: 3,
      restAfterSec: 20,
      groupId: 'a',
    }),
  ),
};

const WORKOUTS_BY_KEYWORD: { pattern: RegExp; workout: WorkoutContent }[] = [
  { pattern: /\btabata\b/i, workout: PRESETS.tabata },
  { pattern: /\bhiit\b/i, workout: PRESETS.quickHiit },
  { pattern: /\bemom\b/i, workout: EMOM },
  { pattern: /\bboxing\b/i, workout: PRESETS.boxingRounds },
  { pattern: /\bsprints?\b/i, workout: PRESETS.sprintIntervals },
  { pattern: /\b(strength|sets|reps)\b/i, workout: STRENGTH },
  { pattern: /\b(endurance|run)\b/i, workout: PRESETS.longEndurance },
];

/** Returns a canned workout whose name shows that it does not reflect `prompt`. */
export function selectSampleWorkout(prompt: string): WorkoutContent {
  const match = WORKOUTS_BY_KEYWORD.find(({ pattern }) => pattern.test(prompt));
  const workout = match?.workout ?? CIRCUIT;
  return { ...workout, name: `Sample: ${workout.name}` };
}
