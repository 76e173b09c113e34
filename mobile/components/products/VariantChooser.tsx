import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import { variantsOnSale } from '@dental/core/catalog/shelves';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/cards/Card';
import { OfferSummary } from './OfferSummary';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import { StockBadge } from './StockBadge';
import { VariantPicker } from './VariantPicker';

interface VariantChooserProps {
  catalog: Catalog;
  offer: Offer;
  onChange: (offer: Offer | undefined) => void;
}

/** A product's sizes under the price and stock of the chosen one, for choosing away from the product's page. */
export function VariantChooser({ catalog, offer, onChange }: VariantChooserProps): ReactElement {
  const { price } = useLocale();
  const { product, variant } = offer;
  return (
    <>
      <Card>
        <OfferSummary product={product} variant={variant}>
          <View className="flex-row flex-wrap items-end justify-between gap-x-2">
            <Text bold tone="deep">
              {price(offer.price)}
            </Text>
            <View>
              <StockBadge variantId={variant.id} />
            </View>
          </View>
        </OfferSummary>
      </Card>
      <VariantPicker
        variants={variantsOnSale(product)}
        selectedId={variant.id}
        onSelect={(id) => onChange(catalog.offerByVariantId.get(id))}
      />
    </>
  );
}
