import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { groupBy } from '@dental/core/group-by';
import { kind, type Kind } from '@dental/core/kinds/kind';
import { parse } from 'csv-parse/sync';
import { DICTIONARY_DIR } from '../paths';
import { once } from './once';

export interface Shelf {
  code: string;
  /** The code of a shelf's group; null for a group. */
  parent: string | null;
  nameEn: string;
  nameAr: string;
  drawing: string;
  sort: number;
}

export interface YearKit {
  studyYear: number;
  titleEn: string;
  titleAr: string;
  /** An empty size means that any will do. */
  lines: { kind: string; size: string; qty: number }[];
}

export interface Dictionary {
  /** Each group comes before its shelves. */
  shelves: Shelf[];
  kinds: Kind[];
  kindByCode: ReadonlyMap<string, Kind>;
  kits: YearKit[];
}

export function readTable<Column extends string>(file: string): Record<Column, string>[] {
  return parse(readFileSync(join(DICTIONARY_DIR, file)), { columns: true, bom: true, trim: true });
}

export function listIn(cell: string): string[] {
  return cell === '' ? [] : cell.split('|');
}

function readShelves(): Shelf[] {
  return readTable<'code' | 'parent' | 'name_en' | 'name_ar' | 'sort' | 'drawing'>('shelves.csv').map(
    (row) => ({
      code: row.code,
      parent: row.parent || null,
      nameEn: row.name_en,
      nameAr: row.name_ar,
      drawing: row.drawing || row.code,
      sort: Number(row.sort),
    }),
  );
}

type KindColumn =
  | ('code' | 'shelf' | 'name_en' | 'name_ar' | 'terms' | 'trade_names')
  | ('sizing' | 'usual_size' | 'worn' | 'used_with' | 'drawing');

function readKinds(shelves: Shelf[]): Kind[] {
  const drawings = new Map(shelves.map(({ code, drawing }) => [code, drawing]));
  return readdirSync(join(DICTIONARY_DIR, 'kinds'))
    .filter((file) => file.endsWith('.csv'))
    .sort()
    .flatMap((file) => readTable<KindColumn>(join('kinds', file)))
    .map((row) => {
      const read = kind.safeParse({
        code: row.code,
        shelf: row.shelf,
        drawing: row.drawing || drawings.get(row.shelf),
        nameEn: row.name_en,
        nameAr: row.name_ar,
        terms: listIn(row.terms),
        tradeNames: listIn(row.trade_names),
        sizing: row.sizing || 'none',
        usualSize: row.usual_size,
        worn: row.worn === 'yes',
        usedWith: listIn(row.used_with),
      });
      if (!read.success) throw new Error(`The dictionary's kind "${row.code}": ${read.error.message}`);
      return read.data;
    });
}

function readKits(): YearKit[] {
  const lines = groupBy(readTable<'year' | 'kind' | 'size' | 'qty'>('kit-lines.csv'), (row) => row.year);
  return readTable<'year' | 'title_en' | 'title_ar'>('kits.csv').map((row) => ({
    studyYear: Number(row.year),
    titleEn: row.title_en,
    titleAr: row.title_ar,
    lines: (lines.get(row.year) ?? []).map((line) => ({
      kind: line.kind,
      size: line.size,
      qty: Number(line.qty),
    })),
  }));
}

/** What the product knows of dentistry, read from server/dictionary on first use. */
export const dictionary = once((): Dictionary => {
  const shelves = readShelves();
  const kinds = readKinds(shelves);
  return { shelves, kinds, kindByCode: new Map(kinds.map((one) => [one.code, one])), kits: readKits() };
});
