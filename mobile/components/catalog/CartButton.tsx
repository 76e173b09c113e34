import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useCartLines } from '@/data/cart';
import { useLocale } from '@/i18n/use-locale';
import { CountBubble } from './CountBubble';

/** The way to the cart from a screen that covers the tabs. Memoised, since typing a search redraws its band. */
export const CartButton = memo(function CartButton(): ReactElement {
  const { t } = useLocale();
  const count = useCartLines().length;
  return (
    <View className="-me-2">
      <IconButton icon="cart" label={t('browse.cart', { count })} onPress={() => router.dismissTo('/cart')} />
      <CountBubble count={count} />
    </View>
  );
});
