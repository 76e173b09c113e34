import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { OrderCard } from '@/components/cards/OrderCard';
import { TitleBand } from '@/components/ui/Band';
import { CardList } from '@/components/ui/CardList';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Loaded } from '@/components/ui/states';
import { useOrders } from '@/data/orders';
import { useLocale } from '@/i18n/use-locale';

export default function OrdersScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <Screen band={<TitleBand title={t('orders.title')} />}>
      <Loaded query={useOrders()}>
        {({ orders }) => (
          <CardList
            data={orders}
            keyExtractor={(order) => order.id}
            ListEmptyComponent={<EmptyState icon="receipt" title={t('orders.empty')} />}
            renderItem={({ item }) => (
              <OrderCard
                order={item}
                detail={t('common.items', { count: item.lines.length })}
                onPress={() => router.push(`/order/${item.id}`)}
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
