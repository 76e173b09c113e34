import type { CatalogSnapshot, Product } from '@dental/core/api/catalog';
import { groupBy } from '@dental/core/group-by';
import { toDecimal } from '@dental/core/money';
import type { Line } from '@dental/core/orders/lines';
import type { Db } from '../db/tables';
import type { CatalogTables } from '../db/tables/catalog';
import { kindsFor } from './kinds';

function byKind(links: CatalogTables['relatedLinks'][] = []): Product['related'] {
  const related: Product['related'] = {};
  for (const { kind, relatedProductId } of links) (related[kind] ??= []).push(relatedProductId);
  return related;
}

export async function readSnapshot(db: Db, version: number): Promise<CatalogSnapshot> {
  const [categories, products, variants, links, kits] = await Promise.all([
    db
      .selectFrom('categories')
      .select(['id', 'parentId', 'nameAr', 'nameEn', 'icon', 'sort'])
      .orderBy('sort')
      .orderBy('id')
      .execute(),
    db.selectFrom('products').selectAll().orderBy('id').execute(),
    db.selectFrom('variants').selectAll().orderBy('id').execute(),
    db.selectFrom('relatedLinks').selectAll().orderBy('relatedProductId').execute(),
    db.selectFrom('kits').selectAll().where('active', '=', 1).orderBy('studyYear').orderBy('id').execute(),
  ]);
  const variantsByProduct = groupBy(variants, (variant) => variant.productId);
  const linksByProduct = groupBy(links, (link) => link.productId);
  return {
    version,
    categories,
    kinds: kindsFor(products),
    products: products.map(({ code: _code, id, brand, nameAr, nameEn, ...product }) => ({
      id,
      brand,
      nameAr,
      nameEn,
      // What an item's brands share stands together, so that it compresses as one repeat.
      ...product,
      searchTerms: JSON.parse(product.searchTerms) as string[],
      imageUrls: JSON.parse(product.imageUrls) as string[],
      kindDoubtful: product.kindDoubtful === 1,
      personalSize: product.personalSize === 1,
      active: product.active === 1,
      related: byKind(linksByProduct.get(id)),
      variants: (variantsByProduct.get(id) ?? []).map(({ id: variantId, sku, label, price, active }) => ({
        id: variantId,
        sku,
        label,
        priceEgp: toDecimal(price),
        active: active === 1 && product.active === 1,
      })),
    })),
    kits: kits.map((kit) => ({ ...kit, active: true, items: JSON.parse(kit.items) as Line[] })),
  };
}
