import { expect } from '@playwright/test';

import { PALETTES, SCRIM_COLOR } from '@/theme/palettes';
import { FONTS, MIN_TOUCH_SIZE } from '@/theme/tokens';

import { findStyleProblems, findTextProblems } from './findLayoutProblems';
import { test as previewTest } from '../../../dev/playwright/previewTest';
import { encodeRecords } from '../../support/encodeRecords';

/** Wednesday 22 September 2027, whose day and month have the longest names. */
export const START_TIME_MS = new Date(2027, 8, 22, 18, 5).getTime();

const ANIMATION_MS = 450;
const COMPACT_HEIGHT = 568;
const INSPECTION_STYLE = `
  #root * { pointer-events: auto !important }
  [data-testid="dev-panel"] { display: none !important }`;

async function findProblems(page, theme) {
  const textProblems = await page.evaluate(findTextProblems);
  const styleProblems = await page.evaluate(findStyleProblems, {
    hexColors: [...Object.values(PALETTES[theme]), SCRIM_COLOR],
    fonts: [...Object.values(FONTS), 'material-community'],
    minTouchSize: MIN_TOUCH_SIZE,
  });
  return [...textProblems, ...styleProblems];
}

export const test = previewTest.extend({
  theme: ['dark', { option: true }],

  /** Opens the app with the given records, inside the safe area of a phone of this size. */
  launchApp: async ({ page, context, viewport, theme }, runTest) => {
    await runTest(async (storedData = {}) => {
      const records = await encodeRecords({ ...storedData, settings: { theme } });
      await page.addInitScript((initialRecords) => {
        if (localStorage.length === 0) Object.assign(localStorage, initialRecords);
      }, records);

      const devTools = await context.newCDPSession(page);
      const insets = viewport.height === COMPACT_HEIGHT ? { top: 20 } : { top: 47, bottom: 34 };
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.clock.install({ time: START_TIME_MS });
      await page.goto('/');
    });
  },

  /** Saves a screenshot as `stateName` and expects the screen to have no layout problem. */
  checkLayout: async ({ page, theme }, runTest, { project }) => {
    await runTest(async (stateName) => {
      await page.mouse.move(0, 0);
      await page.waitForTimeout(ANIMATION_MS);
      const styleElement = await page.addStyleTag({ content: INSPECTION_STYLE });
      await page.screenshot({
        path: `test-results/${project.name}/${stateName}.png`,
      });
      // Polled, because an animation can still be running on a slow machine.
      await expect
        .configure({ soft: true })
        .poll(() => findProblems(page, theme), stateName)
        .toEqual([]);
      await styleElement.evaluate((element) => element.remove());
    });
  },
});
