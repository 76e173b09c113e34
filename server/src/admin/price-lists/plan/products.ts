import { TEXT_LIMITS } from '@dental/core/api/admin';
import { groupBy } from '@dental/core/group-by';
import { kindColumns } from '../../../catalog/kinds';
import { shelfOfKind } from '../../../catalog/shelves';
import { dictionary } from '../../../dictionary/dictionary';
import { missingName } from '../../../dictionary/names';
import type { Recognition } from '../../../dictionary/recognise';
import { found } from '../../../http/refusal';
import type { Cells } from '../read/cells';
import { isArabicText } from '../read/headings';
import { PRODUCT_COLUMNS, PRODUCT_FIELDS, type ProductColumn, type StoredProduct } from '../stored';
import type { CatalogIndex } from './catalog-index';
import { listChange, mayOverwrite } from './changes';
import { recognise, type Family, type Member } from './families';
import { meaningOf, type Item } from './items';
import { brandKeyOf } from './keys';
import { lessLabel, namesIn } from './names';
import type { Entry, Plan, PlannedProduct } from './plan';

type Values = Pick<Cells, ProductColumn>;

const LONGEST_CODE = 60;

/** A shelf answers to its code, and to a name that no other has. The dictionary's are made when first needed. */
function shelfCodesByName({ stored }: CatalogIndex): Map<string, string> {
  const codes = new Map<string, string>();
  for (const shelves of [[null, ...dictionary().kinds].map(shelfOfKind), stored.shelves]) {
    const names = shelves.flatMap(({ code, nameAr, nameEn }) =>
      [nameAr, nameEn].map((name) => ({ code, name })),
    );
    for (const [name, [first, ...others]] of groupBy(names, ({ name }) => name.toLowerCase()))
      if (first && others.every(({ code }) => code === first.code)) codes.set(name, first.code);
    for (const { code } of shelves) codes.set(code.toLowerCase(), code);
  }
  return codes;
}

/** Works out what a list says of each product, new or stored. */
export class ProductPlanner {
  private readonly shelfCodes: Map<string, string>;
  /** Each code in use, with the last number that was put after it. */
  private readonly codes: Map<string, number>;

  constructor(
    private readonly plan: Plan,
    private readonly catalog: CatalogIndex,
    items: Item[],
  ) {
    this.shelfCodes = shelfCodesByName(catalog);
    const given = items.flatMap(({ cells }) => cells.product ?? cells.sku ?? []);
    const taken = [...catalog.stored.products.map(({ code }) => code), ...given];
    this.codes = new Map(taken.map((code) => [code.toLowerCase(), 1]));
  }

  /** Also returns how its kind was told, if that is a guess or unknown. */
  create(family: Family): { product: PlannedProduct; doubt?: Recognition } {
    const { item } = found(family.members[0]);
    const values = this.valuesOf(family);
    const named = family.members.find((member) => member.item.wording)?.item ?? item;
    const worded = namesIn(family.worded?.name ?? named.wording);
    const [nameEn, nameAr] = [values.name_en ?? worded.name_en, values.name_ar ?? worded.name_ar];
    const mend = this.plan.decisions.kinds?.[item.id];
    const told = dictionary().kindByCode.get(mend ?? values.item ?? '') ?? null;
    const recognition =
      told || mend === ''
        ? { kind: told, sure: true, alternatives: [] }
        : (family.worded?.recognition ?? recognise(named));
    const { kind, sure } = recognition;
    const listing = { name: nameEn ?? nameAr ?? '', brand: values.brand };
    // A guess must not pass for a fact, so a doubtful product sells under the list's own words.
    const made = (language: 'ar' | 'en'): string =>
      kind && sure ? missingName(language, kind, listing).slice(0, TEXT_LIMITS.name) : '';
    const { description = '', category = '' } = named.cells;
    const ofKind = kindColumns(kind, sure);
    const product: PlannedProduct = {
      item: ofKind.item,
      kindDoubtful: ofKind.kindDoubtful,
      code: item.cells.product ?? item.cells.sku ?? this.freeCode(nameEn ?? kind?.code ?? ''),
      shelf:
        values.shelf ??
        (kind ? undefined : this.shelfCodes.get(category.toLowerCase())) ??
        shelfOfKind(kind).code,
      brand: values.brand ?? '',
      nameAr: nameAr ?? made('ar'),
      nameEn: nameEn ?? made('en'),
      descriptionAr: values.description_ar ?? (isArabicText(description) ? description : ''),
      descriptionEn: values.description_en ?? (isArabicText(description) ? '' : description),
      searchTerms: values.search_terms ?? '[]',
      imageUrls: '[]',
      personalSize: values.personal_size ?? ofKind.personalSize,
      active: values.product_active ?? 1,
    };
    this.plan.writes.products.push(product);
    return { product, doubt: sure && (kind || mend === '') ? undefined : recognition };
  }

