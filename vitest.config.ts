import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server}/src/**/*.test.ts'],
    globalSetup: 'scripts/server-bundle.ts',
    setupFiles: 'scripts/seed-property-tests.ts',
    // Each test has a server of its own, and loading the server again for each file would take minutes in all.
    isolate: false,
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
