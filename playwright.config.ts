import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'dot',
  use: {
    // Set by the global setup, before the workers load this file.
    baseURL: process.env.APP_ORIGIN,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'UTC',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
});
