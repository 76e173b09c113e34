import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import { PlatformPressable } from '@react-navigation/elements';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CountBubble } from '@/components/catalog/CountBubble';
import { useCartLines } from '@/data/cart';
import { useLocale } from '@/i18n/use-locale';

/** Counts the cart itself, since a `tabBarBadge` would redraw the whole navigator at each change. */
export function CartTabButton({ children, ...props }: BottomTabBarButtonProps): ReactElement {
  const { t } = useLocale();
  const count = useCartLines().length;
  const label = count > 0 ? t('browse.cart', { items: t('common.items', { count }) }) : t('tabs.cart');
  return (
    <PlatformPressable {...props} aria-label={label}>
      {children}
      <View className="pointer-events-none absolute top-1.5 w-12">
        <CountBubble count={count} />
      </View>
    </PlatformPressable>
  );
}
