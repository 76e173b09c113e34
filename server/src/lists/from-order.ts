import { randomUUID } from 'node:crypto';
import type { Bilingual } from '@dental/core/language';
import { linesKey, type Line } from '@dental/core/orders/lines';
import type { User } from '../auth/tables';
import type { Change } from '../context';
import { sha256 } from '../hash';

const NAME_PREFIX: Bilingual = { ar: 'طلب', en: 'Order' };

/** A list that the user already has moves to the top instead of being saved again. */
export async function saveOrderAsList(
  { tx, now }: Change,
  user: User,
  order: { id: string; code: string },
  lines: Line[],
): Promise<void> {
  await tx
    .insertInto('savedLists')
    .values({
      id: randomUUID(),
      userId: user.id,
      name: `${NAME_PREFIX[user.language]} ${order.code}`,
      lines: JSON.stringify(lines),
      linesHash: sha256(linesKey(lines)),
      fromOrderId: order.id,
      createdAt: now,
      usedAt: now,
    })
    .onConflict((conflict) => conflict.columns(['userId', 'linesHash']).doUpdateSet({ usedAt: now }))
    .execute();
}
