import type { Branch, CurrentBranch } from '@dental/core/api/branch';
import type { Received } from '@dental/core/api/contract';
import { cairoDate } from '@dental/core/cairo';
import type { Change } from '../db/change';
import { isPostgres, lockingRows } from '../db/engine';
import type { Db } from '../db/tables';
import { sha256 } from '../hash';
import { branchRefusal } from './refusals';

export async function readBranch(db: Db): Promise<Branch> {
  const { details } = await db.selectFrom('branch').select('details').executeTakeFirstOrThrow();
  return JSON.parse(details) as Branch;
}

/**
 * The pickup point for a booking, which keeps it as it is until commit. New hours therefore either come first and
 * refuse the booking, or wait and find its customer to tell. Bookings don't wait for each other.
 */
export async function holdBranch({ tx }: Change): Promise<Branch> {
  const { details } = await tx
    .selectFrom('branch')
    .select('details')
    .$if(isPostgres(tx), (query) => query.forShare())
    .executeTakeFirstOrThrow();
  return JSON.parse(details) as Branch;
}

function stampOf(branch: Branch): string {
  return sha256(JSON.stringify(branch));
}

export function viewBranch(branch: Branch, now: number): CurrentBranch {
  return { ...branch, stamp: stampOf(branch), today: cairoDate(now) };
}

/** The row is locked, so two managers who change different parts both keep their change. */
export async function updateBranch(
  { tx }: Change,
  { stamp, ...changes }: Received<'PUT /admin/branch'>['body'],
): Promise<{ before: Branch; after: Branch }> {
  await lockingRows(tx, tx.selectFrom('branch').select('id')).execute();
  const before = await readBranch(tx);
  if (stamp && stamp !== stampOf(before)) throw branchRefusal('edited_elsewhere');
  const after = { ...before, ...changes };
  await tx
    .updateTable('branch')
    .set({ details: JSON.stringify(after) })
    .execute();
  return { before, after };
}
