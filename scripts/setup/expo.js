import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ROOT, run } from './run.js';

export const MOBILE = join(ROOT, 'mobile');

export const EXPO_CLI = createRequire(join(MOBILE, 'package.json')).resolve('expo/bin/cli');

/**
 * @param {string[]} args
 * @param {Record<string, string>} [settings]
 */
export function expo(args, settings) {
  run(process.execPath, [EXPO_CLI, ...args], {
    cwd: MOBILE,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
  });
}

/** Expo writes the types of its routes as a side effect of this command. */
export function writeRouteTypes() {
  expo(['customize', 'tsconfig.json']);
}

/** Proves that both bundles build. They are never run, so any address serves. */
export function exportPhoneBundles() {
  // Hermes' compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  expo(['export', '-p', 'android', '-p', 'ios', '--output-dir', '../.cache/phones', ...bytecode], {
    API_URL: 'https://orders.example.com',
  });
}
