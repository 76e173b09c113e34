import type { Received } from '@dental/core/api/contract';
import type { LineChange } from '@dental/core/api/orders';
import { resized } from '@dental/core/orders/changes';
import {
  deltasBetween,
  MAX_LINES,
  quantitiesOf,
  totalOf,
  unitsLeft,
  withDeltas,
  type Line,
} from '@dental/core/orders/lines';
import { canChangeLines, type Party } from '@dental/core/orders/status';
import { readBranch } from '../branch/details';
import type { Change } from '../db/change';
import { insertMany } from '../db/insert-many';
import { oneOf } from '../db/one-of';
import type { Db } from '../db/tables';
import type { OrderLineRow, OrderRow } from '../db/tables/orders';
import { found, refusal } from '../http/refusal';
import { resaveOrderAsList } from '../lists/from-order';
import { lockStock } from '../stock/ledger';
import { freezeLines, repricing, reserveUnits, toItem } from './goods';
import { checkLimits } from './limits';
import { amendOrder, readLines } from './records';
import { orderRefusal } from './refusals';
import { missingFields, settleUnits } from './settle';

type LinesRequest = Received<'PUT /orders/:id/lines'>['body'];

/** One line before and after the change. A line that is new was there with no units, and one that goes has none left. */
interface Edit {
  before: OrderLineRow;
  after: OrderLineRow;
}

const growthOf = ({ before, after }: Edit): number => after.qty - before.qty;

/**
 * The units that the user meant to add or take out. Other lines stay as a colleague may have left them, except that a
 * replacement needs the whole order as it was seen, or two workers could each replace the same units.
 */
function intendedDeltas(lines: OrderLineRow[], request: LinesRequest): Line[] {
  const { seen, insteadOf } = request;
  if (!seen) return deltasBetween(lines, request.lines);
  const deltas = deltasBetween(seen.lines, request.lines);
  const now = new Map(lines.map((line) => [line.variantId, `${line.qty} ${line.qty - unitsLeft(line)}`]));
  const then = new Map(seen.lines.map((line) => [line.variantId, `${line.qty} ${line.shortQty}`]));
  const atStake = insteadOf ? [...now.keys(), ...then.keys()] : deltas.map((delta) => delta.variantId);
  if (atStake.some((id) => now.get(id) !== then.get(id))) throw orderRefusal('order_changed');
  return deltas;
}

async function planEdits(tx: Db, order: OrderRow, lines: OrderLineRow[], deltas: Line[]): Promise<Edit[]> {
  const lineById = new Map(lines.map((line) => [line.variantId, line]));
  const nextPosition = (lines.at(-1)?.position ?? 0) + 1;
  const additions = deltas.filter(({ qty }) => qty > 0);
  const today = await freezeLines(tx, order.id, additions, nextPosition);
  const repriced = today.filter(
    ({ variantId, price }) => price !== (lineById.get(variantId)?.price ?? price),
  );
  if (repriced.length > 0) throw orderRefusal('line_repriced', repricing(repriced, order.total, order.total));

  const newLineById = new Map(today.map((line) => [line.variantId, { ...line, qty: 0 }]));
  return deltas.map(({ variantId, qty }) => {
    const before = found(lineById.get(variantId) ?? newLineById.get(variantId));
    const after = { ...before, ...resized(before, before.qty + qty), picked: qty > 0 ? 0 : before.picked };
    return { before, after: { ...after, missingCounted: Math.min(after.missingCounted, after.missingQty) } };
  });
}

/** Lets staff say that units are missing and replace them in one step. */
async function markMissing(
  change: Change,
  edits: Edit[],
  line: OrderLineRow | undefined,
  missingQty: number,
): Promise<void> {
  const isResized = edits.some(({ before }) => before === line);
  if (!line || isResized || unitsLeft({ ...line, missingQty }) < 0)
    throw refusal('invalid_input', { fields: ['missingQty'] });
  if (missingQty === line.missingQty) return;
  const picked = missingQty < line.missingQty ? 0 : line.picked;
  edits.push({
    before: line,
    after: { ...line, ...(await missingFields(change, line, missingQty)), picked },
  });
}

