import type { Logger } from 'kysely';
import { expect, test } from 'vitest';
import { secondInstance } from '../../test/accounts';
import { openBranch, type TestBranch } from '../../test/branch';
import { Client } from '../../test/client';
import { COAT_L, COAT_M, COTTON, place, shortOf, statusOf } from '../../test/counter';
import { restorePoint } from '../../test/restore-point';
import { Watcher } from '../../test/watcher';
import { grantRole } from '../auth/users';
import { change } from '../db/change';

/** The clock stands still, and the manager works on another instance. */
async function watchAnOrder(branch: TestBranch) {
  const [cotton, coat] = [await branch.variant(COTTON, 10), await branch.variant(COAT_M, 10)];
  const student = await branch.signIn();
  const lines = [cotton, coat].map((variantId) => ({ variantId, qty: 2 }));
  const order = await place(branch, lines, { by: student });
  const params = { id: order.id };
  const manager = new Client((await secondInstance(branch)).url, (await branch.manager()).token);
  const pick = (variantId: number, picked: boolean) =>
    manager.call('POST /orders/:id/picks', { params, body: { variantIds: [variantId], picked } });

  const watcher = new Watcher();
  const poll = async (viewer: Client) => [
    await watcher.poll(viewer, 'GET /orders/:id', { params }),
    await watcher.poll(viewer, 'GET /orders'),
  ];
  const showsAtOnce = async (act: () => Promise<unknown>, viewer: Client = student) => {
    const before = await poll(viewer);
    await act();
    const after = await poll(viewer);
    expect(after).not.toEqual(before);
    expect(after).toEqual([
      await viewer.call('GET /orders/:id', { params }),
      await viewer.call('GET /orders'),
    ]);
  };
  return { student, manager, order, params, lines, cotton, coat, pick, watcher, poll, showsAtOnce };
}

test('an unchanged poll downloads nothing', async () => {
  const { student, watcher, poll } = await watchAnOrder(await openBranch());
  await poll(student);
  await poll(student);
  expect(watcher.status).toBe(304);
});

test('a poll shows every change to the order, though all have one time', async () => {
  const branch = await openBranch();
  const { student, manager, order, params, lines, cotton, coat, pick, showsAtOnce } =
    await watchAnOrder(branch);
  const large = await branch.variant(COAT_L, 10);
  const swap = {
    lines: lines.map((line) => (line.variantId === coat ? { ...line, variantId: large } : line)),
  };
  const slotStart = '2027-01-10T15:00:00+02:00';

  await showsAtOnce(() => manager.call('POST /orders/:id/reschedule', { params, body: { slotStart } }));
  await showsAtOnce(() => manager.call('POST /queue/start', { body: { orderIds: [order.id] } }));
  await showsAtOnce(() => pick(cotton, true));
  await showsAtOnce(() => pick(cotton, false).then(() => pick(coat, true)));
  await showsAtOnce(() => manager.call('PUT /orders/:id/lines', { params, body: swap }));
  await showsAtOnce(async () => {
    for (const qty of [1, 0]) await manager.call('POST /orders/:id/short', shortOf(order, cotton, qty));
  });
  for (const status of ['ready', 'collected'] as const) {
    const move = statusOf(order, status, { cashReceived: order.totalEgp });
    await showsAtOnce(() => manager.call('PATCH /orders/:id/status', move));
  }
  await showsAtOnce(() => place(branch, lines, { by: student }));
});

test.for([
  ['GET /orders/:id', 'student'],
  ['GET /orders/:id', 'staff'],
  ['GET /queue/:id', 'staff'],
] as const)('%s gives %s one state of an order that changes while it is read', async ([route, role]) => {
  const interruptions: (() => Promise<unknown>)[] = [];
  const onQuery: Logger = async ({ query }) => {
    if (query.sql.startsWith('select * from "orders"')) await interruptions.pop()?.();
  };
  const branch = await openBranch({}, { onQuery });
  const { student, manager, order, params, coat } = await watchAnOrder(branch);
  const viewer = role === 'student' ? student : await branch.signIn(role);
  interruptions.push(() => manager.call('POST /orders/:id/short', shortOf(order, coat, 1)));

  const interrupted = await viewer.call(route, { params });

  expect(interruptions).toEqual([]);
  expect(interrupted).toEqual(await viewer.call(route, { params }));
});

test('a poll shows a new name, language or role', async () => {
  const branch = await openBranch();
  const { student, manager, order, showsAtOnce } = await watchAnOrder(branch);
  const joinStaff = () =>
    change(branch.context, null, (current) => grantRole(current, student.identifier, 'staff'));
  await branch.makeReady(order);

  await showsAtOnce(() => student.call('PATCH /me', { body: { name: 'Mona' } }));
  await showsAtOnce(() => student.call('PATCH /me', { body: { language: 'ar' } }));
  await showsAtOnce(() => student.call('PATCH /me', { body: { name: 'Mona Adel' } }), manager);
  await showsAtOnce(joinStaff);
  await showsAtOnce(() => manager.call('PATCH /me', { body: { name: 'Hany' } }));
});

test('a poll tells a change after a restore from the one that was lost', async () => {
  const branch = await openBranch();
  const { manager, order, cotton, coat, pick, showsAtOnce } = await watchAnOrder(branch);
  await manager.call('PATCH /orders/:id/status', statusOf(order, 'preparing'));
  const restore = await restorePoint(branch);

  await showsAtOnce(() => pick(cotton, true));
  await showsAtOnce(() => restore().then(() => pick(coat, true)));
  await showsAtOnce(restore);
});

test('the next account on a phone gets nothing for the last one’s tags', async () => {
  const branch = await openBranch();
  const { student, params, watcher, poll } = await watchAnOrder(branch);
  const next = await branch.signIn();
  await poll(student);

  expect((await watcher.poll(next, 'GET /orders')).orders).toEqual([]);
  await expect(watcher.poll(next, 'GET /orders/:id', { params })).rejects.toThrow('404');
});
