import { toLatinDigits } from '@dental/core/digits';
import type { Sizing } from '@dental/core/kinds/kind';

const NUMBER = String.raw`(?:\d+(?:[.,]\d+)?|\.\d+)`;
export const UNIT = '(?:mm|cm|ml|cc|mg|kg|gms?|grams?|gr|g|l|oz|مم|ملم|مللي|ملي|سم|مل|جرام|جم|كجم|كيلو|لتر)';
const AMOUNT = String.raw`${NUMBER} ?${UNIT}`;
/** 4 g, 2x50 ml, (2 g) x 2, 15 g & 10 ml, 11 x 26 cm */
const MEASURE = String.raw`(?:${NUMBER} ?[x×*] ?)?${AMOUNT}(?: ?[x×*&+] ?${AMOUNT}|\)? ?[x×*] ?\d{1,2}(?![\d.]))*`;
const CONTAINER = '(?:syringe|bottle|jar|tube)s?';
const SHADE = String.raw`(?:[abcd][1-4](?:\.5)?[bdeo]?|[ao]{2}[1-3]|bl[1-4]|xw|bw)`;
const LETTER = '(?:xxs|xs|s|m|l|xl|xxl|xxxl|[23]xl)';
const WORDED = '(?:(?:x-?|extra )?(?:small|large)|medium|صغير|وسط|متوسط|كبير|سمول|ميديم|ميديوم|لارج)';
const SIZE_WORD = '(?:sizes?|shades?|مقاسات|مقاس|لون|شيد)';
const NUMBER_WORD = String.raw`(?:#|no\.?|sizes?|مقاسات|مقاس|نمرة|نمره|رقم)`;
const BARE_NUMBER = String.raw`\d{1,3}(?:\.5)?(?:[-/]\d{1,3})?`;

/** The ways in which a name says a size. Of two that fit at one place, the earlier wins. */
const FORMS = {
  wire: String.raw`0?\.0\d\d(?: ?[x×*] ?0?\.0\d\d)?"?|[12]\d ?[x×*] ?2\d(?! ?${UNIT}(?!\p{L}))`,
  taper: String.raw`taper ?\.?0?\d ?%?|(?:\d\d/)?0?\.0\d|0?[2468] ?%`,
  pack: String.raw`\d+ ?(?:pcs?|pieces|قطعة|قطعه|قطع)`,
  measure: String.raw`(?<=\()${CONTAINER} ?${MEASURE}|(?<=\(|- )${MEASURE} ${CONTAINER}|${MEASURE}`,
  numbered: String.raw`${NUMBER_WORD} ?${BARE_NUMBER}[a-z]?`,
  shade: `(?:${SIZE_WORD} )?${SHADE}(?: (?:body|dentine?|enamel))?`,
  letter: `(?:${SIZE_WORD} )?${LETTER}`,
  worded: `(?:${SIZE_WORD} )?${WORDED}`,
  file: '(?:sx|[sfx][1-5]|r[245][05])',
  side: '(?:upper|lower|short|long|علوي|سفلي|قصير|طويل)',
  colour: '(?:black|blue|green|pink|red|yellow|purple|[اأ]سود|[اأ]زرق|[اأ]خضر|[اأ]حمر|[اأ]صفر|بينك)',
  pair: String.raw`\d{1,2}[-/]\d{1,2}`,
  number: BARE_NUMBER,
};
export type Form = keyof typeof FORMS;
const FORM_NAMES = Object.keys(FORMS) as Form[];

// A size stands alone: it is no part of a word, or of a model's code such as HW-5L, I-Flow or 1.310.
const BEFORE = String.raw`(?<![\p{L}\d'’]|[\p{L}\d][-.&]|\d[,/:])`;
const AFTER = String.raw`(?![\p{L}\d%°]|[-&]\p{L}|[.:]\d|\.\p{L})`;
const ANY_SIZE = new RegExp(
  `${BEFORE}(?:${Object.entries(FORMS)
    .map(([form, pattern]) => `(?<${form}>${pattern})`)
    .join('|')})${AFTER}`,
  'giu',
);

