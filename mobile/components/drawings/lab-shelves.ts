import { box, disc, GRIP, SHANK, type Sketch } from './shapes';

/** The student lab and rotary instruments. */
export const labShelves = {
  carving: {
    body: GRIP + 'M23 9V-1q6 4 2 10z' + disc(24, 45, 3),
    lines: 'M24 9v3M24 36v6M22 21h4M22 24h4M22 27h4',
    tilted: true,
  },
  waxes: { body: 'M24 8l20 10l-20 10L4 18z', lines: 'M4 24l20 10l20-10M4 30l20 10l20-10' },
  'lab-tools': {
    body: box(6, 38, 36, 5) + box(6, 7, 36, 5) + 'M15 12h17l-2 10H17zM15 38h17l-2-11H17z',
    lines: 'M39 12v26M9 4v34',
    solid: disc(39, 18, 1.5),
  },
  coats: {
    body: 'M18 6h12l8 4l5 22l-5 1l-3-13v23H13V20l-3 13l-5-1l5-22z',
    lines: 'M18 6l6 14l6-14M24 20v23M17 32h3M28 32h3M18 6l-2 7l8 7l8-7l-2-7',
  },
  'diamond-burs': {
    body: SHANK + 'M24-1q7 12 3 20h-6q-4-8 3-20z',
    solid: disc(24, 8, 0.1) + disc(23, 12, 0.1) + disc(25, 15, 0.1),
    lines: 'M22 31h4',
    tilted: true,
  },
  'carbide-burs': {
    body: 'M22 47V27l1-14h2l1 14v20z' + disc(24, 7, 6),
    lines: 'M20 10q1-6 6-8M24 13q0-6 5-8',
    tilted: true,
  },
  'endo-burs': {
    body: box(22, 31, 4, 17, 1) + 'M24 1q6 6 0 13q-6-7 0-13z',
    lines: 'M24 14v17M24 1v-3M22 36h4M22 39h4',
    tilted: true,
  },
  'lab-burs': {
    body: SHANK + 'M17 17V9a7 7 0 0 1 14 0v8q-7 4-14 0z',
    lines: 'M17 11l11-7M18 17l13-9M25 19l6-5',
    tilted: true,
  },
  handpieces: {
    body: box(14, 3, 10, 8, 3) + 'M20 11l4-2l5 12v20h-9V23z' + box(21, 41, 7, 7, 1),
    lines: 'M14 7H7M20 27h9M20 31h9',
    tilted: true,
  },
} satisfies Record<string, Sketch>;
