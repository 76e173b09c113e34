import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { OfferLineCard } from '@/components/cart/OfferLineCard';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { LineList } from '@/components/ui/CardList';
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
  const list = useRef<FlashListRef<PricedLine>>(null);
  const needsAttention = cart.repriced.length > 0 || cart.blocked.length > 0;

  useEffect(() => {
    if (needsAttention) list.current?.scrollToOffset({ offset: 0, animated: true });
  }, [needsAttention]);

  const summary = (
    <View className="gap-gap pb-2">
      <BlockedNotice cart={cart} />
      <RepricedNotice cart={cart} />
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
      bar={<PlaceOrderBar cart={cart} slot={slot} />}
    >
      <LastAttemptNotice className="px-gutter pt-gap" />
      <LineList
        ref={list}
        data={cart.lines}
        keyExtractor={(line) => String(line.variantId)}
        ListHeaderComponent={summary}
        renderItem={({ item }) => (
          <OfferLineCard line={item} caption={`${locale.number(item.qty)} × ${locale.price(item.price)}`} />
        )}
      />
    </Screen>
  );
}
