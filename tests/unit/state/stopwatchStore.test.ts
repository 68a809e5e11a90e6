import { getElapsedMs } from '@/core/timers/elapsedClock';
import { IDLE_STOPWATCH, listLaps } from '@/core/timers/stopwatch';

import { installFakeClock, jumpClock, launchApp } from '../support/testApp';

installFakeClock();

async function recordLaps(...durationsSec) {
  const app = await launchApp();
  app.stopwatch.startStopwatch();
  for (const durationSec of durationsSec) {
    jumpClock(durationSec);
    app.stopwatch.addLap();
  }
  return app;
}

it('counts through a killed process and not through a pause', async () => {
  const firstApp = await recordLaps(10);
  firstApp.stopwatch.pauseStopwatch();
  jumpClock(500);
  firstApp.stopwatch.startStopwatch();

  const { stopwatch } = (await firstApp.restartProcess(20)).stopwatch;

  expect(getElapsedMs(stopwatch.clock, Date.now())).toBe(30_000);
  expect(stopwatch.lapTotalsMs).toEqual([10_000]);
});

it('lists laps newest first, in hundredths that add up, with the fastest and slowest', async () => {
  const app = await recordLaps(10.125, 8.125, 9.125);

  expect(listLaps(app.stopwatch.stopwatch.lapTotalsMs)).toEqual([
    { lapNumber: 3, durationMs: 9_120, totalMs: 27_370, rank: null },
    { lapNumber: 2, durationMs: 8_130, totalMs: 18_250, rank: 'fastest' },
    { lapNumber: 1, durationMs: 10_120, totalMs: 10_120, rank: 'slowest' },
  ]);
});

it('ranks no lap while all are equal', () => {
  expect(listLaps([5_000, 10_000])).toMatchObject([{ rank: null }, { rank: null }]);
});

it('yields no negative time after the clock is set backwards', async () => {
  const { stopwatch } = (await recordLaps(10, -3_600)).stopwatch;

  expect(listLaps(stopwatch.lapTotalsMs)[0]).toMatchObject({ durationMs: 0, totalMs: 0 });
});

it('stays reset in a new process', async () => {
  const app = await recordLaps(10);

  app.stopwatch.resetStopwatch();

  expect((await app.restartProcess()).stopwatch.stopwatch).toEqual(IDLE_STOPWATCH);
});
