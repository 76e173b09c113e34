import type { CartMerge, CartSource, IncomingLine } from '@dental/core/cart';
import type { Catalog } from '@dental/core/catalog/catalog';
import { MAX_QTY } from '@dental/core/orders/lines';
import { ask } from '@/components/ui/dialog';
import { addToCart, removeFromCart } from '@/data/cart';
import { feelSuccess } from '@/device/haptics';
import { useLocale } from '@/i18n/use-locale';
import { lineName } from './line-words';
import { offerUndo } from './offer-undo';

type AddToCart = (lines: readonly IncomingLine[], source: CartSource, onUndo?: () => void) => CartMerge;

/** Adds lines from anywhere, and tells the user what went in, with an undo, and what didn't. */
export function useAddToCart(catalog: Catalog): AddToCart {
  const locale = useLocale();
  const { t, list } = locale;
  const namesOf = (variantIds: number[]): string =>
    list(
      variantIds
        .flatMap((id) => catalog.offerByVariantId.get(id) ?? [])
        .map((offer) => lineName(locale, offer)),
    );

  return (lines, source, onUndo) => {
    const merge = addToCart(catalog, lines, source);
    const { added, skipped, capped } = merge;
    if (added.length > 0) {
      feelSuccess();
      offerUndo(t('cart.added', { items: t('common.items', { count: added.length }) }), () => {
        removeFromCart(added);
        onUndo?.();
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
