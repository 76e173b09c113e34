import { canChangeLines } from '@dental/core/orders/status';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/cards/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useOpenOrders } from '@/data/orders';
import { useLocale } from '@/i18n/use-locale';

/** Offers the cart to each order that can still take it, in place of a second slot and a second bag. */
export function AddToOrder(): ReactElement {
  const { t, slot } = useLocale();
  const orders = (useOpenOrders().data ?? []).filter((order) => canChangeLines(order.status, 'customer'));
  return (
    <>
      {orders.map(({ id, slot: time }) => (
        <Card
          key={id}
          onPress={() => router.navigate(`/edit-order/${id}?add=cart`)}
          className="flex-row items-center"
        >
          <Icon name="bag-handle" color="deep" />
          <View className="flex-1">
            <Text bold tone="deep">
              {t('editOrder.addCart', { slot: slot(time) })}
            </Text>
            <Text size="detail" tone="muted">
              {t('editOrder.addCartHelp')}
            </Text>
          </View>
          <Icon name="chevron-forward" size={20} color="deep" />
        </Card>
      ))}
    </>
  );
}
