import type { CatalogSnapshot, Product, Variant } from '../api/catalog';
import { FILLER, SPOKEN_FORMS } from './spoken';
import { hasDigit, isArabic, normalise, wordsOf } from './text';
import { addTo, Vocabulary } from './vocabulary';

export type Field = 'name' | 'term' | 'brand' | 'shelf';

/** A name, search term, brand or shelf, kept once however many products have it. */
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
  phrasesByWord: Map<string, Phrase[]>;
  wordsByLabel: Map<string, string[]>;
  labelWords: Set<string>;
  vocabulary: Vocabulary;
}

export const isOnSale = (variant: Variant): boolean => variant.active;
const isTelling = (word: string): boolean => !FILLER.has(word) && word > '9~';

function headOf(text: string, words: string[]): string | undefined {
  const first = words[0] ?? '';
  if (isArabic(first)) return first;
  const clause = text.search(/ (?:with|for) |[(,]/);
  const named = clause < 0 ? words : wordsOf(text.slice(0, clause));
  // Short words at the end are shanks and units: "Diamond Bur FG".
  return named.filter((word) => word.length > 2 && !hasDigit(word)).pop();
}

function labelWordsOf(label: string): string[] {
  // After a number L is litres, but alone it is a size.
  return wordsOf(normalise(label).replace(/(\d) l$/, '$1l')).filter(
    (word) => !FILLER.has(word) && word !== 'x',
  );
}

export function indexProducts(catalog: Pick<CatalogSnapshot, 'products' | 'categories'>): ProductIndex {
  const products = catalog.products.filter((product) => product.active && product.variants.some(isOnSale));
  const shelves = new Map(catalog.categories.map((category) => [category.id, category]));
  const phrases: Record<Field, Map<string, Phrase>> = {
    name: new Map(),
    term: new Map(),
    brand: new Map(),
    shelf: new Map(),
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
    const shelf = shelves.get(product.categoryId);
    add('name', product.nameEn, position);
    add('name', product.nameAr, position);
    add('brand', product.brand, position);
    for (const term of product.searchTerms) add('term', term, position);
    if (shelf) for (const name of [shelf.nameEn, shelf.nameAr]) add('shelf', name, position);
    for (const { label } of product.variants) {
      if (!wordsByLabel.has(label)) wordsByLabel.set(label, labelWordsOf(label));
    }
  });

  const labelWords = new Set([...wordsByLabel.values()].flat());
  const spoken = SPOKEN_FORMS.map(({ form }) => form);
  const vocabulary = new Vocabulary([...phrasesByWord.keys(), ...labelWords, ...spoken]);
  return { products, phrasesByWord, wordsByLabel, labelWords, vocabulary };
}
