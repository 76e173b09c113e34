import type { Order, OrderLine } from '@dental/core/api/orders';
import { fromDecimal } from '@dental/core/money';
import { totalAskedFor } from '@dental/core/orders/amendments';
import { unitsLeft } from '@dental/core/orders/lines';
import { isOpen } from '@dental/core/orders/status';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Arrival } from './show-placed';
import { LINE_PICTURE_SIZE, LineCard } from '@/components/cards/LineCard';
import { ProductPicture } from '@/components/products/ProductPicture';
import { LineList } from '@/components/ui/CardList';
import { PanelRow } from '@/components/ui/Panel';
import { Heading } from '@/components/ui/Text';
import { useCatalog } from '@/data/catalog';
import { useLocale } from '@/i18n/use-locale';
import { OrderActions, ReorderOrderButton } from './OrderActions';
import { OrderNews } from './OrderNews';
import { PickupPass } from './PickupPass';
import { Timeline } from './Timeline';

function OrderedLine({ line }: { line: OrderLine }): ReactElement {
  const { t, name, label, number, price } = useLocale();
  const product = useCatalog()?.offerByVariantId.get(line.variantId)?.product;
  const { qty: asked, missingQty, declinedQty } = line;
  const [left, each] = [unitsLeft(line), fromDecimal(line.priceSnapshot)];
  return (
    <LineCard
      name={name(line)}
      details={[label(line.label), line.brand]}
      picture={product && <ProductPicture product={product} size={LINE_PICTURE_SIZE} />}
      amount={price(each * left)}
      caption={`${number(left)} × ${price(each)}`}
      notes={[
        missingQty > 0 && { text: t('orders.missing', { qty: missingQty, asked }), tone: 'danger' },
        declinedQty > 0 && { text: t('orders.declined', { qty: declinedQty, asked }), tone: 'danger' },
      ]}
    />
  );
}

function Totals({ order }: { order: Order }): ReactElement {
  const { t, price } = useLocale();
  const before = totalAskedFor(order);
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
    <LineList
      data={shortsFirst}
      keyExtractor={(line) => String(line.variantId)}
      ListHeaderComponent={top}
      ListFooterComponent={<Totals order={order} />}
      renderItem={({ item }) => <OrderedLine line={item} />}
    />
  );
}
