import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/cards/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useOpenOrders } from '@/data/orders';
import { passes } from '@/data/passes';
import { useLocale } from '@/i18n/use-locale';
import { StatusPill } from '@/components/cards/StatusPill';

function NextPickupCard(): ReactElement | null {
  const { t, slot } = useLocale();
  const order = useOpenOrders().data?.[0];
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
          {slot(order.slot)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={20} color="deep" />
    </Card>
  );
}

/** The way to the soonest pass. A device that holds no pass asks the server nothing. */
export function NextPickup(): ReactElement | null {
  return passes.useValue().length > 0 ? <NextPickupCard /> : null;
}
