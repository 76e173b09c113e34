import type { OrderEvent } from '@dental/core/api/orders';
import type { Selectable } from 'kysely';
import { oneOf } from '../db/one-of';
import type { Db } from '../db/tables';
import type { OrderTables } from '../db/tables/orders';

export type EventWithWorker = Selectable<OrderTables['orderEvents']> & {
  name: string | null;
  authId: string | null;
};

export function readEvents(
  db: Db,
  orderIds: string[],
  kinds: OrderEvent['kind'][],
): Promise<EventWithWorker[]> {
  return db
    .selectFrom('orderEvents')
    .leftJoin('users', 'users.id', 'orderEvents.actorId')
    .selectAll('orderEvents')
    .select(['name', 'authId'])
    .where('orderId', ...oneOf(db, orderIds))
    .where('kind', 'in', kinds)
    .orderBy('orderEvents.id')
    .execute();
}
