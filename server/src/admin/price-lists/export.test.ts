import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openBranch } from '../../../test/branch';
import { exportCsv, quoted } from './export';

const DIALECT = { record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ } as const;

test('a cell is quoted exactly as csv-stringify quotes it', () => {
  const cells = fc.array(fc.string({ unit: fc.constantFrom(...'",;\t\r\n $&\'aق') }), { minLength: 1 });

  fc.assert(
    fc.property(cells, (row) => void expect(`${row.map(quoted).join()}\r\n`).toBe(stringify([row], DIALECT))),
    { seed: 1, numRuns: 500 },
  );
});

test('each line has its own product’s cells, also for a variant that was added later', async () => {
  const { db } = (await openBranch()).context;
  await db
    .insertInto('variants')
    .values({ productId: 1, sku: '0042', label: '1/2", long', price: 5, active: 0 })
    .execute();
  const stored = await db
    .selectFrom('variants')
    .innerJoin('products', 'products.id', 'productId')
    .select(['code as product', 'nameAr as name_ar'])
    .orderBy('productId')
    .execute();

  const csv = await exportCsv(db);
  const rows = parse<Record<string, string>>(csv, { bom: true, columns: true });
  expect(rows).toMatchObject(stored);
  expect(rows).toContainEqual(
    expect.objectContaining({
      sku: "'0042",
      variant: '1/2", long',
      price_egp: '0.05',
      stock: '0',
      active: 'no',
    }),
  );
  expect(csv).toBe(stringify(rows, { ...DIALECT, bom: true, header: true }));
});
