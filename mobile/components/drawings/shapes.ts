/** SVG paths on a 48 × 48 grid. */
export interface Sketch {
  /** Outlined and tinted. */
  body?: string;
  lines?: string;
  /** Filled with the line colour. */
  solid?: string;
  /** Long things are drawn upright, then laid along the diagonal. */
  tilted?: true;
}

export function box(x: number, y: number, width: number, height: number, radius = 2): string {
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const corner = (dx: number, dy: number): string =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  return `M${x + radius} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}

export function disc(x: number, y: number, radius: number): string {
  return box(x - radius, y - radius, 2 * radius, 2 * radius, radius);
}

export function sparkle(x: number, y: number): string {
  return `M${x} ${y - 4}q0 4 4 4q-4 0-4 4q0-4-4-4q4 0 4-4z`;
}

export function drop(x: number, y: number): string {
  return `M${x} ${y}q3.5 4.5 3.5 6.5a3.5 3.5 0 0 1-7 0q0-2 3.5-6.5z`;
}

export const TOOTH =
  'M24 10c-4 0-5-3-9-3c-5 0-7 5-6 10c1 5 3 7 4 13c1 6 2 12 5 12c4 0 2-13 6-13s2 13 6 13c3 0 4-6 5-12c1-6 3-8 4-13c1-5-1-10-6-10c-4 0-5 3-9 3z';
export const SMALL_TOOTH =
  'M24 20c-2 0-3-2-5-2c-3 0-4 3-3.5 5.5s2 4 2.5 7.5s1 6 3 6s1-7 3-7s1 7 3 7s2.5-2.5 3-6s2-5 2.5-7.5s-.5-5.5-3.5-5.5c-2 0-3 2-5 2z';
export const CROWN = 'M12 36c-3-8-6-15-3-21c3-5 8-4 10-2c3-3 7-3 10 0c2-2 7-3 10 2c3 6 0 13-3 21q-12 4-24 0z';
export const ARCH = 'M6 38c0-20 6-30 18-30s18 10 18 30q-5 4-10 0c0-14-3-20-8-20s-8 6-8 20q-5 4-10 0z';
/** The grip of a hand instrument, and the same with room for one working end only. */
export const GRIP = box(21.5, 12, 5, 24, 2.5);
export const LONG_GRIP = box(21.5, 18, 5, 31, 2.5);
export const SHANK = 'M22 47V27l1-8h2l1 8v20z';
export const SYRINGE = box(20, 12, 8, 24, 1.5);
export const PLUNGER = 'M16 36h16M24 36v10M19 46h10';
export const BOTTLE = 'M20 13h8v3q7 2 7 8v16q0 3-3 3H16q-3 0-3-3V24q0-6 7-8z';
export const JAR = box(10, 18, 28, 23, 4);
export const JAR_LID = box(9, 10, 30, 7);
export const TUBE = 'M16 44l3-30q5-5 10 0l3 30z';
export const PLIER_ARMS = 'M22 22c-6 6-7 15-5 24h3c-1-8 0-15 4-20c4 5 5 12 4 20h3c2-9 1-18-5-24z';
