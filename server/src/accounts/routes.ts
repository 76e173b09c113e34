import { isStaff, RESEND_WAIT_SECONDS } from '@dental/core/accounts';
import type { Context } from '../context';
import { change, crowdedChange } from '../db/change';
import { reindexCustomerName } from '../orders/name-index';
import { crowdedWrite } from '../db/shared-commit';
import { Refusal, refusal } from '../http/refusal';
import { bearerToken, type Router } from '../http/router';
import { sendCode, spendCode } from '../auth/codes';
import { requestDeletion } from './deletion';
import { issueToken, revokeToken } from '../auth/tokens';
import { findOrCreateUser, toProfile, updateUser } from '../auth/users';

export function serveAccounts(route: Router, context: Context): void {
  route('POST /auth/request-code', async ({ body, language, request }) => {
    await sendCode(context, body.identifier, language, request.ip);
    return { resendAfterSeconds: RESEND_WAIT_SECONDS };
  });

  route('POST /auth/verify', async ({ body, language }) => {
    const outcome = await crowdedChange(context, null, async (current) => {
      const refused = await spendCode(current, body.identifier, body.code);
      if (refused) return refused;
      const user = await findOrCreateUser(current, body.identifier, language);
      return { token: await issueToken(current, user.id), profile: toProfile(user) };
    });
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
  });

  route('POST /auth/sign-out', ({ request }) => revokeToken(context.db, bearerToken(request)));

  route('GET /me', async ({ user }) => toProfile(user));

  route('PATCH /me', async ({ user, body }) => {
    if (body.role && isStaff(user.role)) throw refusal('forbidden');
    if (Object.keys(body).length === 0) return toProfile(user);
    const changes = (body.role ?? user.role) === 'dentist' ? { ...body, studyYear: null } : body;
    const updated = await crowdedWrite(context.db, (tx) => updateUser(tx, user.id, changes));
    if (updated.name !== user.name) await reindexCustomerName(context.db, user.id);
    return toProfile(updated);
  });

  route('DELETE /me', async ({ user }) =>
    toProfile(await change(context, user.id, (current) => requestDeletion(current, user.id))),
  );

  route('POST /me/keep', async ({ user }) =>
    toProfile(await updateUser(context.db, user.id, { deleteRequestedAt: null })),
  );
}
