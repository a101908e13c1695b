import { defineConfig } from 'vitest/config';

const PROCESS_TESTS = 'test/processes/*.spec.ts';

// Each file starts its own application and database, so files can share loaded modules.
const sharedOptions = { isolate: false, testTimeout: 60_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    globalSetup: 'test/support/global-setup.ts',
    projects: [
      {
        test: {
          ...sharedOptions,
          name: 'in-process',
          include: ['{src,dev,test,benchmarks}/**/*.spec.ts'],
          exclude: [PROCESS_TESTS],
        },
      },
      {
        test: {
          ...sharedOptions,
          name: 'processes',
          include: [PROCESS_TESTS],
          globalSetup: 'test/processes/support/build-release.ts',
          testTimeout: 180_000,
        },
      },
    ],
  },
});
