import type { KitInput } from '@dental/core/api/admin';
import type { Kit } from '@dental/core/api/catalog';
import type { Line } from '@dental/core/orders/lines';
import type { Change } from '../db/change';
import { nextRevision } from '../db/revisions';
import type { Db } from '../db/tables';
import { found } from '../http/refusal';
import { requireRows, toFlag } from './rows';

export async function readAllKits(db: Db): Promise<Kit[]> {
  const rows = await db.selectFrom('kits').selectAll().orderBy('studyYear').orderBy('id').execute();
  return rows.map((row) => ({ ...row, active: row.active === 1, items: JSON.parse(row.items) as Line[] }));
}

export async function saveKit(current: Change, input: KitInput, id?: number): Promise<Kit> {
  const { tx } = current;
  await nextRevision(current, 'catalog');
  const variantIds = input.items.map(({ variantId }) => variantId);
  await requireRows(tx, 'variants', variantIds, 'items');
  const row = { ...input, items: JSON.stringify(input.items), active: toFlag(input.active) };
  const write =
    id === undefined
      ? tx.insertInto('kits').values(row).returning('id')
      : tx.updateTable('kits').set(row).where('id', '=', id).returning('id');
  return { faculty: null, ...input, ...found(await write.executeTakeFirst()) };
}
