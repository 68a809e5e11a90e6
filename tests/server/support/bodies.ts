export const EXAMPLE_PROMPT = '8 rounds of 30 seconds work and 15 seconds rest';

export const EXAMPLE_WORKOUT = {
  name: '8 Rounds',
  type: 'custom',
  steps: [
    {
      kind: 'work',
      label: 'Work',
      durationSec: 30,
      reps: null,
      repeat: 8,
      restAfterSec: 15,
      language: null,
    },
  ],
};

export const ANALYTICS_EVENT = { name: 'workout_started', type: 'tabata' };

export const CRASH_REPORT = {
  errorClass: 'TypeError',
  frames: ['main.jsbundle:1:4200'],
  screen: 'Run',
  platform: 'ios',
  appVersion: '1.0.0',
};
