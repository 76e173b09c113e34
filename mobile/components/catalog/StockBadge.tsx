import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useStock } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';

const FEW_UNITS = 5;

/** Shows nothing until the stock is known. */
export function StockBadge({ variantId }: { variantId: number }): ReactElement | null {
  const { t } = useLocale();
  const units = useStock(variantId);
  if (units === undefined) return null;
  const { label, tone } =
    units === 0
      ? ({ label: t('browse.outOfStock'), tone: 'danger' } as const)
      : units <= FEW_UNITS
        ? ({ label: t('browse.fewLeft', { units }), tone: 'warning' } as const)
        : ({ label: t('browse.inStock'), tone: 'success' } as const);
  return (
    <View className="self-start rounded-full bg-page px-2">
      <Text bold size="caption" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
