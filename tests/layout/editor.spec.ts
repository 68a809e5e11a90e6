import { test } from './support/layoutTest';
import { BOXING_WORKOUT, LARGEST_WORKOUT, PUSH_DAY } from './support/workouts';

test.beforeEach(({ launchApp }) => launchApp({ workouts: [LARGEST_WORKOUT, BOXING_WORKOUT] }));

test('the Editor with a pasted list', async ({ preview, checkLayout }) => {
  await preview.pasteSets(PUSH_DAY);
  await preview.tapButton('Use these sets');
  await checkLayout('editor-strength');
  await preview.tapButton('Options for Row');
  await checkLayout('editor-step-menu');
  await preview.selectMenuItem('Delete');
  await checkLayout('editor-undo');
  await preview.tapButton('Back');
  await checkLayout('editor-discard');
});

test('the Editor with the largest workout', async ({ preview, checkLayout }) => {
  await preview.tapButton(/^Pull Day/);
  await checkLayout('editor-largest');
  await preview.tapButton('Workout options');
  await checkLayout('editor-menu');
  await preview.selectMenuItem('Delete workout');
  await checkLayout('editor-delete');
  await preview.tapButton('Cancel');
  await preview.tapButton('Step');
  await preview.tapButton('Add');
  await checkLayout('editor-too-long');
});

test('the Editor with intervals', async ({ preview, checkLayout }) => {
  await preview.tapButton(/^Sprint Intervals/);
  await checkLayout('editor-intervals');
});

test('the Editor with boxing rounds', async ({ page, preview, checkLayout }) => {
  await preview.tapButton(/^Heavy Bag/);
  await checkLayout('editor-boxing');
  await page.getByRole('combobox', { name: 'Workout type' }).click();
  await checkLayout('editor-type');
});

test('the Editor without a name or steps', async ({ page, preview, checkLayout }) => {
  await preview.tapButton('Build your own');
  await preview.tapButton('Options for Work');
  await preview.selectMenuItem('Delete');
  await preview.tapButton('My workout');
  await page.getByLabel('Name', { exact: true }).clear();
  await page.keyboard.press('Enter');
  await checkLayout('editor-empty');
});

test('the Editor after a failed save', async ({ page, preview, checkLayout }) => {
  await preview.tapButton(/^Tabata/);
  await page.evaluate(() => delete Storage.prototype.setItem);
  await preview.tapButton('Save');
  await checkLayout('editor-save-failed');
});

test('the step sheet for a set', async ({ page, preview, checkLayout }) => {
  await preview.tapButton(/^Pull Day/);
  await preview.tapButton(/^Single-arm/);
  await checkLayout('editor-sheet-set');
  await page.getByLabel('Note', { exact: true }).scrollIntoViewIfNeeded();
  await checkLayout('editor-sheet-end');
  await page.getByRole('combobox', { name: 'Spoken in' }).click();
  await checkLayout('editor-sheet-language');
});

test('the step sheet with an invalid value', async ({ page, preview, checkLayout }) => {
  await preview.tapButton('Build your own');
  await preview.tapButton('Step');
  await page.getByRole('textbox', { name: 'Rounds' }).fill('500');
  await preview.tapButton('Add');
  await checkLayout('editor-sheet-invalid');
});
