import type { Branch } from '@dental/core/api/branch';
import type { Received } from '@dental/core/api/contract';
import { bookingDates, isInBookingWindow, isSlotStart } from '@dental/core/branch/slots';
import { sql } from 'kysely';
import type { Change } from '../db/change';
import type { Refusal } from '../http/refusal';
import { branchRefusal } from './refusals';
import { readSlotDays } from './slots';

async function offeringEarliest({ tx, now }: Change, branch: Branch): Promise<Refusal> {
  const days = await readSlotDays(tx, branch, bookingDates(now), now);
  const earliest = days.flatMap((day) => day.slots).find((slot) => slot.bookable) ?? null;
  return branchRefusal('slot_unavailable', { earliest });
}

export async function bookSlot(change: Change, branch: Branch, start: number): Promise<void> {
  if (!isInBookingWindow(start, change.now) || !isSlotStart(branch, start))
    throw await offeringEarliest(change, branch);
  const slot = await change.tx
    .insertInto('slots')
    .values({ start, booked: 1 })
    .onConflict((conflict) => conflict.column('start').doUpdateSet({ booked: sql`slots.booked + 1` }))
    .returningAll()
    .executeTakeFirstOrThrow();
  // Throwing rolls the increment back.
  if (slot.booked > (slot.capacity ?? branch.slotCapacity)) throw branchRefusal('slot_full');
}

export async function releaseSlot({ tx }: Change, start: number): Promise<void> {
  await tx
    .updateTable('slots')
    .set({ booked: sql`booked - 1` })
    .where('start', '=', start)
    .execute();
}

/** The earlier slot is locked first, so two orders that trade places can't deadlock. */
export async function moveBooking(change: Change, branch: Branch, from: number, to: number): Promise<void> {
  if (from < to) await releaseSlot(change, from);
  await bookSlot(change, branch, to);
  if (from >= to) await releaseSlot(change, from);
}

export async function setSlotCapacity(
  { tx }: Change,
  branch: Branch,
  { start, capacity, seenCapacity }: Received<'PUT /admin/slots'>['body'],
): Promise<void> {
  if (!isSlotStart(branch, start)) throw branchRefusal('slot_unavailable');
  // Writing the row as it is locks it, also where the slot has none yet.
  const before = await tx
    .insertInto('slots')
    .values({ start, booked: 0 })
    .onConflict((conflict) => conflict.column('start').doUpdateSet({ booked: sql`slots.booked` }))
    .returning('capacity')
    .executeTakeFirstOrThrow();
  if (seenCapacity !== undefined && seenCapacity !== (before.capacity ?? branch.slotCapacity))
    throw branchRefusal('edited_elsewhere');
  await tx.updateTable('slots').set({ capacity }).where('start', '=', start).execute();
}
