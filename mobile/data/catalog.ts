import { openCatalog, type Catalog } from '@dental/core/catalog/catalog';
import { packCatalog, unpackCatalog, type PackedCatalog } from '@dental/core/catalog/pack';
import { MINUTE } from '@dental/core/duration';
import { create } from 'zustand';
import { api } from './api';
import { largeValue } from './large-value';

const DOWNLOAD_TIMEOUT = 2 * MINUTE;
/** `unpackCatalog` reads every shape that a release has stored here. */
const saved = largeValue<PackedCatalog>('catalog-1');

export const useCatalogState = create<{ catalog: Catalog | null; error: Error | null }>(() => ({
  catalog: null,
  error: null,
}));

/** Null only until the first snapshot has arrived. */
export function useCatalog(): Catalog | null {
  return useCatalogState((state) => state.catalog);
}

export async function loadSavedCatalog(): Promise<void> {
  const packed = await saved.load();
  if (packed) useCatalogState.setState({ catalog: openCatalog(unpackCatalog(packed)) });
}

/** The screens keep the old catalog until the new one is here whole. */
export async function updateCatalog(version: number): Promise<void> {
  if (useCatalogState.getState().catalog?.version === version) return;
  const snapshot = await api('GET /catalog', {}, { timeout: DOWNLOAD_TIMEOUT });
  useCatalogState.setState({ catalog: openCatalog(snapshot) });
  // Packing waits until the screen has been drawn.
  setTimeout(() => void saved.save(packCatalog(snapshot)));
}
