import { toLatinDigits } from '../digits';
import { asCells } from './cells';
import type { Row } from './rows';
import { isSharedLine, withoutInvisibles } from './shared-text';

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

const TIME = String.raw`\d{1,2}[:.]\d\d(?::\d\d)?(?:\s?(?:[ap]\.?\s?m\.?|[صم]))?`;
const DATE = String.raw`\d{1,4}[/.-]\d{1,2}(?:[/.-]\d{2,4})?`;
const MOMENT = `(?:${DATE}[,،]?\\s${TIME}|${TIME}[,،]?\\s${DATE})`;
/** "[10/01, 20:01] Mona: " from a phone or WhatsApp Web, and "10/01/27, 8:01 PM - Mona: " from an export. */
const CHAT_PREFIX = new RegExp(
  `^\\s*(?:\\[(?:${MOMENT}|${TIME})\\]|${MOMENT}\\s-)\\s(?:[^:]{1,50}:(?:\\s|$))?`,
  'i',
);

const KEYCAPS = /^\s*(?:\d\ufe0f?\u20e3|🔟)+/u;
const SYMBOL =
  '(?:[©®™\\u2190\\u2191\\u2193-\\u21ff\\u2300-\\u23ff\\u25a0-\\u27bf\\u2b00-\\u2bff\\ue000-\\uf8ff\\u{1f000}-\\u{1faff}]|\\ufe0f|\\u20e3)';
const LEADING_SYMBOLS = new RegExp(`^(\\s*)${SYMBOL}+\\s*(?=\\S)(?!\\d{1,3}[-.)] )`, 'u');
const SYMBOLS = new RegExp(`${SYMBOL}+`, 'gu');
const EMPHASIS = /(^|[\s(])([*_~`]{1,3})([^\s*_~`](?:[^*_~`]{0,200}[^\s*_~`])?)\2(?=$|[\s):.,،])/g;
const STRUCK_OUT = /^[^a-zء-ي~]*~[^\s~][^~]*~[^a-zء-ي]*$/i;
const ALL_EMPHASISED = /^([*_]{1,3})[^*_]+\1$/;

export function linesOf(text: string): string[] {
  return text.split(LINE_BREAK);
}

/** A PDF often gives a lam and its alef the wrong way round: "اإلبر" for "الإبر". No word starts like that. */
function mendLamAlef(text: string): string {
  return text
    .replace(/(^|[^ء-ي])([وبكف]?ا)([أإآا])ل/g, '$1$2ل$3')
    .replace(/(^|[^ء-ي])(و?ل)([أإآ])ل/g, '$1$2ل$3');
}

/** Emoji that mark a line become a plain bullet, and all others go, as do the signs of bold and italics. */
function undecorate(line: string): Row {
  const plain = line
    .replace(KEYCAPS, '• ')
    .replace(/[✖✕]\ufe0f?/g, '×')
    .replace(LEADING_SYMBOLS, '$1• ')
    .replace(SYMBOLS, ' ')
    .normalize('NFKC');
  return {
    cells: [mendLamAlef(plain.replace(EMPHASIS, '$1$3'))],
    isStruckOut: STRUCK_OUT.test(plain),
    isIndented: /^ {2}/.test(plain),
    standsOut: ALL_EMPHASISED.test(plain.replace(/^\s*• /, '').trim()),
  };
}

/** The rows of text as people paste it: from a chat, a spreadsheet or a PDF. */
export function toRows(lines: string[]): Row[] {
  const rows: Row[] = [];
  let followsGap = true;
  for (const line of lines) {
    const visible = withoutInvisibles(line);
    const prefix = CHAT_PREFIX.exec(toLatinDigits(visible))?.[0] ?? '';
    const message = visible.slice(prefix.length);
    const row = isSharedLine(message.trim())
      ? { cells: [message.trim()], isVerbatim: true }
      : undecorate(message);
    const isBlank = !/[^\s,;|:=_*•-]/.test(row.cells.join(''));
    if (!isBlank) rows.push({ ...row, followsGap: followsGap || prefix !== '' });
    followsGap = isBlank;
  }
  return asCells(rows);
}
