import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LANGUAGES } from './language';
import { formatPrice, fromDecimal, parseAmount, toDecimal } from './money';
import { MAX_QTY, sumRepeatedLines, totalOf } from './orders/lines';

fc.configureGlobal({ seed: 2027, numRuns: 500 });

const amount = fc.integer({ min: 0, max: 99_999_999_99 });
const qty = fc.integer({ min: 1, max: MAX_QTY });

test('an amount survives the wire, and being shown and typed back in either language', () => {
  fc.assert(
    fc.property(amount, fc.constantFrom(...LANGUAGES), (piastres, language) => {
      expect(fromDecimal(toDecimal(piastres))).toBe(piastres);
      expect(parseAmount(formatPrice(piastres, language).replace(/EGP|ج\.م/, ''))).toBe(piastres);
    }),
  );
});

test('prices read as the shop writes them', () => {
  expect([0, 5, 1250_00].map((piastres) => formatPrice(piastres, 'en'))).toEqual([
    'EGP\u00a00.00',
    'EGP\u00a00.05',
    'EGP\u00a01,250.00',
  ]);
});

test.for(['', '-1', '1.234', '1,25', '0,500', '1e3', '12 50', 'NaN'])('"%s" is no amount', (text) => {
  expect(parseAmount(text)).toBeNull();
});

test('a total is exact to the piastre, shorts included', () => {
  const line = fc.record({ price: amount, qty, short: fc.nat(MAX_QTY) });
  fc.assert(
    fc.property(fc.array(line, { maxLength: 500, size: 'medium' }), (drawn) => {
      const lines = drawn.map((each) => ({ ...each, missingQty: Math.min(each.short, each.qty) }));
      const exact = lines.reduce(
        (sum, each) => sum + BigInt(each.price) * BigInt(each.qty - each.missingQty),
        0n,
      );
      expect(BigInt(totalOf(lines))).toBe(exact);
    }),
  );
});

test('summing repeated lines never changes the total', () => {
  fc.assert(
    fc.property(fc.array(fc.record({ variantId: fc.nat(8), qty })), (lines) => {
      const priced = (all: typeof lines) => all.map((each) => ({ ...each, price: 33_35 * each.variantId }));
      expect(totalOf(priced(sumRepeatedLines(lines)))).toBe(totalOf(priced(lines)));
    }),
  );
});
