import { join } from 'node:path';
import { openCatalog } from '@dental/core/catalog/catalog';
import { relatedRows } from '@dental/core/catalog/related';
import { groupsOf } from '@dental/core/catalog/shelves';
import { searchEngineFor } from '@dental/core/search/engine';
import { Kysely, Migrator } from 'kysely';
import { expect, inject, onTestFinished, test } from 'vitest';
import { createStorage } from '../../test/storage';
import { change } from '../db/change';
import { migrations } from '../db/migrations';
import { openDatabase, SQLITE_FILE } from '../db/open';
import { postgresDialect } from '../db/postgres';
import { currentRevisions } from '../db/revisions';
import { sqliteDialect } from '../db/sqlite';
import type { Tables } from '../db/tables';
import { dictionary } from '../dictionary/dictionary';
import { publishDictionary } from './kinds';
import { shelfFinder } from './shelves';
import { readSnapshot } from './snapshot';

/** Opens a database that `fill` wrote to before there were kinds. */
async function openUpgraded(fill?: (db: Kysely<Tables>) => Promise<void>) {
  const { environment, remove } = await createStorage(inject('postgresUrl'));
  const { DATABASE_URL, DATA_DIR } = environment;
  const dialect = DATABASE_URL ? postgresDialect(DATABASE_URL) : sqliteDialect(join(DATA_DIR, SQLITE_FILE));
  const old = new Kysely<Tables>({ dialect });
  await new Migrator({ db: old, provider: { getMigrations: async () => migrations } }).migrateTo(
    '008-order-stamps',
  );
  await fill?.(old);
  await old.destroy();
  const db = await openDatabase(environment);
  onTestFinished(() => db.destroy().then(remove));
  return { db, clock: Date.now };
}

async function fillOldShop(db: Kysely<Tables>) {
  const shelf = { nameAr: 'رف', nameEn: 'My Shelf', icon: 'parcel', sort: 1 };
  await db
    .insertInto('categories')
    .values({ ...shelf, id: 1, code: 'mine', parentId: null })
    .execute();
  await db
    .insertInto('categories')
    .values({ ...shelf, id: 2, code: 'my-shelf', parentId: 1 })
    .execute();
  const rows = [
    ['own-1', 'Medica Latex Examination Gloves'],
    ['latex-gloves', 'House gloves, sold in one size'],
    ['house-special', 'Zorbex One'],
    ['house-special', 'Zorbex Two'],
  ];
  for (const [at, [item, nameEn]] of rows.entries()) {
    const id = at + 1;
    const texts = { brand: '', nameAr: nameEn, descriptionAr: '', descriptionEn: '', imageUrls: '[]' };
    const searchTerms = JSON.stringify(id === 3 ? ['زوربة'] : []);
    await db
      .insertInto('products')
      .values({
        ...texts,
        id,
        code: `own-${id}`,
        item,
        nameEn,
        categoryId: 2,
        searchTerms,
        personalSize: 0,
        active: 1,
      })
      .execute();
    await db
      .insertInto('variants')
      .values({ id, productId: id, sku: `S${id}`, label: '', price: 100, active: 1 })
      .execute();
  }
  await db
    .insertInto('relatedLinks')
    .values({ productId: 1, relatedProductId: 3, kind: 'used_with' })
    .execute();
}

test("a stored catalog gains its kinds, and keeps the manager's terms, links, shelves and sizes", async () => {
  const { db } = await openUpgraded(fillOldShop);
  const catalog = openCatalog(await readSnapshot(db, 1));
  const found = (query: string) =>
    searchEngineFor(catalog)
      .search(query)
      .map(({ productId }) => productId);
  const row = (id: number, name: 'otherBrands' | 'usedWith') =>
    relatedRows(catalog, catalog.productById.get(id)!, id)[name].map(({ product }) => product.id);

  expect(catalog.products).toMatchObject([
    { item: 'latex-gloves', kindDoubtful: false, personalSize: true, categoryId: 2 },
    { item: 'latex-gloves', personalSize: false },
    { item: '', searchTerms: ['زوربة'] },
    { item: '' },
  ]);
  expect(found('قفازات').sort()).toEqual([1, 2]);
  expect(found('زوربة')[0]).toBe(3);
  expect([row(1, 'otherBrands'), row(1, 'usedWith'), row(3, 'otherBrands')]).toEqual([[2], [3], [4]]);
  expect(groupsOf(catalog).map(({ shelves }) => shelves.map(({ id }) => id))).toEqual([[2]]);
});

test("the catalog's version moves once for each new dictionary", async () => {
  const context = await openUpgraded();
  const versionAfterStart = async () => {
    await publishDictionary(context);
    return (await currentRevisions(context.db)).catalog;
  };
  const first = await versionAfterStart();
  expect(first).toBeGreaterThan(0);
  expect(await versionAfterStart()).toBe(first);

  await context.db.updateTable('revisions').set({ value: 1 }).where('name', '=', 'dictionary').execute();
  expect(await versionAfterStart()).toBeGreaterThan(first);
});

test("a kind's shelf is made once, under its group, even where a manager's group has taken its code", async () => {
  const context = await openUpgraded();
  const { db } = context;
  const own = {
    code: 'gloves',
    parentId: null,
    nameAr: 'قفازات',
    nameEn: 'All Gloves',
    icon: 'gloves',
    sort: 1,
  };
  await db.insertInto('categories').values(own).execute();
  const shelfOf = (code: string) =>
    change(context, null, ({ tx }) => shelfFinder(tx)(dictionary().kindByCode.get(code) ?? null));

  const [gloves, other] = [await shelfOf('latex-gloves'), await shelfOf('')];
  expect([await shelfOf('nitrile-gloves'), await shelfOf('')]).toEqual([gloves, other]);
  const catalog = openCatalog(await readSnapshot(db, 1));
  const groupOf = (id: number) => catalog.categoryById.get(catalog.categoryById.get(id)!.parentId!)?.nameEn;
  expect([groupOf(gloves), groupOf(other)]).toEqual(['Infection Control', 'Other']);
  expect(groupsOf(catalog)).toEqual([]);
});
