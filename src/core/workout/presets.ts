import { createStepContent, type StepContent } from './step';
import type { WorkoutContent } from './workout';

/** A group, unlike `restAfterSec`, also runs the rest after the final work interval. */
function createIntervalGroup(
  repeat: number,
  work: Partial<StepContent>,
  rest: Partial<StepContent>,
): StepContent[] {
  return [
    createStepContent({ ...work, kind: 'work', repeat, groupId: 'intervals' }),
    createStepContent({ ...rest, kind: 'rest', repeat, groupId: 'intervals' }),
  ];
}

export const PRESETS = {
  tabata: {
    name: 'Tabata',
    type: 'tabata',
    steps: createIntervalGroup(8, { durationSec: 20 }, { durationSec: 10 }),
  },
  quickHiit: {
    name: 'Quick HIIT',
    type: 'hiit',
    steps: createIntervalGroup(10, { durationSec: 40 }, { durationSec: 20 }),
  },
  sprintIntervals: {
    name: 'Sprint Intervals',
    type: 'sprint',
    steps: [
      createStepContent({ kind: 'warmup', durationSec: 300 }),
      ...createIntervalGroup(
        8,
        { label: 'Sprint', durationSec: 30 },
        { label: 'Walk', durationSec: 90 },
      ),
      createStepContent({ kind: 'cooldown', durationSec: 300 }),
    ],
  },
  boxingRounds: {
    name: 'Boxing Rounds',
    type: 'boxing',
    steps: [createStepContent({ kind: 'round', durationSec: 180, repeat: 3, restAfterSec: 60 })],
  },
  longEndurance: {
    name: 'Long Endurance',
    type: 'endurance',
    steps: [createStepContent({ kind: 'work', label: 'Steady pace', durationSec: 2_700 })],
  },
} satisfies Record<string, WorkoutContent>;
