import { FILLER } from './spoken';
import { hasDigit, isArabic, normalise, wordsOf } from './text';

export type Field = 'name' | 'term' | 'trade' | 'brand' | 'shelf';

/** A name, search term, trade name, brand or shelf. */
export interface Phrase {
  field: Field;
  words: string[];
  /** How many of the words say what the thing is; pack sizes and filler do not. */
  length: number;
  /** The noun that the other words describe: "holder" in "Needle Holder", ماسك in "ماسك إبر". */
  head: string | undefined;
}

/** These count, or "mirror with handle" would be the same as "mirror handle". */
const JOINERS = new Set(['with', 'and']);
const isTelling = (word: string): boolean => !FILLER.has(word) && !hasDigit(word);

function headOf(text: string, words: string[]): string | undefined {
  const first = words[0] ?? '';
  if (isArabic(first) || words.length === 1) return first;
  const clause = text.search(/ (?:with|for|-) |[(,]/);
  const named = clause < 0 ? words : wordsOf(text.slice(0, clause));
  // Short words at the end are shanks and units: "Diamond Bur FG".
  return named.filter((word) => word.length > 2 && isTelling(word)).pop();
}

/** Turns texts into phrases, each distinct text once. */
export function phraseReader(): (field: Field, texts: string[]) => Phrase[] {
  const known = new Map<string, Phrase>();
  return (field, texts) =>
    texts.filter(Boolean).map((source) => {
      let phrase = known.get(field + source);
      if (!phrase) {
        const text = normalise(source);
        const words = wordsOf(text);
        phrase = {
          field,
          words,
          length: words.filter((word) => isTelling(word) || JOINERS.has(word)).length || 1,
          head: headOf(text, words),
        };
        known.set(field + source, phrase);
      }
      return phrase;
    });
}
