import { MEGABYTE } from '@dental/core/api/admin';
import {
  ENTRIES_IN_A_PAGE,
  LIST_LIMITS,
  type EntryGroup,
  type ImportDecisions,
  type ImportPreview,
  type ImportReport,
  type LayoutChoice,
  type PreviewEntry,
} from '@dental/core/api/price-lists';
import {
  useInfiniteQuery,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { handOverSheet } from '@/device/hand-over';
import { listForm, type ListFile } from '@/device/list-file';
import type { SheetFormat } from '@/device/sheet-formats';
import { i18n } from '@/i18n';
import { SLOW_TRANSFER, UPLOAD } from './admin';
import { api } from './api';
import { syncShop } from './stock';
import { refresh } from './use-api';

export function useExportList(): UseMutationResult<void, Error, SheetFormat> {
  return useMutation({
    mutationFn: async (format) => {
      // Bytes, since decoding a CSV as text would drop the byte-order mark that Excel needs.
      const config = { ...SLOW_TRANSFER, responseType: 'arraybuffer' } as const;
      const bytes: unknown = await api('GET /admin/export', { query: { format } }, config);
      await handOverSheet('products', format, bytes as ArrayBuffer);
    },
  });
}

export function useUploadList(): UseMutationResult<ImportPreview, Error, ListFile> {
  return useMutation({
    mutationFn: (file) => {
      const { megabytes } = LIST_LIMITS;
      if ((file.size ?? 0) > megabytes * MEGABYTE)
        throw new Error(i18n.t('priceList.tooLarge', { megabytes }));
      return api('POST /admin/imports', {}, { ...UPLOAD, data: listForm(file) });
    },
  });
}

export function usePreviewAgain(id: string): UseMutationResult<ImportPreview, Error, LayoutChoice> {
  return useMutation({
    mutationFn: (body) => api('PUT /admin/imports/:id', { params: { id }, body }, SLOW_TRANSFER),
  });
}

/** All of a group's entries, a page at a time. The preview itself brought the first. */
export function useGroupEntries(
  { id, stamp }: ImportPreview,
  { sort, count, entries }: EntryGroup,
): UseInfiniteQueryResult<PreviewEntry[]> {
  return useInfiniteQuery({
    queryKey: ['GET /admin/imports/:id/entries', id, stamp, sort],
    queryFn: async ({ pageParam: page }) =>
      (await api('GET /admin/imports/:id/entries', { params: { id }, query: { sort, page } })).entries,
    initialPageParam: 0,
    initialData: { pages: [entries], pageParams: [0] },
    getNextPageParam: (_last, pages) => (pages.length * ENTRIES_IN_A_PAGE < count ? pages.length : undefined),
    select: ({ pages }) => pages.flat(),
    staleTime: Infinity,
  });
}

export function useSaveList({
  id,
  stamp,
}: ImportPreview): UseMutationResult<ImportReport, Error, ImportDecisions> {
  return useMutation({
    mutationFn: (decisions) =>
      api('POST /admin/imports/:id/save', { params: { id }, body: { ...decisions, stamp } }, SLOW_TRANSFER),
    onSuccess: () => {
      refresh('GET /admin/year-kits');
      return syncShop();
    },
  });
}
