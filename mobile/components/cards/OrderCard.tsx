import type { Order } from '@dental/core/api/orders';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StatusPill } from '@/components/orders/StatusPill';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import { Card } from './Card';

interface OrderCardProps {
  order: Pick<Order, 'code' | 'status' | 'slot' | 'totalEgp'>;
  detail: string;
  onPress: () => void;
}

export function OrderCard({ order, detail, onPress }: OrderCardProps): ReactElement {
  const { slot, price } = useLocale();
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center justify-between">
        <Text size="heading">{order.code}</Text>
        <StatusPill status={order.status} />
      </View>
      <Text size="detail">{slot(order.slot)}</Text>
      <View className="flex-row items-center justify-between gap-gap">
        <Text size="detail" tone="muted" className="flex-1">
          {detail}
        </Text>
        <Text bold tone="deep">
          {price(order.totalEgp)}
        </Text>
      </View>
    </Card>
  );
}
