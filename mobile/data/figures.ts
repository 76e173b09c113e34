import { readFigure, type FigureEdit } from '@dental/core/admin/figures';
import { MAX_PRICES_AT_ONCE } from '@dental/core/api/admin';
import type { Answer } from '@dental/core/api/contract';
import type { AffectedOrder } from '@dental/core/api/stock';
import { toDecimal } from '@dental/core/money';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { api } from './api';
import { isRefusal } from './api-error';
import { useCatalogState } from './catalog';
import { queryClient } from './query-client';
import { syncShop } from './stock';
import { LIVE } from './use-api';

type UnitsHeld = Answer<'GET /admin/stock'>;

const UNITS_HELD = ['GET /admin/stock', {}];

/** Asks only for what has changed since the last answer. */
async function catchUp(): Promise<UnitsHeld> {
  const last = queryClient.getQueryData<UnitsHeld>(UNITS_HELD);
  const { held, revision } = await api('GET /admin/stock', { query: { since: last?.revision } });
  return last?.revision === revision ? last : { held: { ...last?.held, ...held }, revision };
}

/** Undefined until it is known. A variant that has never had stock is absent. */
export function useUnitsHeld(): UnitsHeld['held'] | undefined {
  return useQuery({ queryKey: UNITS_HELD, queryFn: catchUp, subscribed: useIsFocused(), ...LIVE }).data?.held;
}

/** What became of the edits, also where a failure half way leaves the rest to be sent again. */
export interface FigureOutcomes {
  saved(edits: FigureEdit[]): void;
  moved(edit: FigureEdit, now: number): void;
  affected(orders: AffectedOrder[]): void;
}

async function savePrices(edits: FigureEdit[], outcomes: FigureOutcomes): Promise<FigureEdit[]> {
  const prices = edits.map((edit) => ({
    variantId: edit.variantId,
    priceEgp: edit.typed,
    seenPriceEgp: toDecimal(edit.seen),
  }));
  try {
    await api('PUT /admin/prices', { body: { prices } });
    return edits;
  } catch (error) {
    if (!isRefusal(error, 'edited_elsewhere')) throw error;
    await syncShop();
    const offers = useCatalogState.getState().catalog?.offerByVariantId;
    const priceOf = ({ variantId, seen }: FigureEdit): number => offers?.get(variantId)?.price ?? seen;
    const moved = edits.filter((edit) => priceOf(edit) !== edit.seen);
    if (moved.length === 0) throw error;
    for (const edit of moved) outcomes.moved(edit, priceOf(edit));
    const rest = edits.filter((edit) => !moved.includes(edit));
    return rest.length > 0 ? savePrices(rest, outcomes) : [];
  }
}

async function saveCount(edit: FigureEdit, outcomes: FigureOutcomes): Promise<FigureEdit[]> {
  const body = { variantId: edit.variantId, onHand: readFigure(edit) ?? NaN, seenOnHand: edit.seen };
  try {
    outcomes.affected((await api('PUT /admin/stock', { body })).affectedOrders);
    return [edit];
  } catch (error) {
    if (!isRefusal(error, 'stock_moved')) throw error;
    outcomes.moved(edit, error.body.onHand);
    return [];
  }
}

/** Saves what was typed in the table, each figure only over the value that it was typed over. */
export function useSaveFigures(): UseMutationResult<
  void,
  Error,
  { edits: FigureEdit[]; outcomes: FigureOutcomes }
> {
  return useMutation({
    mutationFn: async ({ edits, outcomes }) => {
      const saved: FigureEdit[] = [];
      try {
        for (const edit of edits.filter(({ figure }) => figure === 'onHand'))
          saved.push(...(await saveCount(edit, outcomes)));
        const prices = edits.filter(({ figure }) => figure === 'price');
        while (prices.length > 0)
          saved.push(...(await savePrices(prices.splice(0, MAX_PRICES_AT_ONCE), outcomes)));
      } finally {
        // The new values are on screen before the typed ones leave it.
        await Promise.all([syncShop(), queryClient.refetchQueries({ queryKey: UNITS_HELD })]);
        outcomes.saved(saved);
      }
    },
  });
}
