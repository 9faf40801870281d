import { defineConfig } from '@playwright/test';
import tests from '../playwright.config';

export default defineConfig(tests, {
  testDir: '.',
  testMatch: 'main.ts',
  globalSetup: '../support/serve-app.ts',
  timeout: 900_000,
});
