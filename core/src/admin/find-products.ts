import type { Product } from '../api/catalog';
import type { Catalog } from '../catalog/catalog';
import { searchEngineFor } from '../search/engine';
import { normalise } from '../search/text';

/** A product whose kind is unknown or only guessed, unless it has been discontinued. */
export function needsKind({ item, kindDoubtful, active }: Product): boolean {
  return active && (kindDoubtful || item === '');
}

const searchTexts = new WeakMap<Product, string>();

function searchTextOf(product: Product): string {
  let text = searchTexts.get(product);
  if (text === undefined) {
    const { nameAr, nameEn, brand, searchTerms, variants } = product;
    text = normalise([nameAr, nameEn, brand, ...searchTerms, ...variants.map(({ sku }) => sku)].join(' '));
    searchTexts.set(product, text);
  }
  return text;
}

/**
 * A manager's search: products that hold every word, discontinued ones and parts of SKUs included. Where
 * none does, the customers' search answers, which forgives misspellings but knows only what is on sale.
 */
export function findProducts(catalog: Catalog, query: string): Product[] {
  const words = normalise(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return catalog.products;
  const literal = catalog.products.filter((product) =>
    words.every((word) => searchTextOf(product).includes(word)),
  );
  if (literal.length > 0) return literal;
  return searchEngineFor(catalog)
    .search(query)
    .flatMap(({ productId }) => catalog.productById.get(productId) ?? []);
}
