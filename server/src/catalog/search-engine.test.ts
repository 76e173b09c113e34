/** The engine lives in core, but is tested here, where the starter catalog can be loaded. */
import { openCatalog, type Catalog, type Offer } from '@dental/core/catalog/catalog';
import { searchEngineFor, type SearchOptions } from '@dental/core/search/engine';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { accuracyByKind, isRight, readQueries } from '../../../bench/search/queries';
import { withDatabase } from '../../../bench/support/branch';
import { readSnapshot } from './snapshot';

let catalog: Catalog;
beforeAll(async () => {
  catalog = openCatalog(await withDatabase('SQLite', ({ db }) => readSnapshot(db, 1)));
});

function find(query: string, options?: SearchOptions, within = catalog): Offer[] {
  return searchEngineFor(within)
    .search(query, options)
    .flatMap(({ variantId }) => within.offerByVariantId.get(variantId) ?? []);
}
const idsOf = (offers: Offer[]): number[] => offers.map(({ product }) => product.id);
const itemsOf = (offers: Offer[]): string[] => offers.map(({ product }) => product.item);

test('acceptance check 2: "compozit" has composites in the top five', () => {
  expect(itemsOf(find('compozit', { limit: 5 }))).toEqual(
    Array(5).fill(expect.stringMatching(/-composite$/)),
  );
});

test('acceptance check 3: the Arabic for gloves lists every kind of glove', () => {
  expect(new Set(itemsOf(find('قفازات')))).toEqual(
    new Set(catalog.products.map(({ item }) => item).filter((item) => item.endsWith('gloves'))),
  );
});

test.for(['قُفَّازات', 'قفـــازات', 'والقفازات'])('%s gives the same gloves as قفازات', (query) => {
  expect(find(query)).toEqual(find('قفازات'));
});

