import {
  ARCH,
  BOTTLE,
  box,
  CROWN,
  disc,
  drop,
  GRIP,
  JAR,
  JAR_LID,
  LONG_GRIP,
  PLIER_ARMS,
  PLUNGER,
  SMALL_TOOTH,
  sparkle,
  SYRINGE,
  TOOTH,
  TUBE,
  type Sketch,
} from './shapes';

/** Restorative, endodontic, orthodontic and surgical supplies. */
export const treatmentShelves = {
  composite: {
    body: box(19.5, 9, 9, 24, 1.5) + box(16, 41, 16, 6, 3),
    lines: 'M24 33v8M22 36h4M22 38.5h4M19.5 17h9M19.5 25h9',
    solid: box(20.5, 1, 7, 8),
    tilted: true,
  },
  flowable: {
    body: SYRINGE + 'M22 12l1-5h2l1 5z',
    lines: PLUNGER + 'M24 7q0-5-5-7',
    solid: box(20, 18, 8, 8, 0),
    tilted: true,
  },
  bonding: {
    body: 'M13 43V26q0-5 5-5l3-15h2l3 15q5 0 5 5v17z',
    lines: 'M18 21h8M13 29h18M13 37h18',
    solid: drop(37, 10),
  },
  'glass-ionomer': {
    body: box(5, 20, 21, 22, 3) + 'M31 42V27l3-3l2-10h1l2 10l3 3v15z',
    lines: 'M10 29h11M10 34h7M31 32h11',
    solid: box(6, 13, 19, 5, 1),
  },
  amalgam: {
    body: box(16, 6, 16, 36, 8),
    solid: 'M16 22v-8a8 8 0 0 1 16 0v8z',
    lines: 'M14 22h20M21 29v6',
    tilted: true,
  },
  liners: { body: JAR + JAR_LID, lines: 'M15 12v3M21 12v3M27 12v3M33 12v3' + box(16, 24, 16, 11) },
  matrices: {
    body: 'M5 14c0-8 26-8 26 0v11c0 8-26 8-26 0zM22 42l21-11l1 7z',
    lines: 'M5 14c0 8 26 8 26 0M31 17l12-5v9l-12 4',
  },
  'rubber-dam': {
    body: 'M8 8q16 4 32 0q-4 16 0 32q-16-4-32 0q4-16 0-32z',
    lines: 'M8 8L5 5M40 8l3-3M8 40l-3 3M40 40l3 3',
    solid: disc(17, 27, 1) + disc(20, 20, 1) + disc(28, 20, 1) + disc(31, 27, 1),
  },
  finishing: {
    body: disc(24, 17, 12) + box(22, 29, 4, 16, 1),
    solid: disc(24, 17, 2) + sparkle(40, 33),
    lines: 'M16 16a8 8 0 0 1 7-7',
  },
  'curing-whitening': {
    body: box(20, 19, 9, 30, 4) + 'M22 19V11q0-3-4-3V3q9 0 9 8v8z',
    lines: 'M13 5.5H7M14 1l-4-3M14 10l-4 3',
    solid: disc(24.5, 27, 1.2),
    tilted: true,
  },
  'hand-files': {
    body: 'M20 34h8q-2 7 0 14h-8q2-7 0-14z',
    lines: 'M24 34V-1M23 6l2-1M22.5 11l3-1.5M22 16l4-2M22 21l4-2',
    solid: box(20, 26, 8, 2, 1),
    tilted: true,
  },
  'rotary-files': {
    body: box(21.5, 33, 5, 15, 1),
    lines: 'M24 33V24c5-3-5-5 0-8s-4-5 0-8s-1-5 0-9M22 38h4M22 41h4',
    solid: box(20, 27, 8, 2, 1),
    tilted: true,
  },
  points: {
    body: 'M9 10h6l-3 33zM21 10h6l-3 33zM33 10h6l-3 33z',
    solid: box(9, 6, 6, 4, 1) + box(21, 6, 6, 4, 1) + box(33, 6, 6, 4, 1),
  },
  sealers: {
    body: 'M6 43l3-28q4-4 8 0l3 28zM28 43l3-28q4-4 8 0l3 28z',
    lines: 'M7 38h12M29 38h12',
    solid: box(10.5, 6, 5, 5, 1) + box(32.5, 6, 5, 5, 1),
  },
  'endo-tools': {
    body: box(5, 25, 38, 16, 3),
    lines: 'M11 25v6M17 25v4M23 25v6M29 25v4M35 25v6M14 15v10M24 12v13M34 17v8',
    solid: box(12.5, 8, 3, 7, 1) + box(22.5, 5, 3, 7, 1) + box(32.5, 10, 3, 7, 1),
  },
  'endo-devices': {
    body: box(6, 7, 26, 32, 4),
    lines: box(11, 12, 16, 14) + 'M15 22v-2M19 22v-4M23 22v-6M32 32c12 2 9-10 9-18q0-5-4-4',
    solid: disc(15, 32.5, 1) + disc(23, 32.5, 1),
  },
  brackets: {
    body: box(10, 12, 28, 24, 5),
    lines: 'M2 24h44',
    solid:
      box(16, 9, 5, 11, 1.5) + box(27, 9, 5, 11, 1.5) + box(16, 28, 5, 11, 1.5) + box(27, 28, 5, 11, 1.5),
  },
  'tubes-bands': {
    body: 'M7 17c0-10 34-10 34 0v14c0 10-34 10-34 0z',
    lines: 'M7 17c0 10 34 10 34 0',
    solid: box(17, 29, 14, 4, 1),
  },
  archwires: {
    lines: 'M6 42C6 18 11 7 24 7s18 11 18 35M14 42c0-17 3-26 10-26s10 9 10 26',
    solid: disc(24, 7, 1),
  },
  elastics: {
    body: disc(14, 15, 8) + disc(33, 15, 6),
    lines: disc(14, 15, 4) + disc(33, 15, 2.5) + 'M5 35h4l3-5l4 10l4-10l4 10l4-10l4 10l3-5h8',
  },
  'ortho-bonding': {
    body: TUBE,
    lines: 'M16.5 40h15M24 10V2',
    solid: box(21, 23, 1.5, 8, 0.5) + box(25.5, 23, 1.5, 8, 0.5),
    tilted: true,
  },
  pliers: {
    body: PLIER_ARMS + 'M22 22q-5-5 0-20l2 12l2-12q5 15 0 20z',
    solid: disc(24, 20, 0.8),
    tilted: true,
  },
  appliances: {
    body: 'M11 38c0-17 4-24 13-24s13 7 13 24q-13-9-26 0z',
    lines: 'M11 28H6C6 14 12 7 24 7s18 7 18 21h-5M24 18v11M20 24h8',
  },
  forceps: {
    body: PLIER_ARMS + 'M22 22C14 14 16 7 22 2q-3 8 2 13q5-5 2-13c6 5 8 12 0 20z',
    solid: disc(24, 20, 0.8),
    tilted: true,
  },
  elevators: {
    body: 'M22 23h4q5 12 4 19q-1 7-6 7t-6-7q-1-7 4-19zM24-1q4 4 1.5 11h-3Q20 3 24-1z',
    lines: 'M24 10v13M24 32v11',
    tilted: true,
  },
  'surgical-tools': {
    body: 'M24 24L18 1q7 5 9 19zM24 24l6-23q-7 5-9 19z',
    lines: 'M24 22l-6 15M24 22l6 15' + disc(16.5, 41.5, 4.5) + disc(31.5, 41.5, 4.5),
    tilted: true,
  },
  sutures: {
    body: 'M7 20c0-19 28-19 28-2c-4-12-24-12-28 2z',
    lines: 'M35 18c1 12-22 6-22 17c0 9 14 8 14 1c0-8 16-5 15 6',
  },
  scalers: {
    body: GRIP,
    lines: 'M24 12V8c-6-2-5-8 1-8M24 36v4c6 2 5 8-1 8M22 17h4M22 20h4M22 28h4M22 31h4',
    tilted: true,
  },
  ultrasonic: {
    body: LONG_GRIP + 'M22 18l1-6h2l1 6z',
    lines: 'M24 12q1-8-5-10M29 3q3 3 1 7M33 0q5 6 2 12M22 26h4',
    tilted: true,
  },
  dressings: {
    body: box(15, 2, 18, 44, 8),
    lines: 'M15 16h18M15 32h18',
    solid: disc(21, 21, 0.3) + disc(27, 21, 0.3) + disc(21, 27, 0.3) + disc(27, 27, 0.3),
    tilted: true,
  },
  'pedo-crowns': {
    body: CROWN,
    lines: 'M20 28q4 4 8 0',
    solid: disc(18, 22, 0.8) + disc(30, 22, 0.8) + sparkle(42, 7),
  },
  impression: { body: 'M12 6h24v5l3 28q0 3-3 3H12q-3 0-3-3l3-28z', lines: 'M12 11h24M17 34c0-19 14-19 14 0' },
  'impression-trays': {
    body: 'M7 42c0-18 5-25 13-26V5q4-2 8 0v11c8 1 13 8 13 26h-9c0-12-3-16-8-16s-8 4-8 16z',
    solid: disc(12, 35, 0.3) + disc(15, 26, 0.3) + disc(24, 21, 0.3) + disc(33, 26, 0.3) + disc(36, 35, 0.3),
  },
  retraction: {
    body: box(11, 11, 18, 26, 1) + box(7, 6, 26, 5) + box(7, 37, 26, 5),
    lines: 'M11 18l18-2M11 24l18-2M11 30l18-2c14-2 6 12 15 12',
  },
  cements: { body: BOTTLE, lines: 'M17 36q7-16 14 0z', solid: box(19, 5, 10, 6, 1) },
  'crown-bridge': { body: CROWN, lines: 'M19 13q0 5 3 7M29 13q0 5-3 7M11 31q13 4 26 0' },
  dentures: {
    body: 'M5 24c0-18 38-18 38 0q-19-6-38 0z',
    lines: 'M6 24v5q3 3 7 0v-6v8q5 4 11 0V21v10q6 4 11 0v-8v6q4 3 7 0v-5',
  },
  'practice-teeth': { body: TOOTH, lines: 'M12 24q12 4 24 0M24 10q3 3 6 3' },
  typodonts: { body: ARCH, lines: 'M7 31l9 1M9 22l8 3M14 12l6 8M24 8v10M34 12l-6 8M39 22l-8 3M41 31l-9 1' },
  gypsum: { body: 'M11 9l4-3h18l4 3l2 31q0 3-3 3H12q-3 0-3-3z', lines: SMALL_TOOTH + 'M11 12h26' },
  'handpiece-care': {
    body: box(12, 16, 17, 28, 3),
    lines: 'M14 16q6-8 13 0M23 7h16M12 23h17',
    solid: box(18, 5, 5, 5, 1) + drop(20.5, 29) + drop(40, 13),
  },
} satisfies Record<string, Sketch>;
