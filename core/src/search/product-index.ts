import type { CatalogSnapshot, Product, Variant } from '../api/catalog';
import { groupBy } from '../group-by';
import type { Kind } from '../kinds/kind';
import { phraseReader, type Field, type Phrase } from './phrases';
import { rangeReader, type Range } from './ranges';
import { SPOKEN_FORMS } from './spoken';
import { sizeShape } from './text';
import { addTo, Vocabulary } from './vocabulary';

export type Searchable = Pick<CatalogSnapshot, 'products' | 'categories' | 'kinds'>;

/** The products that share a kind and a shelf, and so all the words of both. A kind that is not sold has none. */
export interface Family {
  id: number;
  kind: Kind | undefined;
  /** The words of the kind's English name. */
  nameWords: string[];
  /** The words of the kind's names and terms, but for trade names and sizes, which tell its products apart. */
  plainWords: Set<string>;
  /** Its products' kind is doubtful. */
  isGuess: boolean;
  /** Positions in `entries`. */
  members: number[];
  /** How much of a staple it is: the log of the number of brands that the shop keeps. */
  staple: number;
}

/** A product on sale. */
export interface Entry {
  product: Product;
  family: Family;
  /** Its own names, brand and search terms. */
  phrases: Phrase[];
  /** From 0 to 1: how much of its kind's name its own name repeats, which bears the kind out. */
  typical: number;
  variants: Variant[];
  range: Range;
}

export interface ProductIndex {
  entries: Entry[];
  families: Family[];
  familiesByWord: Map<string, { family: Family; phrases: Phrase[] }[]>;
  /** Positions in `entries`, by the words of their own phrases that aren't plain in their family, and by those of their labels. */
  entriesByWord: Map<string, number[]>;
  entriesByLabelWord: Map<string, number[]>;
  brandWords: Set<string>;
  kindNameWords: Set<string>;
  /** Those that only kinds not sold here have. */
  unsoldWords: Set<string>;
  vocabulary: Vocabulary;
}

/** Past this many brands, more say nothing about what customers mean. */
const BROADEST = 8;

function fileUnder(positions: Map<string, number[]>, words: Iterable<string>, position: number): void {
  for (const word of words) {
    const filed = positions.get(word);
    if (!filed) positions.set(word, [position]);
    else if (filed[filed.length - 1] !== position) filed.push(position);
  }
}

export function indexProducts({ products, categories, kinds }: Searchable): ProductIndex {
  const [read, readRange] = [phraseReader(), rangeReader()];
  const kindByCode = new Map(kinds.map((kind) => [kind.code, kind]));
  const categoryById = new Map(categories.map((category) => [category.id, category]));
  const families: Family[] = [];
  const familiesByWord: ProductIndex['familiesByWord'] = new Map();

  function addFamily(item: string, isGuess = false, categoryId = 0): Family {
    const kind = kindByCode.get(item);
    const nameWords = read('name', [kind?.nameEn ?? ''])[0]?.words ?? [];
    const family: Family = {
      id: families.length,
      kind,
      nameWords,
      plainWords: new Set(),
      isGuess,
      members: [],
      staple: 0,
    };
    families.push(family);
    const shelf = categoryById.get(categoryId);
    const group = categoryById.get(shelf?.parentId ?? 0);
    const phrases = [
      ...read('name', kind ? [item, kind.nameEn, kind.nameAr] : [item]),
      ...read('term', kind?.terms ?? []),
      ...read('trade', isGuess ? [] : (kind?.tradeNames ?? [])),
      ...read(
        'shelf',
        [shelf, group].flatMap((category) => (category ? [category.nameEn, category.nameAr] : [])),
      ),
    ];
    const byWord = new Map<string, Phrase[]>();
    for (const phrase of phrases) for (const word of phrase.words) addTo(byWord, word, phrase);
    byWord.forEach((having, word) => {
      addTo(familiesByWord, word, { family, phrases: having });
      const has = (field: Field): boolean => having.some((phrase) => phrase.field === field);
      if (has('name') || (has('term') && !has('trade') && !sizeShape(word))) family.plainWords.add(word);
    });
    return family;
  }

  const familyByKey = new Map<string, Family>();
  const entries: Entry[] = [];
  const entriesByWord = new Map<string, number[]>();
  const entriesByLabelWord = new Map<string, number[]>();
  for (const product of products) {
    const { item, kindDoubtful, categoryId } = product;
    const variants = product.variants.filter(({ active }) => active);
    if (!product.active || variants.length === 0) continue;
    const key = `${categoryId} ${kindDoubtful} ${item}`;
    const family = familyByKey.get(key) ?? addFamily(item, kindDoubtful, categoryId);
    familyByKey.set(key, family);
    const phrases = [
      ...read('name', [product.nameEn, product.nameAr]),
      ...read('brand', [product.brand]),
      ...read(
        'term',
        product.searchTerms.filter((term) => !family.kind?.terms.includes(term)),
      ),
    ];
    const range = readRange(variants);
    const typical =
      family.nameWords.filter((word) => phrases[0]?.words.includes(word)).length /
      (family.nameWords.length || 1);
    const position = entries.push({ product, family, phrases, typical, variants, range }) - 1;
    family.members.push(position);
    // Under a word of its kind it is found with its family.
    for (const { words } of phrases)
      fileUnder(
        entriesByWord,
        words.filter((word) => !family.plainWords.has(word)),
        position,
      );
    fileUnder(entriesByLabelWord, range.words, position);
  }

  const sold = groupBy(entries, ({ family }) => family.kind);
  for (const family of families) {
    if (family.kind) family.staple = Math.log2(Math.min(sold.get(family.kind)?.length ?? 1, BROADEST));
  }
  for (const kind of kinds) if (!sold.has(kind)) addFamily(kind.code);

  const brands = read('brand', [...new Set(entries.map(({ product }) => product.brand))]);
  const isTradeOnly = (word: string): boolean =>
    familiesByWord.get(word)!.every(({ phrases }) => phrases.every(({ field }) => field === 'trade'));
  const common = new Set([
    ...[...familiesByWord.keys()].filter((word) => !isTradeOnly(word)),
    ...entriesByWord.keys(),
    ...entriesByLabelWord.keys(),
    ...SPOKEN_FORMS.map(({ form }) => form),
  ]);
  const vocabulary = new Vocabulary(common, familiesByWord.keys());
  const brandWords = new Set(brands.flatMap(({ words }) => words));
  const kindNameWords = new Set(families.flatMap(({ nameWords }) => nameWords));
  const spoken = new Set(SPOKEN_FORMS.map(({ form }) => form));
  const isSold = (word: string): boolean =>
    spoken.has(word) ||
    entriesByWord.has(word) ||
    entriesByLabelWord.has(word) ||
    familiesByWord.get(word)!.some(({ family }) => family.members.length > 0);
  const unsoldWords = new Set([...familiesByWord.keys()].filter((word) => !isSold(word)));
  return {
    unsoldWords,
    entries,
    families,
    familiesByWord,
    entriesByWord,
    entriesByLabelWord,
    brandWords,
    kindNameWords,
    vocabulary,
  };
}

/** Whether a word is in some name, term, brand or shelf. */
export function isInPhrases(index: ProductIndex, word: string): boolean {
  return index.familiesByWord.has(word) || index.entriesByWord.has(word);
}
