import type { StockOf } from '@dental/core/catalog/shelves';
import { sharingRuns } from '@dental/core/shared-runs';
import { z } from 'zod';
import { create } from 'zustand';
import { api } from './api';
import { updateCatalog, useCatalogState } from './catalog';
import { largeValue } from './large-value';
import { readSaved } from './saved-format';

/** Units on sale by variant; a variant is absent until its stock is known. */
export type StockLevels = Record<string, number | undefined>;

const saved = largeValue<StockLevels>('stock');
const FORMAT = { schema: z.record(z.string(), z.number()), initial: {} };
const useStockState = create<{ levels: StockLevels; revision?: number }>(() => ({ levels: {} }));

export function useStockLevels(): StockLevels {
  return useStockState((state) => state.levels);
}

/** For cards in a list: a refresh of the stock redraws only those whose answer it changes. */
export function useFromStock<Answer>(read: (stockOf: StockOf) => Answer): Answer {
  return useStockState(({ levels }) => read((variantId) => levels[variantId]));
}

export function useStock(variantId: number): number | undefined {
  return useFromStock((stockOf) => stockOf(variantId));
}

export function stockOf(variantId: number): number | undefined {
  return useStockState.getState().levels[variantId];
}

/** The revision is not saved, so each start asks for all the stock once and can't drift from a restored server. */
export async function loadSavedStock(): Promise<void> {
  useStockState.setState({ levels: readSaved(FORMAT, await saved.load(), 1) });
}

async function updateStock(): Promise<{ catalogVersion: number }> {
  const since = useStockState.getState().revision;
  const { stock, revision, catalogVersion } = await api('GET /stock', { query: { since } });
  if (revision !== since) {
    const levels = { ...useStockState.getState().levels, ...stock };
    useStockState.setState({ levels, revision });
    void saved.save(levels);
  }
  return { catalogVersion };
}

async function sync(): Promise<void> {
  try {
    await updateCatalog((await updateStock()).catalogVersion);
    useCatalogState.setState({ error: null });
  } catch (error) {
    useCatalogState.setState({ error: error as Error });
  }
}

/**
 * Brings stock up to date, and the catalog too if it has a new version. Never rejects.
 * Calls made during a sync share the next one, so a slow download isn't repeated and an old answer never lands last.
 */
export const syncShop: () => Promise<void> = sharingRuns(sync);
