export const timer = {
  title: 'Timer',
  minutes: 'Minutes',
  seconds: 'Seconds',
  quickChoices: 'Quick choices',
  outOfRange: 'Choose a time from 1 second to {{max}} minutes.',
  total: 'of {{duration}}',
  finished: "Time's up",
  restart: 'Restart',
  notification: 'Your {{duration}} timer has finished.',
} as const;

export const stopwatch = {
  title: 'Stopwatch',
  lap: 'Lap',
  lapNumber: 'Lap {{number}}',
  fastest: 'Fastest',
  slowest: 'Slowest',
  empty: 'No laps yet',
  emptyDetail: 'Tap Lap while the stopwatch runs.',
} as const;
