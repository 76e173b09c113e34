import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { PanelRow } from '@/components/ui/Panel';
import { BottomBar } from '@/components/ui/Screen';
import { Settling } from '@/components/ui/Settling';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/data/connection';
import type { PricedCart } from '@/data/priced-cart';
import { useLocale } from '@/i18n/use-locale';
import { describeBlocked } from './line-words';
import { useCartEdits } from './use-cart-edits';

/** What stands in the order's way is said here, since a notice above the lines would move them as they are counted. */
export function CartBar({ cart }: { cart: PricedCart }): ReactElement {
  const locale = useLocale();
  const { t, price, list } = locale;
  const { reduce } = useCartEdits();
  const online = useOnline();
  const isBlocked = cart.blocked.length > 0;
  const canGoOn = online && !isBlocked;
  const concern = isBlocked
    ? describeBlocked(locale, cart.blocked)
    : cart.repriced.length > 0 && t('cart.pricesChanged');
  return (
    <BottomBar problem={!online && t('common.needsConnection')}>
      <Settling on={isBlocked} className="gap-2">
        {concern && (
          <View className="-my-2 flex-row items-center">
            <Text role="alert" size="detail" tone="warning" className="flex-1">
              {concern}
            </Text>
            <Button
              compact
              look="link"
              label={t('cart.showShort')}
              onPress={() => router.setParams({ show: 'concerns' })}
              className="-me-4"
            />
          </View>
        )}
        <PanelRow
          isTotal
          label={list([t('cart.subtotal'), t('common.items', { count: cart.lines.length })])}
          value={price(cart.total)}
        />
        <View className="flex-row gap-2">
          {isBlocked && (
            <Button
              compact
              label={t('cart.reduceAll')}
              onPress={() => reduce(cart.blocked)}
              className="shrink grow"
            />
          )}
          {/* What can't be done is placing the order, and that is said here and not two screens on. */}
          <Button
            compact={isBlocked}
            label={t(canGoOn ? 'cart.choosePickup' : 'checkout.place')}
            disabled={!canGoOn}
            onPress={() => router.navigate('/pickup')}
            className="shrink grow"
          />
        </View>
      </Settling>
    </BottomBar>
  );
}
