import { getExercisePosition, listProgressStatuses } from '@/core/run/progress';

import { buildSetStep, buildWorkStep } from '../../support/steps';
import { replayRun } from '../support/runs';

/** Warm-up 0–20 s, rest step 20–40 s, rounds at 40 s and 70 s, sets from 90 s. */
const STEPS = [
  buildWorkStep({ kind: 'warmup' }),
  buildWorkStep({ kind: 'rest' }),
  buildWorkStep({ repeat: 2, restAfterSec: 10 }),
  buildSetStep({ repeat: 2 }),
  buildSetStep({ reps: 8 }),
];

it.each([
  ['the 3-2-1', -1, 'pending pending pending pending', 1],
  ['a rest step', 25, 'current pending pending pending', 1],
  ['the rest after a round', 65, 'done current pending pending', 2],
  ['the next round', 75, 'done done current pending', 2],
  ['a pyramid', 95, 'done done done current', 3],
])('reports the progress during %s', (_name, timeSec, statuses, exerciseNumber) => {
  const runState = replayRun(STEPS, [timeSec, 'tick']);

  expect(listProgressStatuses(runState).join(' ')).toBe(statuses);
  expect(getExercisePosition(runState)).toEqual({ number: exerciseNumber, total: 3 });
});
