import { dictionary } from '../../../dictionary/dictionary';
import { roleOf, senseOf, spelledWords } from '../../../dictionary/glossary';
import { once } from '../../../dictionary/once';
import { recogniseKind } from '../../../dictionary/recognise';
import { NAME_COLUMNS } from '../read/headings';
import type { ListRow } from '../read/rows';

export interface Section {
  heading: ListRow;
  title: string;
}

/** "Endo:", "--- Endo ---", "** Endo **" */
const ORNAMENT = /^[-–—=*#_]{2,}\s*|\s*(?:[-–—=*#_]{2,}|:)$/g;
const NUMBERING = /^[\d٠-٩]{1,2} ?[-.)] */;
const GENERAL_WORDS =
  'section supplies products consumables accessories other قسم مستلزمات منتجات خامات مواد أخرى';

const headingSenses = once(() => {
  const names = dictionary().shelves.flatMap(({ nameEn, nameAr }) => [nameEn, nameAr]);
  return new Set([GENERAL_WORDS, ...names].flatMap(spelledWords).map(senseOf));
});

const nameOf = ({ cells }: ListRow): string => cells.name ?? cells.name_en ?? cells.name_ar ?? '';

function hasOnlyName({ cells }: ListRow): boolean {
  return Object.entries(cells).every(
    ([column, value]) => value === undefined || NAME_COLUMNS.some((name) => name === column),
  );
}

function groupOf(name: string): string | null | undefined {
  const { kind } = recogniseKind({ name });
  return dictionary().shelves.find(({ code }) => code === kind?.shelf)?.parent;
}

/** Whether the text names a shelf or a maker. "Alginate" does so above an impression material, but not above a bur. */
function readsAsHeading(text: string, below: ListRow): boolean {
  const words = spelledWords(text).filter((word) => roleOf(word) !== 'filler');
  if (!words.every((word) => headingSenses().has(senseOf(word)) || roleOf(word) === 'maker')) return false;
  const isGroupName = dictionary().shelves.some(
    ({ parent, nameEn, nameAr }) =>
      !parent && [nameEn, nameAr].some((name) => name.toLowerCase() === text.toLowerCase()),
  );
  const isItem = !isGroupName && recogniseKind({ name: text }).sure;
  return !isItem || groupOf(text) === groupOf(nameOf(below));
}

/**
 * Takes out the headings that a list writes in its name column, and makes each the category of the rows under it.
 * Any other name that stands alone is an item without a price.
 */
export function takeSections(listed: ListRow[]): { rows: ListRow[]; sections: Section[] } {
  const titles = new Map<ListRow, string>();
  let pricedBelow: ListRow | undefined;
  for (const row of listed.toReversed()) {
    if (row.cells.price_egp) pricedBelow = row;
    if (!pricedBelow || !hasOnlyName(row)) continue;
    const plain = nameOf(row).replace(ORNAMENT, '');
    const title = plain.replace(NUMBERING, '');
    if (plain !== nameOf(row) || readsAsHeading(title, pricedBelow)) titles.set(row, title);
  }

  const sections: Section[] = [];
  const rows = listed.filter((row) => {
    const [title, above] = [titles.get(row), sections.at(-1)];
    if (title !== undefined) sections.push({ heading: row, title });
    else if (above && above.heading.sheet === row.sheet) row.cells.category ??= above.title;
    return title === undefined;
  });
  return { rows, sections };
}
