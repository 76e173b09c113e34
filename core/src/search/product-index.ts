import type { CatalogSnapshot, Product, Variant } from '../api/catalog';
import { FILLER, SPOKEN_FORMS } from './spoken';
import { hasDigit, isArabic, normalise, wordsOf } from './text';
import { addTo, Vocabulary } from './vocabulary';

export type Field = 'name' | 'item' | 'term' | 'brand' | 'shelf' | 'group';

/** A name, item code, search term, brand or shelf, kept once however many products have it. */
export interface Phrase {
  field: Field;
  words: string[];
  /** How many of the words say what the thing is; pack sizes and filler do not. */
  length: number;
  /** The noun that the other words describe: "holder" in "Needle Holder", ماسك in "ماسك إبر". */
  head: string | undefined;
  products: number[];
}

export interface ProductIndex {
  /** The products on sale; phrases refer to them by position. */
  products: Product[];
  /** For each product, how much of a staple it is: the log of the number of brands that the shop keeps. */
  staples: number[];
  phrasesByWord: Map<string, Phrase[]>;
  wordsByLabel: Map<string, string[]>;
  labelWords: Set<string>;
  vocabulary: Vocabulary;
}

export const isOnSale = (variant: Variant): boolean => variant.active;
const isTelling = (word: string): boolean => !FILLER.has(word) && !hasDigit(word);

function headOf(text: string, words: string[]): string | undefined {
  const first = words[0] ?? '';
  if (isArabic(first) || words.length === 1) return first;
  const clause = text.search(/ (?:with|for) |[(,]/);
  const named = clause < 0 ? words : wordsOf(text.slice(0, clause));
  // Short words at the end are shanks and units: "Diamond Bur FG".
  return named.filter((word) => word.length > 2 && !hasDigit(word)).pop();
}

function labelWordsOf(label: string): string[] {
  // After a number L is litres, but alone it is a size.
  const words = wordsOf(normalise(label).replace(/(\d) l$/, '$1l'));
  // A range such as #15-40 is an assorted box.
  if (/\d-[1-9]/.test(label) && !words.includes('assorted')) words.push('assorted');
  return words.filter((word) => !FILLER.has(word) && word !== 'x');
}

export function indexProducts(catalog: Pick<CatalogSnapshot, 'products' | 'categories'>): ProductIndex {
  const products = catalog.products.filter((product) => product.active && product.variants.some(isOnSale));
  const categories = new Map(catalog.categories.map((category) => [category.id, category]));
  const breadths = new Map<string, number>();
  const phrases: Record<Field, Map<string, Phrase>> = {
    name: new Map(),
    item: new Map(),
    term: new Map(),
    brand: new Map(),
    shelf: new Map(),
    group: new Map(),
  };
  const phrasesByWord = new Map<string, Phrase[]>();
  const wordsByLabel = new Map<string, string[]>();

  function add(field: Field, source: string, position: number): void {
    const known = phrases[field].get(source);
    if (known) return void known.products.push(position);
    const text = normalise(source);
    const words = wordsOf(text);
    const length = words.filter(isTelling).length || 1;
    const phrase = { field, words, length, head: headOf(text, words), products: [position] };
    phrases[field].set(source, phrase);
    for (const word of words) addTo(phrasesByWord, word, phrase);
  }

  products.forEach((product, position) => {
    add('name', product.nameEn, position);
    add('name', product.nameAr, position);
    add('item', product.item, position);
    add('brand', product.brand, position);
    for (const term of product.searchTerms) add('term', term, position);
    const shelf = categories.get(product.categoryId);
    const group = categories.get(shelf?.parentId ?? 0);
    if (shelf) for (const name of [shelf.nameEn, shelf.nameAr]) add('shelf', name, position);
    if (group) for (const name of [group.nameEn, group.nameAr]) add('group', name, position);
    breadths.set(product.item, (breadths.get(product.item) ?? 0) + 1);
    for (const { label } of product.variants) {
      if (!wordsByLabel.has(label)) wordsByLabel.set(label, labelWordsOf(label));
    }
  });

  const labelWords = new Set([...wordsByLabel.values()].flat());
  const spoken = SPOKEN_FORMS.map(({ form }) => form);
  const vocabulary = new Vocabulary([...phrasesByWord.keys(), ...labelWords, ...spoken]);
  const staples = products.map(({ item }) => Math.log2(breadths.get(item) ?? 1));
  return { products, staples, phrasesByWord, wordsByLabel, labelWords, vocabulary };
}
