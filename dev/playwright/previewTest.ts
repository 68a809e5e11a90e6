import { test as baseTest, type Locator, type Page } from '@playwright/test';

/** Differs from the port of `npm run dev`, so that both can run at once. */
export const API_PORT = 18_787;

/** Drives the browser preview as an athlete would. */
class Preview {
  private readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Ignores the screens that stay mounted beneath the current one. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getComposeField(): Locator {
    return this.page.getByRole('textbox', { name: 'Workout description or list of sets' });
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async selectMenuItem(name: string): Promise<void> {
    await this.page.getByRole('menuitem', { name, exact: true }).click();
  }

  async denyPermission(permission: 'microphone' | 'notifications'): Promise<void> {
    await this.tapButton('Simulated device');
    await this.page.getByLabel(`Deny ${permission}`).click();
    await this.tapButton('Simulated device');
  }

  async copyText(text: string): Promise<void> {
    await this.page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
  }

  async pasteSets(text: string): Promise<void> {
    await this.copyText(text);
    await this.tapButton('Paste your sets');
  }
}

export const test = baseTest.extend<{ preview: Preview }>({
  preview: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.route('**/v1/*', (route) => {
      const url = new URL(route.request().url());
      url.port = String(API_PORT);
      return route.continue({ url: url.href });
    });
    await runTest(new Preview(page));
    baseTest.expect(pageErrors).toEqual([]);
  },
});
