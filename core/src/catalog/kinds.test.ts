import { expect, test } from 'vitest';
import type { Product } from '../api/catalog';
import type { Kind } from '../kinds/kind';
import { priceLines } from '../orders/pricing';
import { findSubstitute } from '../orders/substitutes';
import { searchEngineFor } from '../search/engine';
import { openCatalog } from './catalog';
import { relatedRows } from './related';
import { drawingOf } from './shelves';

function kind(code: string, nameEn: string, more: Partial<Kind> = {}): Kind {
  const blank = { nameAr: '', terms: [], tradeNames: [], usualSize: '', worn: false, usedWith: [] };
  return { ...blank, code, nameEn, shelf: code, drawing: code, sizing: 'none', ...more };
}

/** The variants of product 1 are 10, 11 and so on. No product has a brand. */
function product(
  id: number,
  item: string,
  nameEn: string,
  labels = [''],
  more: Partial<Product> = {},
): Product {
  const texts = {
    brand: '',
    nameAr: '',
    descriptionAr: '',
    descriptionEn: '',
    searchTerms: [],
    imageUrls: [],
  };
  const flags = { kindDoubtful: false, personalSize: false, active: true };
  const variants = labels.map((label, n) => ({
    id: id * 10 + n,
    sku: `${id}-${n}`,
    label,
    priceEgp: '10.00',
    active: true,
  }));
  return { ...texts, ...flags, id, item, nameEn, categoryId: 1, related: {}, variants, ...more };
}

const catalog = openCatalog({
  version: 1,
  categories: [{ id: 1, parentId: null, nameAr: '', nameEn: '', icon: 'parcel', sort: 1 }],
  kits: [],
  kinds: [
    kind('latex', 'Latex Gloves', { shelf: 'gloves', sizing: 'letter', terms: ['gloves', 'قفازات'] }),
    kind('nitrile', 'Nitrile Gloves', { shelf: 'gloves', terms: ['gloves'] }),
    kind('composite', 'Composite', {
      sizing: 'shade',
      tradeNames: ['Filtek', 'Tetric'],
      usedWith: ['alginate', 'saline'],
    }),
    kind('needle', 'Needles', { sizing: 'gauge' }),
    kind('alginate', 'Alginate', { terms: ['الجينات'] }),
    kind('silane', 'Silane'),
    kind('saline', 'Saline'),
  ],
  products: [
    product(1, 'latex', 'Soft Latex Gloves', ['Blue S', 'Blue L']),
    product(2, 'latex', 'Latex Gloves', ['X-Small', 'Large']),
    product(3, 'composite', 'Filtek', ['A1 Body', 'A3 Enamel', 'A3 Body']),
    product(4, 'composite', 'Bleach shades', ['XW']),
    product(5, 'composite', 'Tetric', ['A1', 'A3.5', 'A3']),
    product(6, 'needle', 'CK Short Needles'),
    product(7, 'needle', 'CK Long Needles'),
    product(8, 'needle', 'Star Short Needles'),
    product(9, 'alginate', 'Hydrogum', ['453 g']),
    product(10, 'alginate', 'Mystery Powder', ['453 g'], { kindDoubtful: true }),
    product(11, 'alginate', 'Kromopan', ['500 g']),
    product(12, '', 'Zorbex Wonder', [''], { searchTerms: ['عجيب'] }),
    product(13, '', 'Quux'),
    product(14, 'silane', 'Silane'),
  ],
});

function row(name: 'otherBrands' | 'usedWith', variantId: number): number[] {
  const { product } = catalog.offerByVariantId.get(variantId)!;
  return relatedRows(catalog, product, variantId)[name].map(({ variant }) => variant.id);
}

function substituteFor(variantId: number): number | undefined {
  const stock = Object.fromEntries([...catalog.offerByVariantId.keys()].map((id) => [id, 9]));
  return findSubstitute(catalog, priceLines(catalog, [{ variantId, qty: 1 }]).lines[0], [], stock)?.variant
    .id;
}

const search = (query: string) => searchEngineFor(catalog).search(query);
const found = (query: string) => search(query).map(({ productId }) => productId);

test('other brands come in the same size however it is worded, and those without it come last', () => {
  expect(row('otherBrands', 11)).toEqual([21]);
  expect(row('otherBrands', 32)).toEqual([52, 40]);
  expect(row('otherBrands', 52)).toEqual([32, 40]);
});

test('a product is used with what the shop sells of the kinds that go with its own', () => {
  expect(row('usedWith', 30)).toEqual([90]);
});

test.for<[string, number, number | undefined]>([
  ['Blue L is Large', 11, 21],
  ['S is not X-Small', 10, undefined],
  ['A3 Body is A3', 32, 52],
  ['A3 Enamel is not', 31, undefined],
  ['short needles are not long ones', 60, 80],
  ['nor long ones short', 70, undefined],
  ['the weight of a pack is no size', 90, 110],
  ['a doubtful kind has none', 100, undefined],
  ['nor has an unknown one', 120, undefined],
])('substitutes: %s', ([, variantId, substitute]) => {
  expect(substituteFor(variantId)).toBe(substitute);
});

test('a doubtful kind relates nothing, and is found last and in doubt', () => {
  expect([row('otherBrands', 100), row('otherBrands', 90), row('otherBrands', 120)]).toEqual([[], [110], []]);
  expect(search('الجينات').map(({ productId, confidence }) => [productId, confidence >= 0.6])).toEqual([
    [9, true],
    [11, true],
    [10, false],
  ]);
  expect([9, 10].map((id) => drawingOf(catalog, catalog.productById.get(id)!))).toEqual([
    'alginate',
    'parcel',
  ]);
});

test("a product is found by its kind's words, its own, and the manager's", () => {
  expect(found('قفازات').sort()).toEqual([1, 2]);
  expect(['zorbex', 'عجيب', 'tetric', 'long needles'].map((query) => found(query)[0])).toEqual([
    12, 12, 5, 7,
  ]);
});

test('a kind that is not sold finds neither its sound-alike nor its neighbour, but its half-typed name may', () => {
  expect([found('saline'), found('nitrile gloves')]).toEqual([[], []]);
  expect([found('gloves').length, found('sil')]).toEqual([2, [14]]);
});
