import { soundKey, soundsOf } from './sound';
import { letterMask } from './spelling';
import { hasDigit, isArabic, singular, undotted } from './text';

export interface Sounded {
  word: string;
  sound: string;
  key: string;
}

/** Words of one script and length, with the letter mask of each. */
interface Spellings {
  words: string[];
  masks: number[];
}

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

/** The catalog's words, filed in each way that a typed word is looked up. */
export class Vocabulary {
  readonly words: ReadonlySet<string>;
  readonly byStem = new Map<string, string[]>();
  readonly byUndotted = new Map<string, string[]>();
  readonly byInitial = new Map<string, string[]>();
  readonly sizesByShortForm = new Map<string, string[]>();
  private readonly byShape = new Map<number, Spellings>();
  private readonly bySoundKey = new Map<string, Sounded[]>();
  private readonly byFirstSound = new Map<string, Sounded[]>();

  constructor(words: Iterable<string>) {
    this.words = new Set(words);
    for (const word of this.words) {
      addTo(this.byInitial, word.charAt(0), word);
      if (hasDigit(word)) for (const form of shortForms(word)) addTo(this.sizesByShortForm, form, word);
      else if (word.length > 1) this.fileWord(word);
    }
  }

  spelledLike(word: string, length: number): Spellings {
    const shape = isArabic(word) ? -length : length;
    let spellings = this.byShape.get(shape);
    if (!spellings) this.byShape.set(shape, (spellings = { words: [], masks: [] }));
    return spellings;
  }

  withSoundKey(key: string): Sounded[] {
    return this.bySoundKey.get(key) ?? [];
  }

  withFirstSoundOf(key: string): Sounded[] {
    return this.byFirstSound.get(key.charAt(0)) ?? [];
  }

  private fileWord(word: string): void {
    const stem = stemOf(word);
    addTo(this.byStem, stem, word);
    if (word.length < (isArabic(word) ? 2 : 3)) return;
    if (isArabic(word)) addTo(this.byUndotted, undotted(word), word);
    const { words, masks } = this.spelledLike(word, word.length);
    words.push(word);
    masks.push(letterMask(word));
    this.fileSounds(word, word);
    // A stem that is a word itself leads here through `byStem`.
    if (stem !== word && !this.words.has(stem)) this.fileSounds(word, stem);
  }

  private fileSounds(word: string, spelling: string): void {
    for (const sound of soundsOf(spelling)) {
      const sounded = { word, sound, key: soundKey(sound) };
      if (sounded.key === '') continue;
      addTo(this.bySoundKey, sounded.key, sounded);
      addTo(this.byFirstSound, sounded.key.charAt(0), sounded);
    }
  }
}
