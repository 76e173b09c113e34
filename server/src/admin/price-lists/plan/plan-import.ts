import { MAX_RELATED, MAX_VARIANTS } from '@dental/core/api/admin';
import type { ImportDecisions } from '@dental/core/api/price-lists';
import { groupBy } from '@dental/core/group-by';
import { dictionary } from '../../../dictionary/dictionary';
import { found } from '../../../http/refusal';
import { skuMaker } from '../../skus';
import type { Problem } from '../problems';
import { NO_PRICE } from '../read/cells';
import type { ListRow } from '../read/rows';
import { withSteps, type OnStep } from '../steps';
import type { CatalogIndex } from './catalog-index';
import { groupFamilies, type Family, type Member } from './families';
import { matchItems, type Item } from './items';
import { namesIn } from './names';
import { Plan, type Entry, type PlannedProduct } from './plan';
import { ProductPlanner } from './products';
import { takeSections, type Section } from './sections';
import { priceOf, priceOrNull, VariantPlanner } from './variants';

type Named = Pick<PlannedProduct, 'nameEn' | 'nameAr'>;

function entryOf({ item, label }: Member, { nameEn, nameAr }: Named, sku: string): Entry {
  const { id, row, sheet, variant } = item;
  const priceEgp = priceOrNull(variant?.price ?? priceOf(item) ?? NO_PRICE);
  // With every field in place, the many copies that fill one in share a shape, which saves much time and memory.
  const unsaid = undefined;
  return {
    id,
    row,
    sheet,
    sku,
    nameEn,
    nameAr,
    label: variant?.label ?? label,
    priceEgp,
    units: unsaid,
    change: unsaid,
    kinds: unsaid,
    note: unsaid,
  };
}

function sectionEntry({ heading: { row, sheet }, title }: Section): Entry {
  const names = { nameEn: title, nameAr: title };
  const note = { kind: 'section_heading' as const };
  return { id: `${sheet ?? ''}!${row}`, row, sheet, sku: '', ...names, label: '', priceEgp: null, note };
}

/** A new item that may be a stored one, mistyped, comes in only on a yes. */
function isWanted(item: Item, plan: Plan, catalog: CatalogIndex): boolean {
  const { cells, lookalike, wording } = item;
  // With neither a name nor a product it could not be new, and is a fault.
  if (!lookalike || !(wording || cells.product)) return true;
  const product = catalog.productOf(lookalike);
  const { name_en: nameEn = '', name_ar: nameAr = '' } = { ...namesIn(wording), ...cells };
  const entry = entryOf(
    { item, label: cells.variant ?? '' },
    wording ? { nameEn, nameAr } : product,
    cells.sku ?? '',
  );
  const other = [product.brand, product.nameEn || product.nameAr, lookalike.label].filter(Boolean).join(' ');
  const units = (cells.stock ?? 0) + (cells.received ?? 0);
  return plan.asks('similar_item', {
    ...entry,
    units,
    note: { kind: 'similar_item', sku: lookalike.sku, other },
  });
}

function problemsOf({ stored, members }: Family, catalog: CatalogIndex): Problem[] {
  const isNameless = !stored && members.every(({ item }) => !item.wording);
  const problems = members.flatMap(({ item: { row, sheet, cells, variant, lookalike } }): Problem | [] => {
    if (variant && stored && cells.product && cells.product.toLowerCase() !== stored.code.toLowerCase())
      return { kind: 'other_product', row, sheet, column: 'product', value: stored.code };
    if (!isNameless) return [];
    if (!cells.sku) return { kind: 'no_name', row, sheet };
    const kind = lookalike ? 'mistyped_sku' : 'unknown_sku';
    return { kind, row, sheet, column: 'sku', value: cells.sku, other: lookalike?.sku };
  });
  const { row, sheet } = found(members[0]).item;
  if (catalog.variantsOf(stored).length + members.filter(({ item }) => !item.variant).length > MAX_VARIANTS)
    problems.push({ kind: 'too_many_variants', row, sheet, limit: MAX_VARIANTS });
  return problems;
}

/** An `item` of the shop's own is no kind, but still says that its products are each other's other brands. */
function otherBrandsOf(created: { code: string; item?: string }[]): string[][] {
  const own = created.filter(({ item }) => item && !dictionary().kindByCode.has(item));
  const groups = [...groupBy(own, ({ item }) => item).values()].filter((group) => group.length > 1);
  return groups.map((group) => group.slice(0, MAX_RELATED).map(({ code }) => code));
}

/** Compares a list with the catalog. The plan may be applied only if it has no problems. */
export function planImport(
  listed: ListRow[],
  catalog: CatalogIndex,
  decisions: ImportDecisions = {},
  onStep?: OnStep,
): Plan {
  const plan = new Plan(decisions);
  const { rows, sections } = takeSections(listed);
  for (const section of sections) plan.list('section_heading', sectionEntry(section));
  const items = matchItems(rows, catalog, plan.problems).filter((item) => isWanted(item, plan, catalog));
  const products = new ProductPlanner(plan, catalog, items);
  const variants = new VariantPlanner(plan, catalog, items);
  const makeSku = skuMaker([
    ...catalog.stored.variants.map(({ sku }) => sku),
    ...items.flatMap(({ cells }) => cells.sku ?? []),
  ]);
  const created: { code: string; item?: string }[] = [];

  for (const [, family] of withSteps(groupFamilies(items, catalog, onStep), 'Comparing product', onStep)) {
    const { stored, members } = family;
    for (const problem of problemsOf(family, catalog)) plan.problems.push(problem);
    let sibling = catalog.variantsOf(stored)[0]?.sku;
    const skus = members.map(({ item }) => {
      const sku = item.variant?.sku ?? item.cells.sku ?? makeSku(sibling);
      sibling ??= sku;
      return sku;
    });
    const aboutProduct = (named: Named): Entry => ({
      ...entryOf(found(members[0]), named, found(skus[0])),
      label: '',
    });

    const { product, doubt } = stored
      ? { product: products.update(family, stored, aboutProduct(stored)), doubt: undefined }
      : products.create(family);
    if (!stored)
      created.push({
        code: product.code,
        item: members.find(({ item }) => item.cells.item)?.item.cells.item,
      });
    if (doubt) {
      const kinds = [doubt.kind ?? [], doubt.alternatives].flat().map(({ code }) => code);
      plan.list(doubt.kind ? 'doubtful_kind' : 'unknown_kind', { ...aboutProduct(product), kinds });
    }
    members.forEach((member, index) => {
      const about = entryOf(member, product, found(skus[index]));
      if (member.item.variant) variants.update(member.item, member.item.variant, product.code, about);
      else variants.create(member, product.code, about);
    });
  }
  plan.writes.otherBrands = otherBrandsOf(created);
  return plan;
}
