import { groupBy } from '@dental/core/group-by';
import { dictionary } from '../../dictionary/dictionary';
import { recogniseKind } from '../../dictionary/recognise';
import { inBatches } from '../batches';
import { zeroAtFirst, type AnyDb } from './columns';

/** The most links of one sort that a product's form accepts. */
const MOST_LINKS = 50;

interface StoredProduct {
  id: number;
  item: string;
  brand: string;
  nameAr: string;
  nameEn: string;
  personalSize: number;
}

function withKind({ id, brand, nameAr, nameEn, personalSize }: StoredProduct) {
  const byEnglish = recogniseKind({ name: nameEn, brand });
  const byArabic = byEnglish.sure ? byEnglish : recogniseKind({ name: nameAr, brand });
  const { kind, sure } = byArabic.sure || !byEnglish.kind ? byArabic : byEnglish;
  return {
    id,
    item: kind?.code ?? '',
    kindDoubtful: Number(kind !== null && !sure),
    personalSize: kind?.worn && sure ? 1 : personalSize,
  };
}
type Recognised = ReturnType<typeof withKind>;

/** A shop's own `item` said that these are each other's other brands. Links say so where their kinds don't. */
function linksWithin(group: Recognised[]): Record<string, unknown>[] {
  const isSure = ({ item, kindDoubtful }: Recognised): boolean => item !== '' && !kindDoubtful;
  const linkable = group.slice(0, MOST_LINKS);
  return group.flatMap((product) =>
    linkable
      .filter(
        (other) => other !== product && !(isSure(product) && isSure(other) && other.item === product.item),
      )
      .map((other) => ({ productId: product.id, relatedProductId: other.id, kind: 'other_brand' })),
  );
}

/** `item` becomes the code of a kind in the dictionary. Names, terms, links and shelves stay as they are. */
export async function up(db: AnyDb): Promise<void> {
  await db.schema.alterTable('products').addColumn('kindDoubtful', 'integer', zeroAtFirst).execute();
  await db.insertInto('revisions').values({ name: 'dictionary', value: 0 }).execute();

  const stored = await db
    .selectFrom('products')
    .select(['id', 'item', 'brand', 'nameAr', 'nameEn', 'personalSize'])
    .orderBy('id')
    .$castTo<StoredProduct>()
    .execute();
  const kindless = stored.filter(({ item }) => !dictionary().kindByCode.has(item));
  const groups = [...groupBy(kindless, ({ item }) => item).values()].map((group) => group.map(withKind));
  for (const { id, ...fields } of groups.flat()) {
    await db.updateTable('products').set(fields).where('id', '=', id).execute();
  }
  await inBatches(groups.flatMap(linksWithin), (links) =>
    db
      .insertInto('relatedLinks')
      .values(links)
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
}
