import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './test/support/chromium';

const STAFF_PROJECT = { testDir: 'test/staff', use: { viewport: { width: 1440, height: 900 } } };
const TOUR_PROJECT = { testDir: 'test/screens', timeout: 240_000 };
const SMALL_PHONE = { viewport: { width: 360, height: 640 } };

export default defineConfig<{ fontScale: number }>({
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
    // Without a graphics card, an emulated GPU is slower than software compositing.
    launchOptions: getChromiumOptions(['--disable-gpu']),
  },
  projects: [
    { ...TOUR_PROJECT, name: 'screens-360', use: SMALL_PHONE },
    { name: 'record', testDir: 'test/storedData' },
    { name: 'journeys', testDir: 'test/journeys' },
    { ...STAFF_PROJECT, name: 'staff', testIgnore: 'screens.spec.ts' },
    {
      ...STAFF_PROJECT,
      name: 'screens-staff',
      testMatch: 'screens.spec.ts',
      timeout: TOUR_PROJECT.timeout,
    },
    { ...TOUR_PROJECT, name: 'screens-390', use: { deviceScaleFactor: 2 } },
    { ...TOUR_PROJECT, name: 'screens-nepali', use: { ...SMALL_PHONE, locale: 'ne-NP' } },
    { ...TOUR_PROJECT, name: 'screens-large-text', use: { ...SMALL_PHONE, fontScale: 2 } },
  ],
});
