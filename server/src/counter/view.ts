import type { CounterOrder } from '@dental/core/api/counter';
import type { User } from '../db/tables/accounts';
import { readBranch } from '../branch/details';
import type { Context } from '../context';
import { found } from '../http/refusal';
import { viewConsistently } from '../orders/consistent-view';
import { findOrder } from '../orders/records';
import type { OrderRow } from '../db/tables/orders';
import { viewOrder } from '../orders/view';
import { correctionsAmong } from './corrections';
import { isOverdue } from './entries';
import { readEvents } from './events';
import { noShowStage } from './status';

async function toCounterOrder({ db, clock }: Context, order: OrderRow, worker: User): Promise<CounterOrder> {
  const { id } = order;
  const [hours, view, bag, events] = await Promise.all([
    readBranch(db),
    viewOrder(db, order, worker),
    db.selectFrom('bagsToUnpack').select('orderId').where('orderId', '=', id).executeTakeFirst(),
    readEvents(db, [id], ['cash_corrected']),
  ]);
  return {
    ...view,
    overdue: isOverdue(order, clock()),
    noShow: noShowStage(hours, order, clock()),
    needsUnpacking: bag !== undefined,
    corrections: correctionsAmong(events),
  };
}

export async function viewAtCounter(context: Context, id: string, worker: User): Promise<CounterOrder> {
  const read = async (): Promise<OrderRow> => found(await findOrder(context.db, id));
  return viewConsistently(read, (order) => toCounterOrder(context, order, worker));
}
