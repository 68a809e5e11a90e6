import { test } from './support/layoutTest';
import { PUSH_DAY } from './support/workouts';

const TEXTS_BY_STATE = {
  day: PUSH_DAY,
  flagged: 'Plank 3x60\nSeated row 3x12 pin 9\nFace pulls',
  names: 'Bench press\nSquat\nLat pulldown',
  days: 'Monday: Upper\nBench 3x8\nWednesday: Lower\nSquat 5x5\nFriday: Full body\nDeadlift 3x5',
  'long-label':
    'Single-arm half-kneeling landmine press with a pause 12x10-12 @ 102.25 lb each side',
  'too-many-sets': 'Squat 99 sets of 5\nBench 99 sets of 5',
  'too-long': 'Squat 3x5\n'.repeat(2_001),
};

test.beforeEach(async ({ preview, launchApp }) => {
  await launchApp();
  await preview.tapButton('Describe a workout…');
});

test('Compose with each kind of text', async ({ preview, checkLayout }) => {
  await checkLayout('compose-empty');
  for (const [stateName, text] of Object.entries(TEXTS_BY_STATE)) {
    await preview.getComposeField().fill(text);
    await checkLayout(`compose-${stateName}`);
  }
});

test('Compose with expanded lines', async ({ preview, checkLayout }) => {
  await preview.getComposeField().fill('Hey, here is your plan for today!\nSquat 3x5\nFace pulls');
  await preview.tapButton('Add sets');
  await checkLayout('compose-add-sets');
  await preview.tapButton(/line ignored/);
  await preview.getText('Read on your phone, even offline.').scrollIntoViewIfNeeded();
  await checkLayout('compose-ignored');
});

test('Compose during and after a request', async ({ page, preview, checkLayout }) => {
  await preview.getComposeField().fill('A hard leg day #slow');
  await preview.tapButton('Generate');
  await checkLayout('compose-generating');
  await preview.tapButton('Cancel');
  await preview.getComposeField().fill('A hard leg day #refuse');
  await preview.tapButton('Generate');
  await page.getByRole('alert').waitFor();
  await checkLayout('compose-not-understood');
});

test('Compose offline', async ({ context, checkLayout }) => {
  await context.setOffline(true);
  await checkLayout('compose-offline');
});

test('Compose during dictation', async ({ page, preview, checkLayout }) => {
  await page.route('**/v1/transcribe', () => {});
  await preview.tapButton('Dictate');
  await preview.getText(/^0:02/).waitFor();
  await checkLayout('compose-recording');
  await preview.tapButton('Stop');
  await checkLayout('compose-transcribing');
});

test('Compose without microphone access', async ({ preview, checkLayout }) => {
  await preview.denyPermission('microphone');
  await preview.tapButton('Dictate');
  await checkLayout('compose-denied');
});
