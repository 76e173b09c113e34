import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../src/db/tables';

const OPEN = sql`('placed', 'preparing', 'ready')`;

/** Each query finds the rows that break one rule. */
const RULES: Record<string, RawBuilder<unknown>> = {
  'counters differ from the ledger': sql`
    select stock.* from stock
    left join (select "variantId", sum("onHandChange") as hand, sum("reservedChange") as held
      from "stockLedger" group by "variantId") as ledger using ("variantId")
    where "onHand" <> coalesce(hand, 0) or reserved <> coalesce(held, 0)`,
  'reserved differs from the open orders': sql`
    select stock.* from stock
    left join (select "variantId", sum(qty) as held from "orderLines" join orders on orders.id = "orderId"
      where status in ${OPEN} group by "variantId") as wanted using ("variantId")
    where reserved <> coalesce(held, 0)`,
  'an order took more than was on sale': sql`
    select * from (select id, cause,
      sum("onHandChange" - "reservedChange") over (partition by "variantId" order by id) as remaining
      from "stockLedger") as running where cause = 'placed' and remaining < 0`,
  'a slot is miscounted or overbooked': sql`
    select * from slots where booked > capacity
    or booked <> (select count(*) from orders where "slotStart" = start and status <> 'cancelled')`,
  'a total differs from its lines': sql`
    select id from orders where total <> coalesce(
      (select sum(price * (qty - "missingQty" - "declinedQty")) from "orderLines" where "orderId" = orders.id), -1)`,
  'an order has no history': sql`
    select id from orders where status not in (select kind from "orderEvents" where "orderId" = orders.id)`,
  'cash is recorded without a collection, or is missing from one': sql`
    select id from orders where (status = 'collected') = ("cashReceived" is null)`,
  'the ledger names an order that does not exist': sql`
    select id from "stockLedger" where "orderId" is not null and "orderId" not in (select id from orders)`,
};

/** Empty if stock, slots, totals and cash all add up. */
export async function faultsInBooks(db: Db): Promise<string[]> {
  const faults: string[] = [];
  for (const [rule, query] of Object.entries(RULES)) {
    const { rows } = await query.execute(db);
    if (rows.length > 0) faults.push(`${rule}: ${JSON.stringify(rows.slice(0, 3))}`);
  }
  return faults;
}
