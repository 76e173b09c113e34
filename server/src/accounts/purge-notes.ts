import type { Db } from '../db/tables';
import { mentionRemover } from './mentions';
import type { User } from '../db/tables/accounts';

type Note = string | null;

/** What staff wrote on the user's own orders goes whole. Other orders' notes only lose mentions of the user. */
export async function purgeNotes(tx: Db, user: User): Promise<void> {
  const removeMentions = mentionRemover(user);
  const cleaned = (note: Note, customerId: string | null): Note =>
    note === null || customerId === user.id ? null : removeMentions(note);

  const orders = await tx
    .selectFrom('orders')
    .select(['id', 'userId', 'cashNote', 'cancelReason'])
    .where((eb) => eb('cashNote', 'is not', null).or('cancelReason', 'is not', null))
    .orderBy('id')
    .execute();
  for (const order of orders) {
    const cashNote = cleaned(order.cashNote, order.userId);
    const cancelReason = cleaned(order.cancelReason, order.userId);
    if (cashNote === order.cashNote && cancelReason === order.cancelReason) continue;
    await tx.updateTable('orders').set({ cashNote, cancelReason }).where('id', '=', order.id).execute();
  }

  const corrections = await tx
    .selectFrom('orderEvents')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select(['orderEvents.id', 'detail', 'userId'])
    .where('kind', '=', 'cash_corrected')
    .execute();
  for (const { id, detail, userId } of corrections) {
    const { note = null, ...amounts } = JSON.parse(detail ?? '{}') as { note?: Note };
    const kept = cleaned(note, userId);
    if (kept === note) continue;
    await tx
      .updateTable('orderEvents')
      .set({ detail: JSON.stringify({ ...amounts, note: kept }) })
      .where('id', '=', id)
      .execute();
  }
}
