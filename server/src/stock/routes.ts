import { MAX_UNITS } from '@dental/core/api/stock';
import type { Context } from '../context';
import { currentRevisions } from '../db/revisions';
import { defineRefusals, found } from '../http/refusal';
import type { Router } from '../http/router';
import { lockStock } from './ledger';
import { currentStock, readUnitsOnSale } from './levels';

const stockRefusal = defineRefusals({
  too_many_units: {
    code: 'invalid_input',
    en: 'At most {most} units of one item can be on hand.',
    ar: 'أقصى كمية يمكن تسجيلها للصنف الواحد هي {most}.',
  },
});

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
    commit(async (current) => {
      const { variantId } = body;
      found(
        await current.tx.selectFrom('variants').select('id').where('id', '=', variantId).executeTakeFirst(),
      );
      const stock = await lockStock(current, [variantId]);
      if ('received' in body) stock.move(variantId, 'received', { onHand: body.received });
      else stock.move(variantId, 'counted', { onHand: body.onHand - stock.level(variantId).onHand });
      if (stock.level(variantId).onHand > MAX_UNITS)
        throw stockRefusal('too_many_units', { fields: ['received'], most: MAX_UNITS });
      await stock.save();
      return stock.level(variantId);
    }),
  );
}
