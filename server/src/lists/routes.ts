import { LISTS_PAGE_SIZE, type SavedList } from '@dental/core/api/lists';
import type { Language } from '@dental/core/language';
import type { Context } from '../context';
import { found, refusal } from '../http/refusal';
import type { Router } from '../http/router';
import { saveList } from './save';
import { viewList } from './view';
import { currentCatalog } from '../catalog/cache';
import type { Db } from '../db/tables';

function listsOf(db: Db, userId: string) {
  return db
    .selectFrom('savedLists')
    .leftJoin('orders', 'orders.id', 'fromOrderId')
    .selectAll('savedLists')
    .select('orders.code as orderCode')
    .where('savedLists.userId', '=', userId);
}

export function serveLists(route: Router, context: Context): void {
  const { db } = context;

  route('GET /lists', async ({ user, query: { after, limit = LISTS_PAGE_SIZE }, language }) => {
    let own = listsOf(db, user.id);
    if (after) {
      own = own.where(({ eb, refTuple, tuple }) =>
        eb(refTuple('usedAt', 'savedLists.id'), '<', tuple(after.usedAt, after.id)),
      );
    }
    const rows = await own
      .orderBy('usedAt', 'desc')
      .orderBy('savedLists.id', 'desc')
      .limit(limit + 1)
      .execute();
    const catalog = await currentCatalog(context);
    const last = rows.length > limit ? rows[limit - 1] : undefined;
    return {
      lists: rows.slice(0, limit).map((row) => viewList(row, catalog, language)),
      next: last ? `${last.usedAt}_${last.id}` : null,
    };
  });

  /** The catalog is fetched first, since a change can read only through its own transaction. */
  async function listReader(
    userId: string,
    language: Language,
  ): Promise<(db: Db, id: string) => Promise<SavedList>> {
    const catalog = await currentCatalog(context);
    return async (from, id) => {
      const row = await listsOf(from, userId).where('savedLists.id', '=', id).executeTakeFirst();
      return viewList(found(row), catalog, language);
    };
  }

  route('GET /lists/:id', async ({ user, params, language }) =>
    (await listReader(user.id, language))(db, params.id),
  );

  route('POST /lists', async ({ commit, user, body: { name, lines }, language }) => {
    const { offerByVariantId } = await currentCatalog(context);
    if (lines.some(({ variantId }) => !offerByVariantId.has(variantId)))
      throw refusal('invalid_input', { fields: ['lines'] });
    const readList = await listReader(user.id, language);
    return commit(async (current) => readList(current.tx, await saveList(current, user.id, name, lines)));
  });

  route('PATCH /lists/:id', async ({ commit, user, params, body, language }) => {
    const readList = await listReader(user.id, language);
    return commit(async ({ tx }) => {
      await tx
        .updateTable('savedLists')
        .set({ name: body.name })
        .where('userId', '=', user.id)
        .where('id', '=', params.id)
        .execute();
      return readList(tx, params.id);
    });
  });

  route('DELETE /lists/:id', ({ commit, user, params }) =>
    commit(async ({ tx }) => {
      const { numDeletedRows } = await tx
        .deleteFrom('savedLists')
        .where('userId', '=', user.id)
        .where('id', '=', params.id)
        .executeTakeFirst();
      if (!numDeletedRows) throw refusal('not_found');
    }),
  );
}
