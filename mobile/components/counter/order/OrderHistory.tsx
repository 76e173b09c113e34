import { ORDER_STATUSES, type OrderStatus } from '@dental/core/orders/status';
import type { Order, OrderEvent } from '@dental/core/api/orders';
import { spellOut } from '@dental/core/orders/amendments';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { amendmentWords } from '@/components/orders/amendment-words';
import { Panel, PanelRow } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import { workerText } from '../wording';

function isStatus(kind: OrderEvent['kind']): kind is OrderStatus {
  return ORDER_STATUSES.some((status) => status === kind);
}

export function OrderHistory({ order }: { order: Order }): ReactElement {
  const locale = useLocale();
  const { t, list, slot } = locale;
  return (
    <Panel title={t('counter.history')}>
      {order.history.map(({ kind, by, when, changes = [] }, index) => (
        <View key={index}>
          <PanelRow
            label={isStatus(kind) ? t(`status.${kind}`) : t(`counter.event_${kind}`)}
            value={list([workerText(locale, by), slot(when)])}
          />
          {spellOut(changes).map((amendment) => (
            <Text key={amendment.item.variantId} size="detail" tone="muted">
              {amendmentWords(locale, amendment)}
            </Text>
          ))}
        </View>
      ))}
    </Panel>
  );
}
