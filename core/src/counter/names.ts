import { cleanTyped } from '../digits';

/** Letters that Egyptians use for one another when they write a name, by the consonant that stands for them. */
const CONSONANTS = {
  b: 'بپp',
  d: 'دض',
  f: 'فڤv',
  g: 'جغj',
  h: 'حه',
  k: 'كقخqc',
  l: 'ل',
  m: 'م',
  n: 'ن',
  r: 'ر',
  s: 'سصثش',
  t: 'تط',
  z: 'زذظ',
};
const CONSONANT_OF = new Map(
  Object.entries(CONSONANTS).flatMap(([consonant, letters]) =>
    [consonant, ...letters].map((letter) => [letter, consonant] as const),
  ),
);

/** A name's words, without case, accents, hamzas or the gap that some write inside "Abdel Rahman". */
export function nameWords(name: string): string[] {
  return cleanTyped(name)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}ـ'’]/gu, '')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي')
    .replace(/(^|\s)(عبد|abd[\s-]*(?:[aeu]l)?)[\s-]+/g, (_, before: string, prefix: string) =>
      before.concat(prefix.replace(/[\s-]/g, '')),
    )
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

/** The same for "Mohamed", "Muhammad" and "محمد": a word's consonants, marked so that it equals no word. */
export function soundOf(word: string): string {
  const letters = word.replace(/([kgs])h/g, '$1').replace(/([aeiou])h$|ه$/, '$1');
  const consonants = [...letters].map((letter) => CONSONANT_OF.get(letter) ?? '').join('');
  // One consonant would match too many names, and a number has no sound.
  const sound = consonants.replace(/(.)\1+/g, '$1');
  return sound.length > 1 && !/\d/.test(word) ? `~${sound}` : word;
}

/** Whether each typed word starts a word of the name or, failing that, sounds like one. */
export function matchName(typed: string[], name: string): 'spelling' | 'sound' | null {
  const words = nameWords(name);
  const unmatched = typed.filter((start) => !words.some((word) => word.startsWith(start)));
  if (unmatched.length === 0) return typed.length > 0 ? 'spelling' : null;
  const sounds = words.map(soundOf);
  return unmatched.every((word) => sounds.includes(soundOf(word))) ? 'sound' : null;
}
