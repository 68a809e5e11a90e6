import { analyticsEventSchema } from '@/core/api/analyticsEvent';

describe('analyticsEventSchema', () => {
  it.each([
    { name: 'workout_created', source: 'paste', type: 'strength' },
    { name: 'workout_started', type: 'tabata' },
    { name: 'workout_finished', type: 'boxing', status: 'ended_early' },
    { name: 'generation_failed', reason: 'timeout' },
    { name: 'dictation_finished', outcome: 'silent' },
  ])('accepts $name', (event) => {
    expect(analyticsEventSchema.parse(event)).toEqual(event);
  });

  it.each([
    ['an unknown name', { name: 'app_opened' }],
    ['an unknown field', { name: 'workout_started', type: 'tabata', deviceId: 'a1' }],
    ['a field of another event', { name: 'workout_started', type: 'tabata', source: 'paste' }],
    ['a value outside the enum', { name: 'workout_started', type: 'Leg day' }],
    ['a missing field', { name: 'workout_finished', type: 'tabata' }],
  ])('rejects %s', (_description, event) => {
    expect(analyticsEventSchema.safeParse(event).success).toBe(false);
  });
});
