import type { CategoryInput } from '@dental/core/api/admin';
import type { Category } from '@dental/core/api/catalog';
import type { Change } from '../db/change';
import { nextRevision } from '../db/revisions';
import { found, refusal } from '../http/refusal';
import { freeCode } from './rows';

/** The tree has two levels and products sit on shelves, so a group stays a group and a shelf a shelf. */
export async function saveCategory(current: Change, input: CategoryInput, id?: number): Promise<Category> {
  const { tx } = current;
  await nextRevision(current, 'catalog');
  const rows = await tx.selectFrom('categories').select(['id', 'parentId']).execute();
  const parentOf = new Map(rows.map((row) => [row.id, row.parentId]));
  const isGroup = input.parentId === null;
  const changesLevel = id !== undefined && isGroup !== (found(parentOf.get(id)) === null);
  const lacksGroup = input.parentId !== null && parentOf.get(input.parentId) !== null;
  if (changesLevel || lacksGroup) throw refusal('invalid_input', { fields: ['parentId'] });

  if (id !== undefined) {
    await tx.updateTable('categories').set(input).where('id', '=', id).execute();
    return { ...input, id };
  }
  const created = await tx
    .insertInto('categories')
    .values({ ...input, code: await freeCode(current, 'categories', input.nameEn) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { ...input, ...created };
}
