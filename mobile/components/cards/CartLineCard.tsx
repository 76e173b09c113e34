import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { removeFromCart, setCartQty } from '@/data/cart';
import type { PricedLine } from '@/data/priced-cart';
import { useLocale } from '@/i18n/use-locale';
import { Card } from './Card';
import { OfferSummary } from './OfferSummary';

export function CartLineCard({ line }: { line: PricedLine }): ReactElement {
  const { t, name, price } = useLocale();
  return (
    <Card>
      <OfferSummary product={line.product} variant={line.variant} />
      {line.available !== undefined && (
        <Notice kind="warning" message={t('cart.onlyAvailable', { available: line.available })} />
      )}
      <View className="flex-row flex-wrap items-center justify-between">
        <Stepper
          name={name(line.product)}
          value={line.qty}
          onChange={(qty) => setCartQty(line.variantId, qty)}
          onRemove={() => removeFromCart([line])}
        />
        <Text bold tone="deep">
          {price(line.price * line.qty)}
        </Text>
      </View>
    </Card>
  );
}
