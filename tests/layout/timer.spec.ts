import { test } from './support/layoutTest';

test.beforeEach(async ({ preview, launchApp }) => {
  await launchApp();
  await preview.tapButton('Timer');
});

test('the timer', async ({ page, preview, checkLayout }) => {
  await checkLayout('timer-setup');
  await preview.tapButton('Start');
  await page.clock.fastForward('00:20');
  await checkLayout('timer-running');
  await preview.tapButton('Pause');
  await checkLayout('timer-paused');
  await preview.tapButton('Resume');
  await page.clock.fastForward('10:00');
  await checkLayout('timer-finished');
});

test('the stopwatch', async ({ page, preview, checkLayout }) => {
  await page.getByRole('tab', { name: 'Stopwatch' }).click();
  await checkLayout('timer-stopwatch-empty');
  await preview.tapButton('Start');
  for (const lapDuration of ['01:22', '01:29', '01:10:00']) {
    await page.clock.fastForward(lapDuration);
    await preview.tapButton('Lap');
  }
  await checkLayout('timer-stopwatch-laps');
  await preview.tapButton('Pause');
  await checkLayout('timer-stopwatch-paused');
});
