import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './test/support/chromium';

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
    { name: 'journeys', testDir: 'test/journeys' },
    { name: 'screens-390', testDir: 'test/screens', use: { deviceScaleFactor: 2 } },
    {
      name: 'screens-360',
      testDir: 'test/screens',
      use: { viewport: { width: 360, height: 640 } },
    },
  ],
});
