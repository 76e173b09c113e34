import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { TestBranch } from './branch';

/** Every place that holds one of the texts: any row of any table, and any byte of any file in the data folder. */
export async function tracesOf(
  { context: { db, settings } }: TestBranch,
  texts: string[],
): Promise<string[]> {
  const places = new Map<string, Buffer>();
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    places.set(`table ${name}`, Buffer.from(JSON.stringify(rows)));
  }
  for (const entry of readdirSync(settings.DATA_DIR, { recursive: true, withFileTypes: true })) {
    if (entry.isFile()) places.set(`file ${entry.name}`, readFileSync(join(entry.parentPath, entry.name)));
  }
  return [...places].flatMap(([place, bytes]) =>
    texts.filter((text) => bytes.includes(text)).map((text) => `${text} in ${place}`),
  );
}
