import { soundKey, soundsOf } from './sound';
import { letterMask } from './spelling';
import { hasDigit, isArabic, singular, undotted } from './text';

export interface Sounded {
  word: string;
  sound: string;
  key: string;
}

interface Spelling {
  word: string;
  mask: number;
}

/** Fewer consonants than this begin too many words. */
export const SOUND_START = 3;

export function addTo<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function stemOf(word: string): string {
  return singular(word.length > 4 && isArabic(word) ? word.replace(/^(?:[وب]?ال|لل)(?=...)/, '') : word);
}

/** "25" may mean 25 mm, and "4" or "16" the taper .04 or the wire .016. */
function shortForms(size: string): string[] {
  const withoutUnit = /^([\d.]+)(?!pcs)[a-z]{1,2}$/.exec(size)?.[1];
  if (withoutUnit) return [withoutUnit];
  const fraction = /^0\.0(\d\d?)$/.exec(size)?.[1];
  if (!fraction) return [];
  return fraction.length === 1 ? [fraction, `${fraction}0`] : [fraction];
}

/** A place in a word, and the letter there. */
export type Clue = [place: 0 | 1, letter: string];

/** The catalog's words, filed in each way that a typed word is looked up. */
export class Vocabulary {
  readonly words: ReadonlySet<string>;
  readonly common: ReadonlySet<string>;
  readonly byStem = new Map<string, string[]>();
  /** A word's singular and plural, itself included. */
  readonly formsByWord = new Map<string, string[]>();
  readonly byUndotted = new Map<string, string[]>();
  /** By their first letter, and by their first two. */
  readonly byStart = new Map<string, string[]>();
  readonly sizesByShortForm = new Map<string, string[]>();
  readonly bySoundKey = new Map<string, Sounded[]>();
  readonly bySoundStart = new Map<string, Sounded[]>();
  private readonly byClue = new Map<string, Spelling[]>();

  /** A `rare` word is not completed from its start, and hides no misheard reading of what was typed. */
  constructor(common: Iterable<string>, rare: Iterable<string> = []) {
    this.common = new Set(common);
    this.words = new Set([...this.common, ...rare]);
    for (const word of this.common) {
      addTo(this.byStart, word.charAt(0), word);
      if (word.length > 1) addTo(this.byStart, word.slice(0, 2), word);
    }
    for (const word of this.words) {
      if (hasDigit(word)) for (const form of shortForms(word)) addTo(this.sizesByShortForm, form, word);
      else if (word.length > 1) this.fileWord(word);
    }
  }

  /** The words of this length that have this letter in this place. */
  spelledWith([place, letter]: Clue, length: number): Spelling[] {
    return this.byClue.get(`${place}${letter}${length}`) ?? [];
  }

  private fileWord(word: string): void {
    const stem = stemOf(word);
    addTo(this.byStem, stem, word);
    this.formsByWord.set(word, this.byStem.get(stem)!);
    if (word.length < (isArabic(word) ? 2 : 3)) return;
    if (isArabic(word)) addTo(this.byUndotted, undotted(word), word);
    const spelling = { word, mask: letterMask(word) };
    for (const place of [0, 1]) addTo(this.byClue, `${place}${word.charAt(place)}${word.length}`, spelling);
    this.fileSounds(word, word);
    // A stem that is a word itself leads here through `byStem`.
    if (stem !== word && !this.words.has(stem)) this.fileSounds(word, stem);
  }

  private fileSounds(word: string, spelling: string): void {
    for (const sound of soundsOf(spelling)) {
      const sounded = { word, sound, key: soundKey(sound) };
      if (sounded.key === '') continue;
      addTo(this.bySoundKey, sounded.key, sounded);
      addTo(this.bySoundStart, sounded.key.slice(0, SOUND_START), sounded);
    }
  }
}
