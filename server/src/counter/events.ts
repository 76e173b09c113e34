import type { OrderEvent } from '@dental/core/api/orders';
import { groupBy } from '@dental/core/group-by';
import { formatIdentifier } from '@dental/core/identifier';
import { leftToRight } from '@dental/core/language';
import type { Selectable } from 'kysely';
import { oneOf } from '../db/one-of';
import type { Db } from '../db/tables';
import type { OrderTables } from '../db/tables/orders';

export type EventWithWorker = Selectable<OrderTables['orderEvents']> & {
  name: string | null;
  authId: string | null;
};

/** Two workers who have one name each get their number or address beside it. */
function tellNamesakesApart(events: EventWithWorker[]): EventWithWorker[] {
  const shared = new Set(
    Array.from(groupBy(events, (event) => event.name))
      .filter(([, named]) => named.some((event) => event.actorId !== named[0]?.actorId))
      .map(([name]) => name),
  );
  return events.map((event) =>
    event.name && event.authId && shared.has(event.name)
      ? { ...event, name: `${event.name} (${leftToRight(formatIdentifier(event.authId))})` }
      : event,
  );
}

export async function readEvents(
  db: Db,
  orderIds: string[],
  kinds: OrderEvent['kind'][],
): Promise<EventWithWorker[]> {
  const events = await db
    .selectFrom('orderEvents')
    .leftJoin('users', 'users.id', 'orderEvents.actorId')
    .selectAll('orderEvents')
    .select(['name', 'authId'])
    .where('orderId', ...oneOf(db, orderIds))
    .where('kind', 'in', kinds)
    .orderBy('orderEvents.id')
    .execute();
  return tellNamesakesApart(events);
}
