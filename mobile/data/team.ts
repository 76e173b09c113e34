import { syncProfile } from './account';
import { refresh, useApiMutation, useApiQuery, type Mutation, type Query } from './use-api';
import { useSession } from './session';

export function useTeam(): Query<'GET /admin/team'> {
  return useApiQuery('GET /admin/team', {});
}

/** A manager who changes their own role leaves the team screen with it. */
function showChange(memberId: string): void {
  if (memberId === useSession.getState().profile?.id) syncProfile().catch(() => undefined);
  else refresh('GET /admin/team');
}

export function useGrantRole(): Mutation<'PUT /admin/team'> {
  return useApiMutation('PUT /admin/team', { onSuccess: ({ id }) => showChange(id) });
}

export function useWithdrawRole(): Mutation<'DELETE /admin/team/:id'> {
  return useApiMutation('DELETE /admin/team/:id', { onSuccess: (_, { params }) => showChange(params.id) });
}
