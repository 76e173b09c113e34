import type { KitInput, ManagedKit } from '@dental/core/api/admin';
import type { Line } from '@dental/core/orders/lines';
import type { Selectable } from 'kysely';
import type { Change } from '../db/change';
import { nextRevision } from '../db/revisions';
import type { Db, Tables } from '../db/tables';
import { sha256 } from '../hash';
import { found } from '../http/refusal';
import { adminRefusal } from './refusals';
import { requireRows, toFlag } from './rows';

function toKit(row: Selectable<Tables['kits']>): ManagedKit {
  const kit = { ...row, active: row.active === 1, items: JSON.parse(row.items) as Line[] };
  return { ...kit, stamp: sha256(JSON.stringify(kit)) };
}

/** By year, and the newest first. */
export async function readAllKits(db: Db): Promise<ManagedKit[]> {
  return (await db.selectFrom('kits').selectAll().orderBy('studyYear').orderBy('id', 'desc').execute()).map(
    toKit,
  );
}

/** Students are matched by the faculty's name, so one that differs only in letter case takes the known spelling. */
function spellFaculty(typed: string, others: ManagedKit[]): string {
  return others.find(({ faculty }) => faculty?.toLowerCase() === typed.toLowerCase())?.faculty ?? typed;
}

export async function saveKit(
  current: Change,
  { stamp, ...input }: KitInput,
  id?: number,
): Promise<ManagedKit> {
  const { tx } = current;
  await nextRevision(current, 'catalog');
  const kits = await readAllKits(tx);
  const stored = id === undefined ? undefined : found(kits.find((kit) => kit.id === id));
  if (stored && stamp && stamp !== stored.stamp) throw adminRefusal('kit_edited_elsewhere');
  const variantIds = input.items.map(({ variantId }) => variantId);
  await requireRows(tx, 'variants', variantIds, 'items');
  const { faculty = stored?.faculty } = input;
  const row = {
    ...input,
    faculty: faculty
      ? spellFaculty(
          faculty,
          kits.filter((kit) => kit !== stored),
        )
      : null,
    items: JSON.stringify(input.items),
    active: toFlag(input.active),
  };
  const write = stored
    ? tx.updateTable('kits').set(row).where('id', '=', stored.id).returningAll()
    : tx.insertInto('kits').values(row).returningAll();
  return toKit(await write.executeTakeFirstOrThrow());
}
