import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,server,app,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/faults/**'],
    globalSetup: 'test/support/requirePostgres.ts',
    // Each file runs its own server, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
