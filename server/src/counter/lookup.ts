import type { Answer } from '@dental/core/api/contract';
import { matchName, nameWords, soundOf } from '@dental/core/counter/names';
import { parseCodeAtEnd, parseScannedCode } from '@dental/core/counter/scanned-code';
import { cleanTyped } from '@dental/core/digits';
import { parseIdentifier } from '@dental/core/identifier';
import { OPEN_STATUSES } from '@dental/core/orders/status';
import { oneOf } from '../db/one-of';
import type { Db } from '../db/tables';
import { readEntries } from './entries';
import { customersWith } from '../orders/name-index';

const MOST_RESULTS = 20;
const SHORTEST_PART = 3;

/** The latest orders of these customers. */
async function ordersOf(db: Db, userIds: string[]): Promise<string[]> {
  if (userIds.length === 0) return [];
  const rows = await db
    .selectFrom('orders')
    .select('id')
    .where('userId', ...oneOf(db, userIds))
    .orderBy('createdAt', 'desc')
    .limit(MOST_RESULTS)
    .execute();
  return rows.map((row) => row.id);
}

async function customersMatching(db: Db, text: string): Promise<string[]> {
  const identifier = parseIdentifier(text);
  if (identifier) {
    const users = await db.selectFrom('users').select('id').where('authId', '=', identifier).execute();
    return users.map((user) => user.id);
  }
  const words = nameWords(text);
  const bySpelling = await customersWith(db, words, MOST_RESULTS);
  return [...bySpelling, ...(await customersWith(db, words.map(soundOf), MOST_RESULTS - bySpelling.length))];
}

/** Open orders are few, so a part of a code, name, number or address is enough to find one. */
async function openOrdersMatching(db: Db, text: string): Promise<string[]> {
  const open = await db
    .selectFrom('orders')
    .leftJoin('users', 'users.id', 'orders.userId')
    .select(['orders.id', 'code', 'name', 'authId'])
    .where('status', 'in', OPEN_STATUSES)
    .orderBy('slotStart')
    .orderBy('orders.createdAt')
    .orderBy('orders.id')
    .execute();
  const words = nameWords(text);
  const part = cleanTyped(text).toLowerCase().replace(/\s/g, '');
  const contact =
    parseIdentifier(text) ?? (/^[\d()+-]+$/.test(part) ? part.replace(/^00(?=201)|\D/g, '') : part);
  const matches = open.map(({ id, code, name, authId }) => {
    const isInCode = part.length >= SHORTEST_PART && code.toLowerCase().includes(part);
    // An address counts only from its start, or "Mai" would find everyone at Gmail.
    const isInContact =
      contact.length >= SHORTEST_PART &&
      (authId?.startsWith('+') ? authId.includes(contact) : authId?.startsWith(contact));
    return { id, by: isInCode || isInContact ? 'spelling' : matchName(words, name ?? '') };
  });
  return ['spelling', 'sound'].flatMap((by) =>
    matches.filter((match) => match.by === by).map(({ id }) => id),
  );
}

async function ordersWithCode(db: Db, code: string | null): Promise<string[]> {
  if (!code) return [];
  const rows = await db.selectFrom('orders').select('id').where('code', '=', code).execute();
  return rows.map((row) => row.id);
}

async function ordersMatching(db: Db, text: string): Promise<string[]> {
  const open = await openOrdersMatching(db, text);
  const past = open.length < MOST_RESULTS ? await ordersOf(db, await customersMatching(db, text)) : [];
  return [...new Set([...open, ...past])].slice(0, MOST_RESULTS);
}

export async function lookUp(db: Db, text: string, now: number): Promise<Answer<'GET /queue/lookup'>> {
  const exact = await ordersWithCode(db, parseScannedCode(text));
  const matching = exact.length > 0 ? [] : await ordersMatching(db, text);
  if (matching.length > 0) return { orders: await readEntries(db, matching, now), isCode: false };

  // Tried last, since a name or a number can end in somebody else's code by chance.
  const ids = exact.length > 0 ? exact : await ordersWithCode(db, parseCodeAtEnd(text));
  return { orders: await readEntries(db, ids, now), isCode: ids.length > 0 };
}
