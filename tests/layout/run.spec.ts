import { test } from './support/layoutTest';
import { BOXING_WORKOUT, LARGEST_WORKOUT, PUSH_DAY } from './support/workouts';

test.beforeEach(({ launchApp }) => launchApp({ workouts: [LARGEST_WORKOUT, BOXING_WORKOUT] }));

test('Run with a pasted list', async ({ page, preview, checkLayout }) => {
  await preview.pasteSets(PUSH_DAY);
  await preview.tapButton('Use these sets');
  await preview.tapButton('Start');
  await checkLayout('run-opening');
  await preview.getButton('Done').waitFor();
  await checkLayout('run-set');
  await preview.tapButton('Done');
  await page.clock.fastForward('00:36');
  await checkLayout('run-rest');
  await preview.tapButton('Pause');
  await checkLayout('run-paused');
  await preview.tapButton('Resume');
  await preview.tapButton('Lock screen');
  await checkLayout('run-locked');
});

test('Run and Summary with the largest workout', async ({ page, preview, checkLayout }) => {
  await preview.tapButton(/^Start Pull Day/);
  await preview.getButton('Done').waitFor();
  await checkLayout('run-largest-set');
  await preview.tapButton('Done');
  await checkLayout('run-largest-rest');
  for (let skipCount = 0; skipCount < 3; skipCount++) await preview.tapButton('Skip');
  await checkLayout('run-largest-two-hours');
  await page.clock.fastForward('02:00:10');
  await checkLayout('run-largest-labeled-rest');
  await preview.tapButton('End');
  await checkLayout('run-end');
  await preview.tapButton('End workout');
  await preview.getButton('Repeat').waitFor();
  await checkLayout('summary-ended-early');
  await preview.getText('Cool-down').scrollIntoViewIfNeeded();
  await checkLayout('summary-results');
});

test('Run and Summary with boxing rounds', async ({ page, preview, checkLayout }) => {
  await preview.tapButton('Start Heavy Bag');
  await preview.getText('Get ready').waitFor();
  await page.clock.runFor('00:19');
  await checkLayout('run-combo');
  await page.clock.fastForward('03:10');
  await checkLayout('run-corner');
  await page.clock.fastForward('20:00');
  await preview.getButton('Repeat').waitFor();
  await checkLayout('summary-completed');
});

test('Summary after a failed save', async ({ page, preview, checkLayout }) => {
  await preview.tapButton('Start Heavy Bag');
  await preview.getText('Get ready').waitFor();
  await page.evaluate(() => delete Storage.prototype.setItem);
  await page.clock.fastForward('25:00');
  await preview.getButton('Repeat').waitFor();
  await checkLayout('summary-save-failed');
});
