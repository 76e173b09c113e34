import { leftToRight } from '@dental/core/language';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { OrderLinesPanel } from '@/components/orders/OrderLinesPanel';
import { StatusPill } from '@/components/orders/StatusPill';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { BottomBar, Screen, ScrollBody } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Loaded } from '@/components/ui/states';
import { useChangeStatus } from '@/data/counter';
import { useOrder } from '@/data/orders';
import { useLocale } from '@/i18n/use-locale';

export default function CounterOrderScreen(): ReactElement {
  const { t } = useLocale();
  const params = useLocalSearchParams<{ id: string }>();
  const query = useOrder(params.id);
  const change = useChangeStatus();
  const [cash, setCash] = useState<string | null>(null);
  const order = query.data;
  const bar = (
    <BottomBar problem={change.error?.message}>
      {order?.status === 'placed' && (
        <Button
          label={t('counter.start')}
          onPress={() => change.mutate({ params, body: { status: 'preparing' } })}
        />
      )}
      {order?.status === 'preparing' && (
        <Button
          label={t('counter.ready')}
          onPress={() => change.mutate({ params, body: { status: 'ready' } })}
        />
      )}
      {order?.status === 'ready' && (
        <Button label={t('counter.cash')} onPress={() => setCash(order.totalEgp)} />
      )}
    </BottomBar>
  );
  return (
    <Screen
      band={
        <TitleBand
          back
          title={t('orders.order', { code: leftToRight(order?.code ?? '') })}
          actions={order && <StatusPill status={order.status} />}
        />
      }
      bar={bar}
    >
      <Loaded query={query}>
        {(loaded) => (
          <ScrollBody>
            <OrderLinesPanel order={loaded} />
          </ScrollBody>
        )}
      </Loaded>
      {cash !== null && (
        <Sheet title={t('counter.cash')} onClose={() => setCash(null)}>
          <Field
            leftToRight
            label={t('counter.cash')}
            inputMode="decimal"
            value={cash}
            onChangeText={setCash}
            error={change.error?.message}
          />
          <Button
            label={t('counter.collect')}
            busy={change.isPending}
            onPress={() =>
              change.mutate(
                { params, body: { status: 'collected', cashReceived: cash } },
                { onSuccess: () => setCash(null) },
              )
            }
          />
        </Sheet>
      )}
    </Screen>
  );
}
