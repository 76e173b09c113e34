import { box, disc, drop, JAR, JAR_LID, PLUNGER, SMALL_TOOTH, sparkle, SYRINGE, type Sketch } from './shapes';

/** Anaesthesia, implants, the clinic's equipment and the technician's lab. */
export const equipmentShelves = {
  anaesthesia: {
    body: SYRINGE,
    lines: PLUNGER + 'M24 12V-1M24 19v10M21 24h6',
    solid: drop(33, 0),
    tilted: true,
  },
  anaesthetics: {
    body: box(11, 12, 10, 31) + box(27, 12, 10, 31),
    lines: 'M11 36h10M27 36h10M16 19v11M32 19v11',
    solid: box(13, 6, 6, 6, 1) + box(29, 6, 6, 6, 1),
  },
  medicines: {
    body: box(5, 10, 26, 12, 6) + disc(33, 34, 9),
    lines: 'M27 40l12-12',
    solid: 'M18 10h7a6 6 0 0 1 0 12h-7z',
  },
  implants: {
    body: 'M14 18c-3-8-1-13 4-13q3 0 6 2q3-2 6-2c5 0 7 5 4 13zM20 23h8l-1 18l-3 3l-3-3z',
    lines: 'M24 18v5M4 25q7-4 12 0M32 25q5-4 12 0M18 30l12-2M19 35l10-2M19 40l10-2',
  },
  'implant-fixtures': {
    body: 'M17 12h14l-2 27q-5 8-10 0z' + box(19, 5, 10, 7, 1),
    lines: 'M14 20l20-3M15 26l18-3M16 32l16-3M17 38l14-3',
  },
  'implant-parts': {
    body: 'M20 5h8l3 17H17zM13 22h22l-6 9H19z' + box(21, 31, 6, 13, 1),
    lines: 'M24 5v9M21 36h6M21 40h6',
  },
  'implant-tools': {
    body: disc(24, 7, 8) + box(21, 22, 6, 27, 3),
    lines: 'M22 15v7M26 15v7M24 3l3.5 2v4L24 11l-3.5-2V5zM21 30h6M21 35h6',
    tilted: true,
  },
  equipment: {
    body: 'M4 21l4-3l9 10h14l13 6l-2 4l-12-4H15z' + 'M21 7h12l-2 6h-8z',
    lines: 'M23 34v8M14 43h18M27 7V4h15v22M23 17l-2 3M31 17l2 3',
  },
  'dental-units': {
    body: 'M8 16l5-2l7 13h12l12 8l-3 4l-11-6H17z' + box(4, 6, 7, 6, 3) + 'M20 33h8l3 10H17z',
    lines: 'M18 21h11v6M13 43h22',
  },
  imaging: {
    body: box(17, 17, 17, 15, 4) + box(7, 20, 10, 9, 1),
    lines: 'M26 17V9l16-3v30M38 43h8M42 36v7M3 19l1 1M2 24.5h2M3 30l1-1',
  },
  sterilizers: {
    body: box(6, 7, 36, 34, 4),
    lines: box(11, 19, 26, 17, 3) + 'M32 24v7M11 13h12M12 41v3M36 41v3M18 24q-2 2 0 4t0 4M24 24q-2 2 0 4t0 4',
    solid: disc(35, 13, 1.2),
  },
  compressors: {
    body: box(4, 23, 40, 16, 8) + box(10, 11, 16, 12) + disc(35, 14, 5),
    lines: 'M15 14v6M21 14v6M35 19v4M35 14l2-2M13 39v4M35 39v4',
  },
  lasers: {
    body: box(20, 20, 8, 28, 3) + 'M21 20l2-7h2l2 7z',
    lines: 'M24 13V8M20 27h8',
    solid: sparkle(24, 2),
    tilted: true,
  },
  'unit-spares': {
    body: 'M21 5h6l1 5l4 2l5-2l4 6l-4 4v4l4 4l-4 6l-5-2l-4 2l-1 5h-6l-1-5l-4-2l-5 2l-4-6l4-4v-4l-4-4l4-6l5 2l4-2z',
    lines: disc(24, 22, 6),
  },
  furniture: {
    body: box(12, 22, 24, 6, 3) + box(15, 5, 18, 9, 4),
    lines: 'M24 14v8M24 28v10M12 41l12-3l12 3',
    solid: disc(12, 43, 1.5) + disc(36, 43, 1.5),
  },
  'clinic-office': { body: box(9, 8, 30, 36, 3), lines: SMALL_TOOTH, solid: box(18, 5, 12, 6) },
  'dental-lab': {
    body: 'M20 5h8v13l12 20q2 5-4 5H12q-6 0-4-5l12-20z',
    lines: 'M17 5h14M14 29h20',
    solid: disc(21, 36, 1) + disc(28, 34, 0.6),
  },
  'cad-cam': { body: disc(24, 26, 19), lines: SMALL_TOOTH + 'M10 26h3M35 26h3M24 11v3' },
  ceramics: { body: JAR + JAR_LID, lines: 'M17 35q7-14 14 0z', solid: sparkle(42, 7) },
  casting: {
    body: 'M8 28h12l3 11H5zM28 28h12l3 11H25zM18 17h12l3 11H15z',
    lines: 'M19 12q-2-2 0-4t0-4M29 12q-2-2 0-4t0-4',
  },
  'printing-3d': {
    body: box(19, 9, 10, 7, 1) + 'M16 38l-1-8q2-5 6-3q3-2 6 0q4-2 6 3l-1 8z',
    lines: box(6, 5, 36, 38, 3) + 'M6 12h13M29 12h13M24 16v5M11 38h26',
  },
  'lab-machines': {
    body: box(7, 30, 34, 13, 3) + 'M12 22V10q0-5 5-5h14q5 0 5 5v12z',
    lines: 'M18 30v-3h12v3M13 36.5h10M24 9q5 6 0 9q-5-3 0-9',
    solid: disc(34, 36.5, 1.5),
  },
} satisfies Record<string, Sketch>;
