import { test } from './support/layoutTest';
import { BOXING_WORKOUT, LARGEST_WORKOUT } from './support/workouts';

test('Home without workouts', async ({ preview, launchApp, checkLayout }) => {
  await launchApp();
  await preview.getButton('Paste your sets').waitFor();
  await checkLayout('home-empty');
  await preview.pasteSets(' ');
  await checkLayout('home-empty-clipboard');
});

test('Home with workouts', async ({ preview, launchApp, checkLayout }) => {
  await launchApp({ workouts: [LARGEST_WORKOUT, BOXING_WORKOUT] });
  await preview.getButton('Build your own').scrollIntoViewIfNeeded();
  await checkLayout('home-saved');
  await preview.tapButton('Open menu');
  await checkLayout('home-drawer');
});

test('Home with an unreadable record', async ({ preview, launchApp, checkLayout }) => {
  await launchApp({ rawRecords: { 'workout:broken': '{' } });
  await preview.getButton('Dismiss').waitFor();
  await checkLayout('home-unreadable');
});

test('Home after a killed run', async ({ page, preview, launchApp, checkLayout }) => {
  await launchApp({ workouts: [LARGEST_WORKOUT] });
  await preview.tapButton(/^Start Pull Day/);
  await preview.tapButton('Done');
  await page.reload();
  await preview.getButton('Resume').waitFor();
  await checkLayout('home-interrupted');
});

test('the screen after a crash', async ({ page, preview, launchApp, checkLayout }) => {
  await launchApp();
  await preview.getButton('Calendar').waitFor();
  await page.evaluate(() => Object.assign(Array.prototype, { flat: undefined }));
  await preview.tapButton('Calendar');
  await preview.getButton('Try again').waitFor();
  await checkLayout('home-crash');
});

test.describe('with unreadable settings, in the system theme', () => {
  test.use({ theme: 'dark' });

  test('the screen after a failed read', async ({ page, preview, launchApp, checkLayout }) => {
    await page.addInitScript(() => delete Storage.prototype.getItem);
    await launchApp();
    await preview.getButton('Try again').waitFor();
    await checkLayout('home-read-failed');
  });
});
