import { normalise } from '../search/text';

/** What a table's column holds. A detail, such as a size or a brand, is part of the item's name. */
export type Role = 'numbering' | 'name' | 'detail' | 'quantity' | 'price' | 'other';

const HEADINGS: Record<Role, string> = {
  numbering: '#|no|n|sn|s n|sr|sr no|s no|serial|item no|number|م|ت|رقم|مسلسل',
  name: `item|items|name|item name|product|products|product name|description|item description|instrument|instruments|
    instrument name|material|materials|tool|tools|supplies|requirement|requirements|
    صنف|اصناف|اسم|اسم صنف|منتج|اسم منتج|بيان|وصف|اداه|ادوات|اسم اداه|خامه|خامات|ماده|بند`,
  detail: 'size|sizes|shade|colour|color|type|variant|brand|make|مقاس|حجم|لون|درجه|نوع|ماركه|شركه',
  quantity: `qty|qnty|quantity|quantities|count|pcs|pieces|units|amount|required|qty required|required qty|
    quantity required|required quantity|number required|no required|عدد|كميه|كميه مطلوبه|عدد مطلوب`,
  price: `price|unit price|price egp|cost|unit cost|total|total price|subtotal|egp|
    سعر|سعر وحده|ثمن|اجمالي|مجموع|قيمه`,
  other: 'note|notes|remarks|comments|unit|code|sku|date|ملاحظات|ملحوظات|وحده|كود|تاريخ',
};

function keyOf(heading: string): string {
  const words = normalise(heading.replace(/\(.*\)/, '')).match(/[a-z\d#]+|[ء-ي]+/g) ?? [];
  return words.map((word) => word.replace(/^ال/, '')).join(' ');
}

const ROLES = new Map(
  Object.entries(HEADINGS).flatMap(([role, headings]) =>
    headings.split(/\|\s*/).map((heading) => [keyOf(heading), role as Role] as const),
  ),
);

export function roleOf(heading: string): Role | undefined {
  return heading.length > 40 ? undefined : ROLES.get(keyOf(heading));
}

/** Whether these cells are a table's headings. Some of them may be unknown. */
export function areHeadings(cells: string[]): boolean {
  const filled = cells.filter(Boolean);
  const roles = filled.map(roleOf).filter(Boolean);
  return (
    roles.length >= Math.max(2, filled.length / 2) && (roles.includes('name') || roles.includes('quantity'))
  );
}

/** The headings in a row that only spaces part, as a PDF gives it: "No. Item name Qty Unit price". */
export function spacedHeadings(row: string): string[] | undefined {
  const words = row.split(' ');
  const headings: string[] = [];
  while (words.length > 0) {
    const length = words.length > 1 && roleOf(`${words[0]} ${words[1]}`) ? 2 : 1;
    const heading = words.splice(0, length).join(' ');
    if (!roleOf(heading)) return undefined;
    headings.push(heading);
  }
  const roles = headings.map(roleOf);
  return roles.includes('name') && (roles.includes('quantity') || roles.includes('price'))
    ? headings
    : undefined;
}
