import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['test/phones/*.check.ts'], reporters: 'verbose', testTimeout: 120_000 },
});
