import type { Db, Tables } from './tables';

type Event = Tables['upkeep']['name'];

/** When each of the server's own events last happened. */
export async function readUpkeep(db: Db): Promise<Partial<Record<Event, number>>> {
  const rows = await db.selectFrom('upkeep').selectAll().execute();
  return Object.fromEntries(rows.map(({ name, at }) => [name, at]));
}

/** Records an event, unless another instance has since `seen` was read. Returns whether this one did. */
export async function recordUpkeep(db: Db, name: Event, at: number, seen = -1): Promise<boolean> {
  const row = await db
    .insertInto('upkeep')
    .values({ name, at })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ at }).where('upkeep.at', '=', seen))
    .returning('name')
    .executeTakeFirst();
  return row !== undefined;
}

export async function forgetUpkeep(db: Db, name: Event): Promise<void> {
  await db.deleteFrom('upkeep').where('name', '=', name).execute();
}
