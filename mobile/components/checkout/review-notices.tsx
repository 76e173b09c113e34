import { totalOf } from '@dental/core/orders/lines';
import { needsSizeCheck } from '@dental/core/orders/sizes';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeBlocked, lineName, shortageOf } from '@/components/cart/line-words';
import { useCartEdits } from '@/components/cart/use-cart-edits';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Divider, PanelRow } from '@/components/ui/Panel';
import { useOwnSizes } from '@/data/cart';
import type { PricedCart } from '@/data/priced-cart';
import { useLocale } from '@/i18n/use-locale';
import { showCartConcerns } from './steps-back';

export function BlockedNotice({ cart: { blocked } }: { cart: PricedCart }): ReactElement | null {
  const locale = useLocale();
  const { t } = locale;
  const { reduce } = useCartEdits();
  if (blocked.length === 0) return null;
  return (
    <Notice kind="warning" message={describeBlocked(locale, blocked)}>
      {blocked.map((line) => (
        <PanelRow key={line.variantId} label={lineName(locale, line)} value={shortageOf(locale, line)} />
      ))}
      <View className="flex-row flex-wrap gap-2">
        <Button compact label={t('cart.reduceAll')} onPress={() => reduce(blocked)} />
        <Button compact look="outline" label={t('checkout.seeSubstitutes')} onPress={showCartConcerns} />
      </View>
    </Notice>
  );
}

export function RepricedNotice({ cart: { repriced, total } }: { cart: PricedCart }): ReactElement | null {
  const locale = useLocale();
  const { t, price } = locale;
  if (repriced.length === 0) return null;
  const oldToNew = (before: number, after: number): string =>
    t('checkout.oldToNew', { before: price(before), after: price(after) });
  const rise = totalOf(repriced.map((line) => ({ qty: line.qty, price: line.price - line.oldPrice })));
  return (
    <Notice kind="warning" message={t('checkout.pricesChanged')}>
      {repriced.map((line) => (
        <PanelRow
          key={line.variantId}
          label={lineName(locale, line)}
          value={oldToNew(line.oldPrice, line.price)}
        />
      ))}
      <Divider />
      <PanelRow label={t('common.total')} value={oldToNew(total - rise, total)} />
    </Notice>
  );
}

export function SizesNotice({ cart }: { cart: PricedCart }): ReactElement | null {
  const locale = useLocale();
  const sizes = useOwnSizes();
  const names = cart.lines
    .filter((line) => needsSizeCheck(line, sizes))
    .map((line) => lineName(locale, line));
  if (names.length === 0) return null;
  return (
    <Notice message={locale.t('checkout.checkSizes', { names: locale.list(names) })}>
      <Button compact look="outline" label={locale.t('cart.changeSize')} onPress={showCartConcerns} />
    </Notice>
  );
}
