import { sql } from 'kysely';
import type { Change } from './change';
import type { Db, Tables } from './tables';

type RevisionName = Tables['revisions']['name'];

/**
 * The row stays locked until commit, so revisions become visible in order. They follow the clock, so that
 * a phone never meets the same number again after a restore.
 */
export async function nextRevision({ tx, now }: Change, name: RevisionName): Promise<number> {
  const { value } = await tx
    .updateTable('revisions')
    .set({ value: sql`case when value < ${now} then ${now} else value + 1 end` })
    .where('name', '=', name)
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}

export async function currentRevisions(db: Db): Promise<Record<RevisionName, number>> {
  const revisions = { catalog: 0, stock: 0, dictionary: 0 };
  for (const { name, value } of await db.selectFrom('revisions').selectAll().execute())
    revisions[name] = value;
  return revisions;
}
