import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import { variantsOnSale } from '@dental/core/catalog/shelves';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useAddToCart } from '@/components/cart/use-add-to-cart';
import { Sheet } from '@/components/ui/Sheet';
import { useLocale } from '@/i18n/use-locale';
import { AddBar } from './AddBar';
import { useCardHandler } from './use-card-handler';
import { VariantChooser } from '@/components/products/VariantChooser';

/** Adds from a list without leaving it: at once, or through `sheet` where there is a size to confirm. */
export function useQuickAdd(catalog: Catalog): { add: (offer: Offer) => void; sheet: ReactNode } {
  const { t } = useLocale();
  const addToCart = useAddToCart(catalog);
  const [chosen, setChosen] = useState<Offer>();
  const close = (): void => setChosen(undefined);

  const add = useCardHandler((offer) => {
    if (variantsOnSale(offer.product).length === 1) {
      addToCart([{ variantId: offer.variant.id, qty: 1 }], 'manual');
      return;
    }
    Keyboard.dismiss();
    setChosen(offer);
  });

  const sheet = chosen && (
    <Sheet title={t('browse.variant')} onClose={close}>
      <VariantChooser catalog={catalog} offer={chosen} onChange={setChosen} />
      <AddBar catalog={catalog} offer={chosen} onAdded={close} />
    </Sheet>
  );
  return { add, sheet };
}
