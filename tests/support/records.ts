import { randomUUID } from 'node:crypto';

import { createWorkout } from '@/core/workout/draft';

import { buildSetStep, buildWorkStep } from './steps';

export function buildWorkout(fields = {}, createdAtMs = Date.now()) {
  return createWorkout(
    { name: 'Morning', type: 'custom', source: 'manual', steps: [buildWorkStep()], ...fields },
    randomUUID,
    createdAtMs,
  );
}

/** Builds a completed 5:00 session of 3 sets. `startTime` is any argument of `new Date`. */
export function buildSession(startTime, fields = {}) {
  const startedAtMs = new Date(startTime).getTime();
  return {
    id: randomUUID(),
    workoutId: null,
    workoutName: 'Push day',
    workoutType: 'strength',
    combosEnabled: false,
    steps: [buildSetStep({ repeat: 3, restAfterSec: 90 })],
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt: new Date(startedAtMs + 300_000).toISOString(),
    totalSec: 300,
    workSec: 120,
    restSec: 180,
    roundsDone: 0,
    setsDone: 3,
    status: 'completed',
    note: '',
    completedCounts: [3],
    ...fields,
  };
}
