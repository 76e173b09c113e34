import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useStock } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';

const FEW_UNITS = 5;

const Badge = memo(function Badge({ units }: { units: number }): ReactElement {
  const { t } = useLocale();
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
});

/** Shows nothing until the stock is known. */
export function StockBadge({ variantId }: { variantId: number }): ReactElement | null {
  const units = useStock(variantId);
  // Any amount above a few reads the same, so a reused card mostly keeps its badge.
  return units === undefined ? null : <Badge units={Math.min(units, FEW_UNITS + 1)} />;
}
