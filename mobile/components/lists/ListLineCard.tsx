import type { ReactElement } from 'react';
import { OfferLineCard } from '@/components/cart/OfferLineCard';
import { openProduct } from '@/components/products/links';
import { useLocale } from '@/i18n/use-locale';
import type { ListOffer } from './list-offers';

export function ListLineCard({ offer }: { offer: ListOffer }): ReactElement {
  const { t } = useLocale();
  return (
    <OfferLineCard
      line={offer}
      caption={t('lists.quantity', { qty: offer.qty })}
      notes={[!offer.onSale && { text: t('lists.discontinued'), tone: 'danger' }]}
      onPress={() => openProduct(offer)}
    />
  );
}
