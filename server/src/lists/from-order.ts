import type { Line } from '@dental/core/orders/lines';
import type { Change } from '../db/change';
import { newListRow } from './save';

/** A list that the user already has moves to the top instead of being saved again. */
export async function saveOrderAsList(
  { tx, now }: Change,
  user: { id: string },
  order: { id: string },
  lines: Line[],
): Promise<void> {
  await tx
    .insertInto('savedLists')
    .values({ ...newListRow(user.id, lines, now), fromOrderId: order.id })
    .onConflict((conflict) => conflict.columns(['userId', 'linesHash']).doUpdateSet({ usedAt: now }))
    .execute();
}

/** After its customer has changed an order. The list that it made gives way, unless they have named it. */
export async function resaveOrderAsList(
  change: Change,
  user: { id: string },
  order: { id: string },
  lines: Line[],
): Promise<void> {
  await change.tx
    .deleteFrom('savedLists')
    .where('userId', '=', user.id)
    .where('fromOrderId', '=', order.id)
    .where('name', 'is', null)
    .execute();
  await saveOrderAsList(change, user, order, lines);
}
