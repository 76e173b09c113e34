import type { Db } from '../db/tables';
import { mentionRemover } from './mentions';
import type { User } from '../db/tables/accounts';

type Note = string | null;
type Customer = { userId: string | null; name: string | null };

/** What staff wrote on the user's own orders goes whole. Other orders' notes only lose mentions of the user. */
export async function purgeNotes(tx: Db, user: User): Promise<void> {
  const removeMentions = mentionRemover(user);
  const removeContact = mentionRemover({ ...user, name: '' });
  const cleaned = (note: Note, customer: Customer): Note => {
    if (note === null || customer.userId === user.id) return null;
    // On a namesake's order, the name is theirs.
    const isNamesake = customer.name !== null && removeMentions(customer.name) !== customer.name;
    return (isNamesake ? removeContact : removeMentions)(note);
  };

  const orders = await tx
    .selectFrom('orders')
    .leftJoin('users', 'users.id', 'userId')
    .select(['orders.id', 'userId', 'name', 'cashNote', 'cancelReason'])
    .where((eb) => eb('cashNote', 'is not', null).or('cancelReason', 'is not', null))
    .orderBy('orders.id')
    .execute();
  for (const order of orders) {
    const cashNote = cleaned(order.cashNote, order);
    const cancelReason = cleaned(order.cancelReason, order);
    if (cashNote === order.cashNote && cancelReason === order.cancelReason) continue;
    await tx.updateTable('orders').set({ cashNote, cancelReason }).where('id', '=', order.id).execute();
  }

  const corrections = await tx
    .selectFrom('orderEvents')
    .innerJoin('orders', 'orders.id', 'orderId')
    .leftJoin('users', 'users.id', 'userId')
    .select(['orderEvents.id', 'detail', 'userId', 'name'])
    .where('kind', '=', 'cash_corrected')
    .execute();
  for (const { id, detail, ...customer } of corrections) {
    const { note = null, ...amounts } = JSON.parse(detail ?? '{}') as { note?: Note };
    const kept = cleaned(note, customer);
    if (kept === note) continue;
    await tx
      .updateTable('orderEvents')
      .set({ detail: JSON.stringify({ ...amounts, note: kept }) })
      .where('id', '=', id)
      .execute();
  }
}
