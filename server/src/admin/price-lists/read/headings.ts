import { listColumn, type ListColumn } from '@dental/core/api/price-lists';
import { normalise } from '@dental/core/search/text';

/** Each column's own name is a heading too. Of several headings for one column, the earliest line wins. */
const HEADINGS: Partial<Record<ListColumn, string[]>> = {
  sku: [
    'variant sku|item code|product code|internal reference|default code|كود الصنف|كود المنتج|رمز المنتج|رمز الصنف',
    'code|item no|item number|ref|reference|part no|part number|كود|رمز|رقم الصنف|مرجع داخلي',
  ],
  name: [
    'item name|product name|product title|اسم|اسم الصنف|اسم المنتج|صنف|منتج',
    'title|items|products|article|material|item description|product description|display name|اصناف|منتجات|بيان|بيان الصنف|خامه|سلعه',
  ],
  name_en: ['english name|name english|name in english|english|اسم انجليزي|اسم بالانجليزي|اسم بالانجليزيه'],
  name_ar: ['arabic name|name arabic|name in arabic|arabic|اسم عربي|اسم بالعربي|اسم بالعربيه'],
  price_egp: [
    'price|سعر|سعر البيع|selling price|sales price|sell price|variant price|regular price',
    'unit price|retail price|retail|list price|public price|item price|prices|سعر الوحده|سعر القطعه|سعر العلبه|سعر الجمهور|سعر المستهلك|سعر قطاعي|قطاعي|ثمن|اسعار|بيع',
    'sale price',
  ],
  stock: [
    'quantity on hand|on hand|stock qty|stock quantity|variant inventory qty|inventory quantity|qty available|رصيد|مخزون|كميه المتاحه|كميه في اليد',
    'qty|quantity|qnty|count|units|inventory|balance|كميه|عدد',
  ],
  received: ['qty received|received qty|quantity received|وارد|كميه الوارده'],
  brand: [
    'brands|brand name|make|ماركه|براند|علامه التجاريه',
    'manufacturer|maker|company|vendor|شركه|شركه المصنعه|مصنع',
  ],
  variant: [
    'size|sizes|shade|shades|size shade|colour|color|variant values|مقاس|مقاسات|حجم|لون|الوان|درجه|درجه اللون|شيد|' +
      'option1 value|option2 value|option3 value|attribute 1 values|attribute 2 values|attribute 3 values',
  ],
  category: [
    'categories|product category|categ id|قسم|تصنيف|فئه|فئه المنتج|تصنيفات',
    'group|department|section|مجموعه',
    'type|نوع',
  ],
  description: ['body html|sales description|وصف', 'short description|details|تفاصيل'],
  active: ['can be sold|نشط|مفعل'],
  product_active: ['published'],
  product: ['handle|url handle'],
};

const CURRENCY = /^(egp|le|ج|م|جم|جنيه|بالجنيه|مصري)$/;

/** "Price (EGP)", " price_egp" and "PRICE L.E." are one heading, as are "السعر" and "سعر". */
export function headingKey(heading: string): string {
  const words =
    normalise(heading.slice(0, 200))
      .replace(/\b(in )?(l\.?e|egp)\b/, '')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.flatMap((word) => (CURRENCY.test(word) ? [] : word.replace(/^ال(?=..)/, ''))).join('');
}

interface Meaning {
  column: ListColumn;
  rank: number;
}

const MEANINGS = new Map<string, Meaning>(
  listColumn.options.flatMap((column) =>
    [`${column}|${HEADINGS[column]?.[0] ?? column}`, ...(HEADINGS[column]?.slice(1) ?? [])].flatMap(
      (line, rank) => line.split('|').map((heading) => [headingKey(heading), { column, rank }] as const),
    ),
  ),
);

export function countHeadings(cells: string[]): number {
  return cells.filter((cell) => MEANINGS.has(headingKey(cell))).length;
}

export type Columns = (ListColumn | null)[];

export const NAME_COLUMNS = ['name', 'name_en', 'name_ar'] as const;
const CODE = /^[a-z0-9]+([-_][a-z0-9]+)*$/;

export function isArabicText(text: string): boolean {
  return /[ء-ي]/.test(text);
}

/** What each column holds, by its heading and, where a heading has two meanings, by its `samples`. */
export function recogniseColumns(headings: string[], samples: string[][]): Columns {
  const keys = headings.map(headingKey);
  const meanings = keys.map((key) => MEANINGS.get(key));
  const columns = meanings.map((meaning) => {
    const isOutranked = meanings.some(
      (other) => other?.column === meaning?.column && Number(other?.rank) < Number(meaning?.rank),
    );
    return meaning && !isOutranked ? meaning.column : null;
  });
  const has = (...wanted: ListColumn[]): boolean => wanted.some((column) => columns.includes(column));
  const cellsOf = (index: number): string[] => samples.flatMap((row) => row[index] || []);
  const reread = (index: number, column: ListColumn | null): void => {
    if (index >= 0) columns[index] = column;
  };

  // In an export `item` and `product` are codes. In a shop's own list they are names, unless they count the rows.
  for (const column of ['product', 'item', 'description'] as const) {
    const index = columns.indexOf(column);
    if (index < 0 || keys[index]?.endsWith('handle')) continue;
    const cells = cellsOf(index);
    const isCode = has('sku') && cells.every((cell) => CODE.test(cell));
    if (!has('sku') && cells.length > 0 && cells.every((cell) => /^\d+$/.test(cell))) reread(index, null);
    else if (isCode) continue;
    else if (!has(...NAME_COLUMNS)) reread(index, 'name');
    else if (column !== 'description' && !has('sku')) reread(index, has('name') ? null : 'name');
  }
  // A variation names its parent by SKU or by this number.
  if (has('parent') && !has('product')) reread(keys.indexOf('id'), 'product');
  if (has('name')) reread(columns.indexOf('shelf'), has('category') ? null : 'category');

  const names = columns.flatMap((column, index) => (column === 'name' ? index : []));
  const languages = names.map((index) => (cellsOf(index).some(isArabicText) ? 'name_ar' : 'name_en'));
  if (names.length === 2 && languages[0] !== languages[1])
    names.forEach((index, place) => reread(index, languages[place] ?? null));
  return columns;
}
