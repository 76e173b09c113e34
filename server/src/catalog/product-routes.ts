import type { RelatedRow } from '@dental/core/api/products';
import type { Offer } from '@dental/core/catalog/catalog';
import { relatedRows } from '@dental/core/catalog/related';
import { variantsOnSale } from '@dental/core/catalog/shelves';
import type { Context } from '../context';
import { found } from '../http/refusal';
import type { Router } from '../http/router';
import { currentCatalog } from './cache';

function toRow(offers: Offer[]): RelatedRow {
  return offers.map(({ product: { id, nameAr, nameEn, brand }, variant }) => ({
    productId: id,
    variantId: variant.id,
    nameAr,
    nameEn,
    brand,
    label: variant.label,
    priceEgp: variant.priceEgp,
  }));
}

export function serveProducts(route: Router, context: Context): void {
  route('GET /products/:id', async ({ params, query }) => {
    const catalog = await currentCatalog(context);
    const product = found(catalog.productById.get(params.id));
    const variant =
      query.variant === undefined
        ? variantsOnSale(product)[0]
        : found(product.variants.find(({ id }) => id === query.variant));
    const { otherBrands, otherSizes, usedWith } = relatedRows(catalog, product, variant?.id);
    return {
      ...product,
      otherBrands: toRow(otherBrands),
      otherSizes: toRow(otherSizes),
      usedWith: toRow(usedWith),
    };
  });
}
