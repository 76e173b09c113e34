import type { CounterOrder } from '@dental/core/api/counter';
import type { User } from '../auth/tables';
import type { Context } from '../context';
import { found } from '../http/refusal';
import { findOrder } from '../orders/records';
import { viewOrder } from '../orders/view';
import { correctionsAmong } from './corrections';
import { isOverdue } from './entries';
import { readEvents } from './events';
import { noShowStage } from './status';

export async function viewAtCounter({ db, clock }: Context, id: string, worker: User): Promise<CounterOrder> {
  const order = found(await findOrder(db, id));
  const [view, bag, events] = await Promise.all([
    viewOrder(db, order, worker),
    db.selectFrom('bagsToUnpack').select('orderId').where('orderId', '=', id).executeTakeFirst(),
    readEvents(db, [id], ['cash_corrected']),
  ]);
  return {
    ...view,
    overdue: isOverdue(order, clock()),
    noShow: noShowStage(order, clock()),
    needsUnpacking: bag !== undefined,
    corrections: correctionsAmong(events),
  };
}
