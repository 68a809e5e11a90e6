import { createWorkout } from '@/core/workout/draft';

import { buildPlan } from './runs';
import { buildWorkStep } from '../../support/steps';

let idCount = 0;

export function createId() {
  return `record-${++idCount}`;
}

export function buildWorkout(fields = {}, createdAtMs = Date.now()) {
  const template = { name: 'Push day', type: 'custom', source: 'manual', steps: [buildWorkStep()] };
  return createWorkout({ ...template, ...fields }, createId, createdAtMs);
}

/** Returns a completed session of 30 minutes. `startTime` is any argument of `new Date`. */
export function buildSession(startTime, fields = {}) {
  const startedAtMs = new Date(startTime).getTime();
  return {
    ...buildPlan([buildWorkStep({ durationSec: 1_800 })]),
    id: createId(),
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt: new Date(startedAtMs + 1_800_000).toISOString(),
    totalSec: 1_800,
    workSec: 1_800,
    restSec: 0,
    roundsDone: 1,
    setsDone: 0,
    status: 'completed',
    note: '',
    completedCounts: [1],
    ...fields,
  };
}
