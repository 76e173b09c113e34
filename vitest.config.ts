import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';
import { findPostgres } from './server/test/postgres-cluster.ts';

function project(name: string, include: string): TestProjectInlineConfiguration {
  const globalSetup = name === 'core' ? [] : ['server/test/global-setup.ts'];
  return { extends: true, test: { name, include: [include], globalSetup } };
}

const SERVER_TESTS = 'server/**/*.test.ts';
const testsPostgres = Boolean(process.env.CI || findPostgres());
if (!testsPostgres) console.warn('PostgreSQL is not installed, so the server is tested on SQLite only.');

export default defineConfig({
  test: {
    // Far from Cairo, so that code which leans on the machine's zone fails.
    env: { TZ: 'America/Los_Angeles' },
    // No test mocks a module, and loading the server afresh for each file takes seconds.
    isolate: false,
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { requireAssertions: true, poll: { timeout: 20_000 } },
    projects: [
      project('core', '{core,scripts}/**/*.test.ts'),
      project('sqlite', SERVER_TESTS),
      ...(testsPostgres ? [project('postgres', SERVER_TESTS)] : []),
      project('browser', 'e2e/**/*.test.ts'),
    ],
  },
});
