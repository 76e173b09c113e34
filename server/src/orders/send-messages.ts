import { nameIn } from '@dental/core/language';
import { readBranch } from '../branch/details';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import type { User } from '../db/tables/accounts';
import { sendDue, type OwedMessage } from '../outbox/outbox';
import type { Notice } from '../senders/code-sender';
import { wordsFor } from './message-words';
import { ORDER_MESSAGES } from './messages';
import { findOrder } from './records';
import { viewOrder } from './view';

async function compose(db: Db, { kind, about }: OwedMessage, customer: User): Promise<Notice | undefined> {
  const [message, row] = [ORDER_MESSAGES[kind], await findOrder(db, about)];
  if (!message || !row) return undefined;
  const order = await viewOrder(db, row, customer);
  if (!message.condition({ ...row, slotClosed: order.slotClosed })) return undefined;
  const { language } = customer;
  const words = wordsFor(order, nameIn(language, await readBranch(db)), language);
  const [subject, rest] = message.wording[language](words);
  return { subject, text: subject + rest };
}

/** Sends in the background, so a slow gateway holds up neither the counter nor the other jobs. */
export async function sendOrderMessages(context: Context): Promise<void> {
  context.background.run(sendDue(context, (message, customer) => compose(context.db, message, customer)));
}
