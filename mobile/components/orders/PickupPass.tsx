import type { Order } from '@dental/core/api/orders';
import { leftToRight } from '@dental/core/language';
import { isOpen } from '@dental/core/orders/status';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { BranchRows, WeekHours } from '@/components/branch/BranchPanel';
import { Divider, Panel, PanelRow } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import { StatusPill } from '@/components/cards/StatusPill';

const QR_SIZE = 150;

/** All that the customer needs at the counter. Once the order has ended, it is just the record. */
export function PickupPass({ order }: { order: Order }): ReactElement {
  const { t, slot, price } = useLocale();
  const isPending = isOpen(order.status);
  return (
    <Panel>
      <View className="items-center">
        <StatusPill status={order.status} />
        {isPending && (
          <View role="img" aria-label={t('orders.qr')} className="pb-2 pt-padding">
            <QRCode value={order.code} size={QR_SIZE} />
          </View>
        )}
        <Text size="display" tone="deep" selectable className="tracking-widest">
          {leftToRight(order.code)}
        </Text>
        {isPending && (
          <Text size="detail" tone="muted" center>
            {t('orders.showCode')}
          </Text>
        )}
      </View>
      <Divider />
      <PanelRow
        label={t('checkout.time')}
        value={order.slotClosed ? t('orders.needsNewTime') : slot(order.slot)}
      />
      {isPending && <PanelRow label={t('orders.collectBy')} value={slot(order.collectBy)} />}
      <BranchRows />
      {isPending && <PanelRow isTotal label={t('orders.cashToBring')} value={price(order.totalEgp)} />}
      {order.cashReceived && <PanelRow isTotal label={t('orders.paid')} value={price(order.cashReceived)} />}
      {isPending && (
        <>
          <Divider />
          <WeekHours />
        </>
      )}
    </Panel>
  );
}
