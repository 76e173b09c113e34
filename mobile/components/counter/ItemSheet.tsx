import type { Offer } from '@dental/core/catalog/catalog';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { OfferSummary } from '@/components/products/OfferSummary';
import { ProductPicker } from '@/components/search/ProductPicker';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { syncShop, useStockLevels } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';
import { NeedsServer } from './NeedsServer';

interface ItemSheetProps {
  title: string;
  onClose: () => void;
  /** The form for the item that was found. */
  children: (offer: Offer) => ReactNode;
}

/** Finds an item by search, and then opens a sheet about it. */
export function ItemSheet({ title, onClose, children }: ItemSheetProps): ReactElement {
  const { t } = useLocale();
  const [offer, setOffer] = useState<Offer>();
  const stock = useStockLevels();
  useEffect(() => void syncShop(), []);
  if (!offer) return <ProductPicker title={title} onPick={setOffer} onClose={onClose} />;
  return (
    <Sheet title={title} onClose={onClose}>
      <OfferSummary product={offer.product} variant={offer.variant}>
        <Text size="detail">{t('counter.inStock', { units: stock[offer.variant.id] ?? 0 })}</Text>
      </OfferSummary>
      <NeedsServer />
      {children(offer)}
    </Sheet>
  );
}
