import type { Product } from '@dental/core/api/catalog';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Drawing } from '@/components/drawings/Drawing';
import { useCatalog } from '@/data/catalog';
import { SERVER_URL } from '@/data/server-address';

export function ProductPicture({ product, size }: { product: Product; size: number }): ReactElement {
  const [photo] = product.imageUrls;
  const shelf = useCatalog()?.categoryById.get(product.categoryId);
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
        <Drawing name={shelf?.icon ?? ''} size={size * 0.75} />
      )}
    </View>
  );
}
