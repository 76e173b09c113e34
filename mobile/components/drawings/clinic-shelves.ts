import {
  BOTTLE,
  box,
  disc,
  drop,
  GRIP,
  LONG_GRIP,
  PLUNGER,
  SMALL_TOOTH,
  sparkle,
  SYRINGE,
  TUBE,
  type Sketch,
} from './shapes';

/** Disposables, instruments, infection control and prevention. */
export const clinicShelves = {
  'cotton-gauze': {
    body: box(6, 10, 30, 11, 5.5) + box(12, 27, 30, 11, 5.5),
    lines: 'M31 10q-6 5.5 0 11M37 27q-6 5.5 0 11M12 15.5h8M18 32.5h8',
  },
  suction: {
    body: 'M15 44V16a10 10 0 0 1 20 0v3h-5v-3a5 5 0 0 0-10 0v28z' + box(28.5, 19, 8, 9, 3),
    solid: drop(32.5, 33),
  },
  needles: {
    body: 'M21 22h6l2 14H19z' + box(17, 36, 14, 4, 1),
    lines: 'M24 22V-1M24 40v8M24 27v5',
    tilted: true,
  },
  patient: {
    body: 'M10 18h8q6 7 12 0h8v22q0 2-2 2H12q-2 0-2-2z',
    lines: 'M14 18c0-16 20-16 20 0M15 30h18M15 35h18',
  },
  applicators: {
    body: box(13, 20, 4, 24) + 'M28 44l2-12V16l3-11l3 11v16l2 12z' + disc(15, 8, 3),
    lines: 'M15 20v-9M30 20l6 3l-6 4l6 3',
  },
  xray: { body: box(9, 10, 30, 34, 5), lines: SMALL_TOOTH + 'M14 3l2 3M24 2v4M34 3l-2 3' },
  diagnostic: { body: LONG_GRIP + disc(24, 5, 6), lines: 'M24 11v7M21.5 5l3-3', tilted: true },
  'filling-instruments': {
    body: GRIP,
    lines: 'M24 12V8l-3-4M24 36v4l3 4M22 20h4M22 24h4M22 28h4',
    solid: disc(20, 2.5, 1.8) + box(26, 43, 3, 4, 0.5),
    tilted: true,
  },
  spatulas: {
    body: box(21, 26, 6, 23, 3) + 'M23 20l-3-3V3q4-6 8 0v14l-3 3z',
    lines: 'M24 20v6',
    tilted: true,
  },
  syringes: {
    body: box(20, 9, 8, 23, 1.5),
    lines: 'M24 9V-2M24 14v13M14 35q2-3 6-3h8q4 0 6 3M24 32v8' + disc(24, 44.5, 4.5),
    tilted: true,
  },
  trays: {
    body: box(4, 11, 40, 27, 5),
    lines: box(8, 15, 32, 19, 2) + 'M13 21h17l4-2M13 28h16' + disc(32.5, 28, 2.5),
  },
  retractors: {
    body: 'M19 8C2 8 2 36 19 36v-6c-9 0-9-16 0-16zM29 8c17 0 17 28 0 28v-6c9 0 9-16 0-16z',
    lines: 'M12 34q12 15 24 0',
  },
  gloves: {
    body: 'M16 43v-7l-8-11q1-4 5-2l3 3V10q2.5-3 5 0V7q2.5-3 5 0v2q2.5-3 5 0v4q2.5-3 5 0v17l-3 6v7z',
    lines: 'M21 10v11M26 9v12M31 13v9M16 38h17',
  },
  masks: {
    body: 'M11 16q13-7 26 0v15q-13 10-26 0z',
    lines: 'M11 18c-11-3-11 13 0 11M37 18c11-3 11 13 0 11M17 20h14M17 25h14M19 30h10',
  },
  gowns: {
    body: 'M18 6q6 6 12 0l7 3l7 18l-5 2l-5-10l2 24H12l2-24l-5 10l-5-2l7-18z',
    lines: 'M14 27h20M24 27l-3 6M24 27l3 6',
  },
  sterilization: {
    body: box(5, 11, 38, 28, 4),
    lines: disc(20, 25, 9) + 'M17 21q-2 2 0 4t0 4M23 21q-2 2 0 4t0 4M35 26h3M35 31h3M11 39v3M37 39v3',
    solid: disc(36.5, 19, 1.5),
  },
  disinfectants: {
    body: 'M22 16h7v3q6 5 6 11v11q0 3-3 3H17q-3 0-3-3V30q8-5 8-11zM15 6h16q3 3 2 7H15z',
    lines: 'M18 13q0 4-3 7M10 9.5H5M10 6L6 3M10 13l-4 3M24.5 30v8M20.5 34h8',
  },
  barriers: { body: 'M11 16h26l-3 27H14z' + box(8, 10, 32, 6), lines: 'M19 10V6h10v4M24 23l6 12H18z' },
  fluoride: { body: TUBE, lines: 'M16.5 40h15M22 33V22h5M22 27h4', solid: box(21, 4, 6, 6, 1), tilted: true },
  prophy: {
    body: 'M15 9h18q-1 9-6 14h-6q-5-5-6-14z' + box(22, 23, 4, 21, 1),
    lines: 'M21 13l1 5M27 13l-1 5',
    solid: sparkle(39, 22) + sparkle(9, 28),
  },
  'oral-care': {
    body: 'M22 0q2-2 4 0v20q2 4 2 10v16q-3.5 5-7 0V30q0-6 1-10z',
    lines: 'M22 2h-6M22 5.5h-6M22 9h-6M22 12.5h-6',
    tilted: true,
  },
  'pedo-treatment': { body: BOTTLE, solid: box(19, 5, 10, 6, 1) + 'M24 36c-9-6-5-12 0-8c5-4 9 2 0 8z' },
  irrigation: {
    body: SYRINGE,
    lines: PLUNGER + 'M24 12V6l-6-5M20 18h4M20 23h4M20 28h4',
    solid: drop(12, 6),
    tilted: true,
  },
} satisfies Record<string, Sketch>;
