import type { Product } from '@dental/core/api/catalog';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/cards/Card';
import { OfferSummary } from '@/components/products/OfferSummary';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';

interface ManagedProductCardProps {
  product: Product;
  onPress?: () => void;
  className?: string;
}

export function ManagedProductCard({ product, ...card }: ManagedProductCardProps): ReactElement {
  const { t } = useLocale();
  return (
    <Card {...card}>
      <OfferSummary product={product}>
        <View className="flex-row items-center justify-between gap-2">
          <Text size="detail" tone="muted" className="shrink">
            {t('admin.variantCount', { count: product.variants.length })}
          </Text>
          {!product.active && <Pill color="muted" label={t('admin.inactive')} />}
        </View>
      </OfferSummary>
    </Card>
  );
}
