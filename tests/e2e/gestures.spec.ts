import { expect } from '@playwright/test';

import { test } from '../../dev/playwright/previewTest';

async function dragBy(page, locator, { x = 0, y = 0 }) {
  await locator.hover();
  const box = await locator.boundingBox();
  await page.mouse.down();
  // A press takes effect before the pointer moves, as with a finger.
  await page.waitForTimeout(300);
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 20 });
  await page.mouse.up();
}

async function startTabata(preview) {
  await preview.tapButton(/^Tabata/);
  await preview.tapButton('Start');
  await expect(preview.getText('Round 1 / 8')).toBeVisible();
}

test.beforeEach(({ page }) => page.goto('/'));

test('dragging a handle reorders the steps', async ({ page, preview }) => {
  await preview.pasteSets('Monday\nBench 4x8\nRow 4x10\nCurl 3x12');
  await preview.tapButton('Use these sets');

  await dragBy(page, page.getByTestId('drag-handle').first(), { y: 110 });

  await expect(preview.getText(/^(Bench|Row|Curl)$/)).toHaveText(['Row', 'Bench', 'Curl']);
});

test('a locked run ignores a tap on Pause', async ({ page, preview }) => {
  await startTabata(preview);
  const pauseBox = await preview.getButton('Pause').boundingBox();
  await preview.tapButton('Lock screen');

  await page.mouse.click(pauseBox.x + 40, pauseBox.y + 40);

  await expect(preview.getButton(/^Locked/)).toBeVisible();
  await expect(preview.getText('Paused')).toBeHidden();
});

test('a double tap unlocks a run', async ({ preview }) => {
  await startTabata(preview);
  await preview.tapButton('Lock screen');

  await preview.getButton(/^Locked/).dblclick();

  await expect(preview.getButton('Pause')).toBeVisible();
});

test('a swipe deletes a session', async ({ page, preview }) => {
  await startTabata(preview);
  await preview.tapButton('End');
  await preview.tapButton('End workout');
  await preview.tapButton('Done');

  await dragBy(page, preview.getButton(/Ended early$/), { x: -170 });

  await expect(preview.getText('No sessions yet')).toBeVisible();
});

test('holding a stepper button repeats until the limit', async ({ page, preview }) => {
  await preview.tapButton('Timer');

  await preview.getButton('Increase Seconds').hover();
  await page.mouse.down();

  await expect(page.getByRole('textbox', { name: 'Seconds' })).toHaveValue('59');
});
