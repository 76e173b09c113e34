import type { Offer } from '@dental/core/catalog/catalog';
import { excessOf, type Priced } from '@dental/core/orders/pricing';
import { showToast } from '@/components/ui/toast';
import { rememberSize, removeFromCart, swapCartLine, type Undo } from '@/data/cart';
import { feelTap } from '@/device/haptics';
import { useLocale } from '@/i18n/use-locale';
import { brandOrName, lineName } from './line-words';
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
  const locale = useLocale();
  const { t } = locale;
  const describe = ([first, ...rest]: Priced[]): string =>
    first && rest.length === 0 ? lineName(locale, first) : t('common.items', { count: rest.length + 1 });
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
        t('cart.swapped', { brand: brandOrName(locale, product) }),
        swapCartLine(line.variantId, variant.id),
      ),
    resize: (line, offer) => {
      feelTap();
      rememberSize(offer);
      swapCartLine(line.variantId, offer.variant.id);
      if (offer.product.personalSize)
        showToast(t('cart.sizeSaved', { size: locale.label(offer.variant.label) }));
    },
  };
}
