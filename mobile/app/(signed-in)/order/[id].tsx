import { leftToRight } from '@dental/core/language';
import { isOpen } from '@dental/core/orders/status';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import type { Arrival } from '@/components/orders/show-placed';
import { backToOrders } from '@/components/checkout/steps-back';
import { OrderDetail } from '@/components/orders/OrderDetail';
import { ReorderBar } from '@/components/orders/ReorderBar';
import { SharePassButton } from '@/components/orders/SharePassButton';
import { TitleBand } from '@/components/ui/Band';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/states';
import { useOrder } from '@/data/orders';
import { useLocale } from '@/i18n/use-locale';

export default function OrderScreen(): ReactElement {
  const { t } = useLocale();
  const { id, arrival } = useLocalSearchParams<{ id: string; arrival?: Arrival }>();
  const query = useOrder(id);
  const order = query.data;
  return (
    <Screen
      band={
        <TitleBand
          back={backToOrders}
          title={t('orders.order', { code: leftToRight(order?.code ?? '') })}
          actions={order && isOpen(order.status) && <SharePassButton order={order} />}
        />
      }
      bar={order && !isOpen(order.status) && <ReorderBar order={order} />}
    >
      <Loaded query={query}>{(loaded) => <OrderDetail order={loaded} arrival={arrival} />}</Loaded>
    </Screen>
  );
}
