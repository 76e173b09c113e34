import { TEXT_LIMITS } from '@dental/core/api/admin';
import { groupBy } from '@dental/core/group-by';
import type { Sizing } from '@dental/core/kinds/kind';
import { once } from '../../../dictionary/once';
import { recogniseKind, type Recognition } from '../../../dictionary/recognise';
import type { StoredProduct } from '../stored';
import { withSteps, type OnStep } from '../steps';
import type { CatalogIndex } from './catalog-index';
import { isLaidOut, type Item } from './items';
import { brandKeyOf, nameKeyOf } from './keys';
import { FITTING, labelOf, possibleSizes, sizesIn, without, type Form, type Size } from './sizes';

/** The items of a list that are one product. */
export interface Family {
  /** Absent for a new product. */
  stored?: StoredProduct;
  members: Member[];
  /** For a new product whose rows were grouped by their wording. */
  worded?: { name: string; recognition: Recognition };
}

export interface Member {
  item: Item;
  /** For a new variant. */
  label: string;
}

interface Sized {
  item: Item;
  sizes: Size[];
}

export function recognise({ wording, cells }: Item): Recognition {
  const kindOf = (name: string): Recognition =>
    recogniseKind({ name, brand: cells.brand, category: cells.category ?? cells.item });
  const first = kindOf(wording);
  const otherName = [cells.name_ar, cells.name_en].find((name) => name && name !== wording);
  const second = otherName && !first.sure ? kindOf(otherName) : first;
  return second.sure || !first.kind ? second : first;
}

const stemKey = (name: string, sizes: Size[]): string => nameKeyOf(without(name, sizes));
const placeOf = (productId: number, label: string): string => `${productId} ${nameKeyOf(label)}`;
const sizeKeys = (sizes: Size[]): string[] => sizes.map(({ text }) => nameKeyOf(labelOf([text])));

function memberOf({ item, sizes }: Sized): Member {
  const label = labelOf([
    ...sizes.map(({ text }) => text),
    ...(item.cells.variant ? [item.cells.variant] : []),
  ]);
  return { item, label: label.slice(0, TEXT_LIMITS.short) };
}

/** What tells the rows apart goes into their labels, with what is a size for their kind. The rest is the name. */
function labelForms(group: Sized[], sizing: Sizing | undefined): Set<Form> {
  const present = new Set(group.flatMap(({ sizes }) => sizes.map(({ form }) => form)));
  const saidAs = (form: Form, { sizes }: Sized): string =>
    sizeKeys(sizes.filter((size) => size.form === form)).join();
  const differing = [...present].filter(
    (form) => group.length > 1 && new Set(group.map((one) => saidAs(form, one))).size > 1,
  );
  if (group.some(({ item }) => item.cells.variant)) return new Set(differing);
  const forms = [...differing, ...FITTING[sizing ?? 'none'].filter((form) => present.has(form))];
  const isMeasuredToo = forms.length === 0 || sizing === 'iso' || sizing === 'gauge';
  return new Set(isMeasuredToo ? [...forms, 'measure'] : forms);
}

function newFamilies(group: Sized[], recognition: Recognition, isBesideStored = false): Family[] {
  const forms = labelForms(group, recognition.kind?.sizing);
  const labelled = group.map(({ item, sizes }) => {
    const inLabel = sizes.filter(({ form }) => forms.has(form));
    return { item, label: memberOf({ item, sizes: inLabel }).label, name: without(item.wording, inLabel) };
  });
  // A row with no size, or with a size that another SKU has too, can't be told from the others as a variant.
  const taken = new Set(['']);
  const isVariant = labelled.map(
    ({ label }) => !taken.has(label.toLowerCase()) && taken.add(label.toLowerCase()),
  );
  const together = labelled.filter((_, index) => isVariant[index]);
  const apart = labelled.filter((_, index) => !isVariant[index]).map((member) => [member]);
  // One sized row beside such a product keeps its wording whole, or the two products would have one name.
  const [lone] = (isBesideStored || apart.length > 0) && together.length === 1 ? together : [];
  if (lone) Object.assign(lone, memberOf({ item: lone.item, sizes: [] }), { name: lone.item.wording });
  return [together, ...apart].flatMap((members) =>
    members[0] ? { members, worded: { name: members[0].name, recognition } } : [],
  );
}

/** The item as a further size of a stored product, if it says all that the product's name does and more. */
function asSizeOf(
  host: StoredProduct,
  { item, sizes }: Sized,
  sizing: Sizing | undefined,
  catalog: CatalogIndex,
): Member | undefined {
  const keys = sizeKeys(sizes);
  const inName = [host.nameEn, host.nameAr]
    .filter(Boolean)
    .map((name) => sizeKeys(possibleSizes(sizesIn(name), sizing)))
    .sort((a, b) => b.length - a.length)[0];
  if (!inName?.every((key) => keys.includes(key)) || catalog.variantLabelled(host, '')) return undefined;
  const member = memberOf({ item, sizes: sizes.filter((_, index) => !inName.includes(keys[index] ?? '')) });
  return member.label ? member : undefined;
}

