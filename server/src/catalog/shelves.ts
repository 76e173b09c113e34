import type { Kind } from '@dental/core/kinds/kind';
import type { Db } from '../db/tables';
import { dictionary, type Shelf } from '../dictionary/dictionary';
import { found } from '../http/refusal';

const OTHER_GROUP: Shelf = {
  code: 'other',
  parent: null,
  nameEn: 'Other',
  nameAr: 'أصناف أخرى',
  drawing: 'parcel',
  sort: 9000,
};
const OTHER_SHELF: Shelf = {
  ...OTHER_GROUP,
  code: 'other-supplies',
  parent: OTHER_GROUP.code,
  nameEn: 'Other Supplies',
  nameAr: 'مستلزمات أخرى',
};

/** The dictionary's shelf for a kind, or the one for products of unknown kind. */
export function shelfOfKind(kind: Kind | null): Shelf {
  return dictionary().shelves.find(({ code }) => code === kind?.shelf) ?? OTHER_SHELF;
}

async function findOrMake(tx: Db, shelf: Shelf, code = shelf.code): Promise<number> {
  const stored = await tx
    .selectFrom('categories')
    .select(['id', 'parentId'])
    .where('code', '=', code)
    .executeTakeFirst();
  if (stored) {
    // A manager's own group may have a shelf's code, or the reverse.
    const isSameLevel = (stored.parentId === null) === (shelf.parent === null);
    return isSameLevel ? stored.id : findOrMake(tx, shelf, `${code}-2`);
  }
  const { nameAr, nameEn, drawing: icon, sort, parent } = shelf;
  const groups = [...dictionary().shelves, OTHER_GROUP];
  const parentId =
    parent === null ? null : await findOrMake(tx, found(groups.find((group) => group.code === parent)));
  const made = await tx
    .insertInto('categories')
    .values({ code, parentId, nameAr, nameEn, icon, sort })
    .returning('id')
    .executeTakeFirstOrThrow();
  return made.id;
}

/**
 * Gives the id of a kind's shelf, making it and its group if the shop lacks them. One that a manager has renamed
 * or moved stays so. Use it within one transaction, after `nextRevision` has locked the catalog.
 */
export function shelfFinder(tx: Db): (kind: Kind | null) => Promise<number> {
  const ids = new Map<string | undefined, number>();
  return async (kind) => {
    const id = ids.get(kind?.shelf) ?? (await findOrMake(tx, shelfOfKind(kind)));
    ids.set(kind?.shelf, id);
    return id;
  };
}
