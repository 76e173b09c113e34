import type { Order } from '@dental/core/api/orders';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/cards/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/data/branch';
import { useOpenOrders } from '@/data/orders';
import { useLocale } from '@/i18n/use-locale';
import { StatusPill } from '@/components/cards/StatusPill';

/** The way to the soonest pass whose day hasn't gone by. */
export function NextPickup(): ReactElement | null {
  const { t, slot } = useLocale();
  const today = useToday() ?? '';
  const lastDay = ({ status, slot: booked, collectBy }: Order): string =>
    (status === 'ready' ? collectBy : booked).date;
  const order = useOpenOrders().data?.find((open) => lastDay(open) >= today);
  if (!order) return null;
  return (
    <Card onPress={() => router.navigate(`/order/${order.id}`)} className="flex-row items-center">
      <Icon name="qr-code" color="deep" />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text size="detail" tone="muted">
            {t('orders.nextPickup')}
          </Text>
          <StatusPill status={order.status} />
        </View>
        <Text bold tone="deep">
          {order.slot.date < today ? t('home.collectBy', { when: slot(order.collectBy) }) : slot(order.slot)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={20} color="deep" />
    </Card>
  );
}
