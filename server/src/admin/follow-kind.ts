import { TEXT_LIMITS, type ProductForm } from '@dental/core/api/admin';
import type { Product } from '@dental/core/api/catalog';
import type { Kind } from '@dental/core/kinds/kind';
import type { Selectable } from 'kysely';
import { shelfFinder, shelfOfKind } from '../catalog/shelves';
import type { Db, Tables } from '../db/tables';
import { dictionary } from '../dictionary/dictionary';
import { missingName } from '../dictionary/names';
import { recogniseKind } from '../dictionary/recognise';
import { toFlag } from './rows';

type Names = Pick<Product, 'nameAr' | 'nameEn' | 'brand'>;
type KindField = 'item' | 'kindDoubtful' | 'categoryId' | 'personalSize' | 'nameAr' | 'nameEn';
type Given = Pick<ProductForm, KindField | 'brand'>;
type KindColumns = Pick<Selectable<Tables['products']>, KindField>;

function kindOf(code: string): Kind | null {
  return dictionary().kindByCode.get(code) ?? null;
}

/** What each name would be if it were made from the other. */
function madeNames({ nameAr, nameEn, brand }: Names, kind: Kind | null): Pick<Names, 'nameAr' | 'nameEn'> {
  return {
    nameAr: missingName('ar', kind, { name: nameEn, brand }).slice(0, TEXT_LIMITS.name),
    nameEn: missingName('en', kind, { name: nameAr, brand }).slice(0, TEXT_LIMITS.name),
  };
}

/** Leaves out what the old kind supplied and nobody has changed since. */
async function withoutOldKind(tx: Db, given: Given, stored: Product): Promise<Given> {
  const kind = kindOf(stored.item);
  const made = madeNames(stored, kind);
  const shelf = await tx
    .selectFrom('categories')
    .select('code')
    .where('id', '=', stored.categoryId)
    .executeTakeFirst();
  const isKindsShelf = given.categoryId === stored.categoryId && shelf?.code === shelfOfKind(kind).code;
  const [madeName, alsoMade] = (['nameAr', 'nameEn'] as const).filter((name) => stored[name] === made[name]);
  // Where either could have been made from the other, there is no telling which is the shop's own.
  const staleName = madeName && !alsoMade && given[madeName] === stored[madeName] && { [madeName]: '' };
  return { ...given, ...(isKindsShelf && { categoryId: undefined }), ...staleName };
}

function tellKind({ nameAr, nameEn, brand }: Names): Pick<Product, 'item' | 'kindDoubtful'> {
  const { kind, sure } = recogniseKind({ name: `${nameEn} ${nameAr}`.trim(), brand });
  return { item: kind?.code ?? '', kindDoubtful: kind !== null && !sure };
}

/** Fills in from a product's kind whatever the manager left open. */
export async function followKind(tx: Db, form: Given, stored?: Product): Promise<KindColumns> {
  const { item, kindDoubtful = false } =
    form.item === undefined ? tellKind(form) : { ...form, item: form.item };
  const given = stored && stored.item !== item ? await withoutOldKind(tx, form, stored) : form;
  const kind = kindOf(item);
  const made = kind && !kindDoubtful ? madeNames(given, kind) : given;
  return {
    item,
    kindDoubtful: toFlag(kindDoubtful),
    categoryId: given.categoryId ?? (await shelfFinder(tx)(kind)),
    personalSize: toFlag(given.personalSize ?? kind?.worn ?? false),
    nameAr: given.nameAr || made.nameAr,
    nameEn: given.nameEn || made.nameEn,
  };
}
