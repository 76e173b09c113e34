import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import { variantAlong, variantAxes } from '@dental/core/catalog/variant-axes';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Choice } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import { useStockLevels } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';

/** A range of more than this is taken apart, and only the sizes of the line's own colour are offered. */
const MOST_IN_A_ROW = 16;

function sizesOf({ product, variant }: Offer): { label: string; id: number | undefined }[] {
  const variants = product.variants.filter(({ active }) => active);
  const axes = variants.length > MOST_IN_A_ROW ? variantAxes(variants) : null;
  return (
    axes?.values[1].map((label) => ({ label, id: variantAlong(axes, variant.id, 1, label) })) ?? variants
  );
}

interface SizeRowProps {
  catalog: Catalog;
  offer: Offer;
  onPick: (offer: Offer) => void;
}

/** Asks about the size of something worn, in one row that scrolls sideways. */
export function SizeRow({ catalog, offer, onPick }: SizeRowProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const levels = useStockLevels();
  return (
    <View className="flex-row items-center gap-2">
      <Text size="caption" bold tone="danger" className="max-w-[28%]">
        {t('cart.checkSize', { size: locale.label(offer.variant.label) })}
      </Text>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} className="flex-1">
        <View
          role="radiogroup"
          aria-label={t('cart.changeSizeOf', { name: locale.name(offer.product) })}
          className="flex-row gap-1"
        >
          {sizesOf(offer).map(({ label, id = 0 }) => {
            const size = catalog.offerByVariantId.get(id);
            return (
              size && (
                <Choice
                  key={label}
                  label={locale.label(label)}
                  detail={levels[id] === 0 ? t('browse.outOfStock') : undefined}
                  selected={id === offer.variant.id}
                  onPress={() => onPick(size)}
                />
              )
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
