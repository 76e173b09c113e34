import { SCAN_PATIENCE, type ListReading, type Scan } from '@dental/core/api/scans';
import type { Catalog } from '@dental/core/catalog/catalog';
import { SECOND } from '@dental/core/duration';
import { LANGUAGES } from '@dental/core/language';
import { isTooLong, readList } from '@dental/core/list-reading/read-list';
import { MAX_LINES } from '@dental/core/orders/lines';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { photoForm, shrinkPhoto, type Crop, type Photo } from '@/device/photo';
import { i18n } from '@/i18n';
import { api } from './api';
import { stockOf } from './stock';

const POLL_EVERY = 0.7 * SECOND;
const WARM_UP_AFTER = 0.1 * SECOND;

async function upload(photo: Photo, crop: Crop, signal: AbortSignal): Promise<Scan> {
  const shrunk = await shrinkPhoto(photo, { crop }).catch(() => {
    throw new Error(i18n.t('scan.notAPicture'));
  });
  const headers = { 'Content-Type': 'multipart/form-data' };
  // The signal sets the limit here, so a slow upload isn't taken for a lost connection.
  return api('POST /scans', {}, { data: await photoForm(shrunk), headers, signal, timeout: 0 });
}

/** Sends a photo and waits for its lines. A retry first asks whether the last attempt has finished meanwhile. */
export function usePhotoReading(photo: Photo): UseMutationResult<Scan, Error, Crop> {
  const last = useRef<{ id: string; crop: Crop }>(undefined);
  const attempt = useRef<AbortController>(undefined);
  useEffect(() => () => attempt.current?.abort(), []);

  async function read(crop: Crop, signal: AbortSignal): Promise<Scan> {
    const fetchScan = (id: string): Promise<Scan> => api('GET /scans/:id', { params: { id } }, { signal });
    let scan = last.current?.crop === crop ? await fetchScan(last.current.id) : undefined;
    if (!scan || scan.failure) scan = await upload(photo, crop, signal);
    last.current = { id: scan.id, crop };
    while (scan.status === 'recognising') {
      await new Promise((resolve) => setTimeout(resolve, POLL_EVERY));
      scan = await fetchScan(scan.id);
    }
    if (scan.failure) throw new Error(scan.failure.message);
    return scan;
  }

  return useMutation({
    mutationFn: async (crop) => {
      const controller = (attempt.current = new AbortController());
      const timer = setTimeout(() => controller.abort(), SCAN_PATIENCE);
      try {
        return await read(crop, controller.signal);
      } catch (error) {
        throw controller.signal.aborted ? new Error(i18n.t('scan.tooSlow')) : error;
      } finally {
        clearTimeout(timer);
      }
    },
  });
}

/** Only the branch's record depends on this, so a failure needn't trouble the user. */
export function markScanDone(id: string): void {
  api('POST /scans/:id/done', { params: { id } }).catch(() => undefined);
}

/** Reads a pasted list on the device, so it works offline. */
export function useTextReading(
  catalog: Catalog,
  onSuccess: (reading: ListReading, text: string) => void,
): UseMutationResult<ListReading, Error, string> {
  // Builds the index and compiles the reader's patterns while the user is still looking at the screen.
  useEffect(() => {
    const examples = LANGUAGES.map((lng) => i18n.t('scan.textExample', { lng })).join('\n');
    const timer = setTimeout(() => void readList(examples, catalog), WARM_UP_AFTER);
    return () => clearTimeout(timer);
  }, [catalog]);
  return useMutation({
    onSuccess,
    mutationFn: async (text) => {
      if (isTooLong(text)) throw new Error(i18n.t('scan.tooLong', { most: MAX_LINES }));
      return readList(text, catalog, stockOf);
    },
  });
}
