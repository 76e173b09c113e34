/** One byte a pixel, row by row. */
export interface Raster {
  width: number;
  height: number;
  pixels: Uint8Array;
}

/** `right` and `bottom` lie just outside. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const widthOf = (box: Pick<Box, 'left' | 'right'>): number => box.right - box.left;
export const heightOf = (box: Box): number => box.bottom - box.top;
export const middleOf = (box: Box): number => (box.top + box.bottom) / 2;

export function boxAround(boxes: Box[]): Box {
  return boxes.reduce<Box>(
    (around, box) => ({
      left: Math.min(around.left, box.left),
      top: Math.min(around.top, box.top),
      right: Math.max(around.right, box.right),
      bottom: Math.max(around.bottom, box.bottom),
    }),
    { left: Infinity, top: Infinity, right: 0, bottom: 0 },
  );
}

export function blankRaster(width: number, height: number): Raster {
  return { width, height, pixels: new Uint8Array(width * height) };
}

export function quantile(values: ArrayLike<number>, share: number): number {
  return Float64Array.from(values).sort()[Math.floor(values.length * share)] ?? 0;
}

/** Splits boxes, taken from left to right, wherever the space between them is wider than `gap`. */
export function splitAtGaps<Item extends Box>(items: Item[], gap: number): Item[][] {
  const groups: Item[][] = [];
  let reach = -Infinity;
  for (const item of items.toSorted((a, b) => a.left - b.left)) {
    if (item.left - reach > gap) groups.push([]);
    groups.at(-1)!.push(item);
    reach = Math.max(reach, item.right);
  }
  return groups;
}
