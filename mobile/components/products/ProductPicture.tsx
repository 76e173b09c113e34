import type { Product } from '@dental/core/api/catalog';
import { drawingOf } from '@dental/core/catalog/shelves';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Drawing } from '@/components/drawings/Drawing';
import { useCatalog } from '@/data/catalog';
import { SERVER_URL } from '@/data/server-address';

/** The first photograph, or a drawing if there is none or it can't be loaded, as when offline. */
export function ProductPicture({ product, size }: { product: Product; size: number }): ReactElement {
  const [photo] = product.imageUrls;
  const [failed, setFailed] = useState<string>();
  const catalog = useCatalog();
  const square = { width: size, height: size };
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-box bg-page"
      style={square}
    >
      {photo && photo !== failed ? (
        <Image
          source={SERVER_URL + photo}
          recyclingKey={photo}
          accessibilityLabel=""
          contentFit="contain"
          onError={() => setFailed(photo)}
          style={square}
        />
      ) : (
        <Drawing name={catalog ? drawingOf(catalog, product) : ''} size={size * 0.75} />
      )}
    </View>
  );
}
