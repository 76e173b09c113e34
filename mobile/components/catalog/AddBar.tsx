import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import { MAX_QTY } from '@dental/core/orders/lines';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAddToCart } from '@/components/cart/use-add-to-cart';
import { Button } from '@/components/ui/Button';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useCartLines } from '@/data/cart';
import { useStock } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';

interface AddBarProps {
  catalog: Catalog;
  offer: Offer;
  onAdded?: () => void;
}

/** The stepper and the button that put one variant in the cart. */
export function AddBar({ catalog, offer: { product, variant }, onAdded }: AddBarProps): ReactElement {
  const { t, name, list } = useLocale();
  const addToCart = useAddToCart(catalog);
  const [qty, setQty] = useState(1);
  const stock = useStock(variant.id) ?? MAX_QTY;
  const inCart = useCartLines().find((line) => line.variantId === variant.id)?.qty ?? 0;
  const isOverStock = stock > 0 && stock < MAX_QTY && inCart + qty > stock;
  const notes = [
    ...(inCart > 0 ? [t('browse.inCart', { qty: inCart })] : []),
    ...(isOverStock ? [t('browse.fewLeft', { units: stock })] : []),
  ];

  function add(): void {
    addToCart([{ variantId: variant.id, qty }], 'manual');
    setQty(1);
    onAdded?.();
  }

  return (
    <View className="gap-2">
      {notes.length > 0 && (
        <Text center size="detail" tone={isOverStock ? 'warning' : 'deep'}>
          {list(notes)}
        </Text>
      )}
      <View className="flex-row items-center gap-gap">
        <Stepper name={name(product)} value={qty} onChange={setQty} />
        <Button
          label={t(stock === 0 ? 'browse.outOfStock' : 'browse.add')}
          disabled={stock === 0}
          onPress={add}
          className="flex-1"
        />
      </View>
    </View>
  );
}
