import { openCatalog, type Catalog } from '@dental/core/catalog/catalog';
import { create } from 'zustand';
import { api } from './api';

export const useCatalogState = create<{ catalog: Catalog | null; error: Error | null }>(() => ({
  catalog: null,
  error: null,
}));

/** Null only until the first snapshot has arrived. */
export function useCatalog(): Catalog | null {
  return useCatalogState((state) => state.catalog);
}

export async function updateCatalog(version: number): Promise<void> {
  if (useCatalogState.getState().catalog?.version === version) return;
  useCatalogState.setState({ catalog: openCatalog(await api('GET /catalog', {})) });
}
