import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    // A worker loads the packages once; resetModules gives each file new copies of our own modules.
    isolate: false,
    setupFiles: 'test/support/resetModules.ts',
    // Each worker holds up to 8 of PostgreSQL's default 100 connections.
    maxWorkers: 4,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
