import type { Catalog } from '@dental/core/catalog/catalog';
import { isWornKitLine } from '@dental/core/orders/sizes';
import type { FlashListRef } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { CartLineCard } from './CartLineCard';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { Notice } from '@/components/ui/Notice';
import type { PricedCart, PricedLine } from '@/data/priced-cart';
import { useLocale } from '@/i18n/use-locale';
import { useCartEdits } from './use-cart-edits';

/** What Review has sent the customer back to settle. */
export type CartConcern = 'shortage' | 'size';

export function CartLines({ catalog, cart }: { catalog: Catalog; cart: PricedCart }): ReactElement {
  const { t } = useLocale();
  const { reduce } = useCartEdits();
  const list = useRef<FlashListRef<PricedLine>>(null);
  // Sizes that a kit chose go first, where they can't be missed.
  const lines = [...cart.lines.filter(isWornKitLine), ...cart.lines.filter((line) => !isWornKitLine(line))];

  const firstBlocked = lines.findIndex((line) => line.available !== undefined);
  const showFirstBlocked = useCallback(
    () => void list.current?.scrollToIndex({ index: firstBlocked, animated: true }),
    [firstBlocked],
  );

  const { concern } = useLocalSearchParams<{ concern?: CartConcern }>();
  useEffect(() => {
    if (!concern) return;
    if (concern === 'shortage') showFirstBlocked();
    else list.current?.scrollToOffset({ offset: 0 });
    router.setParams({ concern: undefined });
  }, [concern, showFirstBlocked]);

  // It scrolls with the lines: pinned, it would leave them no room under large text.
  const shortages =
    cart.blocked.length > 0 ? (
      <View className="pb-gap">
        <Notice
          kind="warning"
          message={t('cart.overStock', { items: t('common.items', { count: cart.blocked.length }) })}
        >
          <View className="flex-row flex-wrap gap-2">
            <Button compact label={t('cart.reduceAll')} onPress={() => reduce(cart.blocked)} />
            <Button compact look="outline" label={t('cart.showShort')} onPress={showFirstBlocked} />
          </View>
        </Notice>
      </View>
    ) : null;

  return (
    <CardList
      ref={list}
      data={lines}
      keyExtractor={(line) => String(line.variantId)}
      ListHeaderComponent={shortages}
      renderItem={({ item }) => <CartLineCard catalog={catalog} line={item} />}
    />
  );
}
