import type { Branch } from '@dental/core/api/branch';
import type { Db } from '../db/tables';

export async function readBranch(db: Db): Promise<Branch> {
  const { details } = await db.selectFrom('branch').select('details').executeTakeFirstOrThrow();
  return JSON.parse(details) as Branch;
}
