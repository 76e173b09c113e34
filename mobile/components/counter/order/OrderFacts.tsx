import type { CounterOrder } from '@dental/core/api/counter';
import { formatIdentifier } from '@dental/core/identifier';
import { leftToRight } from '@dental/core/language';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { StatusPill } from '@/components/cards/StatusPill';
import { IconButton } from '@/components/ui/IconButton';
import { Divider, Panel, PanelRow } from '@/components/ui/Panel';
import { Pill } from '@/components/ui/Pill';
import { Heading, Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useLocale } from '@/i18n/use-locale';
import { packingSlip } from '../reports/packing-slip';
import { PrintButton } from '../reports/PrintButton';
import { correctionText } from '../wording';

function Customer({ customer }: Pick<CounterOrder, 'customer'>): ReactElement {
  const { t } = useLocale();
  const contact = customer?.contact ?? '';
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <Text bold>{customer?.name || t('counter.noName')}</Text>
        <Text selectable size="detail" tone="muted">
          {leftToRight(formatIdentifier(contact))}
        </Text>
      </View>
      {/^\+\d+$/.test(contact) && (
        <IconButton
          icon="call-outline"
          label={t('counter.call')}
          onPress={() => Linking.openURL(`tel:${contact}`).catch(() => showToast(t('counter.callFailed')))}
          className="-me-2"
        />
      )}
    </View>
  );
}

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
          papers={(catalog) => [packingSlip(locale, catalog, order)]}
        />
      </View>
      <Customer customer={customer} />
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
