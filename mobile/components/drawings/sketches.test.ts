import { SKETCHES } from './sketches';
import { DRAWING_TITLES } from './titles';

test('no two drawings are the same', () => {
  expect(new Set([...SKETCHES.values()].map((sketch) => JSON.stringify(sketch))).size).toBe(SKETCHES.size);
});

test('every drawing has a title of its own in each language', () => {
  const titles = Object.values(DRAWING_TITLES).flatMap(({ nameEn, nameAr }) => [nameEn, nameAr]);

  expect(new Set(Object.keys(DRAWING_TITLES))).toEqual(new Set(SKETCHES.keys()));
  expect(new Set(titles).size).toBe(2 * SKETCHES.size);
});