/** What is a size wherever it is found in the name of a kind that is sized so. */
export const FITTING: Record<Sizing, Form[]> = {
  none: [],
  shade: ['shade'],
  letter: ['letter', 'worded'],
  iso: ['numbered', 'file', 'pair'],
  wire: ['wire', 'side'],
  gauge: ['numbered'],
  suture: ['numbered', 'pair'],
  tooth: ['numbered'],
  number: ['numbered'],
  measure: [],
  form: [],
};

/** Elsewhere these are more often a model (Strong 204, Scaler A5), even where rows differ only in them. */
const ONLY_WHERE: Partial<Record<Form, (Sizing | undefined)[]>> = {
  shade: ['shade', undefined],
  file: ['iso', undefined],
  number: ['iso', 'letter', 'wire', 'gauge', 'suture', 'tooth', 'number'],
};

export interface Size {
  form: Form;
  text: string;
  start: number;
}

/** All that may be a size in a name. */
export function sizesIn(name: string): Size[] {
  return [...toLatinDigits(name).matchAll(ANY_SIZE)].map(({ groups = {}, index, 0: text }) => ({
    form: FORM_NAMES.find((form) => groups[form]) ?? 'number',
    text,
    start: index,
  }));
}

/** `sizing` is undefined where the kind is unknown. */
export function possibleSizes(sizes: Size[], sizing: Sizing | undefined): Size[] {
  return sizes.filter(({ form }) => ONLY_WHERE[form]?.includes(sizing) ?? true);
}

const GAP = '\0';

