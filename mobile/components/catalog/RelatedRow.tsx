import type { Offer } from '@dental/core/catalog/catalog';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { ProductTile } from '@/components/cards/ProductTile';
import { ProductPicture } from '@/components/products/ProductPicture';
import { StockBadge } from '@/components/products/StockBadge';
import { Heading } from '@/components/ui/Text';
import { sizes } from '@/theme';

interface RelatedRowProps {
  title: string;
  offers: Offer[];
  onOpen: (offer: Offer) => void;
}

/** A FlatList, because a sideways FlashList goes blank in a right-to-left browser. */
export function RelatedRow({ title, offers, onOpen }: RelatedRowProps): ReactElement | null {
  if (offers.length === 0) return null;
  return (
    <View role="group" aria-label={title} className="gap-2">
      <Heading>{title}</Heading>
      <FlatList
        horizontal
        data={offers}
        initialNumToRender={4}
        windowSize={5}
        keyExtractor={({ variant }) => String(variant.id)}
        renderItem={({ item }) => (
          <ProductTile
            offer={item}
            picture={<ProductPicture product={item.product} size={88} />}
            badge={<StockBadge variantId={item.variant.id} />}
            onPress={() => onOpen(item)}
          />
        )}
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -sizes.gutter }}
        contentContainerStyle={{ paddingHorizontal: sizes.gutter, gap: sizes.gap }}
      />
    </View>
  );
}
