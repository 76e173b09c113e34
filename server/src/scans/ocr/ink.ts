import { PHOTO_LONG_EDGE } from '@dental/core/api/scans';
import sharp from 'sharp';
import { ReadingFailed } from '../list-reader';
import { quantile, type Raster } from './raster';

const MOST_PIXELS = 50_000_000;
/** Together they reach 13 pixels, further than any stroke is thick. */
const SPREAD_STEPS = [1, 3, 9];
const FAINTEST_INK = 0.18;

/** Upright by its EXIF tag, grey, and of the size that the later steps expect. */
export async function decodePhoto(photo: Uint8Array): Promise<Raster> {
  try {
    const { data, info } = await sharp(photo, { limitInputPixels: MOST_PIXELS })
      .autoOrient()
      .resize(PHOTO_LONG_EDGE, PHOTO_LONG_EDGE, { fit: 'inside' })
      .flatten({ background: 'white' })
      .greyscale()
      .blur(0.5)
      .raw()
      .toBuffer({ resolveWithObject: true });
    // Not left a Buffer, whose `slice` shares memory where the later steps expect a copy.
    return { width: info.width, height: info.height, pixels: new Uint8Array(data) };
  } catch {
    throw new ReadingFailed('bad_image');
  }
}

/** Gives each pixel the brightest value near it. */
function spreadLight(pixels: Uint8Array, width: number): Uint8Array {
  let from = pixels;
  for (const offset of SPREAD_STEPS.flatMap((step) => [step, step * width])) {
    const to = from.slice();
    for (let at = offset; at < from.length; at++) {
      const [here, there] = [from[at]!, from[at - offset]!];
      if (there > to[at]!) to[at] = there;
      if (here > to[at - offset]!) to[at - offset] = here;
    }
    from = to;
  }
  return from;
}

const negative = (pixels: Uint8Array): Uint8Array => pixels.map((value) => 255 - value);

/** The page without its writing. Unlike a blur, this keeps the edges of sheets, bubbles and shadows sharp. */
function paperUnder(pixels: Uint8Array, width: number): Uint8Array {
  return negative(spreadLight(negative(spreadLight(pixels, width)), width));
}

/** Writing is the minority, so it pulls each small tile's mean away from its median, towards its own shade. */
function isLightOnDark({ width, height, pixels }: Raster): boolean {
  const TILE = 40;
  let pull = 0;
  for (let top = 0; top + TILE <= height; top += TILE) {
    for (let left = 0; left + TILE <= width; left += TILE) {
      const line = pixels.subarray((top + TILE / 2) * width + left).subarray(0, TILE);
      const median = quantile(line, 0.5);
      // A tile that only crosses an edge comes back to no common shade.
      if (Math.abs(line[0]! - median) < 10 && Math.abs(line[TILE - 1]! - median) < 10)
        pull += line.reduce((sum, value) => sum + value - median, 0);
    }
  }
  return pull > 0;
}

/** How much ink each pixel holds, 0 to 255, whatever the light and the paper. A blank page gives null. */
export function findInk(photo: Raster): Raster | null {
  const grey = isLightOnDark(photo) ? negative(photo.pixels) : photo.pixels;
  const paper = paperUnder(grey, photo.width);
  // Dividing by a dark desk would turn its grain into ink.
  const dimmest = Math.max(
    1,
    0.6 *
      quantile(
        paper.filter((_, at) => at % 97 === 0),
        0.8,
      ),
  );
  const darkness = new Float32Array(grey.length).map(
    (_, at) => (paper[at]! - grey[at]!) / Math.max(paper[at]!, dimmest),
  );
  const grain = quantile(
    darkness.filter((_, at) => at % 97 === 0),
    0.5,
  );
  const strokes = darkness.filter((value) => value > grain + FAINTEST_INK);
  if (strokes.length < 100) return null;
  const full = quantile(strokes, 0.85) - grain;
  const ink = new Uint8ClampedArray(darkness.map((value) => ((value - grain) / full) * 255));
  return { ...photo, pixels: new Uint8Array(ink.buffer) };
}
