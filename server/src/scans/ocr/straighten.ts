import { INKED } from './marks';
import { blankRaster, type Raster } from './raster';

/** A line's slope at the middle of the page, and how much more it slopes at the bottom edge. */
interface Tilt {
  slope: number;
  fan: number;
}

const STEEPEST = 0.27;
const MOST_FAN = 0.06;
const MOST_SAMPLES = 15_000;
const MARGIN = 100;

function steps(centre: number, reach: number, step: number): number[] {
  const count = Math.round(reach / step);
  return Array.from({ length: 2 * count + 1 }, (_, index) => centre + (index - count) * step);
}

/** The tilt under which the ink falls into the sharpest rows. */
function findTilt({ width, height, pixels }: Raster): Tilt {
  const inked: number[] = [];
  pixels.forEach((ink, at) => ink >= INKED && inked.push(at));
  const stride = Math.ceil(inked.length / MOST_SAMPLES);
  const sample = inked.filter((_, index) => index % stride === 0);
  const xs = sample.map((at) => (at % width) - width / 2);
  const ys = sample.map((at) => Math.floor(at / width) - height / 2);

  function sharpness({ slope, fan }: Tilt): number {
    const rows = new Float32Array(width + height);
    for (let index = 0; index < xs.length; index++) {
      const [x, y] = [xs[index]!, ys[index]!];
      rows[Math.round((y - x * (slope + (fan * y * 2) / height) + rows.length) / 2)]! += 1;
    }
    return rows.reduce((sum, count) => sum + count * count, 0);
  }

  function sharpest(slopes: number[], fans: number[]): Tilt {
    return slopes
      .flatMap((slope) => fans.map((fan) => ({ slope, fan, score: sharpness({ slope, fan }) })))
      .reduce((best, tilt) => (tilt.score > best.score ? tilt : best));
  }

  const rough = sharpest(steps(0, STEEPEST, 0.008), [0]);
  const near = sharpest(steps(rough.slope, 0.04, 0.005), steps(0, MOST_FAN, 0.015));
  return sharpest(steps(near.slope, 0.005, 0.001), steps(near.fan, 0.012, 0.003));
}

/** Levels the lines of a page that was photographed askew or at an angle. */
export function straighten(ink: Raster): Raster {
  const { width, height, pixels } = ink;
  const { slope, fan } = findTilt(ink);
  const level = blankRaster(width + 2 * MARGIN, height + 2 * MARGIN);
  for (let at = 0; at < level.pixels.length; at++) {
    const across = (at % level.width) - level.width / 2;
    const down = Math.floor(at / level.width) - level.height / 2;
    const shifted = across - down * slope;
    const x = shifted + width / 2;
    const y = (down + shifted * slope) / (1 - (shifted * fan * 2) / height) + height / 2;
    if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) continue;
    const from = Math.floor(y) * width + Math.floor(x);
    const [right, below] = [x % 1, y % 1];
    const upper = pixels[from]! * (1 - right) + pixels[from + 1]! * right;
    const lower = pixels[from + width]! * (1 - right) + pixels[from + width + 1]! * right;
    level.pixels[at] = upper * (1 - below) + lower * below;
  }
  return level;
}

export function quarterTurn({ width, height, pixels }: Raster): Raster {
  const turned = pixels.map(
    (_, at) => pixels[(height - 1 - (at % height)) * width + Math.floor(at / height)]!,
  );
  return { width: height, height: width, pixels: turned };
}
