import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run.js';

const INSTALLED = join(ROOT, 'node_modules/.package-lock.json');

/**
 * @param {string} file
 * @returns {Record<string, { version?: string, optional?: boolean }>}
 */
function packagesIn(file) {
  return JSON.parse(readFileSync(file, 'utf8')).packages;
}

function matchesLockFile() {
  if (!existsSync(INSTALLED)) return false;
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn(join(ROOT, 'package-lock.json'))).every(
    ([path, { version, optional }]) =>
      !path || optional || (installed[path] && installed[path].version === version),
  );
}

export function installPackages() {
  const npmIsInstalling = ['ci', 'install'].includes(process.env.npm_command ?? '');
  if (npmIsInstalling || matchesLockFile()) return;
  console.error('Installing packages. The first time takes a few minutes.');
  const command = existsSync(INSTALLED) ? ['install', '--no-save'] : ['ci'];
  run('npm', [...command, '--include=dev', '--no-dry-run', '--no-audit', '--no-fund'], {
    shell: process.platform === 'win32',
  });
}
