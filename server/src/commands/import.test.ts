import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, inject, onTestFinished, test } from 'vitest';
import { createStorage } from '../../test/storage';

test('the commands load the starter, refuse a faulty file, apply a good one, ask, and export', async () => {
  const { environment, remove } = await createStorage(inject('postgresUrl'));
  onTestFinished(remove);
  const file = join(environment.DATA_DIR, 'products.csv');
  const run = (...args: string[]) =>
    spawnSync(process.execPath, ['--import', 'tsx', 'server/src/cli.ts', ...args], {
      env: { ...process.env, ...environment },
      encoding: 'utf8',
    });

  expect(run('import', '--starter').stdout).toContain('Variants: 3011 new');

  writeFileSync(file, 'sku,price_egp,received\nDS001-01,200,5\nDS001-02,free,');
  expect(run('import', file)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Nothing was imported. Row 3, column price_egp'),
  });

  writeFileSync(file, 'sku,price_egp,received\nDS001-01,200,5');
  expect(run('import', file).stdout).toContain(
    'DS001-01 Cotton Rolls (500 pcs) [No. 1] | price_egp 190.00 -> 200.00',
  );
  expect(run('import', file)).toMatchObject({ status: 1, stderr: expect.stringContaining('--answer=yes') });
  expect(run('import', file, '--answer=no').stdout).toContain('Units added to stock: 0');

  writeFileSync(file, 'Ware,Preis\nZork,5');
  expect(run('import', file).stderr).toContain('2. Preis: 5');
  expect(run('import', file, '--columns=name,price').stdout).toContain('Products: 1 new');

  run('export', file);
  expect(readFileSync(file, 'utf8')).toMatch(/\nDS001-01,.*,200\.00,5,/);
});
