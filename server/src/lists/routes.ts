import { LISTS_PAGE_SIZE, type SavedList } from '@dental/core/api/lists';
import type { Language } from '@dental/core/language';
import type { Context } from '../context';
import { change } from '../db/change';
import { found, refusal } from '../http/refusal';
import type { Router } from '../http/router';
import { saveList } from './save';
import { viewList } from './view';
import { currentCatalog } from '../catalog/cache';

export function serveLists(route: Router, context: Context): void {
  const { db } = context;
  const listsWithOrderCode = db
    .selectFrom('savedLists')
    .leftJoin('orders', 'orders.id', 'fromOrderId')
    .selectAll('savedLists')
    .select('orders.code as orderCode');

  async function readList(userId: string, id: string, language: Language): Promise<SavedList> {
    const row = await listsWithOrderCode
      .where('savedLists.userId', '=', userId)
      .where('savedLists.id', '=', id)
      .executeTakeFirst();
    return viewList(found(row), await currentCatalog(context), language);
  }

  route('GET /lists', async ({ user, query: { after, limit = LISTS_PAGE_SIZE }, language }) => {
    let own = listsWithOrderCode.where('savedLists.userId', '=', user.id);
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

  route('GET /lists/:id', ({ user, params, language }) => readList(user.id, params.id, language));

  route('POST /lists', async ({ user, body: { name, lines }, language }) => {
    const { offerByVariantId } = await currentCatalog(context);
    if (lines.some(({ variantId }) => !offerByVariantId.has(variantId)))
      throw refusal('invalid_input', { fields: ['lines'] });
    const id = await change(context, user.id, (current) => saveList(current, user.id, name, lines));
    return readList(user.id, id, language);
  });

  route('PATCH /lists/:id', async ({ user, params, body, language }) => {
    await db
      .updateTable('savedLists')
      .set({ name: body.name })
      .where('userId', '=', user.id)
      .where('id', '=', params.id)
      .execute();
    return readList(user.id, params.id, language);
  });

  route('DELETE /lists/:id', async ({ user, params }) => {
    const { numDeletedRows } = await db
      .deleteFrom('savedLists')
      .where('userId', '=', user.id)
      .where('id', '=', params.id)
      .executeTakeFirst();
    if (!numDeletedRows) throw refusal('not_found');
  });
}
