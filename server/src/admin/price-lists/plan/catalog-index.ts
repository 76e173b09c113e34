import { skuKey } from '@dental/core/api/admin';
import { DAY } from '@dental/core/duration';
import { groupBy } from '@dental/core/group-by';
import type { Db } from '../../../db/tables';
import type { PriceListTables } from '../../../db/tables/price-lists';
import { once } from '../../../dictionary/once';
import { found } from '../../../http/refusal';
import { readStoredCatalog, type StoredCatalog, type StoredProduct, type StoredVariant } from '../stored';
import { brandKeyOf, looseSkuKey, nameKeyOf } from './keys';

/** The same units for the same item within this time may be one delivery, imported twice. */
export const DELIVERY_MEMORY = 2 * DAY;

export type ListedName = PriceListTables['listedNames'];

interface Namesake {
  variant: StoredVariant;
  brandKey: string;
}

/** The catalog, with the ways in which a row can find its place in it. The costly ones are made on first use. */
export class CatalogIndex {
  private readonly productsById: Map<number, StoredProduct>;
  private readonly productsByCode: Map<string, StoredProduct>;
  private readonly variantsBySku: Map<string, StoredVariant>;
  private readonly variantsByProduct: Map<number, StoredVariant[]>;

  constructor(
    readonly stored: StoredCatalog,
    readonly listedNames = new Map<number, ListedName>(),
    private readonly deliveries = new Set<string>(),
  ) {
    this.productsById = new Map(stored.products.map((product) => [product.id, product]));
    this.productsByCode = new Map(stored.products.map((product) => [product.code.toLowerCase(), product]));
    this.variantsBySku = new Map(stored.variants.map((variant) => [skuKey(variant.sku), variant]));
    this.variantsByProduct = groupBy(stored.variants, ({ productId }) => productId);
  }

  private readonly byLooseSku = once(
    () => new Map(this.stored.variants.map((variant) => [looseSkuKey(variant.sku), variant])),
  );

  private readonly byListedName = once(() =>
    groupBy(
      this.stored.variants.flatMap((variant) => {
        const listed = this.listedNames.get(variant.id);
        return listed ? { nameKey: listed.nameKey, brandKey: listed.brandKey, variant } : [];
      }),
      ({ nameKey }) => nameKey,
    ),
  );

  private readonly byOwnName = once(() =>
    groupBy(
      this.stored.variants.flatMap((variant) => {
        const { nameEn, nameAr, brand } = this.productOf(variant);
        const [names, brandKey] = [[...new Set([nameEn, nameAr])].filter(Boolean), brandKeyOf(brand)];
        return names.map((name) => ({ nameKey: nameKeyOf(`${name} ${variant.label}`), brandKey, variant }));
      }),
      ({ nameKey }) => nameKey,
    ),
  );

  private readonly byLabel = once(
    () =>
      new Map(
        this.stored.variants.map((variant) => [`${variant.productId} ${nameKeyOf(variant.label)}`, variant]),
      ),
  );

  productOf({ productId }: StoredVariant): StoredProduct {
    return found(this.productsById.get(productId));
  }

  product(code: string): StoredProduct | undefined {
    return this.productsByCode.get(code.toLowerCase());
  }

  variantsOf(product: StoredProduct | undefined): StoredVariant[] {
    return this.variantsByProduct.get(product?.id ?? 0) ?? [];
  }

  variant(sku: string): StoredVariant | undefined {
    return this.variantsBySku.get(skuKey(sku));
  }

  variantWithSkuLike(sku: string): StoredVariant | undefined {
    return this.byLooseSku().get(looseSkuKey(sku));
  }

  variantLabelled(product: StoredProduct, label: string): StoredVariant | undefined {
    return this.byLabel().get(`${product.id} ${nameKeyOf(label)}`);
  }

  /** The variants that an earlier list worded so or, failing one of this brand, those that are called so now. */
  namesakes(nameKey: string, brandKey: string): Namesake[] {
    const listed = this.byListedName().get(nameKey) ?? [];
    if (listed.some((one) => one.brandKey === brandKey)) return listed;
    const named = this.byOwnName().get(nameKey) ?? [];
    return [...new Map([...listed, ...named].map((one) => [one.variant, one])).values()];
  }

  wasDelivered({ id }: StoredVariant, units: number): boolean {
    return this.deliveries.has(`${id} ${units}`);
  }
}

export async function readCatalogIndex(db: Db, now: number): Promise<CatalogIndex> {
  const names = await db.selectFrom('listedNames').selectAll().execute();
  const deliveries = await db
    .selectFrom('listedDeliveries')
    .select(['variantId', 'units'])
    .where('at', '>', now - DELIVERY_MEMORY)
    .execute();
  return new CatalogIndex(
    await readStoredCatalog(db),
    new Map(names.map((name) => [name.variantId, name])),
    new Set(deliveries.map(({ variantId, units }) => `${variantId} ${units}`)),
  );
}