/** The name less these sizes, and less the brackets and dashes that held them. */
export function without(name: string, sizes: Pick<Size, 'text' | 'start'>[]): string {
  if (sizes.length === 0) return name;
  const gapped = sizes.reduceRight((rest, { text, start }) => {
    const closed = text.includes(')') ? rest.slice(0, start).replace(/\($/, '') : rest.slice(0, start);
    return closed + GAP + rest.slice(start + text.length);
  }, name);
  const tidy = gapped
    .replace(/\0(?:[\s,،/&-]*\0)+/g, GAP)
    .replace(/[([]\s*\0\s*[)\]]/g, GAP)
    .replace(/[\s,،/|:–-]*\0[\s,،]*/g, ' ')
    .replace(/\(\s+/g, '(')
    .replace(/\s+\)/g, ')')
    .replace(/\s+/g, ' ')
    .replace(/^[\s–-]+|[\s–-]+$|\s(?:and|with|&|و)\s*$/gi, '');
  return /\p{L}/u.test(tidy) ? tidy : name;
}

// prettier-ignore
const IN_ENGLISH: Record<string, string> = {
  صغير: 'Small', سمول: 'Small', وسط: 'Medium', متوسط: 'Medium', ميديم: 'Medium', ميديوم: 'Medium', كبير: 'Large',
  لارج: 'Large', علوي: 'Upper', سفلي: 'Lower', قصير: 'Short', طويل: 'Long', مقاس: 'Size', مقاسات: 'Size', نمرة: 'No.',
  نمره: 'No.', رقم: 'No.', مم: 'mm', ملم: 'mm', مل: 'ml', جرام: 'g', جم: 'g', كجم: 'kg', كيلو: 'kg', لتر: 'L',
  قطعة: 'pcs', قطعه: 'pcs', قطع: 'pcs', اسود: 'Black', ازرق: 'Blue', اخضر: 'Green', احمر: 'Red', اصفر: 'Yellow', بينك: 'Pink',
};
const SAID_AS_SIZE = new RegExp(`^${SIZE_WORD} (?!\\d)`, 'i');
const CODE = new RegExp(`^(?:${SHADE}|${LETTER}|${FORMS.file})$`, 'i');

const IS_PACK = new RegExp(`^${FORMS.pack}$`, 'i');
const IS_MEASURE = new RegExp(`^(?:${CONTAINER} ?)?${MEASURE}(?: ${CONTAINER})?$`, 'i');

/** "Syringe2gX2" is "Syringe 2 g x 2". A capital G is a needle's gauge, which is written close. */
function spacedOut(measure: string): string {
  return measure
    .replace(/ ?[xX×*] ?(?=[\d.])/g, ' x ')
    .replace(/ ?([&+]) ?/g, ' $1 ')
    .replace(/(?<=\d) ?(?:gms?|grams?|gr)\b/gi, ' g')
    .replace(/(?<=\d)(?=[a-zA-FH-Z])|(?<=[a-z])(?=\d)/g, ' ');
}

/** Labels are stored in English, from which the app words them in either language. */
export function labelOf(sizes: string[]): string {
  const words = sizes.map((size) => {
    const plain = toLatinDigits(size)
      .replace(SAID_AS_SIZE, '')
      .replace(/^([^(]*)\)/, '$1');
    const english = plain.replace(/[ء-ي]+/g, (word) => IN_ENGLISH[word.replace('أ', 'ا')] ?? word);
    if (CODE.test(english)) return english.toUpperCase();
    if (IS_PACK.test(english)) return spacedOut(english.toLowerCase());
    return IS_MEASURE.test(english) ? spacedOut(english) : english;
  });
  return words.join(' ').replace(/^[a-z]/, (letter) => letter.toUpperCase());
}

const COMMA = '(?: ?[,،;|] ?)';
const SLASH = '(?: ?/ ?)';
const AND = '(?: (?:&|and|or|و) ?)';
const SMALL_NUMBER = String.raw`#?\d{1,2}(?:\.5)?`;

function listOf(size: string, separator: string, fewest: number): string {
  return `${size}(?:${separator}${size}){${fewest - 1},}`;
}

/** Two numbers may be one size (15-40, 11/12, 2,5), as may two joined by a dash (S-XL) or measures by "&". */
const LISTS = [
  ...[SHADE, LETTER, WORDED, FORMS.file].flatMap((size) => [
    listOf(size, '(?: ?- ?| )', 3),
    listOf(size, `(?:${COMMA}|${SLASH}|${AND})`, 2),
  ]),
  listOf(SHADE, ' ', 2),
  listOf(FORMS.colour, `(?:${COMMA})`, 2),
  listOf(`${SMALL_NUMBER} ?${UNIT}`, COMMA, 2),
  listOf(SMALL_NUMBER, `(?:${COMMA}|${SLASH}| ?- ?)`, 3),
  listOf(SMALL_NUMBER, '(?:, |، ?)', 2),
];
const ANY_LIST = new RegExp(
  `${BEFORE}(?:(?<word>${NUMBER_WORD}|${SIZE_WORD}):? ?)?(?<list>${LISTS.join('|')})(?<unit> ?(?:mm|cm|ml|مم|سم|مل))?${AFTER}`,
  'iu',
);
/** These hold all of the sizes that they name. */
const ONE_PACK = /\b(kit|set|assorted|asst|mixed)\b|طقم|كيت|مشكل|متنوع/i;

/** The sizes that a text lists ("A1, A2, A3"), and the text less them. Undefined if it lists none. */
export function listedSizes(text: string): { rest: string; sizes: string[] } | undefined {
  const match = ANY_LIST.exec(toLatinDigits(text));
  if (!match || ONE_PACK.test(text)) return undefined;
  const { word = '', list = '', unit = '' } = match.groups ?? {};
  const separator = /[,،;|/&]|\s(?:and|or|و)/i.test(list) ? /[,،;|/&]|\s(?:and|or)\s|\sو/i : /[\s-]+/;
  const before = word === '#' ? word : '';
  const sizes = list.split(separator).map((size) => labelOf([size.trim().replace(/^(?=\d)/, before) + unit]));
  const isAll = match[0].length === text.length;
  return {
    rest: isAll ? '' : without(text, [{ text: match[0], start: match.index }]),
    sizes: [...new Set(sizes)],
  };
}
