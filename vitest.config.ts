import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps/server,packages,dev/server,test/integration}/**/*.test.ts'],
    globalSetup: 'test/support/test-databases.ts',
    // Each worker holds its own connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // A zone far from UTC exposes code that depends on the process's zone.
    env: { TZ: 'Asia/Tokyo' },
  },
});
