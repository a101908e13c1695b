import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test,benchmarks}/**/*.spec.ts'],
    globalSetup: 'test/support/global-setup.ts',
    // Each file starts its own application and database, so files can share loaded modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
