import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, inject, test } from 'vitest';
import { PACKAGE_ROOT } from '../src/paths';
import { temporaryStorage } from './running-branch';

/** A branch with the starter catalog, and npm as typed in a folder of the operator's own. */
async function openTerminal() {
  const [{ DATA_DIR }, { DATA_DIR: cwd }] = [
    await temporaryStorage(undefined),
    await temporaryStorage(undefined),
  ];
  const npmRun = (...args: string[]) =>
    execFileSync('npm', ['--prefix', PACKAGE_ROOT, '--no-update-notifier', 'run', ...args], {
      cwd,
      env: { PATH: process.env.PATH, DATA_DIR, BACKUP_DIR: DATA_DIR },
      encoding: 'utf8',
    });
  npmRun('import', '--', '--starter');
  return { cwd, npmRun };
}

describe.skipIf(inject('postgresUrl') || process.platform === 'win32')('through npm run', () => {
  test('a relative path means the folder in which it was typed', async () => {
    const { cwd, npmRun } = await openTerminal();
    const [sheet, backup] = ['price list.csv', 'نسخة اليوم.sqlite'];
    npmRun('export', '--', sheet);
    npmRun('backup', '--', backup);

    expect(readdirSync(cwd).sort()).toEqual([sheet, backup]);
    expect(npmRun('import', '--', sheet)).toContain('0 new, 0 changed');
    expect(npmRun('restore', '--', backup, '--replace')).toContain('Restored');
  });

  test('--dry-run saves nothing, also when npm keeps the option for itself', async () => {
    const { cwd, npmRun } = await openTerminal();
    const sheet = join(cwd, 'prices.csv');
    writeFileSync(sheet, 'sku,price_egp\nDS001-01,1.00');

    expect(npmRun('import', sheet, '--dry-run')).toContain('nothing was saved');
    npmRun('export', sheet);
    expect(readFileSync(sheet, 'utf8')).toMatch(/\nDS001-01,.*,190\.00,/);
  });
});
