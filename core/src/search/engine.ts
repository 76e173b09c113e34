import type { CatalogSnapshot, Product, Variant } from '../api/catalog';
import { cleanTyped } from '../digits';
import { indexProducts, isOnSale, type ProductIndex } from './product-index';
import { readQuery } from './query';
import { rank, type Ranked, type SizeFit } from './ranking';

export interface SearchOptions {
  /** Units on sale; without it, or where it gives undefined, a variant counts as in stock. */
  stockOf?: (variantId: number) => number | undefined;
  /** A group or a shelf. */
  categoryId?: number;
  brand?: string;
  inStockOnly?: boolean;
  limit?: number;
  /** The text is whole, as a line of a list is, so its last word is not read as the start of a longer one. */
  isFinished?: boolean;
}

export interface SearchResult {
  productId: number;
  /** The size or shade that the query names, or else the first one in stock. */
  variantId: number;
  /** From 0 to 1; under 0.6 is doubtful. */
  confidence: number;
  size: SizeFit;
}

type Searchable = Pick<CatalogSnapshot, 'products' | 'categories'>;

/** The rest of a longer query is ignored. */
export const LONGEST_QUERY = 200;
const DEFAULT_LIMIT = 60;
/** Enough to order equals, and too little to pass a better match. */
const IN_STOCK_BONUS = 0.015;
/** Results that score under this share of the best one are left out. */
const LEAST_SHARE_OF_BEST = 0.63;

export class SearchEngine {
  private readonly index: ProductIndex;
  private bySku: Map<string, Ranked> | undefined;

  constructor(private readonly catalog: Searchable) {
    this.index = indexProducts(catalog);
  }

  /** Best first, one result for each product. */
  search(query: string, options: SearchOptions = {}): SearchResult[] {
    const { stockOf, inStockOnly, limit = DEFAULT_LIMIT } = options;
    const { products } = this.index;
    const text = query.slice(0, LONGEST_QUERY);
    const passes = this.filterFor(options);
    const accepts = (position: number): boolean => passes(products[position]!);
    const bySku = this.findSku(text).filter(({ position }) => accepts(position));
    const ranked = bySku.length > 0 ? bySku : rank(this.index, readQuery(this.index, text), accepts);

    const least = LEAST_SHARE_OF_BEST * ranked.reduce((best, { score }) => Math.max(best, score), 0);
    const isInStock = (variant: Variant): boolean => variant.active && (stockOf?.(variant.id) ?? 1) > 0;
    const results = [];
    for (const { position, variants, score, confidence, size } of ranked) {
      if (score < least) continue;
      const stocked = variants.find(isInStock);
      const variant = stocked ?? (inStockOnly ? undefined : variants.find(isOnSale));
      if (variant)
        results.push({ position, variant, size, confidence, score: score + (stocked ? IN_STOCK_BONUS : 0) });
    }
    return results
      .sort((a, b) => b.score - a.score || a.position - b.position)
      .slice(0, limit)
      .map(({ position, variant, size, confidence }) => ({
        productId: products[position]!.id,
        variantId: variant.id,
        confidence,
        size,
      }));
  }

  private filterFor({ categoryId, brand }: SearchOptions): (product: Product) => boolean {
    const shelves = this.catalog.categories.filter(({ parentId }) => parentId === categoryId);
    const shelfIds = new Set([categoryId, ...shelves.map(({ id }) => id)]);
    return (product) =>
      (categoryId === undefined || shelfIds.has(product.categoryId)) &&
      (brand === undefined || product.brand === brand);
  }

  /** A whole SKU, or its part before the last dash. The table is built for the first query that could be one. */
  private findSku(query: string): Ranked[] {
    const typed = cleanTyped(query).toUpperCase();
    if (!/^(?=.*[\d-])[!-~]{4,}$/.test(typed)) return [];
    if (!this.bySku) {
      const bySku = (this.bySku = new Map<string, Ranked>());
      this.index.products.forEach((product, position) => {
        for (const variant of product.variants) {
          const sku = variant.sku.toUpperCase();
          const family = sku.slice(0, sku.lastIndexOf('-') + 1);
          bySku.set(sku, { position, variants: [variant], score: 1, confidence: 1, size: 'named' });
          if (!bySku.has(family))
            bySku.set(family, {
              position,
              variants: product.variants,
              score: 1,
              confidence: 1,
              size: 'missing',
            });
        }
      });
    }
    const found = this.bySku.get(typed) ?? this.bySku.get(`${typed}-`);
    return found ? [found] : [];
  }
}

const engines = new WeakMap<Searchable, SearchEngine>();

/** The catalog's engine, which is built on first use and kept as long as the catalog is. */
export function searchEngineFor(catalog: Searchable): SearchEngine {
  let engine = engines.get(catalog);
  if (!engine) engines.set(catalog, (engine = new SearchEngine(catalog)));
  return engine;
}
