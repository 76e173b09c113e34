import type { Kit } from '@dental/core/api/catalog';
import type { Catalog } from '@dental/core/catalog/catalog';
import { countInCart, isKitInCart, summariseKit } from '@dental/core/orders/kits';
import type { Line } from '@dental/core/orders/lines';
import { inOwnSizes } from '@dental/core/orders/sizes';
import { router } from 'expo-router';
import { useAddToCart } from '@/components/cart/use-add-to-cart';
import { ask } from '@/components/ui/dialog';
import { cartLines, useOwnSizes } from '@/data/cart';
import { useLocale } from '@/i18n/use-locale';

export interface KitProps {
  catalog: Catalog;
  kit: Kit;
}

interface KitOnOffer {
  title: string;
  /** The faculty, the count and the total. */
  summary: string;
  /** Absent where nothing in the kit is on sale. */
  add?: () => void;
  open(): void;
}

/** Adds lines of a kit. If that would double what an earlier tap added, it asks first. */
export function useAddKit({ catalog, kit }: KitProps): (lines: readonly Line[]) => Promise<void> {
  const { t } = useLocale();
  const addToCart = useAddToCart(catalog);
  return async (lines) => {
    const wouldDouble =
      isKitInCart(catalog, kit, cartLines()) && countInCart(catalog, lines, cartLines()) > 0;
    const question = {
      title: t('kits.againQuestion'),
      message: t('kits.againHint'),
      confirmLabel: t('kits.addAgain'),
    };
    if (wouldDouble && !(await ask(question))) return;
    addToCart(
      lines.map(({ variantId, qty }) => ({ variantId, qty, kitId: kit.id })),
      'kit',
    );
  };
}

/** A whole kit in the user's own sizes, for its banner or card. */
export function useKit({ catalog, kit }: KitProps): KitOnOffer {
  const { t, pick, price, list } = useLocale();
  const addKit = useAddKit({ catalog, kit });
  const items = inOwnSizes(catalog, kit.items, useOwnSizes());
  const { count, total } = summariseKit(catalog, items);
  const contents = count > 0 ? [t('common.items', { count }), price(total)] : [t('kits.nothingOnSale')];
  return {
    title: pick(kit.titleAr, kit.titleEn),
    summary: kit.faculty ? `${kit.faculty}\n${list(contents)}` : list(contents),
    add: count > 0 ? () => void addKit(items) : undefined,
    open: () => router.navigate(`/kit/${kit.id}`),
  };
}