function productsByStem({ stored }: CatalogIndex): Map<string, { name: string; product: StoredProduct }[]> {
  const names = stored.products.flatMap((product) =>
    [product.nameEn, product.nameAr].flatMap((name) => (name ? { name, product } : [])),
  );
  return groupBy(
    names,
    ({ name, product }) => `${brandKeyOf(product.brand)} ${stemKey(name, sizesIn(name))}`,
  );
}

/** Rows that differ only in size join the stored product `host` where they fit it, and are new ones otherwise. */
function placeSizes(
  fresh: Sized[],
  host: StoredProduct | undefined,
  recognition: Recognition,
  catalog: CatalogIndex,
  taken: Set<string>,
): Family[] {
  if (!host) return newFamilies(fresh, recognition);
  const members: Member[] = [];
  const rest = fresh.filter((one) => {
    const member = asSizeOf(host, one, recognition.kind?.sizing, catalog);
    const twin = member && catalog.variantLabelled(host, member.label);
    if (!member || taken.has(placeOf(host.id, member.label)) || (twin && one.item.cells.sku)) return true;
    // "Gloves size M" is the "Gloves M" of an earlier list.
    one.item.variant = twin;
    taken.add(placeOf(host.id, member.label));
    members.push(member);
    return false;
  });
  return [{ stored: host, members }, ...newFamilies(rest, recognition, true)];
}

/** Groups the new items whose wording differs only in size. The known ones show where a new size belongs. */
function* groupByWording(items: Item[], catalog: CatalogIndex, onStep?: OnStep): Generator<Family> {
  const storedByStem = once(() => productsByStem(catalog));
  const taken = new Set(
    items.flatMap(({ variant }) => (variant ? placeOf(variant.productId, variant.label) : [])),
  );
  const sized = items.map((item) => {
    const sizes = sizesIn(item.wording);
    return {
      item,
      sizes,
      stem: sizes.length > 0 || item.cells.variant ? stemKey(item.wording, sizes) : item.nameKey,
    };
  });
  const byStem = groupBy(sized, ({ item, stem }) => `${item.brandKey} ${stem}`);

  for (const [, [stem, alike]] of withSteps([...byStem], 'Telling the kind of name', onStep)) {
    const firstNew = alike.find(({ item }) => !item.variant)?.item;
    if (!firstNew) continue;
    // Only the kind says whether "A2" or "25" is a size.
    const recognition = recognise(firstNew);
    const narrow = (sizes: Size[]): Size[] => possibleSizes(sizes, recognition.kind?.sizing);
    const narrowed = alike.map((one) => {
      const sizes = narrow(one.sizes);
      return sizes.length === one.sizes.length
        ? one
        : { item: one.item, sizes, stem: stemKey(one.item.wording, sizes) };
    });
    const hosts = new Map(
      storedByStem()
        .get(stem)
        ?.map(({ name, product }) => [stemKey(name, narrow(sizesIn(name))), product]),
    );

    for (const [key, group] of groupBy(narrowed, (one) => one.stem)) {
      const fresh = group.filter(({ item }) => !item.variant);
      if (!fresh[0]) continue;
      const sibling = group.find(({ item }) => item.variant)?.item.variant;
      const host = sibling ? catalog.productOf(sibling) : hosts.get(key);
      yield* placeSizes(
        fresh,
        host,
        fresh[0].item === firstNew ? recognition : recognise(fresh[0].item),
        catalog,
        taken,
      );
    }
  }
}

/** Sorts a list's items into products, in the list's order. */
export function groupFamilies(items: Item[], catalog: CatalogIndex, onStep?: OnStep): Family[] {
  const storedOf = ({ variant, cells, wording }: Item): StoredProduct | undefined => {
    if (variant) return catalog.productOf(variant);
    // Under the heading "product", a code and a name can look alike.
    const code =
      cells.product ?? (cells.sku && cells.variant && wording === cells.name ? wording : cells.sku);
    return code ? catalog.product(code) : undefined;
  };
  const isWorded = (item: Item): boolean => !isLaidOut(item.cells) && item.wording !== '';
  const isFree = (item: Item): boolean => isWorded(item) && !storedOf(item);
  const worded = items.some(isFree)
    ? [
        ...groupByWording(
          items.filter((item) => isFree(item) || (item.variant && isWorded(item))),
          catalog,
          onStep,
        ),
      ]
    : [];

  const families = new Map<unknown, Family>();
  const places = new Map(
    worded.flatMap((family) => family.members.map((member) => [member.item, { family, member }])),
  );
  for (const item of items) {
    const place = places.get(item);
    const stored = place ? place.family.stored : storedOf(item);
    const key = stored ?? place?.family ?? (item.cells.product ?? item.cells.sku)?.toLowerCase() ?? item;
    const family = families.get(key) ?? { stored, members: [], worded: place?.family.worded };
    family.members.push(place?.member ?? { item, label: item.cells.variant ?? '' });
    families.set(key, family);
  }
  return [...families.values()];
}
