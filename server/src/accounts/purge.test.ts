import { DAY, MINUTE } from '@dental/core/duration';
import { sql } from 'kysely';
import { expect, inject, test } from 'vitest';
import { secondInstance, signInAs } from '../../test/accounts';
import { openBranch, type TestBranch } from '../../test/branch';
import { COTTON, handOver, place } from '../../test/counter';
import { FIVE_LINE_LIST, scanPhoto } from '../../test/scans';
import { tracesOf } from '../../test/traces';
import { runJobs } from '../jobs/schedule';
import { mentionRemover } from './mentions';
import { LARGEST_DAYTIME_REBUILD } from './scrub';

const CUSTOMER = { identifier: '01277700123', name: 'Purgedfirst مختبرالمحو' };
const CLERK = { identifier: 'purged.clerk@example.com', name: 'Purgedclerk Testing' };

async function runJobsAfter(branch: TestBranch, wait: number): Promise<void> {
  branch.now += wait;
  await runJobs(branch.context);
  await branch.context.background.finished();
}

test('after day 30, no table and no file of the data folder holds a purged user’s details', async () => {
  const reader = { read: async () => [{ rawText: 'Privatescan gloves', qty: 1 }], close: async () => {} };
  const branch = await openBranch({}, { reader });
  const manager = await branch.manager();
  await manager.call('PUT /admin/team', { body: { identifier: CLERK.identifier, role: 'staff' } });
  const clerk = await signInAs(branch, CLERK.identifier, { name: CLERK.name });
  const by = await signInAs(branch, CUSTOMER.identifier, { name: 'Earliername' });
  await by.call('PATCH /me', { body: { name: CUSTOMER.name } });
  const lines = [{ variantId: await branch.variant(COTTON, 50), qty: 1 }];
  await by.call('POST /lists', { body: { name: 'Privatelist', lines } });

  const collected = await place(branch, lines, { by });
  await handOver(branch, collected, {
    by: clerk,
    cashReceived: '1.00',
    cashNote: 'Lives at 9 Privatestreet',
  });
  const correction = { cashReceived: '2.00', note: 'Purgedfirst paid more' };
  await manager.call('POST /orders/:id/cash', { params: collected, body: correction });
  const cancelled = await place(branch, lines, { by });
  await clerk.call('POST /orders/:id/cancel', { params: cancelled, body: { reason: 'Purgedfirst rang' } });
  await branch.makeReady(await place(branch, lines, { by }));
  const friends = await place(branch, lines);
  const cashNote = `Rest owed by ${CUSTOMER.name} (٠١٢ ٧٧٧٠ ٠١٢٣), says ${CLERK.name}`;
  await handOver(branch, friends, { by: clerk, cashReceived: '5.00', cashNote });

  const details = [
    ...[
      'Purgedfirst',
      'purgedfirst',
      'مختبرالمحو',
      'Earliername',
      '77700123',
      '٧٧٧٠',
      'Privatestreet',
      'Privatelist',
      'Privatescan',
    ],
    ...['Purgedclerk', CLERK.identifier, clerk.profile.id, by.profile.id],
  ];
  await Promise.all([by.call('DELETE /me'), clerk.call('DELETE /me')]);
  await runJobsAfter(branch, 30 * DAY - MINUTE);
  // Older scans have expired by now, so this one is left for the purge.
  await scanPhoto(await signInAs(branch, CUSTOMER.identifier), FIVE_LINE_LIST);
  expect(await tracesOf(branch, details)).toEqual(
    expect.arrayContaining([
      'Purgedfirst in table orderEvents',
      '77700123 in table signInAttempts',
      'Privatescan in table scanJobs',
    ]),
  );

  await runJobsAfter(branch, MINUTE);
  expect(await tracesOf(branch, details)).toEqual([]);
  expect(await manager.call('GET /orders/:id', { params: collected })).toMatchObject({
    code: collected.code,
    customer: null,
    userId: null,
    cashReceived: '2.00',
    lines: [{ qty: 1 }],
  });
  expect(await manager.call('GET /orders/:id', { params: friends })).toMatchObject({
    customer: { name: 'Test student' },
    cashNote: 'Rest owed by … (…), says …',
  });
  expect(await manager.outcome('GET /closing', { query: { date: '2027-01-10' } })).toBe('ok');
});

test.runIf(inject('postgresUrl'))('two instances can purge at once', async () => {
  const branch = await openBranch();
  const second = await secondInstance(branch);
  await (await signInAs(branch, CLERK.identifier)).call('DELETE /me');
  branch.now += 30 * DAY;
  await Promise.all([runJobs(branch.context), runJobs(second.context)]);
  expect(await tracesOf(branch, [CLERK.identifier])).toEqual([]);
});

test.skipIf(inject('postgresUrl'))(
  'a large SQLite file is purged at once, and rebuilt at night',
  async () => {
    const branch = await openBranch();
    const { db } = branch.context;
    await sql`create table ballast as select zeroblob(${sql.lit(LARGEST_DAYTIME_REBUILD)}) as bytes`.execute(
      db,
    );
    await sql`drop table ballast`.execute(db);
    await (await signInAs(branch, CLERK.identifier)).call('DELETE /me');
    const freePages = async (): Promise<unknown> => (await sql`pragma freelist_count`.execute(db)).rows;

    await runJobsAfter(branch, 30 * DAY);
    expect(await tracesOf(branch, [CLERK.identifier])).toEqual([]);
    expect(await freePages()).not.toEqual([{ freelist_count: 0 }]);
    branch.setTime('2027-02-10T04:00:00+02:00');
    await runJobs(branch.context);
    expect(await freePages()).toEqual([{ freelist_count: 0 }]);
    expect(await db.selectFrom('pendingScrubs').selectAll().execute()).toEqual([]);
  },
);

test.for([
  ['Ali Nour', 'ali nour paid; Ali Nouran did not', '… paid; Ali Nouran did not'],
  ['Nour', 'Nour paid, see 01277700123', 'Nour paid, see …'],
  ['اسم تجريبي', 'الباقي لاسم  تجريبي', 'الباقي ل…'],
  ['A. (B)', 'A. (B) and Ax (B)', '… and Ax (B)'],
  ['', 'Ring +20 127-770-0123 or 01277700123, not 01277700124', 'Ring … or …, not 01277700124'],
])('a note loses %j and the number, and nothing else', ([name, note, cleaned]) => {
  expect(mentionRemover({ name, authId: '+201277700123' })(note)).toBe(cleaned);
});
