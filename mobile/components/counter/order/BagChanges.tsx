import type { Order, OrderLine } from '@dental/core/api/orders';
import { linesToPack } from '@dental/core/counter/packing';
import { amendmentsOf, type Amendment } from '@dental/core/orders/amendments';
import { itemWords } from '@dental/core/orders/item-words';
import { unitsLeft } from '@dental/core/orders/lines';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { amendmentWords } from '@/components/orders/amendment-words';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useSetShorts } from '@/data/counter';
import { usePicks } from '@/data/counter-ticks';
import { useLocale } from '@/i18n/use-locale';

interface Row {
  text: string;
  /** What the row's button sets the line's declined units to. */
  action?: { label: string; line: OrderLine; declinedQty: number };
}

/** On the cash sheet: how the bag differs from what was ordered, with a way to decline each addition. */
export function BagChanges({ order }: { order: Order }): ReactElement {
  const locale = useLocale();
  const { t, list, number } = locale;
  const shorts = useSetShorts(order.id);
  const { isPicked } = usePicks(order);

  function amendmentRow(amendment: Amendment): Row {
    const { kind, item, qty } = amendment;
    const text = amendmentWords(locale, amendment);
    const line = order.lines.find(({ variantId }) => variantId === item.variantId);
    if (!line || (kind !== 'replaced' && kind !== 'added')) return { text };
    return { text, action: { label: t('counter.decline'), line, declinedQty: line.declinedQty + qty } };
  }

  function declinedRow(line: OrderLine): Row {
    const text = list([
      itemWords(locale.language, line),
      t('counter.declinedUnits', { units: line.declinedQty }),
    ]);
    return { text, action: { label: t('common.undo'), line, declinedQty: 0 } };
  }

  const rows = [
    ...amendmentsOf(order).map(amendmentRow),
    ...order.lines.filter((line) => line.declinedQty > 0).map(declinedRow),
  ];
  const toFetch = linesToPack(order.lines)
    .filter((line) => !isPicked(line))
    .map((line) => `${number(unitsLeft(line))} × ${itemWords(locale.language, line)}`);
  return (
    <>
      {rows.length > 0 && (
        <Notice kind="warning" message={t('counter.tellChanges')}>
          {rows.map(({ text, action }) => (
            <View key={text} className="flex-row items-center gap-2">
              <Text size="detail" className="flex-1">
                {text}
              </Text>
              {action && (
                <Button
                  compact
                  look="outline"
                  label={action.label}
                  spokenLabel={`${action.label}: ${text}`}
                  disabled={shorts.isPending}
                  onPress={() =>
                    shorts.mutate({
                      line: action.line,
                      to: { ...action.line, declinedQty: action.declinedQty },
                    })
                  }
                />
              )}
            </View>
          ))}
        </Notice>
      )}
      {shorts.error && <Notice kind="error" message={shorts.error.message} />}
      {toFetch.length > 0 && <Notice message={[t('counter.checkInBag'), ...toFetch].join('\n')} />}
    </>
  );
}
