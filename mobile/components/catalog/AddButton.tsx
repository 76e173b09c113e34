import type { Offer } from '@dental/core/catalog/catalog';
import { variantsOnSale } from '@dental/core/catalog/shelves';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useCartLines } from '@/data/cart';
import { useFromStock } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';
import { CountBubble } from './CountBubble';

/** The plus in a product card's corner, with how many of the product the cart holds. */
export function AddButton({ offer, onPress }: { offer: Offer; onPress: () => void }): ReactElement | null {
  const { t, name } = useLocale();
  const { product } = offer;
  const variantIds = variantsOnSale(product).map(({ id }) => id);
  const inCart = useCartLines().reduce(
    (sum, line) => sum + (variantIds.includes(line.variantId) ? line.qty : 0),
    0,
  );
  const isSoldOut = useFromStock((stockOf) => variantIds.every((id) => stockOf(id) === 0));
  if (isSoldOut) return null;
  return (
    <View className="absolute bottom-gap end-gap">
      <IconButton
        icon="add"
        color="page"
        label={t('browse.addNamed', { name: `${name(product)} ${product.brand}` })}
        // Two taps mean two of it, unless the first opens a sheet of sizes.
        repeats={variantIds.length === 1}
        onPress={onPress}
        className="bg-accent"
      />
      <CountBubble count={inCart} />
    </View>
  );
}
