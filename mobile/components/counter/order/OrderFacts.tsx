import type { CounterOrder } from '@dental/core/api/counter';
import { formatIdentifier } from '@dental/core/identifier';
import { leftToRight } from '@dental/core/language';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StatusPill } from '@/components/orders/StatusPill';
import { Divider, Panel, PanelRow } from '@/components/ui/Panel';
import { Pill } from '@/components/ui/Pill';
import { Heading, Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import { packingSlip } from '../reports/packing-slip';
import { PrintButton } from '../reports/PrintButton';
import { correctionText } from '../wording';

export function OrderFacts({ order }: { order: CounterOrder }): ReactElement {
  const locale = useLocale();
  const { t, slot, price } = locale;
  const { customer, cashReceived } = order;
  return (
    <Panel>
      <View className="flex-row flex-wrap items-center gap-2">
        <Heading size="title" selectable className="grow">
          {leftToRight(order.code)}
        </Heading>
        {order.overdue && <Pill label={t('counter.overdue')} color="danger" />}
        <StatusPill status={order.status} />
        <PrintButton
          label={t('counter.printSlip')}
          paper={(catalog) => packingSlip(locale, catalog, order)}
        />
      </View>
      <PanelRow
        label={customer?.name || t('counter.noName')}
        value={leftToRight(formatIdentifier(customer?.contact ?? ''))}
      />
      <PanelRow label={t('counter.pickup')} value={slot(order.slot)} />
      {order.status === 'ready' && <PanelRow label={t('counter.keptUntil')} value={slot(order.collectBy)} />}
      <Divider />
      <PanelRow isTotal label={t('common.total')} value={price(order.totalEgp)} />
      {cashReceived !== null && <PanelRow isTotal label={t('counter.kept')} value={price(cashReceived)} />}
      {order.cashNote && <Text size="detail">{order.cashNote}</Text>}
      {order.corrections.map((correction, index) => (
        <Text key={index} size="detail" tone="warning">
          {correctionText(locale, correction)}
        </Text>
      ))}
    </Panel>
  );
}
