import { addIndex, belongsTo, primaryKey, required, unique, zeroAtFirst, type AnyDb } from './columns';

export async function up(db: AnyDb): Promise<void> {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('authId', 'text', unique)
    .addColumn('name', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('studyYear', 'integer')
    .addColumn('language', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('deleteRequestedAt', 'bigint')
    .execute();
  await addIndex(db, 'users', 'role');
  await addIndex(db, 'users', 'deleteRequestedAt');

  await db.schema
    .createTable('tokens')
    .addColumn('hash', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('lastUsedAt', 'bigint', required)
    .execute();
  await addIndex(db, 'tokens', 'userId');

  await db.schema
    .createTable('signInAttempts')
    .addColumn('identifier', 'text', primaryKey)
    .addColumn('lastSentAt', 'bigint', zeroAtFirst)
    .addColumn('codesSent', 'integer', zeroAtFirst)
    .addColumn('countedSince', 'bigint', zeroAtFirst)
    .addColumn('wrongTries', 'integer', zeroAtFirst)
    .addColumn('lastWrongAt', 'bigint', zeroAtFirst)
    .execute();

  await db.schema
    .createTable('signInCodes')
    .addColumn('identifier', 'text', belongsTo('signInAttempts.identifier'))
    .addColumn('hash', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await addIndex(db, 'signInCodes', 'identifier');

  await db.schema
    .createTable('signInSources')
    .addColumn('addressHash', 'text', primaryKey)
    .addColumn('codesSent', 'integer', zeroAtFirst)
    .addColumn('countedSince', 'bigint', zeroAtFirst)
    .execute();

  await db.schema.createTable('pendingScrubs').addColumn('id', 'text', primaryKey).execute();
}