  update(family: Family, stored: StoredProduct, about: Entry): PlannedProduct {
    const values = this.valuesOf(family);
    if (!dictionary().kindByCode.has(values.item ?? '')) delete values.item;
    const stamp = family.members.find(({ item }) => item.variant && item.cells.stamp)?.item.cells.stamp;
    let product = stored;
    for (const column of PRODUCT_COLUMNS) {
      const [before, after] = [stored[PRODUCT_FIELDS[column]], values[column]];
      if (after === undefined || after === before) continue;
      if (!mayOverwrite(this.plan, about, { column, before, after }, stamp)) continue;
      listChange(this.plan, about, { column, before, after });
      product = {
        ...product,
        [PRODUCT_FIELDS[column]]: after,
        ...(column === 'item' && { kindDoubtful: 0 }),
      };
    }
    if (product !== stored) this.plan.writes.products.push(product);
    return product;
  }

  private shelfOf({ row, sheet, cells: { shelf } }: Item): string | undefined {
    const code = shelf && this.shelfCodes.get(shelf.toLowerCase());
    if (shelf && !code)
      this.plan.problems.push({ kind: 'unknown_shelf', row, sheet, column: 'shelf', value: shelf });
    return code;
  }

  /** What a row means by those of its cells that can't be taken as they stand. */
  private meantBy({ item, label }: Member, { stored, worded }: Family): Values {
    const { cells, variant, wording, brandKey } = item;
    const meaning = meaningOf(item, this.catalog);
    if (meaning === 'as_given') return { shelf: this.shelfOf(item) };

    const size = variant?.label ?? label;
    const nameFrom = (cell?: string): string | undefined => {
      if (cell === wording && meaning === 'own_wording') return stored ? undefined : (worded?.name ?? cell);
      return cell && lessLabel(cell, size);
    };
    const renamed = meaning === 'reworded' && cells.name ? namesIn(lessLabel(cells.name, size)) : {};
    const knownBrands = stored
      ? [brandKeyOf(stored.brand), this.catalog.listedNames.get(variant?.id ?? 0)?.brandKey]
      : [];
    return {
      name_en: nameFrom(cells.name_en) ?? renamed.name_en,
      name_ar: nameFrom(cells.name_ar) ?? renamed.name_ar,
      brand: knownBrands.includes(brandKey) ? undefined : cells.brand,
    };
  }

  /** A product's columns may be filled in any of its rows, as long as the rows agree. */
  private valuesOf(family: Family): Values {
    const values: Record<string, unknown> = {};
    const sources: Partial<Record<ProductColumn, Item | null>> = {};
    for (const member of family.members) {
      const { item } = member;
      const meant = this.meantBy(member, family);
      for (const column of PRODUCT_COLUMNS) {
        const [value, source] = [column in meant ? meant[column] : item.cells[column], sources[column]];
        if (value === undefined || source === null) continue;
        if (!source) [values[column], sources[column]] = [value, item];
        // Rows that were grouped by their wording never claimed to agree in spelling.
        else if (value !== values[column] && meaningOf(item, this.catalog) === 'as_given') {
          const { row, sheet } = item;
          this.plan.problems.push({ kind: 'rows_disagree', row, sheet, column, other: source.row });
          sources[column] = null;
        }
      }
    }
    return values;
  }

  private freeCode(name: string): string {
    const slug = (name.toLowerCase().match(/[a-z0-9]+/g) ?? ['product']).join('-').slice(0, LONGEST_CODE);
    let [code, suffix] = [slug, this.codes.get(slug) ?? 1];
    while (this.codes.has(code)) code = `${slug}-${++suffix}`;
    this.codes.set(code, 1).set(slug, suffix);
    return code;
  }
}
