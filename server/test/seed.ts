import { randomUUID } from 'node:crypto';
import type { Role } from '@dental/core/accounts';
import type { Line } from '@dental/core/orders/lines';
import { issueToken } from '../src/auth/tokens';
import { grantRole } from '../src/auth/users';
import { change } from '../src/db/change';
import type { Db } from '../src/db/tables';
import { lockStock } from '../src/stock/ledger';

/** Signs accounts in through the database, for servers whose printed codes are not at hand. */
export function issueTokens(db: Db, count: number, role: Role = 'student'): Promise<string[]> {
  return change({ db, clock: Date.now }, null, async (current) => {
    const tokens: string[] = [];
    while (tokens.length < count) {
      const { id } = await grantRole(current, `${randomUUID()}@example.test`, role);
      const profile = { name: `Test ${role}`, language: 'en' as const, studyYear: 2 };
      await current.tx.updateTable('users').set(profile).where('id', '=', id).execute();
      tokens.push(await issueToken(current, id));
    }
    return tokens;
  });
}

/** The lines of a year's kit, after a delivery of enough of each for `orders` kits. */
export function stockKit(db: Db, studyYear: number, orders: number): Promise<Line[]> {
  return change({ db, clock: Date.now }, null, async (current) => {
    const { items } = await current.tx
      .selectFrom('kits')
      .select('items')
      .where('studyYear', '=', studyYear)
      .executeTakeFirstOrThrow();
    const lines = JSON.parse(items) as Line[];
    const stock = await lockStock(
      current,
      lines.map((line) => line.variantId),
    );
    for (const { variantId, qty } of lines) stock.move(variantId, 'received', { onHand: qty * orders });
    await stock.save();
    return lines;
  });
}
