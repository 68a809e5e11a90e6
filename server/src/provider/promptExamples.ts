import type { ModelOutput, ModelStep } from './modelOutput';
import type { WorkoutType } from '../../../src/core/workout/workout';

type StepFields = Pick<ModelStep, 'kind'> & Partial<ModelStep>;

const UNSET_STEP: Omit<ModelStep, 'kind'> = {
  label: '',
  durationSec: null,
  reps: null,
  repeat: 1,
  restAfterSec: 0,
  language: null,
  repsMax: null,
  isAmrap: false,
  isPerSide: false,
  load: null,
  note: null,
  restBeforeNextSec: 0,
  groupId: null,
};

/** Fills in every step field, in the order in which the model must write them. */
function createOutput(name: string, type: WorkoutType, stepFields: StepFields[]): ModelOutput {
  const steps = stepFields.map(({ kind, ...fields }) => ({ kind, ...UNSET_STEP, ...fields }));
  return { workout: { name, type, steps } };
}

export const PROMPT_EXAMPLES = {
  intervals: {
    description: '8 rounds of 30 seconds work and 15 seconds rest',
    output: createOutput('8 Rounds', 'custom', [
      { kind: 'work', label: 'Work', durationSec: 30, repeat: 8, restAfterSec: 15 },
    ]),
  },
  tabata: {
    description: 'Tabata mit Kniebeugen',
    output: createOutput('Tabata Kniebeugen', 'tabata', [
      {
        kind: 'work',
        label: 'Kniebeugen',
        language: 'de',
        durationSec: 20,
        repeat: 8,
        groupId: 'a',
      },
      { kind: 'rest', label: 'Pause', language: 'de', durationSec: 10, repeat: 8, groupId: 'a' },
    ]),
  },
  emom: {
    description: 'emom 15: odd minutes 12 kettlebell swings, even minutes 8 burpees',
    output: createOutput('EMOM 15', 'emom', [
      {
        kind: 'work',
        label: '12 kettlebell swings',
        language: 'en',
        durationSec: 60,
        repeat: 8,
        groupId: 'a',
      },
      {
        kind: 'work',
        label: '8 burpees',
        language: 'en',
        durationSec: 60,
        repeat: 7,
        groupId: 'a',
      },
    ]),
  },
  boxing: {
    description: 'cinco minutos de comba y luego cinco, no, seis asaltos de dos minutos al saco',
    output: createOutput('6 asaltos al saco', 'boxing', [
      { kind: 'warmup', label: 'Comba', language: 'es', durationSec: 300 },
      {
        kind: 'round',
        label: 'Saco',
        language: 'es',
        durationSec: 120,
        repeat: 6,
        restAfterSec: 60,
      },
    ]),
  },
  circuit: {
    description: '3 rounds: 40s jump squats, 40s plank, 20s between moves, a minute between rounds',
    output: createOutput('Squat and Plank Circuit', 'hiit', [
      {
        kind: 'work',
        label: 'Jump squats',
        language: 'en',
        durationSec: 40,
        repeat: 3,
        restAfterSec: 20,
        groupId: 'a',
      },
      {
        kind: 'work',
        label: 'Plank',
        language: 'en',
        durationSec: 40,
        repeat: 3,
        restAfterSec: 60,
        groupId: 'a',
      },
    ]),
  },
  strength: {
    description:
      'bench press four sets of six to eight at 80 kilos RPE 8, rest two minutes, then three sets of ten lunges each leg',
    output: createOutput('Bench Press and Lunges', 'strength', [
      {
        kind: 'set',
        label: 'Bench press',
        language: 'en',
        reps: 6,
        repsMax: 8,
        repeat: 4,
        load: '80 kg',
        note: 'RPE 8',
        restAfterSec: 120,
        restBeforeNextSec: 120,
      },
      {
        kind: 'set',
        label: 'Lunges',
        language: 'en',
        reps: 10,
        isPerSide: true,
        repeat: 3,
        restAfterSec: 90,
      },
    ]),
  },
  notAWorkout: {
    description: 'What should I eat after the gym?',
    output: { workout: null },
  },
} satisfies Record<string, { description: string; output: ModelOutput }>;
