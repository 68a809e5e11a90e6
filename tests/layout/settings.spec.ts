import { test } from './support/layoutTest';

test.beforeEach(({ launchApp }) => launchApp());

test('Settings', async ({ page, preview, checkLayout }) => {
  await preview.tapButton('Settings');
  await checkLayout('settings-cues');
  await page.getByRole('combobox', { name: 'Cue language' }).click();
  await checkLayout('settings-language');
  await page.getByRole('radio', { name: 'German' }).click();
  await page.getByRole('switch', { name: 'Keep screen awake' }).scrollIntoViewIfNeeded();
  await checkLayout('settings-theme');
  await preview.getText(/^Setcall \d/).scrollIntoViewIfNeeded();
  await checkLayout('settings-privacy');
  await preview.tapButton('Delete all data');
  await checkLayout('settings-delete');
});

test('Settings without notifications', async ({ preview, checkLayout }) => {
  await preview.denyPermission('notifications');
  await preview.tapButton('Settings');
  await checkLayout('settings-denied');
});

test('Boxing combos', async ({ page, preview, checkLayout }) => {
  await preview.tapButton('Settings');
  await preview.tapButton(/^Boxing combos/);
  await checkLayout('settings-combos-empty');
  for (const text of ['Double jab, slip, roll, a hook', 'Jab cross']) {
    await page.getByLabel('New combo').fill(text);
    await preview.tapButton('Add');
  }
  await checkLayout('settings-combos-duplicate');
});
