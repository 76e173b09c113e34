import type { Config } from 'tailwindcss';
import { colors, fonts, radii, sizes, typeScale } from './theme';

function mapValues<From, To>(values: Record<string, From>, convert: (value: From) => To): Record<string, To> {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, convert(value)]));
}

const px = (size: number): string => `${size}px`;

export default {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships without types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors,
    fontFamily: { regular: fonts.regular, strong: fonts.bold },
    fontSize: mapValues(typeScale, ([size, lineHeight]): [string, string] => [px(size), px(lineHeight)]),
    extend: { spacing: mapValues(sizes, px), borderRadius: mapValues(radii, px) },
  },
} satisfies Config;
