import { leftToRight } from '@dental/core/language';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { OrderLinesPanel } from '@/components/orders/OrderLinesPanel';
import { StatusPill } from '@/components/orders/StatusPill';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { ask } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import { useCancelOrder, useOrder } from '@/data/orders';
import { useLocale } from '@/i18n/use-locale';

export default function OrderScreen(): ReactElement {
  const { t, slot } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOrder(id);
  const cancel = useCancelOrder();

  async function confirmCancel(): Promise<void> {
    const question = {
      title: t('orders.cancelQuestion'),
      confirmLabel: t('orders.cancel'),
      dismissLabel: t('orders.keep'),
      destructive: true,
    };
    if (await ask(question)) cancel.mutate({ params: { id }, body: {} });
  }

  return (
    <Screen
      band={<TitleBand back title={t('orders.order', { code: leftToRight(query.data?.code ?? '') })} />}
    >
      <Loaded query={query}>
        {(order) => (
          <ScrollBody>
            <View className="items-center gap-2">
              <StatusPill status={order.status} />
              <View role="img" aria-label={t('orders.qr')}>
                <QRCode value={order.code} size={160} />
              </View>
              <Text size="display">{order.code}</Text>
              <Text>{slot(order.slot)}</Text>
            </View>
            {cancel.error && <Notice kind="error" message={cancel.error.message} />}
            {order.status === 'placed' && (
              <Button
                look="dangerLink"
                label={t('orders.cancel')}
                busy={cancel.isPending}
                onPress={confirmCancel}
              />
            )}
            <OrderLinesPanel order={order} />
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
