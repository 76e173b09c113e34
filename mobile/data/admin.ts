import { MAX_CSV_MEGABYTES, MEGABYTE, PRODUCT_PHOTO_EDGE, type ImportReport } from '@dental/core/api/admin';
import type { Answer, Sent } from '@dental/core/api/contract';
import { MINUTE } from '@dental/core/duration';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { csvForm, type CsvFile } from '@/device/csv-file';
import { handOverCsv } from '@/device/hand-over';
import { choosePhoto, photoForm, shrinkPhoto, type PhotoSource } from '@/device/photo';
import { i18n } from '@/i18n';
import { api } from './api';
import { syncShop } from './stock';
import { LIVE, refresh, remember, useApiMutation, useApiQuery, type Mutation, type Query } from './use-api';

const SLOW_TRANSFER = { timeout: 5 * MINUTE };
const UPLOAD = { ...SLOW_TRANSFER, headers: { 'Content-Type': 'multipart/form-data' } };

/** Creates a row or, given an id, replaces it. */
type Save<K extends 'PUT /admin/products/:id' | 'PUT /admin/kits/:id' | 'PUT /admin/categories/:id'> =
  UseMutationResult<Answer<K>, Error, Sent<K>['body']>;

export function useManagedProduct(id: number): Query<'GET /admin/products/:id'> {
  return useApiQuery('GET /admin/products/:id', { params: { id } }, LIVE);
}

export function useSaveProduct(id?: number): Save<'PUT /admin/products/:id'> {
  return useMutation({
    mutationFn: (body) =>
      id ? api('PUT /admin/products/:id', { params: { id }, body }) : api('POST /admin/products', { body }),
    onSuccess: (product) => {
      remember('GET /admin/products/:id', { params: { id: product.id } }, product);
      void syncShop();
    },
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

export function useAllKits(): Query<'GET /admin/kits'> {
  return useApiQuery('GET /admin/kits', {});
}

export function useSaveKit(id?: number): Save<'PUT /admin/kits/:id'> {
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
export function useAddPhoto(): UseMutationResult<string | null, Error, PhotoSource> {
  const refuse = (): never => {
    throw new Error(i18n.t('admin.notAPicture'));
  };
  return useMutation({
    mutationFn: async (source) => {
      const chosen = await choosePhoto(source).catch(refuse);
      if (chosen === 'cancelled') return null;
      if (chosen === 'denied') throw new Error(i18n.t('admin.photoDenied'));
      const photo = await shrinkPhoto(chosen, { longEdge: PRODUCT_PHOTO_EDGE }).catch(refuse);
      return (await api('POST /admin/photos', {}, { ...UPLOAD, data: await photoForm(photo) })).url;
    },
  });
}

export function useExportProducts(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      // Bytes, since decoding them as text would drop the byte-order mark that Excel needs.
      const bytes: unknown = await api(
        'GET /admin/export',
        {},
        { ...SLOW_TRANSFER, responseType: 'arraybuffer' },
      );
      await handOverCsv('products.csv', bytes as ArrayBuffer);
    },
  });
}

export function useImportProducts(): UseMutationResult<
  ImportReport,
  Error,
  { file: CsvFile; dryRun: boolean }
> {
  return useMutation({
    mutationFn: ({ file, dryRun }) => {
      if ((file.size ?? 0) > MAX_CSV_MEGABYTES * MEGABYTE)
        throw new Error(i18n.t('admin.fileTooLarge', { megabytes: MAX_CSV_MEGABYTES }));
      return api(
        'POST /admin/import',
        { query: { dryRun: String(dryRun) } },
        { ...UPLOAD, data: csvForm(file) },
      );
    },
    onSuccess: (_, { dryRun }) => {
      if (!dryRun) void syncShop();
    },
  });
}
