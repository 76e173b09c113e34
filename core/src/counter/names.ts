import { cleanTyped } from '../digits';
import { soundsOf } from './name-sounds';

/** "El", "Abd" and "Abou" are written both joined to the next word and apart from it. */
const PREFIX = /(^| )(عبد|ابو|ال|abd(?: ?[aeu]l)?|ab(?:ou|u|o)(?: ?[ae]?l)?|[ae]l) (?=.)/g;
/** So are "El Din" and "Allah" to the word before, except in "Abdallah". */
const SUFFIX = /^(?!abd|عبد)(.{2,}?)(الدين|الله|[aeu][ld]d(?:i|ee|ie)ne?|[au]llah?)$/;
const ARTICLE = /^(?:ال|[ae]l)(?=.{3})/;

/** A name's words without case, accents or hamzas, and divided in one way however they were written. */
export function nameWords(name: string): string[] {
  return cleanTyped(name)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}ـ'’]/gu, '')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(PREFIX, (_, gap: string, prefix: string) => gap + prefix.replace(/ /g, ''))
    .split(' ')
    .flatMap((word) => SUFFIX.exec(word)?.slice(1) ?? word)
    .filter(Boolean);
}

/** "El Sharkawy" also goes by "Sharkawy". */
function formsOf(word: string): string[] {
  return ARTICLE.test(word) ? [word, word.replace(ARTICLE, '')] : [word];
}

/** A word's sounds, marked so that none equals a word. A number, which has no sound, stands for itself. */
export function soundKeys(word: string): string[] {
  const sounds = formsOf(word).flatMap(soundsOf);
  return sounds.length > 0 ? sounds.map((sound) => `~${sound}`) : [word];
}

/** Every whole word and sound by which a name can be looked up. */
export function nameKeys(name: string): string[] {
  return [...new Set(nameWords(name).flatMap((word) => [...formsOf(word), ...soundKeys(word)]))];
}

/** Whether each typed word starts a word of the name or, failing that, sounds like one. */
export function matchName(typed: string[], name: string): 'spelling' | 'sound' | null {
  const words = nameWords(name);
  const forms = words.flatMap(formsOf);
  const unmatched = typed.filter((start) => !forms.some((form) => form.startsWith(start)));
  if (unmatched.length === 0) return typed.length > 0 ? 'spelling' : null;
  const sounds = words.flatMap(soundKeys);
  return unmatched.every((word) => soundKeys(word).some((key) => sounds.includes(key))) ? 'sound' : null;
}
