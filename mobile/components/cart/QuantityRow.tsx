import type { Priced } from '@dental/core/orders/pricing';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';

interface QuantityRowProps {
  line: Priced;
  onChange: (qty: number) => void;
}

/** The foot of a kit or cart card: the stepper, and what the line comes to. */
export function QuantityRow({ line, onChange }: QuantityRowProps): ReactElement {
  const { t, name, price } = useLocale();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <Stepper name={name(line.product)} value={line.qty} onChange={onChange} />
      <View className="grow items-end">
        <Text bold tone="deep">
          {price(line.price * line.qty)}
        </Text>
        {line.qty > 1 && (
          <Text size="caption" tone="muted">
            {t('cart.each', { price: price(line.price) })}
          </Text>
        )}
      </View>
    </View>
  );
}
