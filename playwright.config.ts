import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './test/support/chromium';

const STAFF_PROJECT = { testDir: 'test/staff', use: { viewport: { width: 1440, height: 900 } } };

export default defineConfig({
  outputDir: '.dev/test-results',
  // Journeys share one database and one clock.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
  projects: [
    { name: 'record', testDir: 'test/storedData' },
    { name: 'journeys', testDir: 'test/journeys' },
    { ...STAFF_PROJECT, name: 'staff', testIgnore: 'screens.spec.ts' },
    { ...STAFF_PROJECT, name: 'screens-staff', testMatch: 'screens.spec.ts' },
    { name: 'screens-390', testDir: 'test/screens', use: { deviceScaleFactor: 2 } },
    {
      name: 'screens-360',
      testDir: 'test/screens',
      use: { viewport: { width: 360, height: 640 } },
    },
  ],
});
