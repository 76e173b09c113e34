import { blankRaster, boxAround, heightOf, quantile, widthOf, type Box, type Raster } from './raster';

/** A connected patch of ink: a letter, a run of joined letters, a dot, or a table's grid. */
export interface Mark extends Box {
  /** Where its pixels are in the page. */
  places: number[];
}

export const INKED = 90;
const FAINT = 45;
const SOLID = 140;

function neighbours(width: number): number[] {
  return [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
}

function connectedMarks({ width, pixels }: Raster, threshold: number): Mark[] {
  const unseen = pixels.map((ink) => Number(ink >= threshold));
  const around = neighbours(width);
  const marks: Mark[] = [];
  for (let start = unseen.indexOf(1); start >= 0; start = unseen.indexOf(1, start)) {
    const mark: Mark = { left: width, top: Infinity, right: 0, bottom: 0, places: [start] };
    unseen[start] = 0;
    for (const at of mark.places) {
      const [x, y] = [at % width, Math.floor(at / width)];
      mark.left = Math.min(mark.left, x);
      mark.right = Math.max(mark.right, x + 1);
      mark.top = Math.min(mark.top, y);
      mark.bottom = Math.max(mark.bottom, y + 1);
      for (const step of around) {
        if (!unseen[at + step]) continue;
        unseen[at + step] = 0;
        mark.places.push(at + step);
      }
    }
    marks.push(mark);
  }
  return marks;
}

/** Marks that were written, as opposed to grain and stains. */
export function findMarks(page: Raster): Mark[] {
  return connectedMarks(page, INKED).filter(
    ({ places }) => places.length >= 4 && places.some((at) => page.pixels[at]! >= SOLID),
  );
}

/** About the height of a capital or an alef, which is the unit of every distance in the layout. */
export function letterHeight(marks: Mark[]): number {
  return quantile(
    marks.map(heightOf).filter((height) => height >= 8),
    0.75,
  );
}

/** Wipes a table's grid, a notebook's lines and the page's edges, and keeps the letters that touch them. */
export function eraseRules(page: Raster, unit: number): Raster {
  const { width, pixels } = page;
  const runThrough = (at: number, step: number, most: number): number => {
    let [before, after] = [0, 0];
    while (before < most && pixels[at - (before + 1) * step]! >= FAINT) before++;
    while (after < most && pixels[at + (after + 1) * step]! >= FAINT) after++;
    return before + after + 1;
  };
  const clean = pixels.slice();
  for (const mark of connectedMarks(page, FAINT)) {
    if (widthOf(mark) < 14 * unit && heightOf(mark) < 3.5 * unit) continue;
    for (const at of mark.places) {
      const tall = runThrough(at, width, 2 * unit);
      const isLevelRule = tall <= Math.max(5, unit / 3) && runThrough(at, 1, unit) >= unit;
      if (!isLevelRule && tall < 2 * unit) continue;
      clean[at] = 0;
      // An upright rule leans a little, so its edges are made of short runs.
      if (!isLevelRule) clean.fill(0, at - 2, at + 3);
    }
  }
  return { ...page, pixels: clean };
}

/** These marks alone, with their soft edges, in a raster that just holds them. */
export function cutOut(page: Raster, marks: Mark[]): Raster {
  const box = boxAround(marks);
  const cut = blankRaster(widthOf(box) + 2, heightOf(box) + 2);
  const around = [0, ...neighbours(page.width)];
  for (const at of marks.flatMap((mark) => mark.places)) {
    for (const step of around) {
      const [x, y] = [((at + step) % page.width) - box.left, Math.floor((at + step) / page.width) - box.top];
      cut.pixels[(y + 1) * cut.width + x + 1] = page.pixels[at + step] ?? 0;
    }
  }
  return cut;
}
