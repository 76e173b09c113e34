import { cleanTyped } from '../digits';
import { MAX_QTY } from '../orders/lines';
import { normalise } from './text';

export interface ListLine {
  /** The line without its numbering and quantity, in Latin digits. */
  text: string;
  qty: number;
  isQtyDoubtful: boolean;
  /** What was taken as the quantity but may be a size, as in "15 blade" or "ProTaper X2"; else empty. */
  possibleSize: string;
}

const LONGEST_LINE = 300;
// prettier-ignore
const NUMBER_WORDS: Record<string, number> = {
  one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9, ten: 10, twelve: 12, twenty: 20,
  واحد: 1, واحده: 1, اتنين: 2, اثنين: 2, اثنان: 2, تلات: 3, تلاته: 3, ثلاث: 3, ثلاثه: 3, اربع: 4, اربعه: 4,
  خمس: 5, خمسه: 5, ست: 6, سته: 6, سبع: 7, سبعه: 7, تمن: 8, تمانيه: 8, ثمانيه: 8, تسع: 9, تسعه: 9, عشر: 10, عشره: 10,
};
const spellings = (word: string): string => word.replace(/^ا/, '[اأإ]').replace(/ه$/, '[هة]');
const COUNT = `\\d{1,4}|${Object.keys(NUMBER_WORDS).map(spellings).join('|')}`;
const END = '(?![a-zء-ي\\d])';
const PACKS =
  'box(?:es)?|packs?|packets?|pkts?|bottles?|sets?|kits?|pairs?|rolls?|bags?|tubes?|jars?|syringes?|units?|' +
  'علب[ةه]?|عبو[ةه]|عبوات|باكو|باكي?تات|باكي?ت|[أا]كياس|كيس|[أا]طقم|طقم|لفات|لف[ةه]|زجاجات|زجاج[ةه]|[أا]زواج|زوج|جوز';
const PIECES = 'pcs?|pieces?|قطع[ةه]?|حت[ةهت]';
const MEASURES = 'mm|cm|ml|g|gm|l|m|in|inch|gauge|%|مم|سم|مل|ملي|جم|جرام';
const WEIGHTS = 'kg|kilos?|lit(?:er|re)s?|كيلو|كجم|لتر';
/** After a leading number, these make it part of the name: "3 way syringe", "2 spill amalgam". */
const NAMED_BY_NUMBER = 'way|ply|prong|holes?|spill|shade|step|طبقات';
const NOT_AFTER_SIZE_WORD = '(?<!(?:#|\\bno\\.?|number|size|taper|رقم|مقاس|نمر[ةه]|تيبر) ?)';
const TIMES = '(?:(?<![a-z])x|[×*]) ?';
/** Gauze, dam and wire are measured as 5 x 5, 6 x 6, 17 x 25 and .016 x 22. */
const NOT_A_DIMENSION =
  '(?<!\\.\\d{3} ?|(?<![\\d#]|no\\.? )(?:0?1[46-9]|21|[56]|10) ?(?=[x×*] ?(?:16|22|25|5|6|10)$))';
const NUMBERING =
  /^(?:[-–—•*·▪●○◦☐✓>]+ ?|\(?\d{1,3} ?[-–.)/:](?!\d)[-.)]? ?|\(?\d{1,3}(?:[.)]| ?[-–]) |\(?(?:[a-z]|[ivx]{2,4})[.)] |[أابجده] ?[-.)] )/i;

interface QuantityForm {
  /** The first group is the count; the whole match leaves the text. */
  pattern: RegExp;
  isDoubtful?: (qty: number) => boolean;
  mayBeSize?: boolean;
}

const form = (source: string): RegExp => new RegExp(source, 'i');

/** Tried in order, from the plainest way to write a quantity to the most ambiguous. */
const QUANTITY_FORMS: QuantityForm[] = [
  {
    pattern: form(
      `(?:\\b(?:qty|quantity)|(?:ال)?(?:عدد|كمي[ةه]))[ .:=]*(${COUNT})${END}(?: ?(?:${PACKS}|${PIECES})${END})?`,
    ),
  },
  { pattern: form(`${NOT_AFTER_SIZE_WORD}(?<=^|[ (,،])(${COUNT}) ?(?:${PACKS})${END}(?: of\\b)?`) },
  { pattern: /^(\d{1,3}) ?[x×*] (?![\d.]+(?: |$))/i },
  { pattern: /^[x×] ?(\d{1,3}) /i },
  { pattern: form(`(?<!\\d ?)${TIMES}([1-9]\\d\\d)$`) },
  { pattern: form(`${NOT_A_DIMENSION}${TIMES}([1-9]\\d?)\\)?$`), mayBeSize: true },
  { pattern: / (\d{1,2}) ?[x×]$/i },
  { pattern: /(?:\((\d{1,2})\)|(?: [-–—]|[:=…]|\.{2,}) ?(\d{1,2}))$/, mayBeSize: true },
  // A large count of pieces is more often the size of the pack.
  {
    pattern: form(`${NOT_AFTER_SIZE_WORD}(?<=^|[ ,،]|\\((?=[1-5] ))(\\d{1,2}) ?(?:${PIECES})${END}`),
    isDoubtful: (qty) => qty > 5,
  },
  { pattern: form(`^(\\d{1,2}) ?(?:${WEIGHTS})${END}`), isDoubtful: () => true, mayBeSize: true },
  {
    pattern: form(`^(${COUNT}) (?!(?:${MEASURES}|${NAMED_BY_NUMBER}|x \\d+)${END})(?=[a-zء-ي#]|3m)`),
    isDoubtful: (qty) => qty > 10,
    mayBeSize: true,
  },
];
const PAIR_OF_PACKS = /(?<=^| )(?:علبت|عبوت|كيس|طقم|باكت|لفت|زجاجت|[إا]زازت|قطعت|جوز|زوج)(?:ين|ان)(?= |$)/;

function tidy(text: string): string {
  return text
    .replace(/\( *\)|\( *$/g, '')
    .replace(/ +/g, ' ')
    .replace(/^[ ,،:–—-]+|[ ,،:–—-]+$/g, '');
}

/** Splits a line of a supply list into what is wanted and how many. Sizes and shades stay in the text. */
export function parseListLine(line: string): ListLine {
  const text = cleanTyped(line.slice(0, LONGEST_LINE)).replace(/\s+/g, ' ').replace(NUMBERING, '');
  for (const { pattern, isDoubtful, mayBeSize } of QUANTITY_FORMS) {
    const match = pattern.exec(text);
    const rest = tidy(text.replace(pattern, ' '));
    if (!match || !/[a-zء-ي]/i.test(rest)) continue;
    const count = match[1] ?? match[2] ?? '';
    const qty = NUMBER_WORDS[normalise(count)] ?? Number(count);
    const isOutOfRange = qty < 1 || qty > MAX_QTY;
    if (isOutOfRange && mayBeSize) continue;
    return {
      text: rest,
      qty: Math.min(Math.max(qty, 1), MAX_QTY),
      isQtyDoubtful: isOutOfRange || Boolean(isDoubtful?.(qty)),
      possibleSize: mayBeSize ? match[0].trim() : '',
    };
  }
  const qty = PAIR_OF_PACKS.test(text) ? 2 : 1;
  return { text: tidy(text.replace(PAIR_OF_PACKS, '')), qty, isQtyDoubtful: false, possibleSize: '' };
}
