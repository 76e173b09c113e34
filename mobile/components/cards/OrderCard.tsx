import type { Order } from '@dental/core/api/orders';
import { leftToRight } from '@dental/core/language';
import { amendmentsOf } from '@dental/core/orders/amendments';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StatusPill } from './StatusPill';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import { Card } from './Card';

const LINES_PREVIEWED = 3;

export function OrderCard({ order, onPress }: { order: Order; onPress: () => void }): ReactElement {
  const { t, slot, price, name, list } = useLocale();
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center justify-between">
        <Text size="heading">{leftToRight(order.code)}</Text>
        <StatusPill status={order.status} />
      </View>
      <View className="flex-row items-center gap-2">
        <Icon name="calendar-outline" size={18} color="deep" />
        <Text size="detail" className="flex-1">
          {slot(order.slot)}
        </Text>
      </View>
      <Text size="detail" tone="muted" numberOfLines={1}>
        {list(order.lines.slice(0, LINES_PREVIEWED).map(name))}
      </Text>
      {(order.slotClosed || amendmentsOf(order).length > 0) && (
        <Text size="detail" bold tone="danger">
          {t(order.slotClosed ? 'orders.needsNewTime' : 'orders.revisedShort')}
        </Text>
      )}
      <View className="flex-row items-center justify-between gap-gap">
        <Text size="detail" tone="muted" className="flex-1">
          {t('common.items', { count: order.lines.length })}
        </Text>
        <Text bold tone="deep">
          {price(order.totalEgp)}
        </Text>
      </View>
    </Card>
  );
}
