import type { StatusChange } from '@dental/core/api/counter';
import { SLOT_LENGTH } from '@dental/core/branch/slots';
import { toDecimal } from '@dental/core/money';
import type { Change } from '../context';
import { readLines } from '../orders/records';
import type { OrderRow } from '../orders/tables';
import { cancelForBranch, checkMove, moveOrder } from '../orders/transitions';
import { deadlineOf } from '../orders/view';
import { counterRefusal } from './refusals';

async function checkSomethingLeft({ tx }: Change, order: OrderRow): Promise<void> {
  const lines = await readLines(tx, order.id);
  if (lines.every((line) => line.missingQty + line.declinedQty === line.qty)) {
    throw counterRefusal('nothing_left', { status: order.status });
  }
}

function checkNoShow({ now }: Change, order: OrderRow, customerConfirmed = false): void {
  if (now < order.slotStart + SLOT_LENGTH) throw counterRefusal('slot_not_over', { status: order.status });
  if (now < deadlineOf(order) && !customerConfirmed) throw counterRefusal('confirmation_required');
}

function checkedCash(order: OrderRow, { cashReceived, cashNote }: StatusChange): Partial<OrderRow> {
  if (cashReceived === undefined) throw counterRefusal('cash_required');
  if (cashReceived !== order.total && !cashNote)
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
  if (status === 'no_show') checkNoShow(change, order, request.customerConfirmed);
  return moveOrder(
    change,
    order,
    status,
    'branch',
    status === 'collected' ? checkedCash(order, request) : {},
  );
}
