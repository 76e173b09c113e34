import type { Kit } from '@dental/core/api/catalog';
import type { Catalog } from '@dental/core/catalog/catalog';
import { summariseKit } from '@dental/core/orders/kits';
import type { Line } from '@dental/core/orders/lines';
import { inOwnSizes } from '@dental/core/orders/sizes';
import { router } from 'expo-router';
import { useAddToCart } from '@/components/cart/use-add-to-cart';
import { useOwnSizes } from '@/data/cart';
import { useLocale } from '@/i18n/use-locale';

export interface KitProps {
  catalog: Catalog;
  kit: Kit;
}

interface KitOnOffer {
  title: string;
  /** The count and the total. */
  summary: string;
  items: readonly Line[];
  add(): void;
  open(): void;
}

/** A whole kit in the user's own sizes, for its banner or card. */
export function useKit({ catalog, kit }: KitProps): KitOnOffer {
  const { t, pick, price, list } = useLocale();
  const addToCart = useAddToCart(catalog);
  const items = inOwnSizes(catalog, kit.items, useOwnSizes());
  const { count, total } = summariseKit(catalog, items);
  return {
    title: pick(kit.titleAr, kit.titleEn),
    summary: list([t('common.items', { count }), price(total)]),
    items,
    add: () => addToCart(items, 'kit'),
    open: () => router.navigate(`/kit/${kit.id}`),
  };
}
