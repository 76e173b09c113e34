import { leftToRight } from '@dental/core/language';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import type { Arrival } from '@/components/counter/arrival';
import { OrderBar } from '@/components/counter/order/OrderBar';
import { OrderDetail } from '@/components/counter/order/OrderDetail';
import { goBack, TitleBand } from '@/components/ui/Band';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/states';
import { useCounterOrder } from '@/data/counter';
import { useLocale } from '@/i18n/use-locale';

export default function CounterOrderScreen(): ReactElement {
  const { t } = useLocale();
  const { id, arrival = 'list' } = useLocalSearchParams<{ id: string; arrival?: Arrival }>();
  const query = useCounterOrder(id);
  return (
    <Screen
      band={<TitleBand back title={t('counter.order', { code: leftToRight(query.data?.code ?? '') })} />}
      bar={query.data && <OrderBar order={query.data} arrival={arrival} onDone={goBack} />}
    >
      <Loaded query={query}>{(order) => <OrderDetail order={order} arrival={arrival} />}</Loaded>
    </Screen>
  );
}
