import { expandWorkout } from '@/core/workout/expandWorkout';

import { buildSetStep, buildWorkStep } from '../../support/steps';

function describeSegments(steps) {
  return expandWorkout(steps).map(({ label, kind, durationSec, step }) =>
    durationSec === null ? `${label} x${step.reps}` : `${label || kind} ${durationSec}s`,
  );
}

describe('expandWorkout', () => {
  it('inserts restAfterSec between repetitions only', () => {
    const steps = [buildWorkStep({ repeat: 2, restAfterSec: 10 }), buildSetStep()];

    expect(describeSegments(steps)).toEqual([
      'Burpees 20s',
      'rest 10s',
      'Burpees 20s',
      'Bench press x10',
    ]);
  });

  it('inserts restBeforeNextSec after every step but the last', () => {
    const steps = [
      buildWorkStep({ restBeforeNextSec: 30 }),
      buildSetStep({ restBeforeNextSec: 60 }),
    ];

    expect(describeSegments(steps)).toEqual(['Burpees 20s', 'rest 30s', 'Bench press x10']);
  });

  it('makes the rest after a round a corner', () => {
    const steps = [buildWorkStep({ kind: 'round', label: '', repeat: 2, restAfterSec: 60 })];

    expect(describeSegments(steps)).toEqual(['round 20s', 'corner 60s', 'round 20s']);
  });

  it('alternates the members of a group', () => {
    const steps = [
      buildSetStep({ label: 'A', repeat: 2, groupId: 'g' }),
      buildSetStep({ label: 'B', repeat: 2, restAfterSec: 60, groupId: 'g' }),
    ];

    expect(describeSegments(steps)).toEqual(['A x10', 'B x10', 'rest 60s', 'A x10', 'B x10']);
  });

  it("ends a group with the last member's restBeforeNextSec after that member drops out", () => {
    const steps = [
      buildSetStep({ label: 'A', repeat: 2, groupId: 'g' }),
      buildSetStep({ label: 'B', restBeforeNextSec: 120, groupId: 'g' }),
      buildSetStep({ label: 'C' }),
    ];

    expect(describeSegments(steps)).toEqual(['A x10', 'B x10', 'A x10', 'rest 120s', 'C x10']);
  });

  it('treats a pyramid as one member of a group', () => {
    const steps = [
      buildSetStep({ label: 'A', reps: 12, groupId: 'g' }),
      buildSetStep({ label: 'A', reps: 8, groupId: 'g' }),
      buildSetStep({ label: 'B', repeat: 2, groupId: 'g' }),
    ];

    expect(describeSegments(steps)).toEqual(['A x12', 'B x10', 'A x8', 'B x10']);
  });

  it('separates the steps of a pyramid by restBeforeNextSec', () => {
    const steps = [
      buildSetStep({ label: 'A', repeat: 2, restAfterSec: 60, restBeforeNextSec: 90 }),
      buildSetStep({ label: 'A', reps: 8 }),
    ];

    expect(describeSegments(steps)).toEqual(['A x10', 'rest 60s', 'A x10', 'rest 90s', 'A x8']);
  });

  it('counts repetitions across a pyramid', () => {
    const segments = expandWorkout([buildSetStep({ repeat: 2 }), buildSetStep({ reps: 8 })]);

    expect(segments.at(-1)).toMatchObject({ repetitionIndex: 2, repetitionCount: 3 });
  });

  it('runs a timed per-side set once for each side', () => {
    const segments = expandWorkout([
      buildSetStep({ reps: null, durationSec: 30, isPerSide: true }),
    ]);

    expect(segments.map(({ side }) => side)).toEqual(['first', 'second']);
  });

  it('runs a per-side rep set once', () => {
    expect(expandWorkout([buildSetStep({ isPerSide: true })])).toHaveLength(1);
  });
});
