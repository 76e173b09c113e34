import { isStaff, STAFF_ROLES, type Role } from '@dental/core/accounts';
import type { TeamMember } from '@dental/core/api/team';
import type { User } from '../db/tables/accounts';
import { findOrCreateUser, setRole } from '../auth/users';
import type { Context } from '../context';
import { change, type Change } from '../db/change';
import { refusal } from '../http/refusal';
import type { Router } from '../http/router';
import { checkAnotherManager, lockWithManagers } from './managers';
import { readAlerts } from './alerts';

function toMember({ id, name, authId, role, deleteRequestedAt }: User): TeamMember {
  return { id, name, identifier: authId, role, isLeaving: deleteRequestedAt !== null };
}

async function changeRole(current: Change, userId: string, roleFor: (user: User) => Role): Promise<User> {
  const { user, managers } = await lockWithManagers(current, userId);
  // The caller's own role may have been withdrawn while this call waited for the lock.
  if (!managers.some((manager) => manager.id === current.actorId)) throw refusal('forbidden');
  const role = roleFor(user);
  if (role !== 'manager') checkAnotherManager(user, managers);
  return setRole(current, user, role);
}

function customerRole(user: User): Role {
  if (!isStaff(user.role)) throw refusal('not_found');
  return user.studyYear === null ? 'dentist' : 'student';
}

export function serveTeam(route: Router, context: Context): void {
  route('GET /admin/alerts', async ({ language }) => ({ alerts: await readAlerts(context, language) }));

  route('GET /admin/team', async () => {
    const members = await context.db
      .selectFrom('users')
      .selectAll()
      .where('role', 'in', STAFF_ROLES)
      .orderBy('role')
      .orderBy('createdAt')
      .orderBy('authId')
      .execute();
    return { members: members.map(toMember) };
  });

  route('PUT /admin/team', async ({ user, body, language, commit }) => {
    // In a change of its own, since finding the account locks it, and users are locked in the order of their ids.
    const { id } = await change(context, user.id, (current) =>
      findOrCreateUser(current, body.identifier, language),
    );
    return commit(async (current) => toMember(await changeRole(current, id, () => body.role)));
  });

  route('DELETE /admin/team/:id', ({ params, commit }) =>
    commit(async (current) => void (await changeRole(current, params.id, customerRole))),
  );
}
