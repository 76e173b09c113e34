import { useState, type ReactElement } from 'react';
import { LastAttemptNotice } from '@/components/checkout/LastAttemptNotice';
import { ORDER_TABS, OrderList, type OrderTab } from '@/components/orders/OrderList';
import { TitleBand } from '@/components/ui/Band';
import { Screen } from '@/components/ui/Screen';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useLocale } from '@/i18n/use-locale';

export default function OrdersScreen(): ReactElement {
  const { t } = useLocale();
  const [tab, setTab] = useState<OrderTab>('all');
  return (
    <Screen band={<TitleBand title={t('orders.title')} />}>
      <UnderlineTabs
        tabs={ORDER_TABS.map((value) => ({ value, label: t(`orders.${value}`) }))}
        selected={tab}
        onSelect={setTab}
      />
      <LastAttemptNotice className="px-gutter pt-gap" />
      <OrderList tab={tab} />
    </Screen>
  );
}
