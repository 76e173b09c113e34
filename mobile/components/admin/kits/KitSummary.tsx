import type { Catalog } from '@dental/core/catalog/catalog';
import type { Line } from '@dental/core/orders/lines';
import { priceLines } from '@dental/core/orders/pricing';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useStockLevels } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';

/** A kit's count and total, and how many of its lines a student could not order today. */
export function KitSummary({ catalog, items }: { catalog: Catalog; items: Line[] }): ReactElement {
  const { t, price, list } = useLocale();
  const { lines, blocked, total } = priceLines(catalog, items, useStockLevels());
  const discontinued = blocked.filter(({ onSale }) => !onSale).length;
  const short = blocked.length - discontinued;
  const troubles = [
    short > 0 && t('admin.linesShort', { lines: short }),
    discontinued > 0 && t('admin.linesDiscontinued', { lines: discontinued }),
  ].flatMap((trouble) => trouble || []);
  return (
    <View className="flex-row flex-wrap justify-between gap-x-gap">
      <Text bold size="detail" tone="deep">
        {list([t('common.items', { count: lines.length }), price(total)])}
      </Text>
      {troubles.length > 0 && (
        <Text bold size="detail" tone="danger">
          {list(troubles)}
        </Text>
      )}
    </View>
  );
}
