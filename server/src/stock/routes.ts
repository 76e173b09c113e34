import { MAX_UNITS } from '@dental/core/api/stock';
import { change, type Context } from '../context';
import { currentRevisions } from '../db/revisions';
import { defineRefusals, found } from '../http/refusal';
import type { Router } from '../http/router';
import { lockStock, unitsOnSale } from './ledger';

const stockRefusal = defineRefusals({
  too_many_units: {
    status: 400,
    code: 'invalid_input',
    en: 'At most {most} units of one item can be on hand.',
    ar: 'أقصى كمية يمكن تسجيلها للصنف الواحد هي {most}.',
  },
});

export function serveStock(route: Router, context: Context): void {
  route('GET /stock', async ({ query: { since } }) => {
    // The revision is read first, so a commit between the two reads is sent twice rather than missed.
    const { stock: revision, catalog: catalogVersion } = await currentRevisions(context.db);
    const stock: Record<string, number> = {};
    if (since === revision) return { stock, revision, catalogVersion };
    const levels = context.db
      .selectFrom('variants')
      .leftJoin('stock', 'stock.variantId', 'variants.id')
      .select(['id', 'onHand', 'reserved']);
    const rows = await (since && since < revision ? levels.where('revision', '>', since) : levels).execute();
    for (const row of rows)
      stock[row.id] = unitsOnSale({ onHand: row.onHand ?? 0, reserved: row.reserved ?? 0 });
    return { stock, revision, catalogVersion };
  });

  route('PUT /admin/stock', ({ user, body }) =>
    change(context, user.id, async (current) => {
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
