import type { Answer } from '@dental/core/api/contract';
import { MINUTE } from '@dental/core/duration';
import { syncProfile } from './account';
import { refresh, useApiMutation, useApiQuery, type Mutation, type Query } from './use-api';
import { useProfile, useSession } from './session';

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

export function useBlockedCustomers(): Query<'GET /admin/blocked'> {
  return useApiQuery('GET /admin/blocked', {});
}

export function useBlockCustomer(): Mutation<'PUT /admin/blocked/:id'> {
  return useApiMutation('PUT /admin/blocked/:id', {
    onSuccess: () => refresh('GET /queue', 'GET /queue/:id'),
  });
}

export function useUnblockCustomer(): Mutation<'DELETE /admin/blocked/:id'> {
  return useApiMutation('DELETE /admin/blocked/:id', { onSuccess: () => refresh('GET /admin/blocked') });
}

export function useShopAlerts(): Answer<'GET /admin/alerts'>['alerts'] {
  const enabled = useProfile()?.role === 'manager';
  const { data } = useApiQuery('GET /admin/alerts', {}, { enabled, refetchInterval: MINUTE });
  return data?.alerts ?? [];
}
