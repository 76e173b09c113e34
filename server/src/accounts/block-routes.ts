import { isStaff } from '@dental/core/accounts';
import type { BlockedAccount } from '@dental/core/api/team';
import type { Bilingual } from '@dental/core/language';
import { OPEN_STATUSES } from '@dental/core/orders/status';
import { accountRefusal } from '../auth/refusals';
import { lockOwnersAccounts } from '../auth/users';
import type { Context } from '../context';
import type { Change } from '../db/change';
import { oneOf } from '../db/one-of';
import { ownerOf, type User } from '../db/tables/accounts';
import { found } from '../http/refusal';
import type { Router } from '../http/router';
import { sendOrderMessages } from '../orders/send-messages';
import { cancelForBranch } from '../orders/transitions';
import { lockOrdersToCancel } from './cancel-orders';

const REASON: Bilingual = { en: 'The branch has blocked this account.', ar: 'أوقف الفرع هذا الحساب.' };

function toBlocked({ id, name, authId }: User): BlockedAccount {
  return { id, name, identifier: authId };
}

/** A block covers the addresses that differ from the account's only by a +tag. Returns the customers among them. */
async function setBlock(current: Change, userId: string, blockedAt: number | null): Promise<User[]> {
  const { tx } = current;
  const owned = await lockOwnersAccounts(current, userId);
  const { role } = found(owned.find(({ id }) => id === userId));
  if (blockedAt !== null && isStaff(role)) throw accountRefusal('staff_not_blocked');
  const accounts = owned.filter((account) => blockedAt === null || !isStaff(account.role));
  const ids = accounts.map(({ id }) => id);
  await tx
    .updateTable('users')
    .set({ blockedAt })
    .where('id', ...oneOf(tx, ids))
    .execute();
  return accounts;
}

export function serveBlocks(route: Router, context: Context): void {
  const { db } = context;

  route('GET /admin/blocked', async () => {
    const blocked = db.selectFrom('users').selectAll().where('blockedAt', 'is not', null);
    // Of an owner's accounts, one stands for all.
    const byOwner = new Map(
      (await blocked.orderBy('blockedAt', 'desc').orderBy('authId').execute()).map((user) => [
        ownerOf(user),
        user,
      ]),
    );
    return { accounts: [...byOwner.values()].map(toBlocked) };
  });

  route('PUT /admin/blocked/:id', async ({ params, commit }) => {
    const outcome = await commit(async (current) => {
      const accounts = new Map(
        (await setBlock(current, params.id, current.now)).map((user) => [user.id, user]),
      );
      const orders = await lockOrdersToCancel(current, [...accounts.keys()], OPEN_STATUSES);
      for (const order of orders)
        await cancelForBranch(current, order, REASON[found(accounts.get(order.userId ?? '')).language]);
      return { cancelled: orders.length };
    });
    await sendOrderMessages(context);
    return outcome;
  });

  route('DELETE /admin/blocked/:id', ({ params, commit }) =>
    commit(async (current) => void (await setBlock(current, params.id, null))),
  );
}
