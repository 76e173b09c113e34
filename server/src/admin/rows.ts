import { sql, type RawBuilder } from 'kysely';
import type { Change } from '../db/change';
import { oneOf } from '../db/one-of';
import type { Db } from '../db/tables';
import type { Flag } from '../db/tables/flag';
import { refusal } from '../http/refusal';

const LONGEST_SLUG = 60;

export function toFlag(value: boolean): Flag {
  return value ? 1 : 0;
}

/** Refuses the input's `field` unless every id is a row of the table. */
export async function requireRows(
  db: Db,
  table: 'products' | 'variants',
  ids: number[],
  field: string,
): Promise<void> {
  if (ids.length === 0) return;
  const rows = await db
    .selectFrom(table)
    .select('id')
    .where('id', ...oneOf(db, ids))
    .execute();
  if (rows.length < new Set(ids).size) throw refusal('invalid_input', { fields: [field] });
}

/** A readable code, which names a new row in CSV files. */
export async function freeCode(
  { tx }: Change,
  table: 'products' | 'categories',
  name: string,
): Promise<string> {
  const words = name.toLowerCase().match(/[a-z0-9]+/g) ?? [table];
  const slug = words.join('-').slice(0, LONGEST_SLUG);
  const similar = await tx
    .selectFrom(table)
    .select('code')
    .where(({ fn }) => fn('lower', ['code']), 'like', `${slug}%`)
    .execute();
  const taken = new Set(similar.map(({ code }) => code.toLowerCase()));
  let code = slug;
  for (let suffix = 2; taken.has(code); suffix += 1) code = `${slug}-${suffix}`;
  return code;
}

/** The SET of an upsert that overwrites these columns. */
export function overwriting<Column extends string>(
  columns: readonly Column[],
): Record<Column, RawBuilder<never>> {
  const updates = columns.map((column) => [column, sql.ref(`excluded.${column}`)]);
  return Object.fromEntries(updates) as Record<Column, RawBuilder<never>>;
}
