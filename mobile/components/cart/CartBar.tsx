import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { PanelRow } from '@/components/ui/Panel';
import { BottomBar } from '@/components/ui/Screen';
import { useOnline } from '@/data/connection';
import type { PricedCart } from '@/data/priced-cart';
import { useLocale } from '@/i18n/use-locale';

export function CartBar({ cart }: { cart: PricedCart }): ReactElement {
  const { t, price, list } = useLocale();
  const problem =
    (!useOnline() && t('common.needsConnection')) || (cart.blocked.length > 0 && t('checkout.resolveFirst'));
  return (
    <BottomBar problem={problem}>
      <PanelRow
        isTotal
        label={list([t('cart.subtotal'), t('common.items', { count: cart.lines.length })])}
        value={price(cart.total)}
      />
      {/* What can't be done is placing the order, and that is said here and not two screens on. */}
      <Button
        label={t(problem ? 'checkout.place' : 'cart.choosePickup')}
        disabled={Boolean(problem)}
        onPress={() => router.navigate('/pickup')}
      />
    </BottomBar>
  );
}
