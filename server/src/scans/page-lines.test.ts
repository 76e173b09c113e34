import { expect, test } from 'vitest';
import { linesOfPage } from './page-lines';

/** Rows of a page, with "|" between cells from left to right. A word that ends in "?" was hard to read. */
function read(rows: string[], isCutShort = false) {
  const toCell = (cell: string, column: number) =>
    cell.split(' ').map((word) => ({
      text: word.replace('?', ''),
      confidence: word.endsWith('?') ? 50 : 90,
      left: 100 * column,
      right: 100 * column + 50,
    }));
  const toRow = (row: string, at: number) => ({
    depth: 2 * at,
    cells: row
      .split('|')
      .map(toCell)
      .filter(([word]) => word?.text),
  });
  return linesOfPage({ rows: rows.map(toRow), unit: 10, isCutShort }).filter(
    (line) => line.looksLike !== 'heading',
  );
}

test('a table that reads from the right keeps its quantities apart from its numbering', () => {
  expect(read(['1|شاش معقم|1', '5|حشو مؤقت|2', '٣|ألجينات|3'])).toMatchObject([
    { query: 'شاش معقم', qty: 1 },
    { query: 'حشو مؤقت', qty: 5 },
    { query: 'ألجينات', qty: 3 },
  ]);
});

test('a missing, impossible or blurred quantity, and a mended shade, are doubtful', () => {
  expect(read(['Item|Qty', 'Gauze|250', 'Composite Al|2', 'Alginate|', 'Floss|7?'])).toMatchObject([
    { qty: 99, isQtyDoubtful: true },
    { query: 'Composite A1', isTextDoubtful: true, isQtyDoubtful: false },
    { isQtyDoubtful: true },
    { qty: 7, isQtyDoubtful: true },
  ]);
});

test('a list in two columns is read down each in turn', () => {
  const queries = (rows: string[]) => read(rows).map((line) => line.query);
  expect(queries(['1. Gauze x2|3. Alginate x4', '2. Wax knife|4. Floss'])).toEqual([
    'Gauze x2',
    'Wax knife',
    'Alginate x4',
    'Floss',
  ]);
  expect(queries(['Gauze|Alginate', 'Wax knife|Floss'])).toEqual(['Gauze, Alginate', 'Wax knife, Floss']);
});

test('numbering at the far end of an English line is no quantity, and a page that goes on says so', () => {
  expect(read(['1. شاش', 'Alginate x5 .2', '3. كمامات'], true)).toMatchObject([
    { query: 'شاش', isCutAfter: false },
    { query: 'Alginate x5' },
    { query: 'كمامات', isCutAfter: true },
  ]);
});
