import { offer, type Matches } from './matches';
import { keysOneEditFrom, soundDistance, soundKey, soundsOf, VOWEL_GAP } from './sound';
import { isArabic, singular, withoutPrefixes } from './text';
import { SOUND_START, type Vocabulary } from './vocabulary';

const SAME_SOUND = 0.9;
/** What a consonant's distance takes off, shared among a word's consonants. */
const COST = 0.55;

/** Sounds that English lacks: a word that has one is Arabic, and its other spellings have the sound too. */
const NATIVE_SOUNDS = /[عحخضقطص]|\d/;

function mayBeSameWord(typed: string, word: string): boolean {
  if (!NATIVE_SOUNDS.test(typed)) return !isArabic(typed) || !/[عحخغ]/.test(word) || typed.includes('غ');
  return isArabic(word) && /[ع3]/.test(typed) === word.includes('ع');
}

/** The fewer the consonants, the more the vowels must agree. */
function soundQuality(sound: string, other: string, key: string): number {
  return SAME_SOUND - (COST * soundDistance(sound, other)) / Math.max(key.length, 1.5);
}

/** With each heavy consonant as its light twin, since borrowed words are written with either: بونض, بوند. */
function arabicConsonants(word: string): string {
  return word
    .replace(/^ال|ات$|[اويهء]/g, '')
    .replace(/[ضصطذ]/g, (heavy) => 'دستز'.charAt('ضصطذ'.indexOf(heavy)));
}

/** Short words sound alike by chance, so their spelling has to bear the likeness out. */
function doubtAbout(typed: string, word: string, key: string): number {
  if (key.length > 3) return 0;
  if (isArabic(typed) === isArabic(word)) {
    if (isArabic(typed) && arabicConsonants(typed) !== arabicConsonants(word)) return 0.16;
    return key.length < 3 ? 0.07 : 0;
  }
  if (/^[zز]/.test(typed) !== /^[zزذظ]/.test(word)) return 0.16;
  const dropsLetter =
    (/ع./.test(word) && !typed.includes('3')) || (/ق/.test(word) && !/[2qk]|^[ou]/.test(typed));
  return dropsLetter ? 0.12 : 0;
}

/** Words with the same consonants, in either script. Those that would match under `least` may be left out. */
export function addSoundAlikes(
  matches: Matches,
  vocabulary: Vocabulary,
  typed: string,
  isKnown: boolean,
  least = 0,
): void {
  const bare = isArabic(typed) ? withoutPrefixes(typed) : [typed.replace(/^[ea]l(?=...)|^l[ei]l/, '')];
  const spellings = new Set([typed, ...bare].flatMap((word) => [word, singular(word)]));
  // Arabic endings in Latin letters (gawantyat, forshet), and English ones in Arabic letters.
  spellings
    .add(typed.replace(/(....)(?:at|[زس]|[زس]ات|ي?نج)$/, '$1'))
    .add(typed.replace(/(...)[ei]t$/, '$1a'));
  for (const spelling of spellings) {
    for (const sound of soundsOf(spelling)) {
      const key = soundKey(sound);
      const mostGaps = ((SAME_SOUND - least) * Math.max(key.length, 1.5)) / (COST * VOWEL_GAP);
      for (const other of vocabulary.bySoundKey.get(key) ?? []) {
        // Each letter more or less is at least a vowel's gap.
        if (Math.abs(other.sound.length - sound.length) > mostGaps) continue;
        // A word that the catalog has is not a misspelling of another, but it may be its other script.
        if ((isKnown && isArabic(other.word) === isArabic(typed)) || !mayBeSameWord(typed, other.word))
          continue;
        const quality = soundQuality(sound, other.sound, key) - (spelling === typed ? 0 : 0.05);
        if (quality >= least) offer(matches, other.word, quality - doubtAbout(spelling, other.word, key));
      }
    }
  }
}

/** A word that is misheard by one consonant, or is both misspelt and half typed. */
export function addLooseSounds(
  matches: Matches,
  vocabulary: Vocabulary,
  typed: string,
  isLast: boolean,
): void {
  const [sound = ''] = soundsOf(typed);
  const key = soundKey(sound);
  if (key.length < SOUND_START) return;
  for (const other of isLast ? (vocabulary.bySoundStart.get(key.slice(0, SOUND_START)) ?? []) : []) {
    if (other.sound.length <= sound.length || !other.key.startsWith(key) || !mayBeSameWord(typed, other.word))
      continue;
    const starts = [-1, 0, 1].map((extra) => other.sound.slice(0, sound.length + extra));
    const distance = Math.min(...starts.map((start) => soundDistance(`${sound}.`, `${start}.`)));
    offer(matches, other.word, 0.64 + 0.03 * Math.min(key.length, 5) - (1.2 * distance) / key.length);
  }
  if (key.length < 4) return;
  keysOneEditFrom(key).forEach((misheard) => {
    const others = vocabulary.bySoundKey.get(misheard);
    if (others === undefined) return;
    for (const other of others) {
      if (mayBeSameWord(typed, other.word))
        offer(matches, other.word, soundQuality(sound, other.sound, key) - 0.06);
    }
  });
}
