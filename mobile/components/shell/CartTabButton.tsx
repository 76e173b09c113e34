import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import { PlatformPressable } from '@react-navigation/elements';
import type { ReactElement } from 'react';
import { CountBubble } from '@/components/catalog/CountBubble';
import { useCartLines } from '@/data/cart';
import { useLocale } from '@/i18n/use-locale';

/** Counts the cart itself, since a `tabBarBadge` would redraw the whole navigator at each change. */
export function CartTabButton({ children, ...props }: BottomTabBarButtonProps): ReactElement {
  const { t } = useLocale();
  const count = useCartLines().length;
  const label = count > 0 ? t('browse.cart', { count }) : t('tabs.cart');
  return (
    <PlatformPressable {...props} aria-label={label}>
      {children}
      {/* Held by its start, so that a long count grows away from the icon. */}
      <CountBubble count={count} className="start-1/2 top-0.5 ms-1" />
    </PlatformPressable>
  );
}
