import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'browser',
  outputDir: '../test-results',
  globalSetup: './browser/support/globalSetup.ts',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 600_000,
  expect: { timeout: 20_000 },
  use: { actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
