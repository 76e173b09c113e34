/** Latin letters and digits spelt out in Arabic: "ايه تو" for A2, "جي بي" for GP. */

/** A name may stand for more than one letter; the likeliest is first. */
// prettier-ignore
const LETTERS: Record<string, string> = {
  ايه: 'a', اي: 'aei', ا: 'a', بي: 'bp', سي: 'c', دي: 'd', اف: 'f', جي: 'g', اتش: 'h', كي: 'k', كيه: 'k', ام: 'm',
  ان: 'n', او: 'o', ار: 'r', اس: 's', تي: 't', في: 'v', اكس: 'x', زد: 'z',
};
// prettier-ignore
const DIGITS: Record<string, string> = {
  وان: '1', واحد: '1', تو: '2', اتنين: '2', ثري: '3', تري: '3', تلاته: '3', فور: '4', اربعه: '4',
};
const ANY_LETTER = Object.keys(LETTERS).join('|');
/** These begin shades and file sizes; others, such as في and او, are everyday words before a number. */
const SIZE_LETTER = 'ايه|اي|ا|بي|سي|دي|اف|اس|اكس|ار|زد';
const SPELT_SIZE = new RegExp(
  `(^| )(${SIZE_LETTER})(?: ?(\\d)| (${Object.keys(DIGITS).join('|')})(?= |$))`,
  'g',
);
const SPELT_WORD = new RegExp(`(^| )((?:(?:${ANY_LETTER}) ){1,3}(?:${ANY_LETTER}))(?= |$)`, 'g');

export function writeSpeltSizes(text: string): string {
  return text.replace(
    SPELT_SIZE,
    (_, space: string, letter: string, digit?: string, digitName?: string) =>
      space + (LETTERS[letter]?.charAt(0) ?? '') + (digit ?? DIGITS[digitName ?? '']),
  );
}

/** Writes a run of letter names as the abbreviation that it spells, if `isWord` knows one. */
export function writeSpeltWords(text: string, isWord: (word: string) => boolean): string {
  return text.replace(SPELT_WORD, (whole, space: string, names: string) => {
    const spellings = names
      .split(' ')
      .reduce(
        (starts, name) =>
          starts.flatMap((start) => [...(LETTERS[name] ?? '')].map((letter) => start + letter)),
        [''],
      );
    const word = spellings.filter(isWord).pop();
    return word === undefined ? whole : space + word;
  });
}
