import type { CategoryInput } from '@dental/core/api/admin';
import type { Category } from '@dental/core/api/catalog';
import type { Change } from '../db/change';
import { nextRevision } from '../db/revisions';
import { found, refusal } from '../http/refusal';
import { adminRefusal } from './refusals';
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

/** A group takes its shelves with it. */
export async function removeCategory(current: Change, id: number): Promise<void> {
  const { tx } = current;
  await nextRevision(current, 'catalog');
  const product = await tx
    .selectFrom('products')
    .innerJoin('categories', 'categories.id', 'products.categoryId')
    .select('products.id')
    .where((eb) => eb('categories.id', '=', id).or('categories.parentId', '=', id))
    .limit(1)
    .executeTakeFirst();
  if (product) throw adminRefusal('category_in_use');
  await tx.deleteFrom('categories').where('parentId', '=', id).execute();
  found(await tx.deleteFrom('categories').where('id', '=', id).returning('id').executeTakeFirst());
}
