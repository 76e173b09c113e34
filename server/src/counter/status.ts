import type { CounterOrder, StatusChange } from '@dental/core/api/counter';
import type { OpeningHours } from '@dental/core/branch/hours';
import { SLOT_LENGTH } from '@dental/core/branch/slots';
import { needsCashNote } from '@dental/core/counter/cash';
import { toDecimal } from '@dental/core/money';
import { holdingOf } from '@dental/core/orders/holding';
import { readBranch } from '../branch/details';
import type { Change } from '../db/change';
import { readLines } from '../orders/records';
import type { OrderRow } from '../db/tables/orders';
import { cancelForBranch, checkMove, checkStatus, moveOrder } from '../orders/transitions';
import { counterRefusal } from './refusals';

async function checkSomethingLeft({ tx }: Change, order: OrderRow): Promise<void> {
  const lines = await readLines(tx, order.id);
  if (lines.every((line) => line.missingQty + line.declinedQty === line.qty)) {
    throw counterRefusal('nothing_left', { status: order.status });
  }
}

export function noShowStage(hours: OpeningHours, order: OrderRow, now: number): CounterOrder['noShow'] {
  if (now < order.slotStart + SLOT_LENGTH) return 'too_early';
  return now < holdingOf(hours, order).noShowAt ? 'if_confirmed' : 'due';
}

async function checkNoShow({ tx, now }: Change, order: OrderRow, customerConfirmed = false): Promise<void> {
  const stage = noShowStage(await readBranch(tx), order, now);
  if (stage === 'too_early') throw counterRefusal('slot_not_over', { status: order.status });
  if (stage === 'if_confirmed' && !customerConfirmed) throw counterRefusal('confirmation_required');
}

function checkedCash(order: OrderRow, { cashReceived, cashNote }: StatusChange): Partial<OrderRow> {
  if (cashReceived === undefined) throw counterRefusal('cash_required');
  if (needsCashNote(order.total, cashReceived, cashNote))
    throw counterRefusal('cash_mismatch', { totalEgp: toDecimal(order.total) });
  return { cashReceived, cashNote: cashNote || null };
}

export async function changeStatus(
  change: Change,
  order: OrderRow,
  request: StatusChange,
): Promise<OrderRow> {
  const { status } = request;
  if (status === 'cancelled') return cancelForBranch(change, order, request.reason);
  checkMove(order, status, 'branch');
  if (status === 'ready') await checkSomethingLeft(change, order);
  if (status === 'no_show') await checkNoShow(change, order, request.customerConfirmed);
  return moveOrder(
    change,
    order,
    status,
    'branch',
    status === 'collected' ? checkedCash(order, request) : {},
  );
}

/** The stock went back on sale when the order ended; this only takes the bag off the list. */
export async function markUnpacked({ tx }: Change, order: OrderRow): Promise<OrderRow> {
  checkStatus(order, ['cancelled', 'no_show']);
  await tx.deleteFrom('bagsToUnpack').where('orderId', '=', order.id).execute();
  return order;
}
