import { Children } from 'react';
import { Platform, type TextProps } from 'react-native';

type Direction = 'rtl' | 'ltr';

const MARKS = { rtl: '\u200f', ltr: '\u200e' };
const ARABIC_LETTER = /[\u0621-\u064a]/;
/** A code or size that is set apart, by `leftToRight`, has no say in the direction. */
const OPENS_IN_ARABIC = /^[^a-z\u2066-\u2068]*[\u0621-\u064a]/i;

function mayRunBackwards(text: string, direction: Direction): boolean {
  return direction === 'rtl' ? /\S\s+\S/.test(text) && !OPENS_IN_ARABIC.test(text) : ARABIC_LETTER.test(text);
}

/** Android ignores `writingDirection` and goes by the first letter of each line, so there a mark comes first. */
function marked(children: TextProps['children'], direction: Direction): TextProps['children'] {
  const parts = Children.toArray(children);
  if (!parts.every((part) => typeof part !== 'object')) return [MARKS[direction], ...parts];
  return parts
    .join('')
    .replace(/^.+$/gm, (line) => (mayRunBackwards(line, direction) ? MARKS[direction] + line : line));
}

/** The props that make a text run in `direction`, whatever letter it starts with. */
export function directedText(
  { style, children }: TextProps,
  direction: Direction,
): TextProps & { dir?: Direction } {
  if (Platform.OS === 'web') return { dir: direction };
  if (Platform.OS === 'android') return { children: marked(children, direction) };
  return { style: [{ writingDirection: direction }, style] };
}