async function saveEdits(tx: Db, orderId: string, edits: Edit[]): Promise<void> {
  const ids = edits.map(({ before }) => before.variantId);
  await tx
    .deleteFrom('orderLines')
    .where('orderId', '=', orderId)
    .where('variantId', ...oneOf(tx, ids))
    .execute();
  const kept = edits.map(({ after }) => after).filter(({ qty }) => qty > 0);
  if (kept.length > 0) await insertMany(tx, 'orderLines', kept).execute();
}

/** Units that leave the order are settled as at its end, so those that are missing don't go back on sale. */
async function moveStock(change: Change, orderId: string, edits: Edit[]): Promise<void> {
  const before = edits.map((edit) => edit.before);
  const stock = await lockStock(change, [...quantitiesOf(before).keys()]);
  const growth = edits.map((edit) => ({ variantId: edit.before.variantId, qty: growthOf(edit) }));
  const additions = growth.filter(({ qty }) => qty > 0);
  reserveUnits(stock, orderId, additions, quantitiesOf(before));
  for (const { before, after } of edits.filter((edit) => growthOf(edit) < 0)) {
    const leaving = { ...before };
    for (const units of ['qty', 'missingQty', 'declinedQty', 'missingCounted'] as const)
      leaving[units] -= after[units];
    settleUnits(stock, leaving, false);
  }
  await stock.save();
}

/** One line for another is "this instead of that", whether or not the request says so. */
function recordOf(edits: Edit[], named: OrderLineRow | undefined): LineChange[] {
  const shrunk = edits.filter((edit) => growthOf(edit) < 0);
  const replaced = named ?? (edits.length === 2 && shrunk.length === 1 ? shrunk[0]?.before : undefined);
  return edits.map((edit) => {
    const isSubstitute = replaced && growthOf(edit) > 0 && replaced.variantId !== edit.after.variantId;
    return {
      item: toItem(edit.after),
      qty: growthOf(edit),
      insteadOf: isSubstitute ? toItem(replaced) : null,
    };
  });
}

/** The one way in which a locked order's lines change. Its customer is locked too. */
export async function changeLines(
  change: Change,
  order: OrderRow,
  party: Party,
  request: LinesRequest,
): Promise<OrderRow> {
  if (!canChangeLines(order.status, party)) throw orderRefusal('wrong_status', { status: order.status });
  const lines = await readLines(change.tx, order.id);
  const deltas = intendedDeltas(lines, request);
  const { insteadOf, missingQty, expectedTotalEgp, seen } = request;
  const replaced = insteadOf ? found(lines.find(({ variantId }) => variantId === insteadOf)) : undefined;
  const edits = await planEdits(change.tx, order, lines, deltas);
  if (missingQty !== undefined) {
    if (party !== 'branch') throw refusal('forbidden');
    await markMissing(change, edits, replaced, missingQty);
  }
  const [before, after] = [edits.map((edit) => edit.before), edits.map((edit) => edit.after)];

  const wanted = withDeltas(lines, deltas);
  if (wanted.length === 0 || wanted.length > MAX_LINES) throw orderRefusal('order_changed');
  const cost = totalOf(after) - totalOf(before);
  // What the user agreed to is the cost of their own change, on top of the total that they saw.
  const agreedBase = seen?.totalEgp ?? order.total;
  if (expectedTotalEgp !== undefined && expectedTotalEgp !== agreedBase + cost)
    throw orderRefusal('price_changed', repricing(after, order.total + cost, expectedTotalEgp));
  if (edits.length === 0) return order;

  const total = order.total + cost;
  if (cost > 0) await checkLimits(change, await readBranch(change.tx), { ...order, total });
  await saveEdits(change.tx, order.id, edits);
  const resizings = edits.filter((edit) => growthOf(edit) !== 0);
  const detail = { byBranch: party === 'branch', changes: recordOf(resizings, replaced) };
  const changed = await amendOrder(change, order, { total }, 'changed', detail);
  if (party === 'customer' && order.userId)
    await resaveOrderAsList(change, { id: order.userId }, order, wanted);
  await moveStock(change, order.id, edits);
  return changed;
}
