import { OPEN_STATUSES, type OpenStatus } from '@dental/core/orders/status';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { OrderCard } from '@/components/cards/OrderCard';
import { TitleBand } from '@/components/ui/Band';
import { CardList } from '@/components/ui/CardList';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Loaded } from '@/components/ui/states';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useQueue } from '@/data/counter';
import { useLocale } from '@/i18n/use-locale';

export default function QueueScreen(): ReactElement {
  const { t } = useLocale();
  const [status, setStatus] = useState<OpenStatus>('placed');
  return (
    <Screen band={<TitleBand title={t('counter.queue')} />}>
      <UnderlineTabs
        tabs={OPEN_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
        selected={status}
        onSelect={setStatus}
      />
      <Loaded query={useQueue(status)}>
        {({ orders }) => (
          <CardList
            data={orders}
            keyExtractor={(order) => order.id}
            ListEmptyComponent={<EmptyState icon="file-tray" title={t('counter.empty')} />}
            renderItem={({ item }) => (
              <OrderCard
                order={item}
                detail={item.customerName}
                onPress={() => router.push(`/counter/${item.id}`)}
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
