import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { version } from '../package.json';
import { EXPO_CLI, MOBILE } from './setup/expo.js';

function expo(args, settings = {}) {
  const env = {
    PATH: process.env.PATH,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    ...settings,
  };
  return spawnSync(process.execPath, [EXPO_CLI, ...args], { cwd: MOBILE, env, encoding: 'utf8' });
}

test('the command with which Gradle and Xcode bundle a release refuses to run without API_URL', () => {
  const release = ['--platform', 'android', '--dev', 'false', '--bundle-output', '../.cache/refused.js'];
  const { status, stderr } = expo(['export:embed', ...release]);
  expect(stderr).toContain('Set API_URL');
  expect(status).toBe(1);
});

test('both stores get the project’s version, and one build number', () => {
  const config = JSON.parse(expo(['config', '--json']).stdout);
  expect(config.version).toBe(version);
  expect(config.android.versionCode).toBeGreaterThan(1);
  expect(config.ios.buildNumber).toBe(String(config.android.versionCode));
});
