import { MEASURES } from '../quantities/count-words';

/** Two sizes of one sort are two items ("A2, A3"), but sizes of two sorts are one ("#15, 25 mm"). */
const SORTS_OF_SIZE = {
  shade: /^[a-d][1-4](?:\.5)?$/i,
  code: /^[a-z]{1,2}-?\d{1,2}$/i,
  pair: /^\d{1,2}[/-]\d{1,2}$/,
  measure: new RegExp(`^\\d*\\.?\\d+(?:${MEASURES})$`, 'i'),
  number: /^#?\d*\.?\d+$/,
  letter: /^(?:x{0,2}[sl]|m|small|medium|large|سمول|ميديم|لارج|صغير|وسط|كبير)$/i,
};

const SPACED_MEASURE = new RegExp(`(\\d) (${MEASURES})(?= |$)`, 'gi');
const SIZE_WORD = /^(?:no\.?|size|shade|مقاس|رقم|لون) ?(?=\d)|^(?:size|shade|مقاس|لون) /i;

export function sortOfSize(word: string): string | undefined {
  return Object.entries(SORTS_OF_SIZE).find(([, pattern]) => pattern.test(word))?.[0];
}

/** The words of an item, with a measure as one word, and without a leading "size" or "no.". */
export function itemWords(text: string): string[] {
  return text.replace(SIZE_WORD, '').replace(SPACED_MEASURE, '$1$2').split(' ');
}

/** "M or L". */
export function offersTwoSizes(text: string): boolean {
  return itemWords(text).some(
    (word, at, words) =>
      /^(?:or|[اأ]و)$/i.test(word) && sortOfSize(words[at - 1] ?? '') && sortOfSize(words[at + 1] ?? ''),
  );
}
