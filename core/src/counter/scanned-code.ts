import { ORDER_CODE_LENGTH, parseOrderCode } from '../orders/code';

// A USB scanner presses keys, so with the layout on Arabic each letter arrives as what its key types there:
// with Shift, then without. Windows and Linux differ on Shift+M and Shift+U.
const ON_ARABIC_LAYOUT = {
  A: ['\u0650', 'ش'],
  C: ['}', 'ؤ'],
  D: [']', 'ي'],
  E: ['\u064f', 'ث'],
  F: ['[', 'ب'],
  H: ['أ', 'ا'],
  J: ['ـ', 'ت'],
  K: ['،', 'ن'],
  M: ['’', "'", 'ة'],
  N: ['آ', 'ى'],
  P: ['؛', 'ح'],
  R: ['\u064c', 'ق'],
  T: ['لإ', '\ufef9', 'ف'],
  U: ['‘', '`', 'ع'],
  W: ['\u064b', 'ص'],
  X: ['\u0652', 'ء'],
  Y: ['إ', 'غ'],
};

const KEY_OF = new Map(
  Object.entries(ON_ARABIC_LAYOUT).flatMap(([key, typed]) => typed.map((text) => [text, key] as const)),
);

function asLatinKeys(text: string): string {
  return text.replace(/لإ|./g, (typed) => KEY_OF.get(typed) ?? typed);
}

/** An order code from a person, a camera or a scanner, on either keyboard layout. */
export function parseScannedCode(text: string): string | null {
  return parseOrderCode(asLatinKeys(text));
}

/** The code that a scanner added to whatever the field held already. */
export function parseCodeAtEnd(text: string): string | null {
  return parseOrderCode(asLatinKeys(text).slice(-ORDER_CODE_LENGTH));
}
