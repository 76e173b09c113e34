import { box, disc, LONG_GRIP, sparkle, TOOTH, type Sketch } from './shapes';

export const groups = {
  disposables: {
    body: 'M7 14h22l-3 28H10z' + box(29, 33, 15, 9, 4.5),
    lines: 'M5 14h26M9 22h18M20 14l3-9h8q3 0 3 4M34 35v5',
  },
  instruments: {
    body: disc(16, 11, 6.5) + box(14, 25, 4, 19) + box(31, 22, 4, 22),
    lines: 'M16 18v7M33 22v-8c6-2 6-9 0-9q-3 0-4 3M13.5 11l3-3',
  },
  restorative: { body: TOOTH, solid: 'M17 13q7 4 14 0q1 9-7 9t-7-9z' + sparkle(43, 6) },
  endodontics: {
    body: TOOTH,
    lines: 'M20 20q-3 7-2 16M28 20q3 7 2 16M24 8v9',
    solid: box(19, 17, 10, 5) + box(21.5, 1, 5, 7),
  },
  orthodontics: { body: TOOTH, lines: 'M2 19h44', solid: box(19, 14, 4, 10, 1) + box(25, 14, 4, 10, 1) },
  'infection-control': { body: 'M24 5l16 6v12q0 14-16 21Q8 37 8 23V11z', lines: 'M24 16v15M16.5 23.5h15' },
  prosthodontics: {
    body: 'M13 21c-4-9-2-15 4-15q4 0 7 2q3-2 7-2c6 0 8 6 4 15zM19 25h10l-2 17q-3 3-6 0z',
    lines: 'M17 30l14-2M18 35l12-2M19 40l10-2',
  },
  'student-lab': {
    body: 'M24 9l21 9l-21 9l-21-9zM12 23v10q12 8 24 0V23l-12 5z',
    lines: 'M42 20v13',
    solid: disc(42, 35, 1.5),
  },
  'burs-handpieces': {
    body: box(17, 3, 12, 9, 3) + 'M21 12h5l2 12v24h-9V24z',
    lines: 'M17 7.5H9M19 28h9M19 32h9M19 42h9',
    tilted: true,
  },
  'surgery-perio': {
    body: LONG_GRIP + 'M22 18V-1q8 7 4 19z',
    lines: 'M22 24h4M22 28h4M22 32h4',
    tilted: true,
  },
  paediatric: {
    body: TOOTH,
    lines: 'M20 21q4 4 8 0',
    solid: disc(18, 16, 0.8) + disc(30, 16, 0.8) + sparkle(43, 36),
  },
  parcel: { body: 'M24 6l17 8v20l-17 8l-17-8V14z', lines: 'M7 14l17 8l17-8M24 22v20M15 10l17 8v7' },
  kit: {
    body: box(4, 14, 40, 28, 5),
    lines: 'M17 14v-3q0-3 3-3h8q3 0 3 3v3',
    solid:
      'M24 22c-2 0-2-1-4-1c-3 0-3 3-2.5 5s1.5 3 2 6s.5 4 2 4s.5-5 2.5-5s1 5 2.5 5s1.5-1 2-4s1.5-4 2-6s.5-5-2.5-5c-2 0-2 1-4 1z',
  },
} satisfies Record<string, Sketch>;
