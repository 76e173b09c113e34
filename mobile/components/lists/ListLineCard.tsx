import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ListOffer } from './list-offers';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import { Card } from '@/components/cards/Card';
import { OfferSummary } from '@/components/products/OfferSummary';

export function ListLineCard({ offer }: { offer: ListOffer }): ReactElement {
  const { t, price } = useLocale();
  return (
    <Card>
      <OfferSummary product={offer.product} variant={offer.variant}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text size="detail">{t('lists.quantity', { qty: offer.qty })}</Text>
          {offer.onSale ? (
            <Text bold tone="deep">
              {price(offer.price * offer.qty)}
            </Text>
          ) : (
            <Pill color="danger" label={t('lists.discontinued')} />
          )}
        </View>
      </OfferSummary>
    </Card>
  );
}
