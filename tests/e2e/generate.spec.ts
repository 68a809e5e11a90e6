import { expect } from '@playwright/test';

import { test } from '../../dev/playwright/previewTest';

const PROMPT = '8 rounds of 30 seconds work and 15 seconds rest';

async function generateWorkout(preview, prompt) {
  await preview.tapButton('Describe a workout…');
  await preview.getComposeField().fill(prompt);
  await preview.tapButton('Generate');
}

test.beforeEach(({ page }) => page.goto('/'));

test('a description comes back from the server as a 5:45 workout', async ({ preview }) => {
  await generateWorkout(preview, PROMPT);

  await expect(preview.getText('5:45')).toBeVisible();
  await expect(preview.getButton(/rest 0:15.*8 × 0:30/)).toBeVisible();
});

test('a refusal by the server asks to rephrase', async ({ preview }) => {
  await generateWorkout(preview, 'a poem #refuse');

  await expect(preview.getText("Couldn't understand that workout — try rephrasing")).toBeVisible();
});

test('offline, Build manually opens the Editor with one blank step', async ({
  context,
  preview,
}) => {
  await expect(preview.getButton('Paste your sets')).toBeVisible();
  await context.setOffline(true);
  await generateWorkout(preview, PROMPT);
  await expect(preview.getText('Offline')).toBeVisible();

  await preview.tapButton('Build manually');

  await expect(preview.getButton(/^Options for/)).toHaveCount(1);
});

test('with the microphone denied, a note appears and typing still works', async ({
  page,
  preview,
}) => {
  await preview.denyPermission('microphone');

  await preview.tapButton('Dictate');
  await expect(preview.getText('Microphone access is off')).toBeVisible();
  await preview.getComposeField().fill(PROMPT);
  await preview.tapButton('Generate');

  await expect(preview.getText('5:45')).toBeVisible();
});

test('a recording is transcribed by the server into the field', async ({ page, preview }) => {
  await preview.tapButton('Dictate');
  await expect(page.getByRole('timer')).toHaveText(/0:0[1-9]/);

  await preview.tapButton('Stop');

  await expect(preview.getComposeField()).toHaveValue(PROMPT);
});
