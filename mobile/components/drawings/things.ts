import { BOTTLE, box, disc, JAR, JAR_LID, LONG_GRIP, PLUNGER, SYRINGE, TUBE, type Sketch } from './shapes';

/** For kinds that look nothing like the rest of their shelf. */
export const things = {
  'tool-box': {
    body: box(4, 15, 40, 26, 3),
    lines: 'M17 15v-3q0-3 3-3h8q3 0 3 3v3M4 25h40',
    solid: box(12, 22, 4, 7, 1) + box(32, 22, 4, 7, 1),
  },
  bottle: { body: BOTTLE, lines: box(17, 26, 14, 11, 1), solid: box(19, 5, 10, 6, 1) },
  jar: { body: JAR + JAR_LID, lines: box(15, 24, 18, 11, 1) },
  'material-syringe': {
    body: SYRINGE,
    lines: PLUNGER + 'M24 17v14',
    solid: box(21.5, 4, 5, 8, 1),
    tilted: true,
  },
  tweezers: {
    body: 'M24 48l-5-24l2-18l-4-6l6 5l1 27l1-8l2-18l-3-6l5 5v19z',
    lines: 'M21 35h6M22 39h4',
    tilted: true,
  },
  probe: { body: LONG_GRIP, lines: 'M24 18V10c7-2 7-11 0-11q-4 0-5 4M22 26h4M22 30h4M22 34h4', tilted: true },
  scissors: {
    body: 'M24 27L16 4q9 8 10 19zM24 27l8-23q-9 8-10 19z',
    lines: 'M24 27l-5 6M24 27l5 6' + disc(16, 38, 5.5) + disc(32, 38, 5.5),
  },
  'spirit-lamp': {
    body: 'M19 24h10q10 4 10 14q0 5-5 5H14q-5 0-5-5q0-10 10-14zM24 3q8 9 0 14q-8-5 0-14z',
    lines: 'M24 17v3M10 35h28',
    solid: box(20, 20, 8, 4, 1),
  },
  goggles: {
    body: 'M7 16h34q3 0 3 4v7q0 7-8 7q-6 0-9-6q-3-4-6 0q-3 6-9 6q-8 0-8-7v-7q0-4 3-4z',
    lines: 'M5 17l6-7M43 17l-6-7M10 26l4-5',
  },
  loupes: {
    body: box(4, 18, 17, 16, 6) + box(27, 18, 17, 16, 6),
    lines: 'M21 23q3-3 6 0M5 20l5-9M43 20l-5-9',
    solid: disc(13.5, 27, 3.5) + disc(34.5, 27, 3.5),
  },
  cup: { body: 'M11 9h26l-4 34H15z', lines: 'M8 9h32M12 18h24M13 24h22' },
  bowl: { body: 'M5 19h38q-1 17-13 20v3H18v-3Q6 36 5 19z', lines: 'M26 19L39 5' },
  'curing-light': {
    body: box(20, 21, 8, 27, 4),
    lines: 'M24 21V10q0-4-4-4M17 2.5l-1-1M15.5 6H12M16 10l-2 2',
    solid: disc(24, 29, 1),
    tilted: true,
  },
  camera: {
    body: 'M8 14h7l3-5h12l3 5h7q4 0 4 4v18q0 4-4 4H8q-4 0-4-4V18q0-4 4-4z',
    lines: disc(24, 26, 8),
    solid: disc(38, 20, 0.8),
  },
  toothpaste: {
    body: TUBE,
    lines: 'M16.5 40h15M19 30q5-5 10-3M20 23q4-4 8-2',
    solid: box(21, 4, 6, 6, 1),
    tilted: true,
  },
  gun: {
    body: box(11, 11, 26, 9) + 'M29 20h8l4 21h-7z',
    lines: 'M11 15.5H3M37 15.5h7M44 11v9M25 20q0 10-5 16',
  },
} satisfies Record<string, Sketch>;
