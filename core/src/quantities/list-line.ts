import { cleanTyped } from '../digits';
import { MAX_QTY } from '../orders/lines';
import { countOf } from './count-words';
import { QUANTITY_FORMS, type QuantityForm } from './forms';

export interface ListLine {
  /** The line without its numbering and quantity, in Latin digits. */
  text: string;
  qty: number;
  /** The line says how many; otherwise `qty` is 1. */
  hasQty: boolean;
  isQtyDoubtful: boolean;
  /** What was taken as the quantity but may be a size, as in "15 blade" or "ProTaper X2"; else empty. */
  possibleSize: string;
}

const LONGEST_LINE = 300;
const BULLET = /[-–—•*·▪●○◦■□☐✓>]+ ?/;
/** "1. ", "(2) ", "3-": but "3-0 suture" and "1.5 packs" start with no numbering. */
const NUMBER = /\(?\d{1,3}\) ?|\(?\d{1,3} ?[-–.)/:](?!\d)[-.)]? ?|\(?\d{1,3}(?:[.)]| ?[-–]) /;
const LETTER = /\(?(?:[a-z]|[ivx]{2,4})[.)] |[أابجده] ?[-.)] /;
const MARKER = new RegExp(`^(?:${BULLET.source}|${NUMBER.source}|${LETTER.source})`, 'i');

/** Without the bullet, number or letter that a list puts in front. */
export function withoutMarker(line: string): string {
  return line.replace(MARKER, '');
}

/** A count as a cart can hold it. One that had to be changed is doubtful. */
export function asQuantity(count: number): Pick<ListLine, 'qty' | 'isQtyDoubtful'> {
  const qty = Math.min(Math.max(Math.ceil(count), 1), MAX_QTY);
  return { qty, isQtyDoubtful: qty !== count };
}

function tidy(text: string): string {
  return text
    .replace(/\( *\)|\( *$/g, '')
    .replace(/^([^(]*)\)/, '$1 ')
    .replace(/ +/g, ' ')
    .replace(/^[ ,،:–—-]+|[ ,،:–—-]+$/g, '');
}

export function readQuantity(text: string, form: QuantityForm): ListLine | undefined {
  for (const match of text.matchAll(form.pattern)) {
    const before = text.slice(0, match.index);
    const rest = tidy(`${before} ${text.slice(match.index + match[0].length)}`);
    if (form.isSize?.(before, match[0]) || !/[a-zء-ي\d]/i.test(rest)) continue;
    const { qty, isQtyDoubtful } = asQuantity(countOf(match.slice(1).find(Boolean) ?? ''));
    if (isQtyDoubtful && form.mayBeSize) continue;
    return {
      text: rest,
      qty,
      hasQty: true,
      isQtyDoubtful: isQtyDoubtful || Boolean(form.isDoubtful?.(qty, match[0])),
      possibleSize: form.mayBeSize ? match[0].trim() : '',
    };
  }
  return undefined;
}

/** Splits a line of a supply list into what is wanted and how many. Sizes and shades stay in the text. */
export function parseListLine(line: string): ListLine {
  const text = withoutMarker(cleanTyped(line.slice(0, LONGEST_LINE)).replace(/\s+/g, ' '));
  for (const form of QUANTITY_FORMS) {
    const read = readQuantity(text, form);
    if (read) return read;
  }
  return { text: tidy(text), qty: 1, hasQty: false, isQtyDoubtful: false, possibleSize: '' };
}
