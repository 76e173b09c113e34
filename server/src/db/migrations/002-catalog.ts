import { isPostgres } from '../engine';
import { addIndex, numberedTable, primaryKey, references, required, unique, type AnyDb } from './columns';

export async function up(db: AnyDb): Promise<void> {
  await db.schema
    .createTable('revisions')
    .addColumn('name', 'text', primaryKey)
    .addColumn('value', 'bigint', required)
    .execute();
  await db
    .insertInto('revisions')
    .values([
      { name: 'catalog', value: 0 },
      { name: 'stock', value: 0 },
    ])
    .execute();

  await numberedTable(db, 'categories')
    .addColumn('code', 'text', unique)
    .addColumn('parentId', 'integer', (column) => column.references('categories.id'))
    .addColumn('nameAr', 'text', required)
    .addColumn('nameEn', 'text', required)
    .addColumn('icon', 'text', required)
    .addColumn('sort', 'integer', required)
    .execute();

  await numberedTable(db, 'products')
    .addColumn('code', 'text', unique)
    .addColumn('item', 'text', required)
    .addColumn('categoryId', 'integer', references('categories.id'))
    .addColumn('brand', 'text', required)
    .addColumn('nameAr', 'text', required)
    .addColumn('nameEn', 'text', required)
    .addColumn('descriptionAr', 'text', required)
    .addColumn('descriptionEn', 'text', required)
    .addColumn('searchTerms', 'text', required)
    .addColumn('imageUrls', 'text', required)
    .addColumn('personalSize', 'integer', required)
    .addColumn('active', 'integer', required)
    .execute();

  await numberedTable(db, 'variants')
    .addColumn('productId', 'integer', references('products.id'))
    .addColumn('sku', 'text', unique)
    .addColumn('label', 'text', required)
    .addColumn('price', 'bigint', required)
    .addColumn('active', 'integer', required)
    .execute();
  await addIndex(db, 'variants', 'productId');

  await db.schema
    .createTable('productPhotos')
    .addColumn('id', 'text', primaryKey)
    .addColumn('productId', 'integer', (column) => column.references('products.id'))
    .addColumn('uploadedAt', 'bigint', required)
    .addColumn('jpeg', isPostgres(db) ? 'bytea' : 'blob', required)
    .execute();
  await addIndex(db, 'productPhotos', 'productId');

  await db.schema
    .createTable('relatedLinks')
    .addColumn('productId', 'integer', references('products.id'))
    .addColumn('relatedProductId', 'integer', references('products.id'))
    .addColumn('kind', 'text', required)
    .addPrimaryKeyConstraint('relatedLinks_key', ['productId', 'kind', 'relatedProductId'])
    .execute();

  await numberedTable(db, 'kits')
    .addColumn('studyYear', 'integer', required)
    .addColumn('titleAr', 'text', required)
    .addColumn('titleEn', 'text', required)
    .addColumn('items', 'text', required)
    .addColumn('active', 'integer', required)
    .execute();
}
