import { defineConfig } from '@playwright/test';

import { findChromium } from '@/scripts/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'output/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  reporter: 'list',
  fullyParallel: true,
  timeout: 120_000,
  // The real models run on the page's only thread and block it for seconds on a slow machine.
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
});
