import { parseListLine, type ListLine } from '../quantities/list-line';
import { normalise } from '../search/text';
import { onlyDescribes, soundsLikeRemark } from './remarks';
import { itemWords, sortOfSize } from './size-words';

/** What the catalog makes of a text: the kind of thing that it names, and how well its words fit. */
export type Finder = (text: string) => { kind: string; confidence: number; names: string[] } | undefined;

export interface Item extends ListLine {
  /** It may be only a part of the item beside it. */
  isGuessed?: boolean;
}

interface Piece {
  /** What parts it from the piece before. */
  joiner: string;
  text: string;
}

/** Every word of the text is accounted for. */
export const FULL_FIT = 0.85;
/** Arabic joins "and" to the next word, but these words start with that letter themselves. */
const OWN_WAW = 'سط|ردي|رق|احد|جه|ير|يدج|اكس|وتر|اير|ايت|يليام|اقي|نص';
const JOINER = new RegExp(
  `( ?(?:[,،;؛\\n] ?(?:and |و )?)+| (?:[+&/]|and|و) | و(?!${OWN_WAW})(?=[ء-ي]{3}))`,
  'i',
);
const BRACKETED = /\([^()]*\)/g;

function cut(line: string): Piece[] {
  const text = line
    // A comma before one last digit is a decimal point: "1,5 packs", "A3,5".
    .replace(/(^|[^\d,])(\d),(\d)(?![\d,])/g, '$1$2.$3')
    .replace(/\b([a-d]\d(?:\.5)?|x?[sml])[/+&](?=(?:[a-d]\d|x?[sml])\b)/gi, '$1, ');
  const masked = text.replace(BRACKETED, (bracketed) => '_'.repeat(bracketed.length));
  const pieces: Piece[] = [];
  let at = 0;
  const take = (part = ''): string => text.slice(at, (at += part.length));
  const parts = ['', ...masked.split(JOINER)];
  for (let next = 0; next < parts.length; next += 2)
    pieces.push({ joiner: take(parts[next]), text: take(parts[next + 1]) });
  return pieces.filter((piece) => piece.text.trim() !== '');
}

/** After "composite A2", "A3 x2" is "composite A3" twice. Gives the run of sizes with the new one, if it is one. */
function withNextSize(run: ListLine[], next: ListLine, find: Finder): ListLine[] | undefined {
  const [size = '', ...rest] = itemWords(next.text);
  const last = run.at(-1)!;
  const words = itemWords(last.text);
  const sort = sortOfSize(size);
  const at = words.map(sortOfSize).lastIndexOf(sort);
  if (!sort || at < 0) return undefined;
  const [ownKind, nextKind] = [last.text, rest.join(' ')].map(
    (text) => !onlyDescribes(text) && find(text)?.kind,
  );
  if (ownKind && nextKind && ownKind !== nextKind) return undefined;
  words[at] = size;
  const sized = [...run, { ...next, text: words.join(' ') }];
  // What follows the last size is said of them all: "A2 and A3 composite".
  return sized.map((item) => ({ ...item, text: [item.text, ...rest].join(' ') }));
}

/** One quantity for several sizes may be of each or of all, unless the line says which. */
function shareQuantity(run: ListLine[], line: string): ListLine[] {
  const counted = run.filter((item) => item.hasQty);
  const [only] = counted;
  if (!only || counted.length > 1 || run.length === 1) return run;
  const isQtyDoubtful = only.isQtyDoubtful || (only.qty > 1 && !/\beach\b|من كل/i.test(line));
  return run.map((item) => ({ ...item, qty: only.qty, isQtyDoubtful }));
}

/** Whether a name has the same two words round its own "and", as "Pit and Fissure Sealant" does. */
function joins(name: string, item: ListLine, next: ListLine): boolean {
  const seams = (texts: string[]): string[] =>
    texts
      .slice(1)
      .map((text, at) => normalise(`${texts[at]!.trim().split(' ').at(-1)} ${text.trim().split(' ')[0]}`));
  return seams(cut(name).map(({ text }) => text)).includes(seams([item.text, next.text])[0]!);
}

/**
 * Tells "bowl, spatula" from "mortar and pestle" and "probe, stainless steel" by what the catalog has. "Composite,
 * light cure" reads as well either way, so it is two items and the user is asked.
 */
function countItems(
  item: ListLine,
  next: ListLine,
  joiner: string,
  isList: boolean,
  find: Finder,
): 'one' | 'two' | 'either' {
  if (onlyDescribes(next.text) || onlyDescribes(item.text)) return 'one';
  if (item.hasQty && next.hasQty) return 'two';
  const [own, other, whole] = [item.text, next.text, `${item.text} ${next.text}`].map(find);
  const fits = (found: ReturnType<Finder>): boolean => (found?.confidence ?? 0) >= FULL_FIT;
  const areUnlike = own && other && own.kind !== other.kind;
  if (whole?.names.some((name) => joins(name, item, next))) return 'one';
  if (joiner.includes('\n')) return areUnlike && fits(own) && fits(other) && !fits(whole) ? 'two' : 'one';
  if (areUnlike)
    return fits(whole) && [own.kind, other.kind].includes(whole!.kind) && !isList ? 'either' : 'two';
  if (fits(whole)) return 'one';
  if (other) return !own || fits(other) ? 'two' : 'one';
  // What the shop doesn't sell must still be seen, but a remark is no item.
  return own && !soundsLikeRemark(next.text) && (isList || /[+&]|and|و /i.test(joiner)) ? 'two' : 'one';
}

/** The items of a line that may name several things, or one thing in several sizes. */
export function splitItems(line: string, find: Finder): Item[] {
  const [first, ...pieces] = cut(line);
  const items: Item[] = [];
  let written = first?.text ?? '';
  let run: Item[] = [parseListLine(written)];
  for (const { joiner, text } of pieces) {
    const next = parseListLine(text);
    const sized = withNextSize(run, next, find);
    const count = sized
      ? 'one'
      : countItems(run.at(-1)!, next, joiner, items.length > 0 || pieces.length > 2, find);
    if (sized) run = sized;
    else if (count !== 'one') {
      const isGuessed = count === 'either';
      items.push(...shareQuantity(run, line).map((item) => (isGuessed ? { ...item, isGuessed } : item)));
      [written, run] = [text, [{ ...next, isGuessed }]];
    } else if (run.length === 1) run = [{ ...run[0], ...parseListLine((written += joiner + text)) }];
    else run = run.map((item) => withEnding(item, joiner + text));
  }
  return [...items, ...shareQuantity(run, line)];
}

/** For words after a run of sizes: "k files 15, 20, 25 mm long". */
function withEnding(item: ListLine, ending: string): ListLine {
  const longer = parseListLine(item.text + ending);
  return item.hasQty ? { ...item, text: longer.text } : longer;
}
