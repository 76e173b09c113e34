import { sql } from 'kysely';
import { primaryKey, required, zeroAtFirst, type AnyDb } from './columns';

const fullDay = [{ open: '09:00', close: '21:00' }];
const friday = [{ open: '14:00', close: '21:00' }];

export async function up(db: AnyDb): Promise<void> {
  await db.schema
    .createTable('branch')
    .addColumn('id', 'integer', (column) => primaryKey(column).check(sql`id = 1`))
    .addColumn('details', 'text', required)
    .execute();
  const details = {
    nameAr: 'فرع الأزاريطة',
    nameEn: 'Azarita Branch',
    addressAr: 'الأزاريطة، الإسكندرية',
    addressEn: 'Azarita, Alexandria',
    phone: '',
    slotCapacity: 10,
    weeklyHours: [fullDay, fullDay, fullDay, fullDay, fullDay, friday, fullDay],
    exceptions: [],
  };
  await db
    .insertInto('branch')
    .values({ id: 1, details: JSON.stringify(details) })
    .execute();

  await db.schema
    .createTable('slots')
    .addColumn('start', 'bigint', primaryKey)
    .addColumn('capacity', 'integer')
    .addColumn('booked', 'integer', (column) => zeroAtFirst(column).check(sql`booked >= 0`))
    .execute();
}
