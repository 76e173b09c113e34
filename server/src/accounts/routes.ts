import { isStaff, RESEND_WAIT_SECONDS } from '@dental/core/accounts';
import type { Profile } from '@dental/core/api/accounts';
import type { Context } from '../context';
import { crowdedChange, type Change } from '../db/change';
import { reindexCustomerName } from '../orders/name-index';
import { Refusal, refusal } from '../http/refusal';
import { bearerToken } from '../http/bearer-token';
import type { Router } from '../http/router';
import { sendCode, spendCode } from '../auth/codes';
import { requestDeletion } from './deletion';
import { issueToken, revokeToken } from '../auth/tokens';
import { findOrCreateUser, toProfile, updateUser } from '../auth/users';

export function serveAccounts(route: Router, context: Context): void {
  route('POST /auth/request-code', async ({ body, language, request }) => {
    const sent = await sendCode(context, body.identifier, language, request.ip);
    return { resendAfterSeconds: RESEND_WAIT_SECONDS, ...sent };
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

  route('POST /auth/sign-out', ({ commit, request }) =>
    commit(({ tx }) => revokeToken(tx, bearerToken(request))),
  );

  route('GET /me', async ({ user }) => toProfile(user));

  route('PATCH /me', async ({ commit, user, body }) => {
    if (body.role && isStaff(user.role)) throw refusal('forbidden');
    if (Object.keys(body).length === 0) return toProfile(user);
    const changes = (body.role ?? user.role) === 'dentist' ? { ...body, studyYear: null } : body;
    const save = async ({ tx }: Change): Promise<Profile> => {
      const updated = await updateUser(tx, user.id, changes);
      if (updated.name !== user.name) await reindexCustomerName(tx, user.id);
      return toProfile(updated);
    };
    return commit(save, { isCrowded: true });
  });

  route('DELETE /me', ({ commit, user }) =>
    commit(async (current) => toProfile(await requestDeletion(current, user.id))),
  );

  route('POST /me/keep', ({ commit, user }) =>
    commit(async ({ tx }) => toProfile(await updateUser(tx, user.id, { deleteRequestedAt: null }))),
  );
}
