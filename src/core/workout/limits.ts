/** Upper bounds shared by the Editor, the set-list parser and the API. */
export const WORKOUT_LIMITS = {
  nameLength: 60,
  promptLength: 2_000,
  labelLength: 40,
  loadLength: 16,
  noteLength: 80,
  durationSec: 7_200,
  reps: 999,
  repeat: 99,
  restSec: 600,
  segmentCount: 200,
  totalSec: 86_400,
} as const;
