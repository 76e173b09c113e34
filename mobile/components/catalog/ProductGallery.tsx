import type { Product } from '@dental/core/api/catalog';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '@/components/drawings/Drawing';
import { SERVER_URL } from '@/data/server-address';
import { useLocale } from '@/i18n/use-locale';
import { Tappable } from '@/components/ui/Tappable';

/** The large picture, with thumbnails if there are several. A drawing stands in for a missing photograph. */
export function ProductGallery({ product, drawing }: { product: Product; drawing: string }): ReactElement {
  const { t, name } = useLocale();
  const [chosen, setChosen] = useState(0);
  const [failed, setFailed] = useState<string>();
  const { imageUrls } = product;
  const photo = imageUrls[chosen] ?? imageUrls[0];
  return (
    <View className="gap-2">
      {photo && photo !== failed ? (
        <View className="h-64 overflow-hidden rounded-banner border border-line">
          <Image
            source={SERVER_URL + photo}
            accessibilityLabel={name(product)}
            contentFit="contain"
            onError={() => setFailed(photo)}
            style={StyleSheet.absoluteFill}
          />
        </View>
      ) : (
        <View className="h-44 items-center justify-center rounded-banner border border-line bg-card">
          <View className="h-36 w-36 items-center justify-center rounded-full bg-page">
            <Drawing name={drawing} size={104} />
          </View>
        </View>
      )}
      {imageUrls.length > 1 && (
        <View className="flex-row flex-wrap justify-center gap-2">
          {imageUrls.map((url, index) => (
            <Tappable
              key={url}
              role="button"
              aria-label={t('browse.photo', { number: index + 1 })}
              onPress={() => setChosen(index)}
              className={`h-14 w-14 overflow-hidden rounded-box border-2 active:opacity-70 ${url === photo ? 'border-accent' : 'border-line'}`}
            >
              <Image source={SERVER_URL + url} accessibilityLabel="" style={StyleSheet.absoluteFill} />
            </Tappable>
          ))}
        </View>
      )}
    </View>
  );
}
