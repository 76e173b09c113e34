import { leftToRight } from '@dental/core/language';
import type { Piastres } from '@dental/core/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';

interface LineRowProps {
  name: string;
  brand: string;
  label: string;
  qty: number;
  price: Piastres;
  /** What became of the units that aren't counted in `qty`. */
  notes?: string[];
}

/** A line as on a receipt. */
export function LineRow({ name, brand, label, qty, price, notes = [] }: LineRowProps): ReactElement {
  const locale = useLocale();
  return (
    <View className="flex-row gap-gap border-b border-band pb-gap">
      <View className="flex-1">
        <Text size="detail" bold className={qty === 0 ? 'line-through' : ''}>
          {name}
        </Text>
        <Text size="caption" tone="muted">
          {[brand, label].filter(Boolean).map(leftToRight).join(' · ')}
        </Text>
        {notes.map((note) => (
          <Text key={note} size="detail" bold tone="warning">
            {note}
          </Text>
        ))}
      </View>
      <View className="items-end">
        <Text size="detail" bold>
          {locale.price(price * qty)}
        </Text>
        <Text size="caption" tone="muted">
          {`${locale.number(qty)} × ${locale.price(price)}`}
        </Text>
      </View>
    </View>
  );
}
