import { randomUUID } from 'node:crypto';
import { chmodSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { contract, type RouteKey } from '@dental/core/api/contract';
import type { Kysely } from 'kysely';
import { expect, inject, test } from 'vitest';
import { issueCode } from '../src/auth/issued-codes';
import { change } from '../src/db/change';
import type { Db } from '../src/db/tables';
import { sha256 } from '../src/hash';
import { faultsInBooks } from './books';
import { Client } from './client';
import { photoForm } from './photo-form';
import { connect, openRunningBranch, startBuiltServer, temporaryStorage } from './running-branch';
import { sampleCall } from './sample-calls';
import { runCommand } from './server-process';
import { openStage } from './stage';
import { uploadOf } from './uploads';

/** A fingerprint of each table. Revisions are left out, since a restore moves them on. */
async function contentsOf(db: Db): Promise<Record<string, string>> {
  const contents: Record<string, string> = {};
  for (const { name } of await db.introspection.getTables()) {
    const rows = await (db as unknown as Kysely<Record<string, Record<string, unknown>>>)
      .selectFrom(name)
      .selectAll()
      .execute();
    const printed = rows.map(({ revision: _revision, ...row }) => JSON.stringify(row));
    if (name !== 'revisions') contents[name] = sha256(printed.sort().join());
  }
  return contents;
}

async function branchWithHistory(clusterUrl?: string) {
  const branch = await openRunningBranch(30, clusterUrl);
  await new Client(branch.server.url, branch.tokens.pop()).call('POST /orders', branch.kitOrder());
  await branch.manager.call('POST /admin/photos', { form: await photoForm() });
  return { ...branch, BACKUP_DIR: (await temporaryStorage(undefined)).DATA_DIR };
}

test('a backup taken during a rush is whole, and a restore brings every table back', async () => {
  const { environment, server, db, tokens, kitOrder, BACKUP_DIR } = await branchWithHistory();
  const [busy, quiet] = [join(BACKUP_DIR, 'busy.sqlite'), join(BACKUP_DIR, 'quiet.sqlite')];
  const backingUp = runCommand(['backup', busy], environment);
  let isBackedUp = false;
  void backingUp.then(() => (isBackedUp = true));
  for (const student = new Client(server.url, tokens[1]); !isBackedUp;) {
    const { id } = await student.call('POST /orders', kitOrder());
    await student.call('POST /orders/:id/cancel', { params: { id } });
  }
  expect(await backingUp).toMatchObject({ exitCode: 0 });
  await runCommand(['backup', quiet], environment);

  const fresh = await temporaryStorage(inject('postgresUrl'));
  expect(await runCommand(['restore', busy], fresh)).toMatchObject({ exitCode: 0 });
  const restored = await connect(fresh);
  expect(await faultsInBooks(restored)).toEqual([]);
  await restored.destroy();
  expect(await runCommand(['restore', quiet, '--replace'], { ...fresh, BACKUP_DIR })).toMatchObject({
    exitCode: 0,
  });
  expect(await contentsOf(await connect(fresh))).toEqual(await contentsOf(db));
  expect(readdirSync(BACKUP_DIR)).toContainEqual(expect.stringMatching(/^before-restore-/));

  const student = new Client((await startBuiltServer(fresh)).url, tokens[0]);
  expect(await student.outcome('POST /orders', kitOrder())).toBe('ok');
});

test('with rows in every table, a restore and a move each bring all of them', async () => {
  const environment = await temporaryStorage(inject('postgresUrl'));
  const stage = await openStage(environment);
  for (const key of Object.keys(contract) as RouteKey[]) {
    const { caller, input } = await sampleCall(stage, key);
    await caller.outcome(key, { ...input, headers: { 'idempotency-key': randomUUID() } });
  }
  const priceList = (csv: string) => uploadOf('file', Buffer.from(csv));
  await stage.manager.call('POST /admin/import', priceList('Item,Price\nZorvex gel,10\n'));
  await stage.manager.call('POST /admin/import', priceList('sku,received\nDS001-01,3\n'));
  await stage.manager.call('POST /admin/imports', priceList('Item,Price\nZorvex gel,11\n'));
  await stage.close();
  const db = await connect(environment);
  // No sample call leaves a row in these.
  const { id: orderId } = await db.selectFrom('orders').select('id').executeTakeFirstOrThrow();
  await db.insertInto('bagsToUnpack').values({ orderId }).execute();
  const { id: userId } = await db.selectFrom('users').select('id').executeTakeFirstOrThrow();
  const owed = { id: orderId, userId, kind: 'ready', about: orderId, attempts: 0, queuedAt: 0 };
  await db
    .insertInto('outbox')
    .values({ ...owed, dueAt: Number.MAX_SAFE_INTEGER })
    .execute();
  await change({ db, clock: Date.now }, null, (current) => issueCode(current, '+201000000000'));
  await db.insertInto('unusedSmsCodes').values({ date: '2027-01-10', count: 1 }).execute();
  await db.insertInto('pendingScrubs').values({ id: orderId }).execute();
  await db.insertInto('offSaleInBags').values({ orderId, variantId: 1, qty: 1, counts: 0 }).execute();
  await db
    .insertInto('relatedLinks')
    .values({ productId: 1, relatedProductId: 2, kind: 'used_with' })
    .execute();
  const before = await contentsOf(db);
  expect(Object.keys(before).filter((table) => before[table] === sha256(''))).toEqual([]);

  const [embedded, last] = [await temporaryStorage(undefined), await temporaryStorage(inject('postgresUrl'))];
  const backup = join(environment.DATA_DIR, 'all.sqlite');
  expect(await runCommand(['backup', backup], environment)).toMatchObject({ exitCode: 0 });
  expect(await runCommand(['restore', backup], embedded)).toMatchObject({ exitCode: 0 });
  if (last.DATABASE_URL) await runCommand(['move-to-postgres', last.DATABASE_URL], embedded);

  expect(await contentsOf(await connect(last.DATABASE_URL ? last : embedded))).toEqual(before);
});

test('neither a backup nor a restore overwrites anything unasked', async () => {
  const { environment, db, BACKUP_DIR } = await branchWithHistory();
  const [backup, stranger] = [join(BACKUP_DIR, 'one.sqlite'), join(BACKUP_DIR, 'notes.txt')];
  writeFileSync(stranger, 'Not a database');
  await runCommand(['backup', backup], environment);
  const before = await contentsOf(db);

  for (const [args, complaint] of [
    [['backup', backup], 'already exists'],
    [['restore', backup], 'add --replace'],
    [['restore', stranger, '--replace'], 'is not a backup'],
    [['backup', join(stranger, 'two.sqlite')], 'as a folder'],
  ] as const) {
    const ended = await runCommand([...args], { ...environment, BACKUP_DIR });
    expect(ended).toEqual({ exitCode: 1, output: expect.stringContaining(complaint) });
  }
  expect(await contentsOf(db)).toEqual(before);
});

test('a restore is refused while a server has the database open', async () => {
  const { environment, db, BACKUP_DIR } = await branchWithHistory();
  const backup = join(BACKUP_DIR, 'one.sqlite');
  await runCommand(['backup', backup], environment);
  await db.destroy();

  const ended = await runCommand(['restore', backup, '--replace'], { ...environment, BACKUP_DIR });
  expect(ended).toEqual({ exitCode: 1, output: expect.stringContaining('Stop the server first') });
});

test.runIf(inject('postgresUrl'))('a stopped branch moves from SQLite to an empty PostgreSQL', async () => {
  const { environment, server, db, tokens, kitOrder } = await branchWithHistory('');
  const target = await temporaryStorage(inject('postgresUrl'));
  const move = () => runCommand(['move-to-postgres', target.DATABASE_URL ?? ''], environment);
  const before = await contentsOf(db);
  await db.destroy();

  expect((await move()).output).toContain('Stop the server first');
  await server.stop();
  expect(await move()).toMatchObject({ exitCode: 0 });
  expect(await contentsOf(await connect(target))).toEqual(before);
  expect((await move()).output).toContain('already holds data');
  const forgetful = await runCommand(['start'], environment);
  expect(forgetful).toEqual({
    exitCode: 1,
    output: expect.stringContaining(target.DATABASE_URL!.split('@')[1]!),
  });
  const student = new Client((await startBuiltServer(target)).url, tokens[0]);
  expect(await student.outcome('POST /orders', kitOrder())).toBe('ok');
});

test.skipIf(inject('postgresUrl'))(
  'only its owner can read the database, even one from an earlier release',
  async () => {
    const environment = await temporaryStorage(undefined);
    await (await connect(environment)).destroy();
    chmodSync(join(environment.DATA_DIR, 'branch.sqlite'), 0o644);
    await startBuiltServer(environment);
    const modes = readdirSync(environment.DATA_DIR).map(
      (name) => statSync(join(environment.DATA_DIR, name)).mode & 0o777,
    );
    expect(modes).toEqual([0o600, 0o600, 0o600]);
  },
);
