import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '@runut/dev/chromium';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  globalSetup: './support/serve-app.ts',
  outputDir: process.env.RESULTS_DIR,
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: 'Asia/Makassar',
    screenshot: 'only-on-failure',
  },
});
