import type { Offer } from '@dental/core/catalog/catalog';
import { leftToRight } from '@dental/core/language';
import { excessOf, type Priced } from '@dental/core/orders/pricing';
import { rememberSize, removeFromCart, swapCartLine, type Undo } from '@/data/cart';
import { feelTap } from '@/device/haptics';
import { useLocale } from '@/i18n/use-locale';
import { offerUndo } from './offer-undo';

interface CartEdits {
  remove(lines: Priced[]): void;
  reduce(lines: Priced[]): void;
  substitute(line: Priced, offer: Offer): void;
  resize(line: Priced, offer: Offer): void;
}

function report(message: string, undo: Undo): void {
  feelTap();
  offerUndo(message, undo);
}

/** Changes to cart lines, each with its feedback and, where something is lost, its undo. */
export function useCartEdits(): CartEdits {
  const { t, name } = useLocale();
  const describe = ([first, ...rest]: Priced[]): string =>
    first && rest.length === 0 ? name(first.product) : t('common.items', { count: rest.length + 1 });
  return {
    remove: (lines) => report(t('cart.removed', { name: describe(lines) }), removeFromCart(lines)),
    reduce: (lines) => {
      const [kept, gone] = [lines.filter((line) => line.available), lines.filter((line) => !line.available)];
      const news = [
        gone.length > 0 && t('cart.removed', { name: describe(gone) }),
        kept.length > 0 && t('cart.reduced', { items: describe(kept) }),
      ];
      report(news.filter(Boolean).join('\n'), removeFromCart(excessOf(lines)));
    },
    substitute: (line, { product, variant }) =>
      report(
        t('cart.swapped', { brand: leftToRight(product.brand) }),
        swapCartLine(line.variantId, variant.id),
      ),
    resize: (line, offer) => {
      feelTap();
      rememberSize(offer);
      swapCartLine(line.variantId, offer.variant.id);
    },
  };
}
