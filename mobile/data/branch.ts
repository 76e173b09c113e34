import { addDays } from '@dental/core/calendar';
import { DAY, SECOND } from '@dental/core/duration';
import { useState } from 'react';
import { KEPT_OFFLINE, queryClient } from './query-client';
import { apiQuery, LIVE, useApiQuery, type Query } from './use-api';

export function useBranch(): Query<'GET /branch'> {
  return useApiQuery('GET /branch', {}, KEPT_OFFLINE);
}

/** For hours on show, which a manager may change meanwhile. */
export function useFollowedBranch(): Query<'GET /branch'> {
  return useApiQuery('GET /branch', {}, { ...KEPT_OFFLINE, refetchInterval: 15 * SECOND });
}

/** So that the hours open offline, also for someone who has never looked at them. */
export function keepBranchOffline(): void {
  void queryClient.prefetchQuery({ ...apiQuery('GET /branch', {}), ...KEPT_OFFLINE });
}

/** Cairo's date as the server last gave it, moved on by the whole days since. */
export function useToday(): string | undefined {
  const { data, dataUpdatedAt } = useBranch();
  const [now] = useState(Date.now);
  return data?.today && addDays(data.today, Math.max(0, Math.floor((now - dataUpdatedAt) / DAY)));
}

export function useSlotWeek(): Query<'GET /slots/week'> {
  return useApiQuery('GET /slots/week', {}, LIVE);
}

export function useStrandedSlots(): Query<'GET /admin/branch/stranded'> {
  return useApiQuery('GET /admin/branch/stranded', {}, LIVE);
}
