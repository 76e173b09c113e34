import { MINUTE } from '@dental/core/duration';
import { channelOf } from '@dental/core/identifier';
import type { Selectable } from 'kysely';
import { readBranch } from '../branch/details';
import type { Context } from '../context';
import type { Change } from '../db/change';
import { findOrder } from './records';
import type { OrderTables } from '../db/tables/orders';
import { NOTICE_WORDING } from './notice-wording';

type PendingNotice = Selectable<OrderTables['pendingNotices']>;

const MOST_ATTEMPTS = 5;

/** Written with the change itself, so the message is owed exactly when the change commits. */
export async function queueNotice(
  { tx, now }: Change,
  orderId: string,
  kind: PendingNotice['kind'],
): Promise<void> {
  await tx.insertInto('pendingNotices').values({ orderId, kind, dueAt: now }).execute();
}

async function send({ db, sender }: Context, { orderId, kind }: PendingNotice): Promise<void> {
  const order = await findOrder(db, orderId);
  // "Ready" is no news once the order has been collected or cancelled.
  if (order?.status !== kind || !order.userId) return;
  const user = await db.selectFrom('users').selectAll().where('id', '=', order.userId).executeTakeFirst();
  if (!user || !sender.channels.includes(channelOf(user.authId))) return;
  await sender.sendNotice(user.authId, NOTICE_WORDING[kind](order, await readBranch(db), user.language));
}

/** Only the instance that deletes the row sends its message. A failure puts the row back, for later. */
async function claimAndSend(context: Context, due: PendingNotice): Promise<void> {
  const { db, clock, log } = context;
  const { numDeletedRows } = await db
    .deleteFrom('pendingNotices')
    .where((row) => row.and(due))
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) return;
  try {
    await send(context, due);
  } catch (err) {
    const attempts = due.attempts + 1;
    log.error({ err, orderId: due.orderId, attempts }, 'could not tell a customer about their order');
    if (attempts === MOST_ATTEMPTS) return;
    const dueAt = clock() + 3 ** due.attempts * MINUTE;
    await db
      .insertInto('pendingNotices')
      .values({ ...due, attempts, dueAt })
      .execute();
  }
}

async function sendDueNotices(context: Context): Promise<void> {
  const due = await context.db
    .selectFrom('pendingNotices')
    .selectAll()
    .where('dueAt', '<=', context.clock())
    .orderBy('dueAt', 'desc')
    .execute();
  for (const notice of due) await claimAndSend(context, notice);
}

/** Sends in the background, so a slow gateway holds up neither the counter nor the other jobs. */
export async function sendPendingNotices(context: Context): Promise<void> {
  context.background.run(sendDueNotices(context));
}
