import { writeSpokenSizes } from './spoken';
import { normalise, wordsOf } from './text';

const LONGEST_WORD = 30;
export const MOST_WORDS = 14;

/** The words of what a user typed, written as the index writes them. */
export function typedWords(text: string): string[] {
  // A key held down, as in "glooooves".
  const plain = normalise(text).replace(/([a-zء-ي])\1{3,}/g, '$1$1');
  return wordsOf(writeSpokenSizes(plain)).filter((word) => word.length <= LONGEST_WORD);
}
