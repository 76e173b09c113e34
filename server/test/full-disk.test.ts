import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR } from '@dental/core/duration';
import { sql } from 'kysely';
import { describe, expect, inject, test } from 'vitest';
import { SQLITE_FILE } from '../src/db/open';
import { faultsInBooks } from './books';
import { openBranch, orderOf } from './branch';
import { Client } from './client';
import { connect, openRunningBranch, startBuiltServer, storedOrderIds } from './running-branch';
import { issueTokens, stockKit } from './seed';
import { BUILT_CLI } from './server-process';

const ROOM_FOR_A_FEW_ORDERS = 400_000;
const isLinux = process.platform === 'linux';

/** The kernel then refuses the process any write beyond that many bytes of a file. */
function limitFiles(pid: number, bytes: number | 'unlimited'): void {
  execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`]);
}

const healthOf = async (url: string): Promise<number> => (await fetch(`${url}/health`)).status;

describe.skipIf(inject('postgresUrl'))('SQLite without room', () => {
  test('a database that fills up inside an order gives a clear 503, keeps no part of it, and recovers', async () => {
    const branch = await openBranch({ LOG_LEVEL: 'silent' });
    const { db } = branch.context;
    const lines = await stockKit(db, 2, 8);
    const attempts = (await issueTokens(db, 8)).map((token) => ({
      student: new Client(branch.url, token),
      order: orderOf(lines),
    }));
    // SQLite raises a limit that is too low to the pages in use.
    await sql`pragma max_page_count = 1`.execute(db);

    const [stored, refused]: [string[], Response[]] = [[], []];
    for (const { student, order } of attempts) {
      const response = await student.send('POST /orders', order);
      if (response.ok) stored.push(order.body.id);
      else refused.push(response);
    }
    expect(new Set(refused.map(({ status }) => status))).toEqual(new Set([503]));
    expect(refused[0]?.headers.get('retry-after')).toBe('5');
    expect(await refused[0]?.json()).toMatchObject({
      error: 'unavailable',
      message: expect.stringMatching(/try again/i),
    });
    expect(await storedOrderIds(db)).toEqual(stored.sort());
    expect(await faultsInBooks(db)).toEqual([]);

    await sql`pragma max_page_count = 1000000`.execute(db);
    for (const { student, order } of attempts) await student.call('POST /orders', order);
    expect(await storedOrderIds(db)).toHaveLength(attempts.length);
    expect(await faultsInBooks(db)).toEqual([]);
  });

  test.runIf(isLinux)('a commit cut off by the file system fails whole, also after a restart', async () => {
    const { environment, server, db, tokens, kitOrder } = await openRunningBranch(60);
    const attempts = tokens.map((token) => ({ token, order: kitOrder(), outcome: '' }));
    const log = join(environment.DATA_DIR, `${SQLITE_FILE}-wal`);
    limitFiles(server.pid, statSync(log).size + ROOM_FOR_A_FEW_ORDERS);

    for (let start = 0; start < attempts.length; start += 4) {
      const together = attempts.slice(start, start + 4).map(async (attempt) => {
        attempt.outcome = await new Client(server.url, attempt.token).outcome('POST /orders', attempt.order);
      });
      await Promise.all(together);
    }
    expect(new Set(attempts.map(({ outcome }) => outcome))).toEqual(new Set(['ok', 'unavailable']));
    // With nobody attached, the next start has to recover from the torn write-ahead log.
    await db.destroy();
    await server.stop('SIGKILL');
    await startBuiltServer(environment);

    const reopened = await connect(environment);
    const acknowledged = attempts.filter(({ outcome }) => outcome === 'ok').map(({ order }) => order.body.id);
    expect(await storedOrderIds(reopened)).toEqual(acknowledged.sort());
    expect(await faultsInBooks(reopened)).toEqual([]);
  });

  test.runIf(isLinux)(
    'with its log on the same full disk, the server still reads, and recovers',
    async () => {
      const { environment, db, manager, tokens, kitOrder } = await openRunningBranch(1);
      const logToFile = ['sh', '-c', ': >"$0"; tail -n +1 -s 0.1 --pid=$$ -f "$0" & exec "$@" >>"$0"'];
      const command = [...logToFile, join(environment.DATA_DIR, 'log'), ...BUILT_CLI, 'start'];
      const { url, pid, output } = await startBuiltServer({ ...environment, LOG_LEVEL: 'info' }, command);
      const [student, counter] = [new Client(url, tokens[0]), new Client(url, manager.token)];
      const earlier = await student.call('POST /orders', kitOrder());
      await stockKit(db, 2, 1);
      // Their next call is due to record the token's use, which is a write.
      await db
        .updateTable('tokens')
        .set({ lastUsedAt: Date.now() - HOUR })
        .execute();
      const order = kitOrder();

      limitFiles(pid, 0);
      expect(await student.refused('POST /orders', order)).toMatchObject({ http: 503, error: 'unavailable' });
      expect(await healthOf(url)).toBe(503);
      expect((await counter.call('GET /queue', { query: { status: 'placed' } })).orders).toMatchObject([
        { id: earlier.id },
      ]);

      limitFiles(pid, 'unlimited');
      expect(await healthOf(url)).toBe(200);
      expect(await student.outcome('POST /orders', order)).toBe('ok');
      expect(await faultsInBooks(db)).toEqual([]);
      await student.send('GET /orders/collected');
      await expect.poll(output).toContain('/orders/collected');
    },
  );
});
