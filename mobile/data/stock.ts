import { create } from 'zustand';
import { api } from './api';
import { updateCatalog, useCatalogState } from './catalog';

/** Units on sale by variant; a variant is absent until its stock is known. */
export type StockLevels = Record<string, number | undefined>;

const useStockState = create<{ levels: StockLevels; revision?: number }>(() => ({ levels: {} }));

export function useStockLevels(): StockLevels {
  return useStockState((state) => state.levels);
}

export function useStock(variantId: number): number | undefined {
  return useStockState((state) => state.levels[variantId]);
}

/** Brings stock up to date, and the catalog too if it has a new version. Never rejects. */
export async function syncShop(): Promise<void> {
  try {
    const since = useStockState.getState().revision;
    const { stock, revision, catalogVersion } = await api('GET /stock', { query: { since } });
    if (revision !== since)
      useStockState.setState(({ levels }) => ({ levels: { ...levels, ...stock }, revision }));
    await updateCatalog(catalogVersion);
    useCatalogState.setState({ error: null });
  } catch (error) {
    useCatalogState.setState({ error: error as Error });
  }
}

export function stockOf(variantId: number): number | undefined {
  return useStockState.getState().levels[variantId];
}
