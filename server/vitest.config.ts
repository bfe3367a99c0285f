import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'test/template-database.ts',
    // Each file has a server of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 45_000 } },
  },
});
