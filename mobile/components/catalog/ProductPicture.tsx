import type { Product } from '@dental/core/api/catalog';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { SERVER_URL } from '@/data/server-address';

export function ProductPicture({ product, size }: { product: Product; size: number }): ReactElement {
  const [photo] = product.imageUrls;
  const square = { width: size, height: size };
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-box bg-page"
      style={square}
    >
      {photo ? (
        <Image source={SERVER_URL + photo} style={square} />
      ) : (
        <Icon name="cube-outline" size={size / 2} />
      )}
    </View>
  );
}
