import { randomUUID } from 'node:crypto';
import { change, type Change, type Context } from '../context';
import { lockingRows } from '../db/engine';
import { purgeNotes } from './purge-notes';
import { scrubFiles } from './scrub';
import { PURGE_DELAY } from './users';

function dueUsers({ tx, now }: Pick<Change, 'tx' | 'now'>) {
  return tx
    .selectFrom('users')
    .selectAll()
    .where('deleteRequestedAt', '<=', now - PURGE_DELAY);
}

async function purgeUser(current: Change, id: string): Promise<void> {
  const { tx } = current;
  // The user may have kept the account, or another instance purged it, since the job looked.
  const user = await lockingRows(tx, dueUsers(current).where('id', '=', id)).executeTakeFirst();
  if (!user) return;
  await purgeNotes(tx, user);
  const ownOrders = tx.selectFrom('orders').select('id').where('userId', '=', id);
  await tx.deleteFrom('pendingNotices').where('orderId', 'in', ownOrders).execute();
  await tx.updateTable('stockLedger').set({ actorId: null }).where('actorId', '=', id).execute();
  await tx.deleteFrom('signInAttempts').where('identifier', '=', user.authId).execute();
  // Foreign keys do the rest: lists, scans and tokens go, and orders and their history lose the user.
  await tx.deleteFrom('users').where('id', '=', id).execute();
  await tx.insertInto('pendingScrubs').values({ id: randomUUID() }).execute();
}

export async function purgeDeletedAccounts(context: Context): Promise<void> {
  for (const { id } of await dueUsers({ tx: context.db, now: context.clock() }).execute()) {
    await change(context, null, (current) => purgeUser(current, id)).catch((err: unknown) =>
      context.log.error({ err }, 'an account could not be purged'),
    );
  }
  await scrubFiles(context);
}
