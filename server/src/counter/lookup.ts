import { MAX_LOOKUP_RESULTS, type Lookup } from '@dental/core/api/counter';
import { matchOrders } from '@dental/core/counter/lookup';
import { nameWords, soundKeys } from '@dental/core/counter/names';
import { parseCodeAtEnd, parseScannedCode } from '@dental/core/counter/scanned-code';
import { parseIdentifier } from '@dental/core/identifier';
import { OPEN_STATUSES } from '@dental/core/orders/status';
import { oneOf } from '../db/one-of';
import type { Db } from '../db/tables';
import { customersWith } from '../orders/name-index';
import { readEntries } from './entries';

/** One more than is shown, to tell whether there are more. */
const MOST_READ = MAX_LOOKUP_RESULTS + 1;

interface Match {
  id: string;
  soundsAlike: boolean;
}

async function latestOrdersOf(db: Db, userIds: string[], soundsAlike: boolean): Promise<Match[]> {
  if (userIds.length === 0) return [];
  const rows = await db
    .selectFrom('orders')
    .select('id')
    .where('userId', ...oneOf(db, userIds))
    .orderBy('createdAt', 'desc')
    .limit(MOST_READ)
    .execute();
  return rows.map(({ id }) => ({ id, soundsAlike }));
}

/** Past orders are many, so these need the whole number or address, or whole words of the name. */
async function pastOrdersMatching(db: Db, text: string): Promise<Match[]> {
  const identifier = parseIdentifier(text);
  if (identifier) {
    const user = await db
      .selectFrom('users')
      .select('id')
      .where('authId', '=', identifier)
      .executeTakeFirst();
    return latestOrdersOf(db, user ? [user.id] : [], false);
  }
  const words = nameWords(text);
  const spellings = words.map((word) => [word]);
  const spelt = await latestOrdersOf(db, await customersWith(db, spellings, MOST_READ), false);
  if (spelt.length === MOST_READ) return spelt;
  const alike = await customersWith(db, words.map(soundKeys), MOST_READ);
  return [...spelt, ...(await latestOrdersOf(db, alike, true))];
}

async function openOrdersMatching(db: Db, text: string): Promise<Match[]> {
  const open = await db
    .selectFrom('orders')
    .leftJoin('users', 'users.id', 'orders.userId')
    .select(['orders.id', 'code', 'name', 'authId as contact'])
    .where('status', 'in', OPEN_STATUSES)
    .orderBy('slotStart')
    .orderBy('orders.createdAt')
    .orderBy('orders.id')
    .execute();
  return matchOrders(text, open).map(({ order, soundsAlike }) => ({ id: order.id, soundsAlike }));
}

async function ordersMatching(db: Db, text: string): Promise<Match[]> {
  const open = await openOrdersMatching(db, text);
  if (open.length >= MOST_READ) return open;
  const all = [...open, ...(await pastOrdersMatching(db, text))];
  return all.filter(({ id }, index) => all.findIndex((first) => first.id === id) === index);
}

async function ordersWithCode(db: Db, code: string | null): Promise<Match[]> {
  if (!code) return [];
  const rows = await db.selectFrom('orders').select('id').where('code', '=', code).execute();
  return rows.map(({ id }) => ({ id, soundsAlike: false }));
}

async function findMatches(db: Db, text: string): Promise<{ matches: Match[]; isCode: boolean }> {
  const exact = await ordersWithCode(db, parseScannedCode(text));
  if (exact.length > 0) return { matches: exact, isCode: true };
  const matches = await ordersMatching(db, text);
  if (matches.length > 0) return { matches, isCode: false };
  // Tried last, since a name or a number can end in somebody else's code by chance.
  const atEnd = await ordersWithCode(db, parseCodeAtEnd(text));
  return { matches: atEnd, isCode: atEnd.length > 0 };
}

export async function lookUp(db: Db, text: string, now: number): Promise<Lookup> {
  const { matches, isCode } = await findMatches(db, text);
  const shown = new Map(matches.slice(0, MAX_LOOKUP_RESULTS).map(({ id, soundsAlike }) => [id, soundsAlike]));
  const entries = await readEntries(db, [...shown.keys()], now);
  return {
    orders: entries.map((entry) => ({ ...entry, soundsAlike: shown.get(entry.id) ?? false })),
    isCode,
    hasMore: matches.length > shown.size,
  };
}
