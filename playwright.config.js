import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './dev/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/buildPreview.js',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
