import { cleanTyped } from '../digits';
import { parseListLine, withoutMarker } from '../quantities/list-line';
import { countIn, countsUp } from './columns';
import { isRefused, isTitle, isTotal, namesGroup, soundsLikeRemark, withoutCourtesies } from './remarks';
import type { Row, WrittenLine } from './rows';
import { itemWords, sortOfSize } from './size-words';
import { toEntries, type Entry } from './tables';

/** `isMarked` says that it has a bullet, a number in front, or a place in a table. */
type Marked = Entry & { isMarked: boolean };

/** "3 Gauze", or the ".3" that ends an English line of an Arabic list. */
const BARE_NUMBER = /^(\d{1,3}) (?![x×*] )| [-.(](\d{1,3})$/;
const NUMBERING = /^\(?[\d٠-٩]{1,3} ?[-.)] |^[-•*] /;

function takeMarkers(entries: Entry[]): Marked[] {
  const texts = entries.map(({ query }) => cleanTyped(query));
  const bare = texts.map((text, at) =>
    entries[at]!.isInTable || entries[at]!.isVerbatim ? null : BARE_NUMBER.exec(text),
  );
  const numbers = texts.flatMap((text, at) => {
    const written = bare[at]?.slice(1).find(Boolean) ?? /^\d+(?=[-.)])/.exec(text)?.[0];
    return written ? Number(written) : [];
  });
  const isNumbered = numbers.length >= 3 && countsUp(numbers);
  return entries.map((entry, at) => {
    const text = texts[at]!;
    const query = withoutMarker(isNumbered && bare[at] ? text.replace(BARE_NUMBER, '') : text);
    const rawText = entry.rawText.replace(NUMBERING, '');
    return { ...entry, rawText, query, isMarked: Boolean(entry.isInTable) || query !== text };
  });
}

const hasQuantity = (line: Marked): boolean => line.qty !== undefined || parseListLine(line.query).hasQty;

/** Whether `line` is the rest of `before`, which was too long for its row. */
function continues(before: Marked, line: Marked): boolean {
  if (line.isMarked || line.followsGap || line.isVerbatim || before.looksLike || hasQuantity(before))
    return false;
  if (countIn(line.query) !== undefined) return /\D/.test(line.query);
  if (!before.isMarked || soundsLikeRemark(line.query) || line.query.endsWith(':')) return false;
  const isUnfinished = /[,،+&(]$| (?:and|with|for|of|و|مع)$/.test(before.query);
  return isUnfinished || (Boolean(line.isIndented) && !before.isIndented) || /^[a-z(]/.test(line.query);
}

function joinWrapped(lines: Marked[]): Marked[] {
  const joined: Marked[] = [];
  for (const line of lines) {
    const before = joined.at(-1);
    if (!before || !continues(before, line)) joined.push({ ...line });
    else {
      before.rawText += ` ${line.rawText}`;
      // The break stays, so that two items which only looked like one can still be parted.
      before.query += `\n${line.query}`;
      before.unsureWords = [...(before.unsureWords ?? []), ...(line.unsureWords ?? [])];
    }
  }
  return joined;
}

function looksLike(line: Marked, usual: Pick<Marked, 'isMarked' | 'standsOut'>): WrittenLine['looksLike'] {
  const { query, isMarked, qty } = line;
  if (line.looksLike || line.isStruckOut || isRefused(query) || isTotal(query) || /:$|^#+ \D/.test(query))
    return 'heading';
  if (qty !== undefined) return undefined;
  if (!/[a-zء-ي]|^\d{3}$/i.test(query)) return 'heading';
  if (isTitle(query) && (!isMarked || soundsLikeRemark(query))) return 'heading';
  const isOdd = (line.standsOut && !usual.standsOut) || (!isMarked && (usual.isMarked || namesGroup(query)));
  if (!isOdd || hasQuantity(line)) return undefined;
  return /[a-zء-ي]{3}|\d/i.test(query) ? 'stray' : 'heading';
}

/** A misread number spoils the size if it stays in the name, and otherwise the quantity. */
function doubtsOf({ query, unsureWords = [], isQtyDoubtful }: Marked): Partial<WrittenLine> {
  const name = parseListLine(query).text.split(' ');
  const unsure = unsureWords
    .map(cleanTyped)
    .filter((word) => /\d/.test(word) && query.split(/\s/).includes(word));
  return {
    isQtyDoubtful: isQtyDoubtful || unsure.some((word) => !name.includes(word)),
    isTextDoubtful: unsure.some((word) => name.includes(word) && sortOfSize(word)),
  };
}

/** Tells a page's items from its titles and totals, and puts each item on one line. Nothing is left out. */
export function toWrittenLines(rows: Row[]): WrittenLine[] {
  const lines = joinWrapped(takeMarkers(toEntries(rows)));
  const mostAre = (trait: keyof Marked): boolean =>
    lines.filter((line) => line[trait]).length > lines.length / 2;
  const usual = { isMarked: mostAre('isMarked'), standsOut: mostAre('standsOut') };
  let heading = '';
  return lines.map((line) => {
    const { rawText, qty } = line;
    if (line.isVerbatim) return { rawText };
    let query = withoutCourtesies(line.query);
    // Under "Gloves:", a line may give only a size.
    if (heading && itemWords(parseListLine(query).text).every(sortOfSize)) query = `${heading} ${query}`;
    else heading = query.endsWith(':') ? query.slice(0, -1) : '';
    const read = { ...line, query };
    return { rawText, query, qty, looksLike: looksLike(read, usual), ...doubtsOf(read) };
  });
}
