import { readFileSync } from 'node:fs';
import { SKETCHES } from './sketches';

test('every starter group and shelf has a drawing of its own', () => {
  const rows = readFileSync(`${__dirname}/../../../server/starter-catalog/categories.csv`, 'utf8')
    .trim()
    .split('\n');
  const codes = rows.slice(1).map((row) => row.split(',')[0]);

  expect(codes.filter((code) => !SKETCHES.has(code))).toEqual([]);
  expect(new Set(codes.map((code) => JSON.stringify(SKETCHES.get(code)))).size).toBe(codes.length);
});
