import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { sql } from 'kysely';
import { expect, inject, onTestFinished, test } from 'vitest';
import { faultsInBooks } from './books';
import { openBranch, orderOf } from './branch';
import { Client } from './client';
import { startPostgres } from './postgres-cluster';
import { openRunningBranch, startBuiltServer, storedOrderIds } from './running-branch';
import { FIVE_LINE_LIST } from './scans';
import { runCommand } from './server-process';
import { uploadOf } from './uploads';

const UNAVAILABLE = { http: 503, error: 'unavailable' };
const SYNCHRONOUS_FULL = 2;
type RunningBranch = Awaited<ReturnType<typeof openRunningBranch>>;

/** Everyone orders, 16 at a time, and `interrupt` strikes at the tenth answer. */
async function interruptedRush({ server, tokens, kitOrder }: RunningBranch, interrupt: () => unknown) {
  const attempts = tokens.map((token) => ({ token, order: kitOrder(), outcome: 'not sent' }));
  const waiting = [...attempts];
  let answers = 0;
  const work = async (): Promise<void> => {
    for (let next = waiting.shift(); next; next = waiting.shift()) {
      next.outcome = await new Client(server.url, next.token)
        .outcome('POST /orders', next.order)
        .catch(() => 'lost');
      if (++answers === 10) await interrupt();
    }
  };
  await Promise.all(Array.from({ length: 16 }, work));
  return {
    attempts,
    acknowledged: attempts.filter(({ outcome }) => outcome === 'ok').map(({ order }) => order.body.id),
  };
}

function loggedTokens({ server, tokens }: RunningBranch): string[] {
  return tokens.filter((token) => server.output().includes(token));
}

test('kill -9 in a rush loses no acknowledged order, leaves no half order, and retries make no doubles', async () => {
  const branch = await openRunningBranch(100);
  const { attempts, acknowledged } = await interruptedRush(branch, () => branch.server.stop('SIGKILL'));
  const { url } = await startBuiltServer(branch.environment);

  expect(acknowledged.length).toBeLessThan(attempts.length);
  expect(await storedOrderIds(branch.db)).toEqual(expect.arrayContaining(acknowledged));
  expect(await faultsInBooks(branch.db)).toEqual([]);
  for (const { token, order } of attempts) await new Client(url, token).call('POST /orders', order);
  expect(await storedOrderIds(branch.db)).toHaveLength(attempts.length);
});

// In a rush the signal may well land between two orders, so this one is aimed.
test('kill -9 in the middle of an order leaves nothing of it', async () => {
  const { environment, server, db, tokens, kitOrder } = await openRunningBranch(1);
  const dying = await startBuiltServer(environment, [
    process.execPath,
    '--import=tsx',
    'server/test/dying-server.ts',
  ]);
  const order = kitOrder();

  await expect(new Client(dying.url, tokens[0]).send('POST /orders', order)).rejects.toThrow('fetch failed');
  expect(await storedOrderIds(db)).toEqual([]);
  expect(await faultsInBooks(db)).toEqual([]);
  expect(await new Client(server.url, tokens[0]).outcome('POST /orders', order)).toBe('ok');
});

test('SIGTERM answers every order that it stores, exits cleanly, and has logged no token', async () => {
  const branch = await openRunningBranch(100);
  let ending: ReturnType<typeof branch.server.stop> | undefined;
  const { acknowledged } = await interruptedRush(branch, () => (ending = branch.server.stop()));

  expect(await ending).toMatchObject({ exitCode: 0 });
  expect(await storedOrderIds(branch.db)).toEqual(acknowledged.sort());
  expect(branch.server.output()).toContain('/orders');
  expect(loggedTokens(branch)).toEqual([]);
});

test('SIGTERM stops taking calls, and waits for an order that is still arriving', async () => {
  const { server, db, tokens, kitOrder } = await openRunningBranch(1);
  const { body } = kitOrder();
  const headers = { authorization: `Bearer ${tokens[0]}`, 'content-type': 'application/json' };
  const slow = request(`${server.url}/orders`, {
    method: 'POST',
    headers: { ...headers, expect: '100-continue' },
  });
  const answered = once(slow, 'response') as Promise<[IncomingMessage]>;
  await once(slow, 'continue');

  const ending = server.stop();
  await expect.poll(() => fetch(`${server.url}/health`).catch(() => 'closed')).toBe('closed');
  slow.end(JSON.stringify(body));

  expect((await answered)[0].resume().statusCode).toBe(200);
  expect(await ending).toMatchObject({ exitCode: 0 });
  expect(await storedOrderIds(db)).toEqual([body.id]);
});

