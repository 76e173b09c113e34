import { expect, test } from 'vitest';
import { toListLines } from './list-lines';

/** Rows of a page, with "|" between cells from left to right. An empty row is a gap. */
function read(...rows: string[]) {
  const toWord = (text: string, left: number) => ({ text, confidence: 90, left, right: left + 1 });
  const page = rows.map((row, at) => ({
    depth: 2 * at,
    cells: row.split('|').map((cell) => cell.split(' ').map(toWord)),
  }));
  return toListLines(page.filter((_, at) => rows[at]));
}

const items = (...rows: string[]) => read(...rows).map(({ query, qty }) => `${qty} ${query}`);

test('sizes and shades are not quantities, and a title and footer are not items', () => {
  expect(
    items('Endodontics', '', '1. K-file #15 25 mm', '2. Composite A2 x3', '3. Gauze', '', 'Label your box'),
  ).toEqual(['1 K-file #15 25 mm', '3 Composite A2', '1 Gauze']);
});

test("a table's numbering is told from its quantities in either direction", () => {
  expect(items('No.|Item|Qty', '1|Paper points 25|5', '2|Wax knife|2 boxes')).toEqual([
    '5 Paper points 25',
    '2 Wax knife',
  ]);
  expect(items('الكمية|الصنف|م', '1|شاش معقم|1', '2|حشو مؤقت|2', '٣|ألجينات|3')).toEqual([
    '1 شاش معقم',
    '2 حشو مؤقت',
    '3 ألجينات',
  ]);
  expect(items('1|Gauze', '2|Wax knife', '3|Alginate')).toEqual(['1 Gauze', '1 Wax knife', '1 Alginate']);
  expect(items('4|Gauze', '2|Wax knife')).toEqual(['4 Gauze', '2 Wax knife']);
});

test('a missing or impossible quantity, and a mended shade, are doubtful', () => {
  expect(read('1|Gauze|250', '2|Composite Al|2', '3|Alginate')).toMatchObject([
    { qty: 99, isQtyDoubtful: true },
    { query: 'Composite A1', isTextDoubtful: true, isQtyDoubtful: false },
    { qty: 1, isQtyDoubtful: true },
  ]);
});

test('a list in two columns gives both, and a bare list keeps lines that may be unknown products', () => {
  expect(items('1. Gauze x2|3. Alginate x4', '2. Wax knife|4. Floss')).toEqual([
    '2 Gauze',
    '4 Alginate',
    '1 Wax knife',
    '1 Floss',
  ]);
  expect(read('Gauze', 'Articaine', 'Thanks')).toMatchObject([
    { mayBeRemark: false },
    { mayBeRemark: false },
  ]);
});

test('numbers that count up are numbering, even without a full stop or at the far end of the line', () => {
  expect(items('1 Gauze', '2 Alginate x5', '3 Floss')).toEqual(['1 Gauze', '5 Alginate', '1 Floss']);
  expect(items('3 Gauze', '2 Alginate', '6 Floss')).toEqual(['3 Gauze', '2 Alginate', '6 Floss']);
  expect(items('1. شاش', 'Alginate x5 .2', '3. كمامات')).toEqual(['1 شاش', '5 Alginate', '1 كمامات']);
});
