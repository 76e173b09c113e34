import type { Product } from '@dental/core/api/catalog';
import { leftToRight } from '@dental/core/language';
import { fromDecimal } from '@dental/core/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useFromStock } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';

/** A product on a phone: its lowest price, and the units on sale of all its sizes together. */
export function ProductRow({ product }: { product: Product }): ReactElement {
  const { t, name, label, price, list } = useLocale();
  const { brand, variants } = product;
  const units = useFromStock((stockOf) => variants.reduce((sum, { id }) => sum + (stockOf(id) ?? 0), 0));
  const prices = variants.map(({ priceEgp }) => fromDecimal(priceEgp)).filter((amount) => amount > 0);
  const lowest = Math.min(...prices);
  const isOnSale = variants.some(({ active }) => active);
  const sizes =
    variants.length > 1
      ? t('admin.variantCount', { count: variants.length })
      : label(variants[0]?.label ?? '');
  const cost =
    prices.length === 0
      ? t('admin.noPrice')
      : lowest < Math.max(...prices)
        ? t('admin.fromPrice', { price: price(lowest) })
        : price(lowest);
  const stock = units > 0 ? t('admin.unitsAvailable', { units }) : t('browse.outOfStock');
  return (
    <Tappable
      role="button"
      onPress={() => router.push(`/admin/product/${product.id}`)}
      className="min-h-touch flex-row gap-gap border-b border-band py-2 active:opacity-60"
    >
      <View className="flex-1">
        <Text bold size="detail" numberOfLines={2}>
          {name(product)}
        </Text>
        <Text size="caption" tone="muted">
          {list([brand && leftToRight(brand), sizes].filter(Boolean))}
        </Text>
      </View>
      <View className="max-w-[50%] items-end">
        <Text bold size="detail" tone="accent">
          {cost}
        </Text>
        <Text size="caption" tone={isOnSale && units === 0 ? 'danger' : 'muted'}>
          {isOnSale ? stock : prices.length > 0 && t('admin.inactive')}
        </Text>
      </View>
    </Tappable>
  );
}
