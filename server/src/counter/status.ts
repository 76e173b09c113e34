import type { CounterOrder, StatusChange } from '@dental/core/api/counter';
import type { OpeningHours } from '@dental/core/branch/hours';
import { SLOT_LENGTH } from '@dental/core/branch/slots';
import { needsCashNote } from '@dental/core/counter/cash';
import { unitsToPack } from '@dental/core/counter/packing';
import { toDecimal } from '@dental/core/money';
import { holdingOf } from '@dental/core/orders/holding';
import { linesKey } from '@dental/core/orders/lines';
import { readBranch } from '../branch/details';
import type { Change } from '../db/change';
import { readLines } from '../orders/records';
import type { OrderRow } from '../db/tables/orders';
import { cancelForBranch, checkMove, checkStatus, moveOrder } from '../orders/transitions';
import { unpackBag } from '../stock/bags';
import { counterRefusal } from './refusals';

async function checkBag({ tx }: Change, order: OrderRow, { status, seenLines }: StatusChange): Promise<void> {
  const bag = unitsToPack(await readLines(tx, order.id));
  if (seenLines && linesKey(seenLines) !== linesKey(bag)) throw counterRefusal('order_changed');
  if (status === 'ready' && bag.length === 0) throw counterRefusal('nothing_left', { status: order.status });
}

/** Ready says that everything is in the bag. A line that is unticked after that has grown, and is to be fetched. */
async function tickAll({ tx }: Change, order: OrderRow): Promise<void> {
  await tx.updateTable('orderLines').set({ picked: 1 }).where('orderId', '=', order.id).execute();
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
  const { status, seenStatus } = request;
  if (seenStatus) checkStatus(order, [seenStatus]);
  if (status === 'cancelled') return cancelForBranch(change, order, request.reason);
  checkMove(order, status, 'branch');
  if (status === 'ready' || request.seenLines) await checkBag(change, order, request);
  if (status === 'ready') await tickAll(change, order);
  if (status === 'no_show') await checkNoShow(change, order, request.customerConfirmed);
  return moveOrder(
    change,
    order,
    status,
    'branch',
    status === 'collected' ? checkedCash(order, request) : {},
  );
}

export async function markUnpacked(change: Change, order: OrderRow): Promise<OrderRow> {
  checkStatus(order, ['cancelled', 'no_show']);
  await unpackBag(change, order.id);
  return order;
}
