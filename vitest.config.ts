import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';
import { findPostgres } from './server/test/postgres-cluster.ts';

function project(name: string, include: string, globalSetup: string[] = []): TestProjectInlineConfiguration {
  return { extends: true, test: { name, include: [include], globalSetup } };
}

const SERVER_TESTS = 'server/**/*.test.ts';
const testsPostgres = Boolean(process.env.CI || findPostgres());
if (!testsPostgres) console.warn('PostgreSQL is not installed, so the server is tested on SQLite only.');

export default defineConfig({
  test: {
    // Far from Cairo, so that code which leans on the machine's zone fails.
    env: { TZ: 'America/Los_Angeles' },
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { requireAssertions: true, poll: { timeout: 20_000 } },
    projects: [
      project('core', 'core/**/*.test.ts'),
      project('sqlite', SERVER_TESTS),
      ...(testsPostgres ? [project('postgres', SERVER_TESTS, ['server/test/postgres-setup.ts'])] : []),
      project('browser', 'e2e/**/*.test.ts'),
    ],
  },
});
