import type { Branch } from '@dental/core/api/branch';
import type { Change } from '../db/change';
import { lockingRows } from '../db/engine';
import type { Db } from '../db/tables';

export async function readBranch(db: Db): Promise<Branch> {
  const { details } = await db.selectFrom('branch').select('details').executeTakeFirstOrThrow();
  return JSON.parse(details) as Branch;
}

/** The row is locked, so two managers who change different parts both keep their change. */
export async function updateBranch({ tx }: Change, changes: Partial<Branch>): Promise<Branch> {
  await lockingRows(tx, tx.selectFrom('branch').select('id')).execute();
  const branch = { ...(await readBranch(tx)), ...changes };
  await tx
    .updateTable('branch')
    .set({ details: JSON.stringify(branch) })
    .execute();
  return branch;
}
