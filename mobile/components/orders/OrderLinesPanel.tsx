import type { Order } from '@dental/core/api/orders';
import { leftToRight } from '@dental/core/language';
import type { ReactElement } from 'react';
import { Divider, Panel, PanelRow } from '@/components/ui/Panel';
import { useLocale } from '@/i18n/use-locale';

export function OrderLinesPanel({ order }: { order: Order }): ReactElement {
  const { t, name, number, price } = useLocale();
  return (
    <Panel title={t('common.items', { count: order.lines.length })}>
      {order.lines.map((line) => (
        <PanelRow
          key={line.variantId}
          label={`${name(line)} · ${leftToRight(line.label)}`}
          value={`${number(line.qty - line.shortQty)} × ${price(line.priceSnapshot)}`}
        />
      ))}
      <Divider />
      <PanelRow isTotal label={t('common.total')} value={price(order.totalEgp)} />
    </Panel>
  );
}
