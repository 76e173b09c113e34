import type { ReactElement } from 'react';
import { OrderBar } from '@/components/counter/order/OrderBar';
import { OrderDetail } from '@/components/counter/order/OrderDetail';
import { LookupField } from '@/components/counter/queue/LookupField';
import { LookupResults } from '@/components/counter/queue/LookupResults';
import { QueueTabs } from '@/components/counter/queue/QueueTabs';
import { QueueTools } from '@/components/counter/queue/QueueTools';
import { ScanBar } from '@/components/counter/queue/ScanBar';
import { Split } from '@/components/counter/queue/Split';
import { useQueueScreen } from '@/components/counter/queue/use-queue-screen';
import { ShopAlerts } from '@/components/team/ShopAlerts';
import { TitleBand } from '@/components/ui/Band';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Loaded } from '@/components/ui/states';
import { useCounterOrder } from '@/data/counter';
import { useLocale } from '@/i18n/use-locale';

export default function QueueScreen(): ReactElement {
  const { t } = useLocale();
  const { isWide, visit, open, close, lookup } = useQueueScreen();
  const query = useCounterOrder(visit?.id);
  const sought = lookup.text.trim();

  const detail = visit ? (
    <Loaded query={query}>
      {(order) => <OrderDetail key={visit.number} order={order} arrival={visit.arrival} />}
    </Loaded>
  ) : (
    <EmptyState icon="bag-handle" title={t('counter.chooseOrder')} message={t('counter.chooseOrderHint')} />
  );
  const orderBar = visit && query.data && (
    <OrderBar key={visit.number} order={query.data} arrival={visit.arrival} onDone={close} />
  );
  return (
    <Screen
      fullWidth={isWide}
      band={
        <TitleBand title={t('counter.queue')} actions={<QueueTools withLabels={isWide} />}>
          <LookupField {...lookup} />
        </TitleBand>
      }
      bar={
        <Split detail={isWide && orderBar}>
          <ScanBar onOpen={open} isSecondary={isWide} />
        </Split>
      }
    >
      <ShopAlerts />
      <Split detail={isWide && detail} className="flex-1">
        {sought ? <LookupResults text={sought} selectedId={visit?.id} onOpen={open} /> : null}
        <QueueTabs isHidden={sought !== ''} selectedId={visit?.id} onOpen={open} />
      </Split>
    </Screen>
  );
}
