import type { StrandedSlot } from '@dental/core/api/branch';
import type { Sent } from '@dental/core/api/contract';
import { addDays } from '@dental/core/calendar';
import { DAY } from '@dental/core/duration';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from './api';
import { KEPT_OFFLINE, queryClient } from './query-client';
import { apiQuery, LIVE, refresh, remember, useApiQuery, type Query } from './use-api';

export type BranchChange = Sent<'POST /admin/branch/preview'>['body'];

export function useBranch(): Query<'GET /branch'> {
  return useApiQuery('GET /branch', {}, KEPT_OFFLINE);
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

/** Saves a change, unless it strands bookings and `confirm` then says no. Its result is whether it saved. */
export function useBranchChange(
  confirm: (stranded: StrandedSlot[]) => Promise<boolean>,
): UseMutationResult<boolean, Error, BranchChange> {
  return useMutation({
    mutationFn: async (change) => {
      const { slots } = await api('POST /admin/branch/preview', { body: change });
      if (slots.length > 0 && !(await confirm(slots))) return false;
      if (change.branch) remember('GET /branch', {}, await api('PUT /admin/branch', { body: change.branch }));
      if (change.slot) await api('PUT /admin/slots', { body: change.slot });
      refresh('GET /slots/week', 'GET /admin/branch/stranded');
      return true;
    },
  });
}
