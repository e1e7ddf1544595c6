import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS, E2E_APP_URL, PHONE_VIEWPORTS } from './e2e/environment';

/** Set APP_URL to use an app that is already running, such as that of `npm run dev`. */
const runningAppUrl = process.env.APP_URL;

const screenshotProjects = Object.values(PHONE_VIEWPORTS).flatMap((viewport) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    name: `screenshots-${viewport.width}x${viewport.height}-${colorScheme}`,
    testDir: 'e2e/screenshots',
    use: { viewport, colorScheme },
  })),
);

export default defineConfig({
  outputDir: 'output/playwright',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: runningAppUrl ?? E2E_APP_URL,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    viewport: PHONE_VIEWPORTS.usual,
    locale: 'en-GB',
    actionTimeout: 20_000,
  },
  projects: [{ name: 'flows', testDir: 'e2e/flows' }, ...screenshotProjects],
  // Playwright's FORCE_COLOR would print every frame of the dictionary's progress bar.
  webServer: runningAppUrl
    ? undefined
    : { command: 'tsx e2e/serve.ts', url: E2E_APP_URL, timeout: 900_000, env: { FORCE_COLOR: '' } },
});
