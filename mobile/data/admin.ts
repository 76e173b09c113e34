import { PRODUCT_PHOTO_EDGE, type ManagedProduct } from '@dental/core/api/admin';
import type { Answer, Sent } from '@dental/core/api/contract';
import { MINUTE } from '@dental/core/duration';
import { keepPreviousData, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { photoForm, shrinkPhoto, type Photo, type PhotoSource } from '@/device/photo';
import { i18n } from '@/i18n';
import { api } from './api';
import { usePhotoPicker } from './photo-picker';
import { syncShop } from './stock';
import { LIVE, refresh, remember, useApiMutation, useApiQuery, type Mutation, type Query } from './use-api';

export const SLOW_TRANSFER = { timeout: 5 * MINUTE };
export const UPLOAD = { ...SLOW_TRANSFER, headers: { 'Content-Type': 'multipart/form-data' } };

/** Creates a row or, given an id, replaces it. */
type Save<K extends 'PUT /admin/products/:id' | 'PUT /admin/categories/:id'> = UseMutationResult<
  Answer<K>,
  Error,
  Sent<K>['body']
>;

export function useManagedProduct(id: number): Query<'GET /admin/products/:id'> {
  return useApiQuery('GET /admin/products/:id', { params: { id } }, LIVE);
}

function keepProduct(product: ManagedProduct): void {
  remember('GET /admin/products/:id', { params: { id: product.id } }, product);
  void syncShop();
}

export function useSaveProduct(id?: number): Save<'PUT /admin/products/:id'> {
  return useMutation({
    mutationFn: (body) =>
      id ? api('PUT /admin/products/:id', { params: { id }, body }) : api('POST /admin/products', { body }),
    onSuccess: keepProduct,
  });
}

export function useChangeStock(): Mutation<'PUT /admin/stock'> {
  return useApiMutation('PUT /admin/stock', {
    onSuccess: () => {
      refresh('GET /admin/products/:id');
      void syncShop();
    },
  });
}

/** The kinds that a name may mean; undefined until the server has said. */
export function useLikelyKinds(name: string, brand: string): Answer<'GET /admin/kinds'> | undefined {
  const options = { enabled: name !== '', staleTime: Infinity, placeholderData: keepPreviousData };
  const { data } = useApiQuery('GET /admin/kinds', { query: { name, brand } }, options);
  return name === '' ? undefined : data;
}

export function useSetKind(): Mutation<'PUT /admin/products/:id/kind'> {
  return useApiMutation('PUT /admin/products/:id/kind', { onSuccess: keepProduct });
}

export function useRemoveCategory(): Mutation<'DELETE /admin/categories/:id'> {
  return useApiMutation('DELETE /admin/categories/:id', { onSuccess: () => void syncShop() });
}

export function useSaveCategory(id?: number): Save<'PUT /admin/categories/:id'> {
  return useMutation({
    mutationFn: (body) =>
      id
        ? api('PUT /admin/categories/:id', { params: { id }, body })
        : api('POST /admin/categories', { body }),
    onSuccess: () => syncShop(),
  });
}

/** Gives the stored photograph's URL, or null if the user chose none. */
export function useAddPhoto(): UseMutationResult<string | null, Error, PhotoSource | Photo> {
  const choosePhoto = usePhotoPicker();
  const refuse = (): never => {
    throw new Error(i18n.t('admin.notAPicture'));
  };
  return useMutation({
    mutationFn: async (source) => {
      const chosen = typeof source === 'string' ? await choosePhoto(source).catch(refuse) : source;
      if (chosen === 'cancelled') return null;
      if (chosen === 'denied') throw new Error(i18n.t('admin.photoDenied'));
      const photo = await shrinkPhoto(chosen, {
        longEdge: PRODUCT_PHOTO_EDGE,
        keepsTransparency: true,
      }).catch(refuse);
      return (await api('POST /admin/photos', {}, { ...UPLOAD, data: await photoForm(photo) })).url;
    },
  });
}
