import { hash } from 'node:crypto';
import type { Kind } from '@dental/core/kinds/kind';
import { change, type Records } from '../db/change';
import { currentRevisions, nextRevision } from '../db/revisions';
import type { Flag } from '../db/tables/flag';
import { dictionary } from '../dictionary/dictionary';

/** The columns of a product that follow from its kind. Write them whenever a product is given one. */
export function kindColumns(
  kind: Kind | null,
  sure: boolean,
): { item: string; kindDoubtful: Flag; personalSize: Flag } {
  return { item: kind?.code ?? '', kindDoubtful: kind && !sure ? 1 : 0, personalSize: kind?.worn ? 1 : 0 };
}

/** Of a kind that no product has, a phone needs only the words, by which it knows to say "No matches". */
export function kindsFor(products: { item: string }[]): Kind[] {
  const stocked = new Set(products.map(({ item }) => item));
  return dictionary().kinds.map((kind) =>
    stocked.has(kind.code) ? kind : { ...kind, tradeNames: [], usedWith: [] },
  );
}

/** Moves the catalog's version if this release's dictionary is not the one that phones were sent. */
export async function publishDictionary(context: Records): Promise<void> {
  const fingerprint = hash('sha256', JSON.stringify(dictionary().kinds), 'buffer').readUIntBE(0, 6);
  if ((await currentRevisions(context.db)).dictionary === fingerprint) return;
  await change(context, null, async (current) => {
    await nextRevision(current, 'catalog');
    await current.tx
      .updateTable('revisions')
      .set({ value: fingerprint })
      .where('name', '=', 'dictionary')
      .execute();
  });
}