test.for<[string, RegExp, RegExp]>([
  ['k file 25', /^k-file$/, /^#25 /],
  ['k-file ٢٥', /^k-file$/, /^#25 /],
  ['k file 10 25', /^k-file$/, /^#10 25 mm$/],
  ['compozit a3', /composite$/, /^A3$/],
  ['كومبوزيت A3.5', /composite$/, /^A3\.5$/],
  ['كمبوزيت ايه تو', /composite$/, /^A2$/],
  ['جوانتي لارج', /gloves$/, /^L$/],
  ['gloves extra large', /gloves$/, /^XL$/],
  ['retraction cord 00', /^retraction-cord$/, /^#00$/],
  ['niti 16x22 lower', /^niti-rect$/, /^\.016 x \.022 lower$/],
  ['z350 A2B', /^nanofilled-composite$/, /^A2 Body$/],
  ['سرنجة ٥ سم', /^plastic-syringe$/, /^5 ml$/],
  ['سلك نيتي 16x22 سفلي', /^niti-rect$/, /^\.016 x \.022 lower$/],
  ['k25', /^k-file$/, /^#25 /],
  ['h25', /^h-file$/, /^#25 /],
  ['ds001-02', /^cotton-roll$/, /^No\. 2$/],
])('"%s" opens on its size or shade', ([query, item, label]) => {
  expect(find(query)[0]).toMatchObject({
    product: { item: expect.stringMatching(item) },
    variant: { label: expect.stringMatching(label) },
  });
});

test.for([
  ['ابره', 'dental-needle'],
  ['مسير لئة', 'perio-probe'],
  ['جي بي', 'gp'],
  ['latex gloves', 'latex-gloves'],
  ['latex free gloves', 'nitrile-gloves'],
  ['needle', 'dental-needle'],
  ['needle holder', 'needle-holder'],
  ['mirror handle', 'mirror-handle'],
  ['Straight Probe', 'probe'],
  ['Rubber dam stamp', 'dam-template'],
  ['Elastomeric impression material', 'a-silicone-putty'],
  ['Surgical knife', 'scalpel-handle'],
  ['Upper and lower impression trays', 'metal-tray'],
])('"%s" is %s', ([query = '', item]) => {
  expect(find(query)[0]?.product.item).toBe(item);
});

test.for([
  ['dycal', 'only'],
  ['k file 15 21mm', 'named'],
  ['z350 a2', 'named'],
  ['nitrile gloves small', 'named'],
  ['plastic syringe', 'usual'],
  ['upper tray', 'missing'],
  ['k file 26', 'notSold'],
  ['z350 c4', 'notSold'],
  ['gloves xxl', 'notSold'],
])('the size of "%s" is %s', ([query = '', size]) => {
  expect(searchEngineFor(catalog).search(query)[0]?.size).toBe(size);
});

test.for<[string, boolean]>([
  ['K 15', true],
  ['GP 25', true],
  ['Z350 A2', true],
  ['voco alginate', false],
])('"%s" is sure of its product: %s', ([query, isSure]) => {
  const [first] = searchEngineFor(catalog).search(query, { isFinished: true });
  expect(first!.confidence >= 0.6).toBe(isSure);
});

test('a sold-out size is not swapped for its neighbour', () => {
  const stockOf = (id: number): number =>
    Number(!catalog.offerByVariantId.get(id)?.variant.label.startsWith('#25'));
  expect(find('k file 25', { stockOf })[0]?.variant.label).toMatch(/^#25 /);
});

test('among equals, what is in stock comes first; the filter leaves the rest out', () => {
  const [first, second] = find('college tweezers');
  const stockOf = (id: number): number => Number(id !== first?.variant.id);

  expect(find('college tweezers', { stockOf })[0]).toBe(second);
  expect(find('college tweezers', { stockOf })).toContain(first);
  expect(find('college tweezers', { stockOf, inStockOnly: true })).not.toContain(first);
});

test('results can be held to a brand, a shelf or a group', () => {
  expect(new Set(find('composite', { brand: 'Voco' }).map(({ product }) => product.brand))).toEqual(
    new Set(['Voco']),
  );
  const orthoWax = find('ortho wax')[0]?.product;
  const shelf = catalog.categoryById.get(orthoWax?.categoryId ?? 0);
  for (const categoryId of [shelf?.id, shelf?.parentId ?? 0]) {
    expect(itemsOf(find('wax', { categoryId }))).toEqual(['ortho-wax']);
  }
});

test("a manager's new product is found by rule, above its accessory, until it is discontinued", () => {
  const model = catalog.products[0]!;
  const made = (id: number, nameEn: string, active: boolean): Catalog['products'][number] => ({
    ...model,
    id,
    item: '',
    nameEn,
    nameAr: 'صنف',
    searchTerms: [],
    variants: [{ id, sku: `NEW-${id}`, label: '1 pc', priceEgp: '1.00', active }],
  });
  const withScanner = (active: boolean): Catalog =>
    openCatalog({
      ...catalog,
      kinds: [],
      products: [made(1, 'Scanner Stand', true), made(2, 'Intraoral Scanner', active)],
    });

  for (const query of ['scanner', 'skaner', 'سكانر', 'سؤشىىثق', 'scan']) {
    expect(idsOf(find(query, {}, withScanner(true)))).toEqual([2, 1]);
  }
  expect(idsOf(find('scanner', {}, withScanner(false)))).toEqual([1]);
  expect(find('NEW-2', {}, withScanner(false))).toEqual([]);
});

test.for(['', '   ', '?!.,;-()[]', '؟،', '\0', '🦷', 'x'.repeat(10_000), 'constructor __proto__'])(
  'query %# has no results',
  (query) => {
    expect(find(query)).toEqual([]);
  },
);

test('only the start of a very long query is read', () => {
  expect(find('gloves'.padEnd(9_990) + 'alginate')).toEqual(find('gloves'));
});

test('any text gives each product at most once, with a confidence from 0 to 1', () => {
  const keys = fc.constantFrom(...'abcefgiklmorstx 0123.-#(/+;[ابتجسكلمويةئ٢');
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: keys }), fc.string({ unit: 'binary' })), (query) => {
      const results = searchEngineFor(catalog).search(query);
      expect(new Set(results.map(({ productId }) => productId)).size).toBe(results.length);
      expect(results.filter(({ confidence }) => !(confidence > 0 && confidence <= 1))).toEqual([]);
    }),
    { numRuns: 500 },
  );
});

test.for(['sample', 'tuned', 'held-out'] as const)(
  'accuracy on the %s queries is 90%, and 75% in every kind',
  (set) => {
    const accuracy = accuracyByKind(readQueries(set), (query) => isRight(query, find(query.q)[0]));

    expect(accuracy.all).toBeGreaterThanOrEqual(0.9);
    expect(Object.entries(accuracy).filter(([, share]) => share < 0.75)).toEqual([]);
  },
);

test('a kind that is not sold finds nothing, but the supplies for it are found', () => {
  expect(['بنج', 'dental chair', 'implant', 'saline'].flatMap((query) => find(query))).toEqual([]);
  expect(find('ابر بنج')[0]?.product.item).toBe('dental-needle');
});
