import { MAX_UNITS, type ChangedStock, type TakeOutCause } from '@dental/core/api/stock';
import type { Change } from '../db/change';
import { defineRefusals, found } from '../http/refusal';
import { holdBackWaitingBags, unitsInBag } from './bags';
import { readHolds } from './holds';
import { lockStock, type LockedStock } from './ledger';
import { readShortages } from './shortages';

const stockRefusal = defineRefusals({
  too_many_units: {
    code: 'invalid_input',
    en: 'At most {most} units of one item can be on hand.',
    ar: 'أقصى كمية يمكن تسجيلها للصنف الواحد هي {most}.',
  },
  too_few_units: {
    code: 'invalid_input',
    en: 'On record as on hand: {most}. Take out no more than that, and ask a manager to count the shelf.',
    ar: 'المسجَّل في الفرع: {most}. لا تُخرج أكثر من ذلك، واطلب من المدير جرد الرف.',
  },
  stock_moved: {
    en: 'Units came or went while you were counting. On hand is now {onHand}. Check your count.',
    ar: 'دخلت أو خرجت كمية أثناء الجرد. الموجود الآن {onHand}. راجع العدد.',
  },
});

async function changeStock(
  change: Change,
  variantId: number,
  move: (stock: LockedStock, onHand: number) => void | Promise<void>,
): Promise<ChangedStock> {
  const { tx } = change;
  found(await tx.selectFrom('variants').select('id').where('id', '=', variantId).executeTakeFirst());
  const stock = await lockStock(change, [variantId]);
  await move(stock, stock.level(variantId).onHand);
  await stock.save();
  const shortage = (await readShortages(tx)).find((short) => short.variantId === variantId);
  return { ...stock.level(variantId), affectedOrders: shortage?.orders ?? [] };
}

export function receive(
  change: Change,
  { variantId, received }: { variantId: number; received: number },
): Promise<ChangedStock> {
  return changeStock(change, variantId, (stock, onHand) => {
    if (onHand + received > MAX_UNITS)
      throw stockRefusal('too_many_units', { fields: ['received'], most: MAX_UNITS });
    stock.move(variantId, 'received', { onHand: received });
  });
}

export function count(
  change: Change,
  { variantId, onHand: counted, seenOnHand }: { variantId: number; onHand: number; seenOnHand?: number },
): Promise<ChangedStock> {
  return changeStock(change, variantId, (stock, onHand) => {
    if (seenOnHand !== undefined && seenOnHand !== onHand)
      throw stockRefusal('stock_moved', stock.level(variantId));
    stock.move(variantId, 'counted', { onHand: counted - onHand });
  });
}

export function takeOut(
  change: Change,
  { variantId, qty, cause }: { variantId: number; qty: number; cause: TakeOutCause },
): Promise<ChangedStock> {
  return changeStock(change, variantId, (stock, onHand) => {
    if (qty > onHand) throw stockRefusal('too_few_units', { fields: ['qty'], most: onHand });
    stock.move(variantId, cause, { onHand: -qty });
  });
}

/** An empty shelf is a count of what is in bags, so an order that was never picked has nothing to give back. */
export function takeOffSale(change: Change, variantId: number): Promise<ChangedStock> {
  return changeStock(change, variantId, async (stock, onHand) => {
    const holds = await readHolds(change.tx, [variantId]);
    const inBags = holds.reduce((sum, line) => sum + unitsInBag(line), 0);
    stock.move(variantId, 'off_sale', { onHand: Math.min(0, inBags - onHand) });
    await holdBackWaitingBags(change, variantId, stock.timesCounted(variantId));
  });
}
