import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server}/src/**/*.test.ts'],
    globalSetup: 'scripts/server-bundle.ts',
    setupFiles: 'scripts/seed-property-tests.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
