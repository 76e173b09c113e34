import { addIndex, primaryKey, required, type AnyDb } from './columns';

export async function up(db: AnyDb): Promise<void> {
  await db.schema.alterTable('users').addColumn('untaggedId', 'text').execute();
  await db.schema.alterTable('users').addColumn('blockedAt', 'bigint').execute();
  await addIndex(db, 'users', 'untaggedId');
  await addIndex(db, 'users', 'blockedAt');
  const tagged = db.selectFrom('users').select(['id', 'authId']).where('authId', 'like', '%+%@%');
  for (const { id, authId } of await tagged.execute()) {
    const untaggedId = String(authId).replace(/\+[^@]*@/, '@');
    await db.updateTable('users').set({ untaggedId }).where('id', '=', id).execute();
  }

  const { details } = await db.selectFrom('branch').select('details').executeTakeFirstOrThrow();
  const limited = { ...(JSON.parse(String(details)) as object), newCustomerLimitEgp: '200000.00' };
  await db
    .updateTable('branch')
    .set({ details: JSON.stringify(limited) })
    .execute();

  await db.schema
    .createTable('issuedCodes')
    .addColumn('hash', 'text', primaryKey)
    .addColumn('identifier', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('reusable', 'integer', required)
    .execute();

  await db.schema
    .createTable('unusedSmsCodes')
    .addColumn('date', 'text', primaryKey)
    .addColumn('count', 'integer', required)
    .execute();

  await db.schema
    .createTable('upkeep')
    .addColumn('name', 'text', primaryKey)
    .addColumn('at', 'bigint', required)
    .execute();
}
