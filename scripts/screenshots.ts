// Regenerates the README's screenshots from the browser preview.
import { test } from '../dev/playwright/previewTest';

const SET_LIST = `Push Day
Bench press 4x6-8 @ 80kg, rest 2 min
Incline DB press 3x10 26kg
A1 Lateral raise 3x15
A2 Dips 3xAMRAP rest 60s
Plank 3x45s rest 30s`;

const REP_SET_COUNT = 13;

test.use({ deviceScaleFactor: 2 });

test('README screenshots', async ({ page, preview }) => {
  async function saveScreenshot(name: string): Promise<void> {
    await page.waitForTimeout(1_000);
    await page.screenshot({
      path: `docs/images/${name}.png`,
      animations: 'disabled',
      style: '[data-testid="dev-panel"] { display: none !important }',
    });
  }

  await page.clock.install({ time: new Date(2027, 0, 8, 18, 5) });
  await page.goto('/');
  await preview.getButton('Paste your sets').waitFor();
  await saveScreenshot('home');
  await preview.pasteSets(SET_LIST);
  await saveScreenshot('compose');
  await preview.tapButton('Use these sets');
  await saveScreenshot('editor');
  await preview.tapButton('Start');
  await preview.getText('Get ready').waitFor();
  for (let setIndex = 0; setIndex < REP_SET_COUNT; setIndex++) {
    await page.clock.fastForward('02:20');
    if (setIndex === 1) await saveScreenshot('run');
    await preview.tapButton('Done');
  }
  await page.clock.fastForward('05:00');
  await preview.getText('Workout complete').waitFor();
  await saveScreenshot('summary');
});
