import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, SECOND } from '@dental/core/duration';
import { channelOf } from '@dental/core/identifier';
import type { Context } from '../context';
import { inBatches } from '../db/batches';
import type { Change } from '../db/change';
import { insertMany } from '../db/insert-many';
import type { User } from '../db/tables/accounts';
import type { OutboxRow } from '../db/tables/outbox';
import type { Notice } from '../senders/code-sender';

/** Twice the longest that `SEND_TIMEOUT_MS` lets a send take. */
export const LEASE = 30 * SECOND;
const LONGEST_PAUSE = HOUR;
const GIVE_UP_AFTER = 3 * DAY;

export type OwedMessage = Pick<OutboxRow, 'userId' | 'kind' | 'about'>;
/** Gives a message its words, or nothing if it is no longer news. */
export type Compose = (message: OwedMessage, recipient: User) => Promise<Notice | undefined>;

/**
 * Written with the change itself, so a message is owed exactly when the change commits. It replaces a like one that
 * is still waiting. The new id keeps an instance that is sending that one from ticking this one off.
 */
export async function queueMessages({ tx, now }: Change, messages: OwedMessage[]): Promise<void> {
  const fresh = { attempts: 0, queuedAt: now, dueAt: now };
  const rows = messages.map((message) => ({ ...message, ...fresh, id: randomUUID() }));
  await inBatches(rows, (batch) =>
    insertMany(tx, 'outbox', batch)
      .onConflict((conflict) =>
        conflict.columns(['about', 'kind']).doUpdateSet(({ ref }) => ({ ...fresh, id: ref('excluded.id') })),
      )
      .execute(),
  );
}

/** Of the instances that found the row due, one gets it. If that one dies, the row is due again as the lease ends. */
function lease({ db, clock }: Context, id: string): Promise<OutboxRow | undefined> {
  const now = clock();
  return db
    .updateTable('outbox')
    .set((row) => ({ dueAt: now + LEASE, attempts: row('attempts', '+', 1) }))
    .where('id', '=', id)
    .where('dueAt', '<=', now)
    .returningAll()
    .executeTakeFirst();
}

async function deliver({ db, sender }: Context, message: OutboxRow, compose: Compose): Promise<void> {
  const user = await db.selectFrom('users').selectAll().where('id', '=', message.userId).executeTakeFirst();
  if (!user || !sender.channels.includes(channelOf(user.authId))) return;
  const notice = await compose(message, user);
  if (notice) await sender.sendNotice(user.authId, notice);
}

async function sendOne(context: Context, id: string, compose: Compose): Promise<void> {
  const { db, clock, log } = context;
  const message = await lease(context, id);
  if (!message) return;
  try {
    await deliver(context, message, compose);
  } catch (err) {
    const { kind, about, attempts, queuedAt } = message;
    const willRetry = clock() - queuedAt < GIVE_UP_AFTER;
    log.error({ err, kind, about, attempts, willRetry }, 'could not send a message');
    if (willRetry) {
      const dueAt = clock() + Math.min(3 ** (attempts - 1) * MINUTE, LONGEST_PAUSE);
      await db.updateTable('outbox').set({ dueAt }).where('id', '=', id).execute();
      return;
    }
  }
  await db.deleteFrom('outbox').where('id', '=', id).execute();
}

/** The newest go first, so that a backlog doesn't hold up what has just happened. */
export async function sendDue(context: Context, compose: Compose): Promise<void> {
  const due = await context.db
    .selectFrom('outbox')
    .select('id')
    .where('dueAt', '<=', context.clock())
    .orderBy('dueAt', 'desc')
    .execute();
  for (const { id } of due) await sendOne(context, id, compose);
}
