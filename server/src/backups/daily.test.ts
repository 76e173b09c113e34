import { mkdirSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY, HOUR } from '@dental/core/duration';
import { expect, test } from 'vitest';
import { openBranch } from '../../test/branch';
import { startSmsGateway } from '../../test/gateways';
import { checkSqliteFile } from '../db/sqlite';
import { runJobs } from '../jobs/schedule';

/** A real sender is set, and `NODE_ENV` forgotten. */
async function openLiveBranch() {
  const { host } = await startSmsGateway();
  const branch = await openBranch({ SMS_URL: `http://${host}/?to={to}&text={text}`, LOG_LEVEL: 'silent' });
  const pass = async (time: number) => {
    branch.now += time;
    await Promise.all([runJobs(branch.context), runJobs(branch.context)]);
    await branch.context.background.finished();
  };
  return { branch, manager: await branch.manager(), pass, folder: branch.context.settings.BACKUP_DIR };
}

test('a shop with a real sender starts empty, backs itself up each day, and keeps the newest 14', async () => {
  const { manager, pass, folder } = await openLiveBranch();
  expect((await manager.call('GET /catalog')).products).toEqual([]);
  const older = Array.from({ length: 14 }, (_, day) => `daily-2026-12-${day + 10}T00-00-00-000Z.sqlite`);
  mkdirSync(folder);
  for (const name of [...older, 'branch-2026-01-01T00-00-00-000Z.sqlite'])
    writeFileSync(join(folder, name), '');

  for (const time of [0, HOUR, DAY]) await pass(time);

  const made = ['daily-2027-01-10T07-00-00-000Z.sqlite', 'daily-2027-01-11T08-00-00-000Z.sqlite'];
  expect(readdirSync(folder).sort()).toEqual([
    'branch-2026-01-01T00-00-00-000Z.sqlite',
    ...older.slice(2),
    ...made,
  ]);
  expect(statSync(join(folder, made[1]!)).mode & 0o777).toBe(0o600);
  expect(checkSqliteFile(join(folder, made[1]!))).toBe(true);
});

test('managers are told of a failed backup until the next try succeeds', async () => {
  const { manager, pass, folder } = await openLiveBranch();
  writeFileSync(folder, 'in the way');
  await pass(0);
  expect((await manager.call('GET /admin/alerts')).alerts).toMatchObject([{ kind: 'backup_failed' }]);

  rmSync(folder);
  await pass(HOUR);
  expect((await manager.call('GET /admin/alerts')).alerts).toEqual([]);
  expect(readdirSync(folder)).toHaveLength(1);
});