test('SIGTERM waits for a list that is being read', async () => {
  const { server, db, tokens } = await openRunningBranch(1);
  await new Client(server.url, tokens[0]).call('POST /scans', uploadOf('photo', FIVE_LINE_LIST));

  expect(await server.stop()).toMatchObject({ exitCode: 0 });
  expect(await db.selectFrom('scanJobs').select('status').execute()).toEqual([{ status: 'review' }]);
});

// A killed process leaves its unsynced writes with the kernel, so only a power cut would show this one.
test.skipIf(inject('postgresUrl'))('SQLite syncs every commit', async () => {
  const { db } = (await openBranch()).context;

  expect((await sql`pragma synchronous`.execute(db)).rows).toEqual([{ synchronous: SYNCHRONOUS_FULL }]);
});

test.runIf(inject('postgresUrl'))(
  'PostgreSQL going away in a rush gives 503, and the server recovers',
  async () => {
    const cluster = await startPostgres();
    onTestFinished(() => cluster.remove());
    const branch = await openRunningBranch(60, cluster.url);
    const health = async () => (await fetch(`${branch.server.url}/health`)).status;
    const { attempts } = await interruptedRush(branch, () => cluster.stop());

    expect(new Set(attempts.map(({ outcome }) => outcome))).toEqual(new Set(['ok', 'unavailable']));
    expect(await health()).toBe(503);
    expect(branch.server.output()).toContain('request failed');
    expect(loggedTokens(branch)).toEqual([]);
    cluster.start();
    await expect.poll(health).toBe(200);
    for (const { token, order } of attempts)
      await new Client(branch.server.url, token).call('POST /orders', order);
    expect(await storedOrderIds(branch.db)).toHaveLength(attempts.length);
    expect(await faultsInBooks(branch.db)).toEqual([]);
  },
);

test.skipIf(inject('postgresUrl'))(
  'a write that SQLite refuses gives 503, and the server recovers',
  async () => {
    const branch = await openBranch({ LOG_LEVEL: 'silent' });
    const student = await branch.signIn();
    const order = orderOf([{ variantId: await branch.variant('DS001-01'), qty: 1 }]);

    await sql`pragma query_only = on`.execute(branch.context.db);
    expect(await student.refused('POST /orders', order)).toMatchObject(UNAVAILABLE);
    expect((await fetch(`${branch.url}/health`)).status).toBe(503);
    await sql`pragma query_only = off`.execute(branch.context.db);
    expect((await fetch(`${branch.url}/health`)).status).toBe(200);
    expect(await student.outcome('POST /orders', order)).toBe('ok');
  },
);

test('a token that is misplaced, or sent with a call that is refused, is not logged', async () => {
  const branch = await openRunningBranch(1);
  const {
    server,
    tokens: [token = ''],
  } = branch;
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };

  for (const path of [
    '/me?token=',
    '/nowhere/',
    '/app/nowhere.js?',
    '/docs/static/',
    '/orders/',
    '/orders/%zz',
    '/admin/team?',
  ])
    await fetch(server.url + path + token, { headers });
  await fetch(`${server.url}/orders`, { method: 'POST', headers, body: `{${token}` });
  await server.stop();

  expect(server.output()).toContain('/admin/team');
  expect(loggedTokens(branch)).toEqual([]);
});

test('a busy port and a wrong setting are each one line', async () => {
  const { environment, server } = await openRunningBranch(1);
  const PORT = new URL(server.url).port;

  expect(await runCommand(['start'], { ...environment, PORT })).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^Port \d+ is in use.*\n$/),
  });
  expect(await runCommand(['start'], { ...environment, PORT: 'many', TRUST_PROXY: 'true' })).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^These settings are wrong.*PORT.*TRUST_PROXY.*\n$/),
  });
});
