import { expect, test } from 'vitest';
import type { LineChange, Order, OrderLine } from '../api/orders';
import { amendmentsOf, linesAskedFor } from './amendments';

const [A, B, C] = [1, 2, 3];
const item = (variantId: number) => ({ variantId }) as OrderLine;
const line = (variantId: number, qty: number, missingQty = 0, declinedQty = 0) => ({
  ...item(variantId),
  qty,
  missingQty,
  declinedQty,
});
const units = (variantId: number, qty: number, insteadOf?: number): LineChange => ({
  item: item(variantId),
  qty,
  insteadOf: insteadOf ? item(insteadOf) : null,
});
const byStaff = (...changes: LineChange[]) =>
  ({ kind: 'changed', byBranch: true, changes }) as Order['history'][number];
const byCustomer = (...changes: LineChange[]) => ({ ...byStaff(...changes), byBranch: false });

function spelt(lines: OrderLine[], ...history: Order['history']): string[] {
  const letter = (variantId = 0) => ' ABC'[variantId];
  return amendmentsOf({ lines, history }).map(({ kind, qty, item, insteadOf }) =>
    `${kind} ${qty}${letter(item.variantId)} ${letter(insteadOf?.variantId)}`.trim(),
  );
}

test('replaced units are named once, and the rest of them as missing or taken out', () => {
  expect(spelt([line(A, 3, 3), line(B, 2)], byStaff(units(B, 2, A)))).toEqual([
    'replaced 2B A',
    'missing 1A',
  ]);
  expect(spelt([line(B, 2)], byStaff(units(A, -3), units(B, 2, A)))).toEqual(['replaced 2B A', 'removed 1A']);
});

test("a substitute's substitute stands for what was ordered, and a swap back leaves nothing to say", () => {
  const first = byStaff(units(A, -1), units(B, 1, A));
  expect(spelt([line(C, 1)], first, byStaff(units(B, -1), units(C, 1, B)))).toEqual(['replaced 1C A']);
  expect(spelt([line(A, 1)], first, byStaff(units(B, -1), units(A, 1, B)))).toEqual([]);
});

test('a substitute that is itself missing gives way to the next one', () => {
  const history = [byStaff(units(B, 1, A)), byStaff(units(C, 1, B))];
  expect(spelt([line(A, 1, 1), line(B, 1, 1), line(C, 1)], ...history)).toEqual(['replaced 1C A']);
});

test('what the customer has declined, or changed since, is no longer the branch’s change', () => {
  const added = byStaff(units(B, 2));
  expect(spelt([line(A, 1), line(B, 2, 0, 1)], added)).toEqual(['added 1B']);
  expect(spelt([line(A, 1), line(B, 3)], added, byCustomer(units(B, 1)))).toEqual([]);
});

test('ordering again asks for what the customer asked for', () => {
  const history = [byCustomer(units(C, 1)), byStaff(units(A, -2), units(B, 2, A))];
  expect(linesAskedFor({ lines: [line(C, 1), line(B, 2)], history })).toEqual([
    { variantId: C, qty: 1 },
    { variantId: A, qty: 2 },
  ]);
});
