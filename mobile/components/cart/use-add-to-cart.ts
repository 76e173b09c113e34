import type { CartMerge, CartSource } from '@dental/core/cart';
import type { Catalog } from '@dental/core/catalog/catalog';
import { MAX_QTY, type Line } from '@dental/core/orders/lines';
import { ask } from '@/components/ui/dialog';
import { showToast } from '@/components/ui/toast';
import { addToCart, removeFromCart } from '@/data/cart';
import { feelSuccess } from '@/device/haptics';
import { useLocale } from '@/i18n/use-locale';

/** Adds lines from anywhere, and tells the user what went in, with an undo, and what didn't. */
export function useAddToCart(catalog: Catalog): (lines: readonly Line[], source: CartSource) => CartMerge {
  const { t, name, list } = useLocale();
  const namesOf = (variantIds: number[]): string =>
    list(
      variantIds.flatMap((id) => catalog.offerByVariantId.get(id) ?? []).map(({ product }) => name(product)),
    );

  return (lines, source) => {
    const merge = addToCart(catalog, lines, source);
    const { added, skipped, capped } = merge;
    if (added.length > 0) {
      feelSuccess();
      const items = t('common.items', { count: added.length });
      showToast(t('cart.added', { items }), {
        label: t('common.undo'),
        onPress: () => removeFromCart(added),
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
