import type { ManagedKit } from '@dental/core/api/admin';
import type { Sent } from '@dental/core/api/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from './api';
import { syncShop } from './stock';
import { refresh, remember, useApiQuery, type Query } from './use-api';

export function useAllKits(): Query<'GET /admin/kits'> {
  return useApiQuery('GET /admin/kits', {});
}

export function useKitOffers(): Query<'GET /admin/year-kits'> {
  return useApiQuery('GET /admin/year-kits', {});
}

/** Creates a kit or, given an id, replaces it. */
export function useSaveKit(
  id?: number,
): UseMutationResult<ManagedKit, Error, Sent<'POST /admin/kits'>['body']> {
  return useMutation({
    mutationFn: (body) =>
      id ? api('PUT /admin/kits/:id', { params: { id }, body }) : api('POST /admin/kits', { body }),
    onSuccess: async () => {
      // Fetched before the form closes, so that opening it again never starts from the old kit.
      await api('GET /admin/kits', {}).then(
        (answer) => remember('GET /admin/kits', {}, answer),
        () => refresh('GET /admin/kits'),
      );
      void syncShop();
    },
  });
}
