import type { Product, Variant } from '@dental/core/api/catalog';
import { leftToRight } from '@dental/core/language';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ProductPicture } from './ProductPicture';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';

interface OfferSummaryProps {
  product: Product;
  variant?: Variant;
  /** Further lines under the brand. */
  children?: ReactNode;
}

/** The top of every product, kit and cart card: picture, name, brand, and size or shade. */
export function OfferSummary({ product, variant, children }: OfferSummaryProps): ReactElement {
  const { name, label } = useLocale();
  return (
    <View className="flex-row gap-gap">
      <ProductPicture product={product} size={64} />
      <View className="flex-1">
        <Text bold>{name(product)}</Text>
        <Text size="detail" tone="muted">
          {[product.brand && leftToRight(product.brand), label(variant?.label ?? '')]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {children}
      </View>
    </View>
  );
}
