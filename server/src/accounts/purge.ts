import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { change, type Change } from '../db/change';
import { lockingRows } from '../db/engine';
import { forgetAnswersAbout } from '../http/write-keys';
import { purgeNotes } from './purge-notes';
import { scrubFiles } from './scrub';
import type { User } from '../db/tables/accounts';
import { PURGE_DELAY } from '../auth/users';

function dueUsers({ tx, now }: Pick<Change, 'tx' | 'now'>) {
  return tx
    .selectFrom('users')
    .selectAll()
    .where('deleteRequestedAt', '<=', now - PURGE_DELAY);
}

/** Locks come in the order that others take them: sign-in record, user, orders. */
async function purgeUser(current: Change, { id, authId }: User): Promise<void> {
  const { tx } = current;
  await tx.deleteFrom('signInAttempts').where('identifier', '=', authId).execute();
  await tx.deleteFrom('issuedCodes').where('identifier', '=', authId).execute();
  // The user may have kept the account, or another instance purged it, since the job looked.
  const user = await lockingRows(tx, dueUsers(current).where('id', '=', id)).executeTakeFirst();
  if (!user) return;
  const ownOrders = tx.selectFrom('orders').select('id').where('userId', '=', id);
  await lockingRows(tx, ownOrders.orderBy('id')).execute();
  await purgeNotes(tx, user);
  await forgetAnswersAbout(tx, id);
  await tx.updateTable('stockLedger').set({ actorId: null }).where('actorId', '=', id).execute();
  // Foreign keys do the rest: lists, scans, tokens and unsent messages go, and orders and their history lose the user.
  await tx.deleteFrom('users').where('id', '=', id).execute();
  await tx.insertInto('pendingScrubs').values({ id: randomUUID() }).execute();
}

export async function purgeDeletedAccounts(context: Context): Promise<void> {
  for (const user of await dueUsers({ tx: context.db, now: context.clock() }).execute()) {
    await change(context, null, (current) => purgeUser(current, user)).catch((err: unknown) =>
      context.log.error({ err }, 'an account could not be purged'),
    );
  }
  await scrubFiles(context);
}
