import { spawnSync } from 'node:child_process';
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

/** @param {string[]} args */
function npm(args) {
  run('npm', args, { shell: process.platform === 'win32' });
}

/** The addon is compiled for one major version of Node. */
function rebuildSqliteIfStale() {
  const probe = spawnSync(process.execPath, ['-e', "new (require('better-sqlite3'))()"], { cwd: ROOT });
  if (probe.status === 0) return;
  console.error(`Rebuilding SQLite for Node ${process.versions.node}.`);
  npm(['rebuild', 'better-sqlite3']);
}

export function installPackages() {
  if (['ci', 'install'].includes(process.env.npm_command ?? '')) return;
  if (!matchesLockFile()) {
    console.error('Installing packages. The first time takes a few minutes.');
    const command = existsSync(INSTALLED) ? ['install', '--no-save'] : ['ci'];
    npm([...command, '--include=dev', '--no-dry-run', '--no-audit', '--no-fund']);
  }
  rebuildSqliteIfStale();
}
