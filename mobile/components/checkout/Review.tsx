import { pricesOf, repricedSince } from '@dental/core/orders/pricing';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LineRow } from '@/components/orders/LineRow';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { Panel, PanelRow } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Heading } from '@/components/ui/Text';
import { chosenSlot } from '@/data/checkout';
import type { PricedCart, PricedLine } from '@/data/priced-cart';
import { useLocale } from '@/i18n/use-locale';
import { BranchRows } from '@/components/branch/BranchPanel';
import { LastAttemptNotice } from './LastAttemptNotice';
import { PlaceOrderBar } from './PlaceOrderBar';
import { BlockedNotice, RepricedNotice, SizesNotice } from './review-notices';
import { backToCart, backToPickup } from './steps-back';

export function Review({ cart }: { cart: PricedCart }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const slot = chosenSlot.useValue();
  // Prices stay live, so the ones that the customer has agreed to are held apart.
  const [agreedPrices, setAgreedPrices] = useState(() => pricesOf(cart.lines));
  const repriced = repricedSince(agreedPrices, cart.lines);
  const acceptPrices = repriced.length > 0 ? () => setAgreedPrices(pricesOf(cart.lines)) : undefined;
  const list = useRef<FlashListRef<PricedLine>>(null);
  const needsAttention = repriced.length > 0 || cart.blocked.length > 0;

  useEffect(() => {
    if (needsAttention) list.current?.scrollToOffset({ offset: 0, animated: true });
  }, [needsAttention]);

  const summary = (
    <View className="gap-gap pb-2">
      <BlockedNotice cart={cart} />
      <RepricedNotice cart={cart} repriced={repriced} />
      <SizesNotice cart={cart} />
      <Panel>
        <BranchRows />
        {slot && <PanelRow label={t('checkout.time')} value={locale.slot(slot)} />}
        <PanelRow label={t('checkout.payment')} value={t('checkout.cash')} />
        <Button
          compact
          look="outline"
          icon="calendar-outline"
          label={t(slot ? 'checkout.changeTime' : 'cart.choosePickup')}
          onPress={backToPickup}
        />
      </Panel>
      <View className="flex-row items-center justify-between">
        <Heading>{t('common.items', { count: cart.lines.length })}</Heading>
        <Button compact look="link" label={t('checkout.editCart')} onPress={backToCart} className="-me-4" />
      </View>
    </View>
  );

  return (
    <Screen
      band={<TitleBand back={backToPickup} title={t('checkout.reviewTitle')} />}
      bar={<PlaceOrderBar cart={cart} slot={slot} onAcceptPrices={acceptPrices} />}
    >
      <LastAttemptNotice className="px-gutter pt-gap" />
      <CardList
        ref={list}
        data={cart.lines}
        keyExtractor={(line) => String(line.variantId)}
        ListHeaderComponent={summary}
        renderItem={({ item: { product, variant, qty, price } }) => (
          <LineRow
            name={locale.name(product)}
            brand={product.brand}
            label={variant.label}
            qty={qty}
            price={price}
          />
        )}
      />
    </Screen>
  );
}
