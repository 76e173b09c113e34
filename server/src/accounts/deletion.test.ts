import { DAY, MINUTE } from '@dental/core/duration';
import { expect, test } from 'vitest';
import { signInAs, tally } from '../../test/accounts';
import { NOON, openBranch, orderOf } from '../../test/branch';
import { COTTON, place, statusOf } from '../../test/counter';
import { runJobs } from '../jobs/schedule';

const LATER = '2027-01-10T15:00:00+02:00';

test('asking for deletion signs out every device and cancels Placed orders at once', async () => {
  const branch = await openBranch();
  const manager = await branch.manager();
  const variantId = await branch.variant(COTTON, 10);
  const by = await branch.signIn();
  const lines = [{ variantId, qty: 2 }];
  const orders = [
    await place(branch, lines, { by }),
    await place(branch, lines, { by, slot: LATER }),
    await place(branch, lines, { by }),
  ];
  await manager.call('PATCH /orders/:id/status', statusOf(orders[2], 'preparing'));
  branch.now += MINUTE;
  const laptop = await signInAs(branch, by.identifier);

  expect(await by.call('DELETE /me')).toMatchObject({
    deleteRequestedAt: new Date(branch.now).toISOString(),
    purgeOn: '2027-02-09',
  });
  for (const device of [by, laptop]) expect(await device.outcome('GET /me')).toBe('unauthorized');
  const after = await Promise.all(orders.map((params) => manager.call('GET /orders/:id', { params })));
  expect(after.map((order) => order.status)).toEqual(['cancelled', 'cancelled', 'preparing']);
  expect(await branch.stockOf(variantId)).toEqual({ onHand: 10, reserved: 2, stock: 8 });
  expect([await branch.bookedAt(NOON), await branch.bookedAt(LATER)]).toEqual([1, 0]);
});

test('deletions racing new orders on the same slots neither deadlock nor leave an order Placed', async () => {
  const branch = await openBranch();
  const variantId = await branch.variant(COTTON, 500);
  const lines = [{ variantId, qty: 1 }];
  const slots = [NOON, LATER, '2027-01-10T17:00:00+02:00'];
  for (const start of slots)
    await (await branch.manager()).call('PUT /admin/slots', { body: { start, capacity: 100 } });
  const leavers = await Promise.all(Array.from({ length: 10 }, () => branch.signIn()));
  const buyers = await Promise.all(Array.from({ length: 10 }, () => branch.signIn()));
  for (const by of leavers) for (const slot of slots) await place(branch, lines, { by, slot });

  const lateOrders: Promise<string>[] = [];
  const outcomes = await Promise.all(
    leavers.flatMap((leaver, index) => {
      const deletion = leaver.outcome('DELETE /me');
      lateOrders.push(leaver.outcome('POST /orders', orderOf(lines)));
      return [deletion, ...slots.map((slot) => buyers[index].outcome('POST /orders', orderOf(lines, slot)))];
    }),
  );
  expect(tally(outcomes)).toEqual({ ok: 40 });
  expect(await Promise.all(lateOrders)).not.toContain('server_error');
  expect(await branch.stockOf(variantId)).toMatchObject({ reserved: 30 });
  for (const slot of slots) expect(await branch.bookedAt(slot)).toBe(10);
});

test('signing in before day 30 offers the account back, and keeping it stops the purge', async () => {
  const branch = await openBranch();
  const student = await branch.signIn();
  const lines = [{ variantId: await branch.variant(COTTON), qty: 1 }];
  const list = await student.call('POST /lists', { body: { name: 'Monthly', lines } });
  await student.call('DELETE /me');
  branch.now += 30 * DAY - MINUTE;
  await runJobs(branch.context);

  const back = await signInAs(branch, student.identifier);
  expect(back.profile).toMatchObject({ id: student.profile.id, purgeOn: '2027-02-09' });
  expect(await back.outcome('POST /orders', orderOf(lines, '2027-02-09T12:00:00+02:00'))).toBe(
    'deletion_pending',
  );
  expect(await back.call('POST /me/keep')).toEqual(student.profile);
  branch.now += 30 * DAY;
  await runJobs(branch.context);
  expect(await back.call('GET /lists')).toEqual({ lists: [list], next: null });
});

test('neither signing in nor asking again puts the purge off, and the number then starts afresh', async () => {
  const branch = await openBranch();
  const student = await branch.signIn();
  await student.call('DELETE /me');
  branch.now += 20 * DAY;
  await (await signInAs(branch, student.identifier)).call('DELETE /me');
  branch.now += MINUTE;
  const undecided = await signInAs(branch, student.identifier);
  branch.now += 10 * DAY - MINUTE;
  await runJobs(branch.context);
  expect(await undecided.outcome('GET /me')).toBe('unauthorized');
  const { profile } = await signInAs(branch, student.identifier);
  expect(profile).toMatchObject({ name: '', purgeOn: null });
  expect(profile.id).not.toBe(student.profile.id);
});
