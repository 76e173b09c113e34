import type { Offer } from '@dental/core/catalog/catalog';
import { leftToRight } from '@dental/core/language';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';

interface ProductTileProps {
  offer: Offer;
  picture: ReactNode;
  badge: ReactNode;
  onPress: () => void;
}

/** An upright card for a sideways row. */
export function ProductTile({ offer, picture, badge, onPress }: ProductTileProps): ReactElement {
  const { name, price, label } = useLocale();
  const { product, variant } = offer;
  return (
    <Tappable
      role="button"
      onPress={onPress}
      className="w-[148px] grow rounded-card border border-line bg-card p-2 active:opacity-70"
    >
      <View className="mb-1 items-center rounded-box bg-page">{picture}</View>
      <Text bold size="detail" numberOfLines={2}>
        {name(product)}
      </Text>
      <Text size="caption" tone="muted" numberOfLines={1}>
        {leftToRight(product.brand)}
      </Text>
      {variant.label ? (
        <Text bold size="detail" numberOfLines={1}>
          {label(variant.label)}
        </Text>
      ) : null}
      <Text bold size="detail" tone="deep" className="mt-auto">
        {price(offer.price)}
      </Text>
      {badge}
    </Tappable>
  );
}
