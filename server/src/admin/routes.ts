import { MAX_PRODUCT_PHOTO_MEGABYTES } from '@dental/core/api/admin';
import type { Context } from '../context';
import type { Router } from '../http/router';
import { readUpload } from '../http/upload';
import { recogniseKind } from '../dictionary/recognise';
import { removeCategory, saveCategory } from './categories';
import { readUnitsHeld, savePrices } from './figures';
import { offerKits } from './kit-offers';
import { readAllKits, saveKit } from './kits';
import { readPhoto, reencode, storePhoto } from './photos';
import { readManagedProduct } from './read-product';
import { saveProduct, setKind } from './save-product';

export function serveAdmin(route: Router, context: Context): void {
  const { db } = context;

  route('GET /admin/products/:id', ({ params }) => readManagedProduct(db, params.id));
  route('POST /admin/products', ({ commit, body }) => commit((current) => saveProduct(current, body)));
  route('PUT /admin/products/:id', ({ commit, params, body }) =>
    commit((current) => saveProduct(current, body, params.id)),
  );
  route('PUT /admin/products/:id/kind', ({ commit, params, body }) =>
    commit((current) => setKind(current, params.id, body.item)),
  );
  route('GET /admin/kinds', async ({ query }) => {
    const { kind, sure, alternatives } = recogniseKind(query);
    return { codes: (kind ? [kind, ...alternatives] : alternatives).map(({ code }) => code), sure };
  });

  route('PUT /admin/prices', ({ commit, body }) => commit((current) => savePrices(current, body.prices)));
  route('GET /admin/stock', ({ query }) => readUnitsHeld(db, query.since));

  route('POST /admin/photos', async ({ commit, request }) => {
    const jpeg = await reencode(await readUpload(request, 'photo', MAX_PRODUCT_PHOTO_MEGABYTES));
    return commit(async (current) => ({ url: await storePhoto(current, jpeg) }));
  });
  route('GET /images/:id', async ({ params, reply }) => {
    const jpeg = await readPhoto(db, params.id);
    return reply
      .type('image/jpeg')
      .header('cache-control', 'public, max-age=31536000, immutable')
      .header('cross-origin-resource-policy', 'cross-origin')
      .send(jpeg);
  });

  route('GET /admin/kits', async () => ({ kits: await readAllKits(db) }));
  route('GET /admin/year-kits', async () => ({ offers: await offerKits(context) }));
  route('POST /admin/kits', ({ commit, body }) => commit((current) => saveKit(current, body)));
  route('PUT /admin/kits/:id', ({ commit, params, body }) =>
    commit((current) => saveKit(current, body, params.id)),
  );

  route('POST /admin/categories', ({ commit, body }) => commit((current) => saveCategory(current, body)));
  route('PUT /admin/categories/:id', ({ commit, params, body }) =>
    commit((current) => saveCategory(current, body, params.id)),
  );
  route('DELETE /admin/categories/:id', ({ commit, params }) =>
    commit((current) => removeCategory(current, params.id)),
  );
}
