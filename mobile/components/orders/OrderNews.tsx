import type { Order } from '@dental/core/api/orders';
import { totalBeforeShorts } from '@dental/core/orders/progress';
import { isOpen } from '@dental/core/orders/status';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Arrival } from './show-placed';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Heading, Text } from '@/components/ui/Text';
import { useCartLines } from '@/data/cart';
import { useLocale } from '@/i18n/use-locale';

function Confirmation({ arrival }: { arrival: Arrival }): ReactElement {
  const { t } = useLocale();
  const hasLeftovers = useCartLines().length > 0;
  const sentences =
    arrival === 'recovered'
      ? [t('orders.recovered'), hasLeftovers && t('orders.leftInCart')]
      : [t('orders.savedAsList')];
  return (
    <View role="status" className="flex-row items-center gap-gap">
      <Icon name="checkmark-circle" size={48} color="success" />
      <View className="flex-1">
        <Heading>{t('orders.confirmed')}</Heading>
        <Text size="detail" tone="muted">
          {sentences.filter(Boolean).join(' ')}
        </Text>
      </View>
    </View>
  );
}

/** What the customer should read before the pass. */
export function OrderNews({ order, arrival }: { order: Order; arrival?: Arrival }): ReactElement | null {
  const { t, price, name, list } = useLocale();
  const before = totalBeforeShorts(order);
  if (order.cancelReason)
    return <Notice kind="error" message={t('orders.branchReason', { reason: order.cancelReason })} />;
  if (order.status === 'no_show') return <Notice kind="error" message={t('orders.noShow')} />;
  if (before !== undefined && isOpen(order.status))
    return (
      <Notice
        kind="warning"
        message={t('orders.revised', { before: price(before), after: price(order.totalEgp) })}
      >
        <Text size="detail" bold numberOfLines={3}>
          {list(order.lines.filter((line) => line.shortQty > 0).map(name))}
        </Text>
      </Notice>
    );
  return arrival && order.status === 'placed' ? <Confirmation arrival={arrival} /> : null;
}
