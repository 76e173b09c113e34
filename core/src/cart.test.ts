import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeIntoCart, swapInCart, takeFromCart, undoInCart, type CartLine } from './cart';
import { MAX_QTY, type Line } from './orders/lines';

fc.configureGlobal({ seed: 2027, numRuns: 500 });

const variantId = fc.integer({ min: 1, max: 12 });
const line = fc.record({ variantId, qty: fc.integer({ min: 1, max: MAX_QTY }) });
const carts = fc.uniqueArray(
  line.map((each): CartLine => ({ ...each, source: 'manual' })),
  { selector: (each) => each.variantId },
);
const isOnSale = (id: number): boolean => id % 5 !== 0;
const unitsOf = (lines: readonly Line[], id: number): number =>
  lines.reduce((sum, each) => sum + (each.variantId === id ? each.qty : 0), 0);

test('a merge adds to existing lines, stops at 99, skips what is not sold, and names both', () => {
  fc.assert(
    fc.property(carts, fc.array(line), variantId, (cart, incoming, id) => {
      const { lines, capped, skipped } = mergeIntoCart(cart, incoming, 'kit', isOnSale);
      const wanted = unitsOf(cart, id) + (isOnSale(id) ? unitsOf(incoming, id) : 0);

      expect(unitsOf(lines, id)).toBe(Math.min(wanted, MAX_QTY));
      expect(new Set(lines.map((each) => each.variantId)).size).toBe(lines.length);
      expect(capped.includes(id)).toBe(wanted > MAX_QTY);
      expect(skipped.includes(id)).toBe(!isOnSale(id) && unitsOf(incoming, id) > 0);
    }),
  );
});

test('taking out what a merge added gives the first cart again', () => {
  fc.assert(
    fc.property(carts, fc.array(line), (cart, incoming) => {
      const { lines, added } = mergeIntoCart(cart, incoming, 'kit', isOnSale);
      expect(takeFromCart(lines, added)).toEqual(cart);
    }),
  );
});

test('a swap moves the units to one line of the other variant, and can be undone', () => {
  fc.assert(
    fc.property(carts, variantId, variantId, (cart, from, to) => {
      fc.pre(from !== to);
      const swapped = swapInCart(cart, from, to);

      expect(unitsOf(swapped, from)).toBe(0);
      expect(unitsOf(swapped, to)).toBe(Math.min(unitsOf(cart, from) + unitsOf(cart, to), MAX_QTY));
      expect(undoInCart(swapped, cart, swapped)).toEqual(cart);
    }),
  );
});

test('an undo puts a line back in its place and keeps later changes to the others', () => {
  const cartOf = (...quantities: number[]): CartLine[] =>
    quantities
      .map((qty, index): CartLine => ({ variantId: index + 1, qty, source: 'kit' }))
      .filter(({ qty }) => qty > 0);

  expect(undoInCart(cartOf(5, 0, 0, 4), cartOf(1, 2, 3), cartOf(1, 0, 3))).toEqual(cartOf(5, 2, 0, 4));
});
