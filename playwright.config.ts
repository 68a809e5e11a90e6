import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT } from './dev/playwright/previewTest';
import { PALETTES } from './src/theme/palettes';

const PREVIEW_PORT = 18_081;

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

const layoutProjects = Object.keys(PALETTES).flatMap((theme) =>
  VIEWPORTS.map((viewport) => ({
    name: `layout-${theme}-${viewport.width}`,
    testDir: 'tests/layout',
    use: { theme, viewport },
  })),
);

export default defineConfig<{ theme: string }>({
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  workers: 1,
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'benchmark', testDir: 'benchmarks', testMatch: 'preview.ts', timeout: 600_000 },
    { name: 'screenshots', testDir: 'scripts', testMatch: 'screenshots.ts' },
    ...layoutProjects,
  ],
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write', 'microphone'],
    launchOptions: {
      executablePath: which.sync('chromium'),
      args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
    },
  },
  webServer: [
    {
      command: `npm run serve:preview -- --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      port: PREVIEW_PORT,
    },
    {
      command: 'npm run dev:api',
      port: API_PORT,
      // The empty key overrides .env, so tests never reach a real AI service.
      env: {
        HOST: '127.0.0.1',
        PORT: String(API_PORT),
        OPENAI_API_KEY: '',
        RATE_LIMIT_PER_MINUTE: '100000',
      },
    },
  ],
});
