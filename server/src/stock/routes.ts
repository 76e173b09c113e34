import type { Context } from '../context';
import { currentRevisions } from '../db/revisions';
import type { Router } from '../http/router';
import { count, receive, takeOffSale, takeOut } from './actions';
import { currentStock, readUnitsOnSale } from './levels';

export function serveStock(route: Router, context: Context): void {
  route('GET /stock', async ({ query: { since } }) => {
    if (since) {
      const { stock: revision, catalog: catalogVersion } = await currentRevisions(context.db);
      if (since === revision) return { stock: {}, revision, catalogVersion };
      if (since < revision)
        return { stock: await readUnitsOnSale(context.db, since), revision, catalogVersion };
    }
    return currentStock(context);
  });

  route('PUT /admin/stock', ({ commit, body }) =>
    commit((change) => ('received' in body ? receive(change, body) : count(change, body))),
  );
  route('POST /stock/take-out', ({ commit, body }) => commit((change) => takeOut(change, body)));
  route('POST /stock/off-sale', ({ commit, body }) =>
    commit((change) => takeOffSale(change, body.variantId)),
  );
}
