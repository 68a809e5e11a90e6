import { START_TIME_MS, test } from './support/layoutTest';
import { LARGEST_WORKOUT } from './support/workouts';
import { buildSession } from '../support/records';

const HOUR_MS = 3_600_000;
const SESSION_FIELDS = [
  { note: 'Felt strong. Next time add 2.5 kg to the last set and shorten the rests.' },
  { workoutName: LARGEST_WORKOUT.name, totalSec: 7_680, workSec: 7_500, status: 'ended_early' },
  { workoutName: 'Tabata' },
];
const SESSIONS = Array.from({ length: 60 }, (_, index) =>
  buildSession(START_TIME_MS - (index + 1) ** 2 * HOUR_MS, SESSION_FIELDS[index % 3]),
);

test('History with sessions', async ({ preview, launchApp, checkLayout }) => {
  await launchApp({ sessions: SESSIONS });
  await preview.tapButton('History');
  await checkLayout('history-sessions');
  await preview
    .getButton(/^Push day/)
    .first()
    .click();
  await checkLayout('summary-stored');
});

test('Calendar with sessions', async ({ preview, launchApp, checkLayout }) => {
  await launchApp({ sessions: SESSIONS });
  await preview.tapButton('Calendar');
  await checkLayout('calendar-sessions');
});

for (const screenName of ['History', 'Calendar']) {
  test(`${screenName} without sessions`, async ({ preview, launchApp, checkLayout }) => {
    await launchApp();
    await preview.tapButton(screenName);
    await checkLayout(`${screenName.toLowerCase()}-empty`);
  });

  test(`${screenName} after a failed read`, async ({ page, preview, launchApp, checkLayout }) => {
    await launchApp({ sessions: SESSIONS });
    await preview.getButton(screenName).waitFor();
    await page.evaluate(() => delete Storage.prototype.getItem);
    await preview.tapButton(screenName);
    await preview.getButton('Try again').scrollIntoViewIfNeeded();
    await checkLayout(`${screenName.toLowerCase()}-failed`);
  });
}
