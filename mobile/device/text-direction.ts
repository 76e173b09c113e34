import { Children } from 'react';
import { Platform, type TextProps } from 'react-native';

type Direction = 'rtl' | 'ltr';

const MARKS = { rtl: '\u200f', ltr: '\u200e' };
const ARABIC_LETTER = /[\u0621-\u064a]/;
const OPENS_IN_ARABIC = /^[^a-z]*[\u0621-\u064a]/i;
const INNERMOST_ISOLATE = /[\u2066-\u2068][^\u2066-\u2069]*\u2069/g;

/** A code or size that is set apart, as by `leftToRight`, counts as one sign with no direction. */
function withoutIsolates(text: string): string {
  const rest = text.replace(INNERMOST_ISOLATE, '\ufffc');
  return rest === text ? text : withoutIsolates(rest);
}

function mayRunBackwards(line: string, direction: Direction): boolean {
  const text = withoutIsolates(line);
  if (direction === 'ltr') return ARABIC_LETTER.test(text);
  return /\S\s+\S/.test(text) && !OPENS_IN_ARABIC.test(text);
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
