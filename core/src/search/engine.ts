import type { Variant } from '../api/catalog';
import type { SizeFit } from '../api/search';
import { cleanTyped } from '../digits';
import { confidenceRater } from './confidence';
import { indexProducts, type Entry, type ProductIndex, type Searchable } from './product-index';
import { readQuery } from './query';
import { rank, type Ranked } from './ranking';
import { chooseVariant, fittingVariants } from './sizing';
import { WordMatcher } from './word-matches';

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
  /** The size or shade that the query names, or else the kind's usual one, or else the first one in stock. */
  variantId: number;
  /** That this is the product meant, whatever its size: from 0 to 1, and under 0.6 is doubtful. */
  confidence: number;
  size: SizeFit;
  /** With `notSold`, the size that was asked for. */
  unsoldSize?: string;
}

/** The rest of a longer query is ignored. */
export const LONGEST_QUERY = 200;
const DEFAULT_LIMIT = 60;
/** Enough to order equals, and too little to pass a better match. */
const IN_STOCK_BONUS = 0.015;

export class SearchEngine {
  private readonly index: ProductIndex;
  private readonly matcher: WordMatcher;
  /** By a whole SKU, and by its part up to the last dash. */
  private readonly bySku = new Map<string, Entry>();

  constructor(private readonly catalog: Searchable) {
    this.index = indexProducts(catalog);
    this.matcher = new WordMatcher(this.index.vocabulary, (word) => !this.index.unsoldWords.has(word));
    for (const entry of this.index.entries) {
      for (const variant of entry.product.variants) {
        const sku = variant.sku.toUpperCase();
        const family = sku.slice(0, sku.lastIndexOf('-') + 1);
        this.bySku.set(sku, entry);
        if (!this.bySku.has(family)) this.bySku.set(family, entry);
      }
    }
  }

  /** Best first, one result for each product. */
  search(typed: string, options: SearchOptions = {}): SearchResult[] {
    const { stockOf, inStockOnly, isFinished = false, limit = DEFAULT_LIMIT } = options;
    const text = typed.slice(0, LONGEST_QUERY);
    const hasUnits = (variant: Variant): boolean => (stockOf?.(variant.id) ?? 1) > 0;
    const passes = this.filterFor(options, hasUnits);
    const bySku = this.findSku(text, passes, hasUnits, inStockOnly);
    if (bySku) return bySku;
    const query = readQuery(this.index, this.matcher, text, isFinished);
    if (!query) return [];

    const isInStock = (one: Ranked): boolean => !stockOf || fittingVariants(one).some(hasUnits);
    const accepts = passes && ((position: number): boolean => passes(this.index.entries[position]!));
    const ranked = rank(this.index, query, { accepts, isInStock, limit })
      .filter((one) => !inStockOnly || isInStock(one))
      .map((one) => ({ one, score: one.tally.score + (isInStock(one) ? IN_STOCK_BONUS : 0) }))
      .sort((a, b) => b.score - a.score || a.one.position - b.one.position)
      .map(({ one }) => one);
    const confidenceOf = confidenceRater(this.index, query, ranked);
    return ranked.slice(0, limit).map((one) => {
      const { variant, size, unsoldSize } = chooseVariant(one, query.terms, hasUnits);
      return {
        productId: one.entry.product.id,
        variantId: variant.id,
        confidence: confidenceOf(one),
        size,
        unsoldSize,
      };
    });
  }

  /** Undefined if no filter is set. */
  private filterFor(
    { categoryId, brand, inStockOnly }: SearchOptions,
    hasUnits: (variant: Variant) => boolean,
  ): ((entry: Entry) => boolean) | undefined {
    if (categoryId === undefined && brand === undefined && !inStockOnly) return undefined;
    const shelves = this.catalog.categories.filter(({ parentId }) => parentId === categoryId);
    const shelfIds = new Set([categoryId, ...shelves.map(({ id }) => id)]);
    return ({ product, variants }) =>
      (categoryId === undefined || shelfIds.has(product.categoryId)) &&
      (brand === undefined || product.brand === brand) &&
      (!inStockOnly || variants.some(hasUnits));
  }

  /** Undefined unless the query is a SKU, or the part of one before its last dash. */
  private findSku(
    query: string,
    passes: ((entry: Entry) => boolean) | undefined,
    hasUnits: (variant: Variant) => boolean,
    inStockOnly = false,
  ): SearchResult[] | undefined {
    const typed = cleanTyped(query).toUpperCase();
    if (!/^(?=.*[\d-])[!-~]{4,}$/.test(typed)) return undefined;
    const entry = this.bySku.get(typed) ?? this.bySku.get(`${typed}-`);
    if (!entry || passes?.(entry) === false) return undefined;
    const isWhole = this.bySku.has(typed) && !typed.endsWith('-');
    const named = entry.variants.filter(({ sku }) => !isWhole || sku.toUpperCase() === typed);
    const variant = named.find(hasUnits) ?? (inStockOnly ? undefined : named[0]);
    const size = entry.variants.length === 1 ? 'only' : isWhole ? 'named' : 'missing';
    return variant ? [{ productId: entry.product.id, variantId: variant.id, confidence: 1, size }] : [];
  }
}

const engines = new WeakMap<Searchable, SearchEngine>();

/** The catalog's engine, which is built on first use and kept as long as the catalog is. */
export function searchEngineFor(catalog: Searchable): SearchEngine {
  let engine = engines.get(catalog);
  if (!engine) engines.set(catalog, (engine = new SearchEngine(catalog)));
  return engine;
}
