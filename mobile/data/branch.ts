import { KEPT_OFFLINE } from './query-client';
import { LIVE, useApiQuery, type Query } from './use-api';

export function useBranch(): Query<'GET /branch'> {
  return useApiQuery('GET /branch', {}, KEPT_OFFLINE);
}

export function useSlotWeek(): Query<'GET /slots/week'> {
  return useApiQuery('GET /slots/week', {}, LIVE);
}
