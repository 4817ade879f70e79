import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/faults/*.test.ts'],
    globalSetup: 'test/support/requirePostgres.ts',
    testTimeout: 120_000,
    hookTimeout: 60_000,
    reporters: 'verbose',
  },
});
