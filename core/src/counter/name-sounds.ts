/**
 * A name's sound is its consonants, with a mark for how it starts and ends, since Arabic writes no short vowels.
 * Marks: `A` a vowel at the start or "a" at the end, `I` and `U` "i" and "o" at the end, `Y` and `W` those letters
 * at the start, and `W` also a long "oo" in the last syllable, which tells Mahmoud from Mohamed.
 *
 * Each rule is a spelling and the ways to read it. At each letter the first rule that fits is taken, and a letter
 * that no rule fits is silent.
 */
const RULES: [spelling: string, ...readings: string[]][] = [
  ['^[aeiou]+|^[اع]', 'A'],
  ['^[yي]', 'Y'],
  ['^[wو]', 'W'],

  ['[ae]h$', 'A', 'h'],
  ['a$|[اء]$', 'A'],
  ['[iy]$', 'I'],
  ['e$|ع$', 'A', 'I', ''],
  ['[ou]$', 'U'],
  // Egyptians write ي for ى and ه for ة, and the other way round.
  ['ي$', 'I', 'A'],
  ['ه$', 'A', 'h', 'hA', 't', 'U'],
  ['و$', 'U', ''],

  ['(?:ou|oo)(?=[^aeiouy]h?$)|و(?=[^اهيءع]$)', 'W'],
  ['(?:[ou]|w[ae]?)(?=[^aeiouy]h?$)', 'W', ''],

  // Two Latin letters may be one Arabic letter or two: Haitham, but Fathy.
  ['th', 's', 'th', 'z'],
  ['dh', 'dh', 'z'],
  ['sh', '$', 'sh'],
  ['ch', '$', 'k'],
  ['ش', '$'],
  ['kh|خ', 'x'],
  ['gh|غ', 'G'],
  ['ph|[fvفڤ]', 'f'],
  ['c(?=[eiy])|[sسص]', 's'],
  ['ck|[ckqكق]', 'k'],
  ['x', 'ks'],
  ['ث', 's', 't'],
  ['[zزذظ]', 'z'],
  ['[bpبپ]', 'b'],
  ['[dدض]', 'd'],
  ['[gjجچ]', 'g'],
  ['[hحه]', 'h'],
  ['[tتط]', 't'],
  ['[lل]', 'l'],
  ['[mم]', 'm'],
  ['[nن]', 'n'],
  ['[rر]', 'r'],
];
const SPELLINGS = new RegExp(RULES.map(([spelling]) => `(${spelling})`).join('|'), 'g');
const MOST_SOUNDS = 12;

/** The ways in which one of `nameWords` may sound. "Mohamed", "Muhammad" and "محمد" have one in common. */
export function soundsOf(word: string): string[] {
  if (/\d/.test(word)) return [];
  const letters = word.replace(/([b-df-hj-np-tv-z])\1+/g, '$1').replace(/الل/g, 'ال');
  let sounds = [''];
  for (const [, ...fits] of letters.matchAll(SPELLINGS)) {
    const [, ...readings] = RULES[fits.findIndex(Boolean)] ?? [''];
    sounds = sounds.flatMap((sound) => readings.map((reading) => sound + reading)).slice(0, MOST_SOUNDS);
  }
  // The l of "Abdel" is often not written, as in "Abdurrahman".
  return [...new Set(sounds.map((sound) => sound.replace(/^Abdl/, 'Abd')))].filter(Boolean);
}
