import { cutOut, type Mark } from './marks';
import type { Raster } from './raster';

const SIDE = 12;
const SAMPLES = 3;

/** A mark's shape: its ink on a small square grid, 0 to 9 a cell. A narrow mark is widened only part of the way. */
export function shapeOf(page: Raster, mark: Mark): number[] {
  const { width, height, pixels } = cutOut(page, [mark]);
  const frame = Math.max(width, Math.sqrt(width * height));
  const cells = new Array<number>(SIDE * SIDE).fill(0);
  const fine = SIDE * SAMPLES;
  for (let row = 0; row < fine; row++) {
    for (let column = 0; column < fine; column++) {
      const x = Math.floor(((column + 0.5) / fine - 0.5) * frame + width / 2);
      const y = Math.floor(((row + 0.5) / fine) * height);
      if (x >= 0 && x < width)
        cells[Math.floor(row / SAMPLES) * SIDE + Math.floor(column / SAMPLES)]! += pixels[y * width + x]!;
    }
  }
  // Smoothing lets a thin and a bold stroke in nearly the same place agree.
  const smooth = cells.map((ink, at) => {
    const beside = (at % SIDE > 0 ? cells[at - 1]! : 0) + (at % SIDE < SIDE - 1 ? cells[at + 1]! : 0);
    return 3 * ink + beside + (cells[at - SIDE] ?? 0) + (cells[at + SIDE] ?? 0);
  });
  const darkest = Math.max(...smooth);
  return smooth.map((ink) => Math.round((ink / darkest) * 9));
}

/** The correlation of two shapes: 1 where they are the same. */
export function likeness(a: number[], b: number[]): number {
  let [sumA, sumB, ab, aa, bb] = [0, 0, 0, 0, 0];
  a.forEach((inA, at) => {
    const inB = b[at]!;
    sumA += inA;
    sumB += inB;
    ab += inA * inB;
    aa += inA * inA;
    bb += inB * inB;
  });
  const count = a.length;
  return (count * ab - sumA * sumB) / Math.sqrt((count * aa - sumA ** 2) * (count * bb - sumB ** 2)) || 0;
}
