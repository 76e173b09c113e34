import { readFileSync } from 'node:fs';
import { SKETCHES } from './sketches';
import { DRAWING_TITLES } from './titles';

test('every starter group and shelf has a drawing of its own', () => {
  const rows = readFileSync(`${__dirname}/../../../server/starter-catalog/categories.csv`, 'utf8')
    .trim()
    .split('\n');
  const codes = rows.slice(1).map((row) => row.split(',')[0]);

  expect(codes.filter((code) => !SKETCHES.has(code))).toEqual([]);
  expect(new Set(codes.map((code) => JSON.stringify(SKETCHES.get(code)))).size).toBe(codes.length);
});

test('every drawing has a title of its own in each language', () => {
  const titles = Object.values(DRAWING_TITLES).flatMap(({ nameEn, nameAr }) => [nameEn, nameAr]);

  expect(new Set(Object.keys(DRAWING_TITLES))).toEqual(new Set(SKETCHES.keys()));
  expect(new Set(titles).size).toBe(2 * SKETCHES.size);
});
