import { randomUUID } from 'node:crypto';
import { contract, type RouteKey } from '@dental/core/api/contract';
import { DAY, MINUTE } from '@dental/core/duration';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, inject, test } from 'vitest';
import { runJobs } from '../src/jobs/schedule';
import { secondInstance } from './accounts';
import { openBranch, orderOf } from './branch';
import { Client } from './client';
import { sampleCall } from './sample-calls';
import { openStage, type Stage } from './stage';
import { createStorage } from './storage';

const withKey = (key = randomUUID()) => ({ headers: { 'idempotency-key': key } });
const WRITES = (Object.keys(contract) as RouteKey[]).filter(
  (key) => !key.startsWith('GET') && contract[key].access !== 'public',
);

describe('every signed-in write, sent twice under one key', () => {
  let stage: Stage;
  let removeStorage: () => Promise<void>;
  beforeAll(async () => {
    const storage = await createStorage(inject('postgresUrl'));
    removeStorage = storage.remove;
    stage = await openStage(storage.environment);
  });
  afterAll(() => stage.close().then(removeStorage));

  async function everyRow() {
    const { db, background } = stage.context;
    await background.finished();
    const tables = await db.introspection.getTables();
    const dump = async (name: string) =>
      (await sql`select * from ${sql.table(name)}`.execute(db)).rows
        .map((row) => JSON.stringify(row))
        .sort()
        .join();
    return Object.fromEntries(await Promise.all(tables.map(async ({ name }) => [name, await dump(name)])));
  }

  const changedTables = (before: Record<string, string>, after: Record<string, string>) =>
    Object.keys(after).filter((name) => after[name] !== before[name]);

  test.for(WRITES)('%s changes nothing more, and gets the same answer', async (key) => {
    const { caller, input } = await sampleCall(stage, key);
    const keyed = { ...input, ...withKey() };
    const send = async () => {
      const response = await caller.send(key, keyed);
      return { status: response.status, body: await response.text() };
    };
    const untouched = await everyRow();
    const first = await send();
    expect(first.status, first.body).toBeLessThan(300);
    const once = await everyRow();
    const changed = changedTables(untouched, once);
    if (changed.length > 0) expect(changed, 'it must write through `commit`').toContain('writeKeys');

    expect(await send()).toEqual(first);
    expect(changedTables(once, await everyRow())).toEqual([]);
  });
});

test('a delivery sent ten times at once, to two instances, is received once', async () => {
  const branch = await openBranch();
  const variantId = await branch.variant('DS001-01', 25);
  const manager = await branch.manager();
  const elsewhere = new Client((await secondInstance(branch)).url, manager.token);
  const delivery = { body: { variantId, received: 50 }, ...withKey() };
  const answers = await Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      (index % 2 ? manager : elsewhere).call('PUT /admin/stock', delivery),
    ),
  );
  expect(answers.map(({ onHand }) => onHand)).toEqual(Array(10).fill(75));
  expect(await branch.stockOf(variantId)).toMatchObject({ onHand: 75 });
});

test('a key belongs to one account and one request, and must be a UUID', async () => {
  const branch = await openBranch();
  const variantId = await branch.variant('DS001-01', 25);
  const [manager, colleague] = [await branch.manager(), await branch.signIn('manager')];
  const key = withKey();
  await manager.call('PUT /admin/stock', { body: { variantId, received: 1 }, ...key });
  const other = { body: { variantId, received: 2 }, ...key };
  expect(await manager.refused('PUT /admin/stock', other)).toMatchObject({ http: 409, error: 'id_reused' });
  expect(await colleague.call('PUT /admin/stock', other)).toMatchObject({ onHand: 28 });
  const malformed = { ...other, headers: { 'idempotency-key': 'once' } };
  expect(await manager.outcome('PUT /admin/stock', malformed)).toBe('invalid_input');
});

test('only the token that deleted an account is told again that it did', async () => {
  const branch = await openBranch();
  const student = await branch.signIn();
  const key = withKey();
  const profile = await student.call('DELETE /me', key);
  expect(await student.call('DELETE /me', key)).toEqual(profile);
  expect(await student.outcome('DELETE /me', withKey())).toBe('unauthorized');
  expect(await new Client(branch.url, 'another').outcome('DELETE /me', key)).toBe('unauthorized');
});

test('keys last a day, and a purge takes the answers that show its customer', async () => {
  const branch = await openBranch();
  const keys = () => branch.context.db.selectFrom('writeKeys').select('key').execute();
  const student = await branch.signIn();
  const manager = await branch.manager();
  const order = orderOf([{ variantId: await branch.variant('DS001-01', 5), qty: 1 }]);
  const params = { id: (await student.call('POST /orders', { ...order, ...withKey() })).id };
  await manager.call('PATCH /orders/:id/status', { params, body: { status: 'preparing' } });
  await student.call('DELETE /me');

  branch.now += DAY;
  await runJobs(branch.context);
  expect(await keys()).toHaveLength(1);
  branch.now += MINUTE;
  await runJobs(branch.context);
  expect(await keys()).toEqual([]);

  branch.now += 29 * DAY - MINUTE;
  await manager.call('POST /orders/:id/cancel', { params, body: { reason: 'Closed' }, ...withKey() });
  await runJobs(branch.context);
  expect(await keys()).toEqual([]);
});
