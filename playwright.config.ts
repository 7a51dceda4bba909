import { defineConfig } from '@playwright/test';

import { CHROMIUM, PHONE } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test',
  testMatch: '*.spec.ts',
  globalSetup: './test/browser/support/globalSetup.ts',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  workers: 2,
  // A test that passes only on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: process.env.PREVIEW_URL,
    launchOptions: CHROMIUM,
    actionTimeout: 30_000,
  },
});
