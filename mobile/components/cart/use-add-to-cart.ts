import type { CartMerge, CartSource } from '@dental/core/cart';
import type { Catalog } from '@dental/core/catalog/catalog';
import { SECOND } from '@dental/core/duration';
import { linesKey, MAX_QTY, type Line } from '@dental/core/orders/lines';
import { ask } from '@/components/ui/dialog';
import { addToCart, removeFromCart } from '@/data/cart';
import { feelSuccess } from '@/device/haptics';
import { useLocale } from '@/i18n/use-locale';
import { offerUndo } from './offer-undo';

const DOUBLE_TAP = SECOND;
const NOTHING_MORE = { added: [], capped: [], skipped: [] };

let lastBatch: { key: string; at: number; merge: CartMerge } | undefined;

/** Adds lines from anywhere, and tells the user what went in, with an undo, and what didn't. */
export function useAddToCart(catalog: Catalog): (lines: readonly Line[], source: CartSource) => CartMerge {
  const { t, name, list } = useLocale();
  const namesOf = (variantIds: number[]): string =>
    list(
      variantIds.flatMap((id) => catalog.offerByVariantId.get(id) ?? []).map(({ product }) => name(product)),
    );

  return (lines, source) => {
    // Tapping a product twice means two of it; a whole kit or list twice in a second is a slip.
    const key = linesKey(lines);
    if (source !== 'manual' && lastBatch?.key === key && Date.now() - lastBatch.at < DOUBLE_TAP)
      return { ...lastBatch.merge, ...NOTHING_MORE };
    const merge = addToCart(catalog, lines, source);
    lastBatch = { key, at: Date.now(), merge };
    const { added, skipped, capped } = merge;
    if (added.length > 0) {
      feelSuccess();
      offerUndo(t('cart.added', { items: t('common.items', { count: added.length }) }), () => {
        lastBatch = undefined;
        removeFromCart(added);
      });
    }
    const notes = [
      skipped.length > 0 && t('cart.skipped', { names: namesOf(skipped) }),
      capped.length > 0 && t('cart.capped', { names: namesOf(capped), most: MAX_QTY }),
    ].filter(Boolean);
    if (notes.length > 0) void ask({ title: t('cart.title'), message: notes.join('\n\n') });
    return merge;
  };
}
