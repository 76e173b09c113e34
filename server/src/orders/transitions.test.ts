import { expect, test } from 'vitest';
import { NOON, openBranch, orderOf } from '../../test/branch';

const TWO_PM = '2027-01-10T14:00:00+02:00';

async function placedOrder() {
  const branch = await openBranch();
  const [student, manager] = [await branch.signIn(), await branch.manager()];
  const variantId = await branch.variant('DS001-01', 10);
  const { id } = await student.call('POST /orders', orderOf([{ variantId, qty: 3 }]));
  return { branch, student, manager, variantId, params: { id } };
}

test('cancelling three times at once gives back the stock and the place once', async () => {
  const { branch, student, variantId, params } = await placedOrder();
  await student.call('POST /orders', orderOf([{ variantId, qty: 1 }]));

  const outcomes = await Promise.all(
    [1, 2, 3].map(() => student.outcome('POST /orders/:id/cancel', { params })),
  );

  expect(outcomes.sort()).toEqual(['ok', 'wrong_status', 'wrong_status']);
  expect(await branch.stockOf(variantId)).toEqual({ onHand: 10, reserved: 1, stock: 9 });
  expect(await branch.bookedAt(NOON)).toBe(1);
});

test('once packing has begun, the customer can neither cancel nor move, and the branch cancels with a reason', async () => {
  const { student, manager, params } = await placedOrder();
  await manager.call('PATCH /orders/:id/status', { params, body: { status: 'preparing' } });
  const tooLate = { http: 409, error: 'wrong_status', status: 'preparing' };

  expect(await student.refused('POST /orders/:id/cancel', { params })).toMatchObject(tooLate);
  expect(
    await student.refused('POST /orders/:id/reschedule', { params, body: { slotStart: TWO_PM } }),
  ).toMatchObject(tooLate);
  expect(await manager.refused('POST /orders/:id/cancel', { params })).toMatchObject({ http: 400 });
  await manager.call('POST /orders/:id/cancel', { params, body: { reason: 'Power cut' } });
  expect(await student.call('GET /orders/:id', { params })).toMatchObject({
    status: 'cancelled',
    cancelReason: 'Power cut',
  });
});

test('moving an order takes its place along and keeps its stock', async () => {
  const { branch, student, variantId, params } = await placedOrder();

  const moved = await student.call('POST /orders/:id/reschedule', { params, body: { slotStart: TWO_PM } });

  expect(moved.slot.time).toBe('14:00');
  expect(moved.history.map((event) => event.kind)).toEqual(['placed', 'rescheduled']);
  expect([await branch.bookedAt(NOON), await branch.bookedAt(TWO_PM)]).toEqual([0, 1]);
  expect((await branch.stockOf(variantId)).reserved).toBe(3);
});

test('a refused move leaves the order in its slot', async () => {
  const { branch, student, manager, params } = await placedOrder();
  await manager.call('PUT /admin/slots', { body: { start: TWO_PM, capacity: 0 } });
  const moveTo = (slotStart: string) =>
    student.outcome('POST /orders/:id/reschedule', { params, body: { slotStart } });

  expect(await moveTo(TWO_PM)).toBe('slot_full');
  expect(await moveTo('2027-01-10T10:30:00+02:00')).toBe('slot_unavailable');
  expect((await student.call('GET /orders/:id', { params })).slot.time).toBe('12:00');
  expect([await branch.bookedAt(NOON), await branch.bookedAt(TWO_PM)]).toEqual([1, 0]);
});

test("another customer can't see, cancel, move or page from the order", async () => {
  const { branch, params } = await placedOrder();
  const stranger = await branch.signIn();

  const refusals = await Promise.all([
    stranger.refused('GET /orders/:id', { params }),
    stranger.refused('POST /orders/:id/cancel', { params }),
    stranger.refused('POST /orders/:id/reschedule', { params, body: { slotStart: TWO_PM } }),
    stranger.refused('GET /orders', { query: { after: params.id } }),
  ]);

  expect(refusals.map((refusal) => refusal.http)).toEqual([404, 404, 404, 404]);
  expect((await stranger.call('GET /orders')).orders).toEqual([]);
});

test('staff move a Ready order, but not one that a colleague has moved since they saw it', async () => {
  const { branch, manager, params } = await placedOrder();
  await branch.makeReady(params);
  const moveTo = (slotStart: string) =>
    manager.outcome('POST /orders/:id/reschedule', { params, body: { slotStart, seenSlotStart: NOON } });

  expect(await moveTo(TWO_PM)).toBe('ok');
  expect(await moveTo('2027-01-10T15:00:00+02:00')).toBe('edited_elsewhere');
  expect(await manager.call('GET /orders/:id', { params })).toMatchObject({
    status: 'ready',
    collectBy: { date: '2027-01-11', time: '14:30' },
  });
});
