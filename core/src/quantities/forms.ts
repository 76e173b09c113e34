import { COUNT, MEASURES, NUMBER_WORD, PACKS, PIECES, TWO_PACKS, WEIGHTS, WORD_END } from './count-words';

export interface QuantityForm {
  /** A line that this form is the first to read, as a test checks. */
  example: string;
  /** The first group that matches is the count. The whole match leaves the text. */
  pattern: RegExp;
  /** Tells from the text on either side that the number is part of a size. Safari before 16.4 has no lookbehind. */
  isSize?: (before: string, match: string) => boolean;
  isDoubtful?: (qty: number, match: string) => boolean;
  /** The number could as well be a size, so it is one if it is too large to be a quantity. */
  mayBeSize?: boolean;
}

const form = (source: string): RegExp => new RegExp(source, 'gi');
const WORD_START = '(?:^|[ (,،])';
const EACH = '(?: (?:of each|each|من كل (?:مقاس|لون|نوع|واحد)))?';
/** After a leading number, these make it part of the name: "3 way syringe", "2 spill amalgam". */
const NAMED_BY_NUMBER = 'way|ply|prong|holes?|spill|shade|step|second|coat|طبقات';

export const followsSizeWord = (before: string): boolean =>
  /(?:#|\bno\.?|number|size|taper|spill|type|رقم|مقاس|نمر[ةه]|تيبر) ?$/i.test(before);
const endsWord = (before: string, match: string): boolean => /^x/i.test(match) && /[a-z]$/i.test(before);

/** Gauze, dam and wire are measured as 5 x 5, 6 x 6, 17 x 25 and .016 x 22. */
function isDimension(before: string, match: string): boolean {
  if (/\.\d{3} ?$/.test(before)) return true;
  const first = /[\d.]+(?= ?$)/.exec(before);
  if (!first || followsSizeWord(before.slice(0, first.index)) || /[a-z]$/i.test(before.slice(0, first.index)))
    return false;
  const sides = `${first[0]}x${/\d+/.exec(match)?.[0]}`;
  const isUnspacedSquare = /^([2-4])x\1$/.test(sides) && !before.endsWith(' ');
  return isUnspacedSquare || /^(?:5x5|6x6|10x10|0?(?:1[46-9]|21)x(?:16|22|25))$/.test(sides);
}

/** Tried in order, from the plainest way to write a quantity to the most ambiguous. */
export const QUANTITY_FORMS: QuantityForm[] = [
  {
    example: 'gauze 1,5 packs',
    pattern: form(`(?:${WORD_START}|[x×] ?)(\\d{1,2}[.,٫]\\d{1,3}) ?(?:${PACKS})${WORD_END}(?: of\\b)?`),
    isSize: followsSizeWord,
    isDoubtful: () => true,
  },
  {
    example: 'gauze 2-3 packs',
    pattern: form(`${WORD_START}([1-9])(?:-| or | to | [أا]و )[1-9] ?(?:${PACKS})${WORD_END}(?: of\\b)?`),
    isSize: followsSizeWord,
    isDoubtful: () => true,
  },
  {
    example: 'gauze x1.5',
    pattern: form('(?: [x×*]|qty|عدد)[ :]*(\\d[.,٫]\\d)$'),
    isSize: (before) => /\d$/.test(before),
    isDoubtful: () => true,
  },
  {
    example: 'probe qty: 4',
    pattern: form(
      `(?:\\b(?:qty|quantity)|(?:ال)?(?:عدد|كمي[ةه]))[ .:=(]*(${COUNT})${WORD_END}\\)?(?: ?(?:${PACKS}|${PIECES})${WORD_END})?${EACH}`,
    ),
  },
  {
    example: '2 boxes of gloves',
    pattern: form(`(?:${WORD_START}[x×]? ?|×)(${COUNT}) ?(?:${PACKS})${WORD_END}${EACH}(?: of\\b)?`),
    isSize: (before, match) => followsSizeWord(before) && !/[x×]/i.test(match.slice(0, 2)),
  },
  {
    example: '2 x cement spatula',
    pattern: form('^(\\d{1,3}) ?(?:×|x(?=[a-z]{4})|[x*] (?![\\d.]+(?: |$)))'),
  },
  { example: 'x2 cement spatula', pattern: form('^[x×] ?(\\d{1,3}) |^\\((\\d{1,2})\\) ') },
  {
    example: 'gloves x 150',
    pattern: form('[x×*] ?([1-9]\\d\\d+|0)$'),
    isSize: (before, match) => /\d ?$/.test(before) || endsWord(before, match),
  },
  {
    example: 'mirror no. 5 x2 (any brand)',
    pattern: form(`[x×*] ?([1-9]\\d?)(?: ?(?:${PIECES}))?${EACH}(?:\\)?$|(?= [(–-]| (?:for|from|if) ))`),
    isSize: (before, match) => endsWord(before, match) || isDimension(before, match),
    mayBeSize: true,
  },
  { example: 'wax knife 2x', pattern: form(' (\\d{1,2}) ?[x×]$') },
  {
    example: 'wax knife (2)',
    pattern: form(`\\((\\d{1,2})\\)$|(?: [-–—]|[:=…→]|[-=]>|\\.{2,}) ?(\\d{1,2})${EACH}$|[,،;] ?(\\d{1,2})$`),
    isSize: (before, match) => followsSizeWord(before) || (/^[,،;]/.test(match) && /\d$/.test(before)),
    mayBeSize: true,
  },
  {
    example: 'probe 3 pcs',
    pattern: form(`(?:^|[ ,،]|\\((?=[1-5] ))(\\d{1,2}|${NUMBER_WORD}) ?(?:${PIECES})${WORD_END}${EACH}`),
    isSize: followsSizeWord,
    // A large count of pieces is more often the size of the pack.
    isDoubtful: (qty, match) => qty > 5 || (qty > 1 && match.startsWith('(')),
  },
  {
    example: '2 kg plaster',
    pattern: form(`^(\\d{1,2}) ?(?:${WEIGHTS})${WORD_END}`),
    isDoubtful: (qty) => qty > 1,
    mayBeSize: true,
  },
  {
    example: 'two spoon excavators',
    pattern: form(`^(${COUNT}) (?!(?:${MEASURES}|${NAMED_BY_NUMBER}|x \\d+)${WORD_END})(?=[a-zء-ي#]|3m)`),
    isDoubtful: (qty, match) => qty > 10 && /^\d+ $/.test(match),
    mayBeSize: true,
  },
  { example: 'علبتين كمبوزيت', pattern: form(`(?:^| )(${TWO_PACKS})(?= |$)`) },
  {
    example: 'مراية اتنين',
    pattern: form(`[ (](${NUMBER_WORD})\\)?$`),
    isSize: followsSizeWord,
    mayBeSize: true,
  },
];
