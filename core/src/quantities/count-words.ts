// prettier-ignore
const NUMBER_WORDS: Record<string, number> = {
  one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9, ten: 10, eleven: 11, twelve: 12,
  fifteen: 15, twenty: 20, thirty: 30, fifty: 50, 'a dozen': 12, dozen: 12,
  واحد: 1, واحده: 1, اتنين: 2, اثنين: 2, اثنان: 2, تلات: 3, تلاته: 3, ثلاث: 3, ثلاثه: 3, اربع: 4, اربعه: 4,
  خمس: 5, خمسه: 5, ست: 6, سته: 6, سبع: 7, سبعه: 7, تمن: 8, تمانيه: 8, ثماني: 8, ثمانيه: 8, تسع: 9, تسعه: 9,
  عشر: 10, عشره: 10, اتناشر: 12, دسته: 12, خمستاشر: 15, عشرين: 20, عشرون: 20,
};

const anySpelling = (word: string): string => word.replace(/^ا/, '[اأإ]').replace(/ه$/, '[هة]');

// The pieces below are sources of regular expressions.

const ONE_WORD = Object.keys(NUMBER_WORDS).map(anySpelling).join('|');
/** With those of two words: "twenty five", "خمسة عشر", "2 dozen". */
export const NUMBER_WORD = `(?:${ONE_WORD})(?:[ -]و?(?:${ONE_WORD}))?|\\d (?:dozen|دست[ةه])`;
export const COUNT = `${NUMBER_WORD}|\\d{1,4}`;
export const WORD_END = '(?![a-zء-ي\\d])';
export const PACKS =
  'box(?:es)?|packs?|packets?|pkts?|pks?|bottles?|sets?|kits?|pairs?|rolls?|bags?|tubes?|jars?|syringes?|units?|' +
  'علب[ةه]?|عبو[ةه]|عبوات|باكو|باكي?تات|باكي?ت|[أا]كياس|كيس|[أا]طقم|طقم|لفات|لف[ةه]|زجاجات|زجاج[ةه]|[أا]زواج|زوج|جوز';
export const PIECES = 'pcs?|pieces?|قطع[ةه]?|حت[ةهت]|عدد';
export const MEASURES = 'mm|cm|ml|cc|g|gm|l|m|in|inch|gauge|%|مم|سم|مل|ملي|جم|جرام';
export const WEIGHTS = 'kg|kilos?|lit(?:er|re)s?|كيلو|كجم|لتر';
/** Arabic says "two boxes" in one word. */
export const TWO_PACKS = '(?:علبت|عبوت|كيس|طقم|باكت|لفت|زجاجت|[إا]زازت|قطعت|حتت|جوز|زوج)(?:ين|ان)';

function valueOf(word: string): number {
  if (/^\d/.test(word)) return Number(word.replace(/[,٫]/, '.'));
  const plain = word.replace(/^[أإ]/, 'ا').replace(/ة$/, 'ه');
  return NUMBER_WORDS[plain] ?? NUMBER_WORDS[plain.replace(/^و/, '')] ?? 2;
}

/** The number that a match of `COUNT` or `TWO_PACKS`, or a fraction such as "1,5", stands for. */
export function countOf(written: string): number {
  const [first = 0, second] = written.toLowerCase().replace(/^a /, '').split(/[ -]/).map(valueOf);
  if (second === undefined) return first;
  return second === NUMBER_WORDS.dozen ? first * second : first + second;
}
