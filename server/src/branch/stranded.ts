import type { Branch, StrandedSlot } from '@dental/core/api/branch';
import type { Received } from '@dental/core/api/contract';
import { isSlotStart, SLOT_LENGTH } from '@dental/core/branch/slots';
import { groupBy } from '@dental/core/group-by';
import { OPEN_STATUSES } from '@dental/core/orders/status';
import type { Db } from '../db/tables';
import { readBranch } from './details';
import { toSlotTime } from './slots';

interface BookedSlot extends Pick<StrandedSlot, 'booked' | 'orders'> {
  start: number;
  ownCapacity: number | null;
}

/** Slots that haven't ended and hold an open order. */
async function readBookedSlots(db: Db, now: number): Promise<BookedSlot[]> {
  const rows = await db
    .selectFrom('orders')
    .innerJoin('slots', 'slots.start', 'orders.slotStart')
    .leftJoin('users', 'users.id', 'orders.userId')
    .select(['orders.id', 'orders.code', 'users.name', 'slots.start', 'slots.capacity', 'slots.booked'])
    .where('orders.status', 'in', OPEN_STATUSES)
    .where('orders.slotStart', '>', now - SLOT_LENGTH)
    .orderBy('orders.slotStart')
    .orderBy('orders.createdAt')
    .execute();
  return Array.from(
    groupBy(rows, (row) => row.start),
    ([start, orders]) => ({
      start,
      ownCapacity: orders[0]!.capacity,
      booked: orders[0]!.booked,
      orders: orders.map(({ id, code, name }) => ({ id, code, customerName: name ?? '' })),
    }),
  );
}

function ifStranded(branch: Branch, { start, ownCapacity, booked, orders }: BookedSlot): StrandedSlot | null {
  const capacity = ownCapacity ?? branch.slotCapacity;
  const reason = !isSlotStart(branch, start) ? 'closed' : booked > capacity ? 'over_capacity' : null;
  return reason && { ...toSlotTime(start), reason, capacity, booked, orders };
}

export async function findStranded(db: Db, now: number): Promise<StrandedSlot[]> {
  const branch = await readBranch(db);
  return (await readBookedSlots(db, now)).flatMap((slot) => ifStranded(branch, slot) ?? []);
}

/** Leaves out slots that are stranded already in the same way, so that a new phone number warns of nothing. */
export async function findNewlyStranded(
  db: Db,
  now: number,
  proposal: Received<'POST /admin/branch/preview'>['body'],
): Promise<StrandedSlot[]> {
  const branch = await readBranch(db);
  return (await readBookedSlots(db, now)).flatMap((slot) => {
    const ownCapacity = proposal.slot?.start === slot.start ? proposal.slot.capacity : slot.ownCapacity;
    const before = ifStranded(branch, slot);
    const after = ifStranded({ ...branch, ...proposal.branch }, { ...slot, ownCapacity });
    return after && after.reason !== before?.reason ? after : [];
  });
}
