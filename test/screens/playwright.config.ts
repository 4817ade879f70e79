import { defineConfig } from '@playwright/test';
import browserTests from '../../playwright.config';

export default defineConfig({
  ...browserTests,
  testDir: '.',
  globalSetup: '../support/requirePostgres.ts',
  globalTeardown: './readmeSheets.ts',
  timeout: 600_000,
});
