import { defineConfig } from 'vitest/config';

const shared = { testTimeout: 60_000, hookTimeout: 120_000, isolate: false };
const api = 'backend/test/api/**/*.test.ts';
const cluster = 'backend/test/support/cluster.ts';

export default defineConfig({
  test: {
    silent: 'passed-only',
    // One worker loads the server and the embedded engine once. `npm test` runs two suites side by side.
    maxWorkers: 1,
    projects: [
      {
        test: {
          name: 'unit',
          testTimeout: shared.testTimeout,
          include: ['contract/test/**/*.test.ts', 'frontend/test/unit/**/*.test.ts'],
        },
      },
      { test: { name: 'embedded', ...shared, include: [api], env: { TEST_ENGINE: 'embedded' } } },
      // The embedded engine runs one transaction at a time, so races prove something only here.
      {
        test: {
          name: 'postgres',
          ...shared,
          globalSetup: cluster,
          env: { TEST_ENGINE: 'postgres' },
          include: [api, 'backend/test/races/**/*.test.ts'],
        },
      },
      // The built command, as separate processes.
      {
        test: {
          name: 'process',
          ...shared,
          globalSetup: [cluster, 'backend/test/process/support/prepare-database.ts'],
          include: ['backend/test/process/**/*.test.ts'],
        },
      },
    ],
  },
});
