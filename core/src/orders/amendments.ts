import type { LineChange, Order, PricedItem } from '../api/orders';
import { fromDecimal, type Piastres } from '../money';
import { quantitiesOf, totalOf, unitsLeft, withDeltas, type Line } from './lines';

/** One sentence about an order's contents, such as "2 of this instead of that". */
export type Amendment = { qty: number; item: PricedItem } & (
  | { kind: 'replaced'; insteadOf: PricedItem }
  | { kind: 'added' | 'removed' | 'missing'; insteadOf?: undefined }
);

type Changed = Pick<Order, 'lines' | 'history'>;

/** Units that were replaced are named once, beside what replaced them, and not again as missing or taken out. */
function foldReplaced(gains: Amendment[], losses: Amendment[]): Amendment[] {
  const replaced = new Map<number | undefined, number>();
  for (const { insteadOf, qty } of gains)
    replaced.set(insteadOf?.variantId, (replaced.get(insteadOf?.variantId) ?? 0) + qty);
  const unreplaced = losses.map((loss) => {
    const covered = Math.min(loss.qty, replaced.get(loss.item.variantId) ?? 0);
    replaced.set(loss.item.variantId, (replaced.get(loss.item.variantId) ?? 0) - covered);
    return { ...loss, qty: loss.qty - covered };
  });
  return [...gains, ...unreplaced].filter(({ qty }) => qty > 0);
}

export function spellOut(changes: readonly LineChange[], missing: Amendment[] = []): Amendment[] {
  const gains = changes
    .filter(({ qty }) => qty > 0)
    .map(({ item, qty, insteadOf }): Amendment =>
      insteadOf ? { kind: 'replaced', item, qty, insteadOf } : { kind: 'added', item, qty },
    );
  const removals = changes
    .filter(({ qty }) => qty < 0)
    .map(({ item, qty }): Amendment => ({ kind: 'removed', item, qty: -qty }));
  return foldReplaced(gains, [...removals, ...missing]);
}

/** The sum of what the branch has done to each line since the customer last changed that line themselves. */
function netBranchChanges({ history }: Changed): LineChange[] {
  const net = new Map<number, LineChange>();
  for (const { changes = [], byBranch } of history) {
    // A substitute's substitute stands for what was first ordered.
    const rooted = changes.map((change) => ({
      ...change,
      insteadOf: change.insteadOf && (net.get(change.insteadOf.variantId)?.insteadOf ?? change.insteadOf),
    }));
    for (const { item, qty, insteadOf } of rooted) {
      const earlier = net.get(item.variantId);
      const sum = qty + (earlier?.qty ?? 0);
      const standsFor = insteadOf?.variantId === item.variantId ? null : (insteadOf ?? earlier?.insteadOf);
      if (!byBranch || sum === 0) net.delete(item.variantId);
      else net.set(item.variantId, { item, qty: sum, insteadOf: (sum > 0 && standsFor) || null });
    }
  }
  return [...net.values()];
}

/** How the bag differs from what the customer asked for. What they have declined is left out. */
export function amendmentsOf(order: Changed): Amendment[] {
  const left = quantitiesOf(order.lines.map((line) => ({ ...line, qty: unitsLeft(line) })));
  const declined = quantitiesOf(order.lines.map((line) => ({ ...line, qty: line.declinedQty })));
  const net = netBranchChanges(order);
  const changes = net.map((change) => {
    const { variantId } = change.item;
    const inBag = Math.min(change.qty - (declined.get(variantId) ?? 0), left.get(variantId) ?? 0);
    return change.qty < 0 ? change : { ...change, qty: Math.max(0, inBag) };
  });
  // The customer never asked for what the branch added, so they don't miss it.
  const added = quantitiesOf(
    net.map(({ item, qty }) => ({ variantId: item.variantId, qty: Math.max(0, qty) })),
  );
  const missing = order.lines.map((item): Amendment => {
    const asked = item.qty - (added.get(item.variantId) ?? 0);
    return { kind: 'missing', item, qty: Math.min(item.missingQty, asked) };
  });
  return spellOut(changes, missing);
}

/** The lines without the branch's changes, for ordering them again. */
export function linesAskedFor(order: Changed): Line[] {
  const undone = netBranchChanges(order).map(({ item, qty }) => ({ variantId: item.variantId, qty: -qty }));
  return withDeltas(order.lines, undone);
}

/** What the customer's own lines came to; undefined where the bag is just that. */
export function totalAskedFor(order: Changed): Piastres | undefined {
  const changes = netBranchChanges(order);
  if (changes.length === 0 && order.lines.every(({ shortQty }) => shortQty === 0)) return undefined;
  const undone = changes.map(({ item, qty }) => ({ ...item, qty: -qty }));
  return totalOf(
    [...order.lines, ...undone].map(({ priceSnapshot, qty }) => ({ price: fromDecimal(priceSnapshot), qty })),
  );
}
