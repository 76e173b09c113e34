import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Product } from '../api/catalog';
import { takeFromCart, type CartLine } from '../cart';
import { openCatalog } from '../catalog/catalog';
import { kitsByYear, summariseKit } from './kits';
import { excessOf, priceLines, pricesOf, repricedSince } from './pricing';
import { inOwnSizes, needsSizeCheck } from './sizes';
import { findSubstitute } from './substitutes';

/** The variants of product 1 are 10, 11 and so on. */
function product(
  id: number,
  item: string,
  priceEgp: string,
  labels: string[],
  more: Partial<Product> = {},
): Product {
  return {
    id,
    item,
    kindDoubtful: false,
    categoryId: 1,
    brand: `Brand ${id}`,
    nameAr: item,
    nameEn: item,
    descriptionAr: '',
    descriptionEn: '',
    searchTerms: [],
    imageUrls: [],
    personalSize: item === 'gloves' || item === 'coat',
    active: true,
    related: {},
    variants: labels.map((label, n) => ({
      id: id * 10 + n,
      sku: `${id}-${n}`,
      label,
      priceEgp,
      active: true,
    })),
    ...more,
  };
}

const catalog = openCatalog({
  version: 1,
  categories: [],
  kinds: [],
  kits: [],
  products: [
    product(1, 'composite', '100.00', ['A3', 'A3.5']),
    product(2, 'composite', '300.00', ['A3', 'A3.5']),
    product(3, 'composite', '120.00', ['A3.5', 'Opaque A3', 'a3']),
    product(4, 'composite', '100.00', ['A3'], { active: false }),
    product(5, 'gloves', '200.00', ['Blue S', 'Blue M']),
    product(6, 'gloves', '250.00', ['S', 'M']),
    product(7, 'coat', '390.00', ['Men M', 'Women M', 'Women S']),
    product(8, 'coat', '400.00', ['Women M']),
  ],
});
const PLENTY = Object.fromEntries([...catalog.offerByVariantId.keys()].map((id) => [id, 200]));

function substituteFor(variantId: number, stock = {}, cart: CartLine[] = []): number | undefined {
  const [line] = priceLines(catalog, [{ variantId, qty: 5 }]).lines;
  return findSubstitute(catalog, line, cart, { ...PLENTY, ...stock })?.variant.id;
}

test('a substitute has the same shade, is still sold, and is nearest in price', () => {
  expect(substituteFor(10)).toBe(32);
  expect(substituteFor(10, { 32: 4 })).toBe(20);
  expect(substituteFor(10, { 32: 0, 20: 0 })).toBeUndefined();
});

test('a substitute covers the line on top of what the cart holds of it', () => {
  expect(substituteFor(10, { 32: 6 }, [{ variantId: 32, qty: 2, source: 'manual' }])).toBe(20);
  expect(substituteFor(10, {}, [{ variantId: 32, qty: 95, source: 'manual' }])).toBe(20);
});

test("gloves match by their bare size, and a men's coat is never swapped for a women's", () => {
  expect(substituteFor(51)).toBe(61);
  expect(substituteFor(70)).toBeUndefined();
});

test('a kit comes in the remembered sizes, and a size that the kit chose is flagged', () => {
  const kit = [70, 51, 10].map((variantId): CartLine => ({ variantId, qty: 1, source: 'kit' }));
  const sizes = { coat: 'Women S', gloves: 'XXL', composite: 'A3.5' };

  const { lines } = priceLines(catalog, inOwnSizes(catalog, kit, sizes));

  expect(lines.map((line) => line.variantId)).toEqual([72, 51, 10]);
  expect(lines.map((line) => needsSizeCheck(line, sizes))).toEqual([false, true, false]);
  expect(needsSizeCheck({ ...lines[1], source: 'manual' }, sizes)).toBe(false);
});

test("a kit's count and total leave out what is discontinued, and the user's year comes first", () => {
  const items = [10, 40, 70].map((variantId) => ({ variantId, qty: 2 }));

  expect(summariseKit(catalog, items)).toEqual({ count: 2, total: 980_00 });
  expect(kitsByYear([], 4).map(({ year }) => year)).toEqual([4, 1, 2, 3, 5, 6]);
});

test('only lines whose price moved are shown as repriced', () => {
  const { lines } = priceLines(
    catalog,
    [10, 20].map((variantId) => ({ variantId, qty: 2 })),
  );
  const seen = new Map([...pricesOf(lines), [10, 80_00]]);

  expect(repricedSince(seen, lines)).toMatchObject([{ variantId: 10, oldPrice: 80_00, price: 100_00 }]);
});

test('reducing to stock unblocks any cart and takes out no more than it must', () => {
  const line = fc.record({
    variantId: fc.constantFrom(...catalog.offerByVariantId.keys()),
    qty: fc.integer({ min: 1, max: 99 }),
    source: fc.constant('kit' as const),
    units: fc.nat(120),
  });
  fc.assert(
    fc.property(fc.uniqueArray(line, { selector: (each) => each.variantId }), (cart) => {
      const stock = Object.fromEntries(cart.map(({ variantId, units }) => [variantId, units]));
      const reduced = takeFromCart(cart, excessOf(priceLines(catalog, cart, stock).lines));

      expect(priceLines(catalog, reduced, stock).blocked).toEqual([]);
      expect(reduced.map(({ qty }) => qty)).toEqual(
        cart
          .filter(({ variantId, units }) => variantId !== 40 && units > 0)
          .map(({ qty, units }) => Math.min(qty, units)),
      );
    }),
    { seed: 2027, numRuns: 500 },
  );
});
