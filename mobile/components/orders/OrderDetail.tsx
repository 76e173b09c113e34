import type { Order, OrderLine } from '@dental/core/api/orders';
import { fromDecimal } from '@dental/core/money';
import { totalBeforeShorts } from '@dental/core/orders/progress';
import { isOpen } from '@dental/core/orders/status';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Arrival } from './show-placed';
import { CardList } from '@/components/ui/CardList';
import { PanelRow } from '@/components/ui/Panel';
import { Heading } from '@/components/ui/Text';
import { useCatalog } from '@/data/catalog';
import { useLocale } from '@/i18n/use-locale';
import { LineRow } from './LineRow';
import { OrderActions, ReorderOrderButton } from './OrderActions';
import { OrderNews } from './OrderNews';
import { PickupPass } from './PickupPass';
import { Timeline } from './Timeline';

function OrderedLine({ line }: { line: OrderLine }): ReactElement {
  const { t, name } = useLocale();
  const notes = [
    ...(line.missingQty > 0 ? [t('orders.missing', { qty: line.missingQty, asked: line.qty })] : []),
    ...(line.declinedQty > 0 ? [t('orders.declined', { qty: line.declinedQty, asked: line.qty })] : []),
  ];
  return (
    <LineRow
      name={name(line)}
      brand={line.brand}
      label={line.label}
      qty={line.qty - line.shortQty}
      price={fromDecimal(line.priceSnapshot)}
      notes={notes}
    />
  );
}

function Totals({ order }: { order: Order }): ReactElement {
  const { t, price } = useLocale();
  const before = totalBeforeShorts(order);
  return (
    <View className="gap-2 pt-gap">
      {before !== undefined && <PanelRow label={t('orders.firstTotal')} value={price(before)} />}
      <PanelRow
        isTotal
        label={t(before === undefined ? 'common.total' : 'orders.revisedTotal')}
        value={price(order.totalEgp)}
      />
    </View>
  );
}

export function OrderDetail({ order, arrival }: { order: Order; arrival?: Arrival }): ReactElement {
  const { t } = useLocale();
  const catalog = useCatalog();
  const shortsFirst = [...order.lines].sort((a, b) => Math.sign(b.shortQty) - Math.sign(a.shortQty));
  const top = (
    <View className="gap-gap pb-2">
      <OrderNews order={order} arrival={arrival} />
      <PickupPass order={order} />
      <OrderActions order={order} />
      <Timeline order={order} />
      <View className="flex-row items-center justify-between">
        <Heading>{t('common.items', { count: order.lines.length })}</Heading>
        {catalog && isOpen(order.status) && (
          <ReorderOrderButton compact look="link" catalog={catalog} order={order} className="-me-4" />
        )}
      </View>
    </View>
  );
  return (
    <CardList
      data={shortsFirst}
      keyExtractor={(line) => String(line.variantId)}
      ListHeaderComponent={top}
      ListFooterComponent={<Totals order={order} />}
      renderItem={({ item }) => <OrderedLine line={item} />}
    />
  );
}
