import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, renameSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, inject, test } from 'vitest';
import { replaceData, writeBackup } from '../src/backups/backups';
import { copyDatabase } from '../src/backups/copy';
import { openSqliteFile, SQLITE_FILE } from '../src/db/open';
import { Client } from './client';
import { connect, openRunningBranch, storedOrderIds, temporaryStorage } from './running-branch';
import { BUILT_CLI, runCommand } from './server-process';

const PRIVATE_MOUNTS = ['--map-root-user', '--mount'];
const canMount = spawnSync('unshare', [...PRIVATE_MOUNTS, 'true']).status === 0;

/** A running branch with one order, and a backup of it. */
async function backedUpBranch() {
  const branch = await openRunningBranch(3);
  const placeOrder = () =>
    new Client(branch.server.url, branch.tokens[0]).outcome('POST /orders', branch.kitOrder());
  await placeOrder();
  const { DATA_DIR: BACKUP_DIR } = await temporaryStorage(undefined);
  const backup = join(BACKUP_DIR, 'first.sqlite');
  await runCommand(['backup', backup], branch.environment);
  return { ...branch, environment: { ...branch.environment, BACKUP_DIR }, backup, placeOrder };
}

async function ordersRestoredFrom(backup: string) {
  const fresh = await temporaryStorage(undefined);
  await runCommand(['restore', backup], fresh);
  return storedOrderIds(await connect(fresh));
}

describe.runIf(inject('postgresUrl'))('on PostgreSQL', () => {
  test.runIf(canMount)('a backup to a disk with little room to spare is whole', async () => {
    const { environment, db, backup } = await backedUpBranch();
    const room = Math.round(statSync(backup).size * 1.8);
    const script = `mkdir usb && mount -t tmpfs -o size=${room} none usb && "$@" usb/tight && cp usb/tight .`;
    const ended = spawnSync(
      'unshare',
      [...PRIVATE_MOUNTS, 'sh', '-c', script, 'sh', ...BUILT_CLI, 'backup'],
      {
        cwd: environment.BACKUP_DIR,
        env: { PATH: process.env.PATH, ...environment },
      },
    );

    expect(ended.status).toBe(0);
    expect(await ordersRestoredFrom(join(environment.BACKUP_DIR, 'tight'))).toEqual(await storedOrderIds(db));
  });

  test('a backup that starts during a restore holds what was restored', async () => {
    const { environment, db, backup } = await backedUpBranch();
    const [source, during] = [await openSqliteFile(backup), join(environment.BACKUP_DIR, 'during.sqlite')];
    const heldUp = sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

    const [backingUp] = await db.transaction().execute(async (tx) => {
      await copyDatabase(source, tx);
      const started = [writeBackup(db, during)];
      await expect.poll(async () => (await heldUp.execute(db)).rows).toHaveLength(1);
      return started;
    });
    await Promise.all([backingUp, source.destroy()]);

    expect(await ordersRestoredFrom(during)).toEqual(await storedOrderIds(db));
  });

  test('a restore that fails at its last step leaves a branch that still takes orders', async () => {
    const { environment, db, backup, placeOrder } = await backedUpBranch();
    await placeOrder();
    // The backup's rows pass this check; marking them as changed, which comes last, does not.
    await sql`alter table stock add constraint stale check (revision < ${sql.lit(Date.now())}) not valid`.execute(
      db,
    );

    expect(await runCommand(['restore', backup, '--replace'], environment)).toMatchObject({ exitCode: 1 });
    await sql`alter table stock drop constraint stale`.execute(db);
    expect(await placeOrder()).toBe('ok');
    expect(await storedOrderIds(db)).toHaveLength(3);
  });
});

test('a backup that lacks only its last bytes is refused', async () => {
  const { backup } = await backedUpBranch();
  truncateSync(backup, statSync(backup).size - 1);

  expect(await runCommand(['restore', backup], await temporaryStorage(inject('postgresUrl')))).toEqual({
    exitCode: 1,
    output: expect.stringContaining('is damaged'),
  });
});

test('a backup of a database that holds nothing fails', async () => {
  const { DATA_DIR: BACKUP_DIR } = await temporaryStorage(undefined);
  const mistaken = { ...(await temporaryStorage(inject('postgresUrl'))), BACKUP_DIR };
  await runCommand(['export'], mistaken);

  expect(await runCommand(['backup'], mistaken)).toEqual({
    exitCode: 1,
    output: expect.stringContaining('Check DATA_DIR and DATABASE_URL'),
  });
  expect(readdirSync(BACKUP_DIR)).toEqual([]);
});

test.runIf(inject('postgresUrl')).for(['SIGINT', 'SIGTERM', 'SIGHUP'] as const)(
  'a restore stopped by %s leaves no stray copy of the customers’ data',
  async (signal) => {
    const { environment, server, db, backup } = await backedUpBranch();
    await server.stop();
    const files = () =>
      [environment.DATA_DIR, environment.BACKUP_DIR].flatMap((folder) => readdirSync(folder));
    const [program = '', ...args] = [...BUILT_CLI, 'restore', backup, '--replace'];

    const ended = await db.transaction().execute(async (tx) => {
      // Holds the restore in its own backup, when it has an unfinished file in both folders.
      await sql`lock table orders`.execute(tx);
      const restore = spawn(program, args, { env: environment, stdio: 'ignore' });
      await expect.poll(files).toHaveLength(3);
      restore.kill(signal);
      return once(restore, 'exit');
    });

    expect(ended).toEqual([null, signal]);
    expect(files()).toEqual(['first.sqlite']);
  },
);

test.skipIf(inject('postgresUrl'))('a copy between SQLite files leaves room to handle Ctrl-C', async () => {
  const { db: source } = await openRunningBranch(1);
  const db = await connect(await temporaryStorage(undefined));
  let hasYielded = false;

  setImmediate(() => (hasYielded = true));
  await replaceData({ db, clock: Date.now }, source);
  expect(hasYielded).toBe(true);
});

test.skipIf(inject('postgresUrl'))('a damaged database is named, with a way out that works', async () => {
  const { environment, server, db, backup } = await backedUpBranch();
  const file = join(environment.DATA_DIR, SQLITE_FILE);
  await db.destroy();
  await server.stop();

  for (const damage of [() => truncateSync(file, 100_000), () => writeFileSync(file, 'Not a database')]) {
    damage();
    for (const args of [['start'], ['restore', backup, '--replace']])
      expect(await runCommand(args, environment)).toEqual({
        exitCode: 1,
        output: expect.stringContaining(`${file} is damaged. Stop the server, move its folder aside`),
      });
  }
  renameSync(environment.DATA_DIR, join(environment.BACKUP_DIR, 'damaged'));
  expect(await runCommand(['restore', backup], environment)).toMatchObject({ exitCode: 0 });
});
