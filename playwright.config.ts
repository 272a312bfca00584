import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './e2e/support/chromium';
import type { AppOptions } from './e2e/support/fixtures';

const OTHER_SOURCE_TAGS = { sample: /@recorded/, recorded: /@sample/ };

export default defineConfig<object, AppOptions>({
  testDir: 'e2e',
  outputDir: 'build/test-results',
  reporter: 'list',
  fullyParallel: true,
  // Gestures and animations depend on frame timing. A test that needed a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
  },
  projects: (['sample', 'recorded'] as const).flatMap((dataSource) => [
    {
      name: dataSource,
      testMatch: [`e2e/${dataSource}/*.spec.ts`, 'e2e/shared/*.spec.ts'],
      grepInvert: OTHER_SOURCE_TAGS[dataSource],
      use: { dataSource },
    },
    {
      name: `screenshots-${dataSource}`,
      testMatch: 'e2e/screenshots.spec.ts',
      grepInvert: OTHER_SOURCE_TAGS[dataSource],
      use: { dataSource, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
  ]),
});
