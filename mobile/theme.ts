export const colors = {
  accent: '#008080',
  /** Accent text on a card or band, where the accent itself is too faint. */
  deep: '#126363',
  glow: '#8cc6c6',
  band: '#e7ecec',
  card: '#cceded',
  line: '#b2d7d7',
  page: '#ffffff',
  ink: '#333333',
  muted: '#555555',
  info: '#0b63c5',
  warning: '#a85400',
  'warning-tint': '#fff4e5',
  success: '#1b7a1b',
  danger: '#a20021',
  'danger-tint': '#fdecef',
  scrim: 'rgba(0, 0, 0, 0.5)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const fonts = { regular: 'IBMPlexSansArabic_400Regular', bold: 'IBMPlexSansArabic_700Bold' } as const;

export const sizes = {
  gutter: 20,
  padding: 15,
  gap: 12,
  touch: 44,
  disc: 70,
  column: 600,
  wideFrom: 900,
} as const;

export const radii = { box: 10, card: 15, banner: 20 } as const;

/** Font size and line height; Arabic needs the tall lines. */
export const typeScale = {
  display: [32, 44],
  title: [20, 30],
  heading: [18, 28],
  body: [16, 24],
  detail: [14, 22],
  caption: [12, 18],
} as const;
