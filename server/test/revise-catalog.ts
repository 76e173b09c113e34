import type { Updateable } from 'kysely';
import { change } from '../src/db/change';
import { nextRevision } from '../src/db/revisions';
import type { Db, Tables } from '../src/db/tables';
import type { TestBranch } from './branch';

/** Sets the scene for a test of something else; the manager's own routes have their tests. */
export function reviseCatalog(branch: TestBranch, revise: (tx: Db) => Promise<unknown>): Promise<unknown> {
  return change(branch.context, null, async (current) => {
    await nextRevision(current, 'catalog');
    return revise(current.tx);
  });
}

export function reviseVariant(
  branch: TestBranch,
  variantId: number,
  fields: Updateable<Tables['variants']>,
): Promise<unknown> {
  return reviseCatalog(branch, (tx) =>
    tx.updateTable('variants').set(fields).where('id', '=', variantId).execute(),
  );
}
