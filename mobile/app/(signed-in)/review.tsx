import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { Panel, PanelRow } from '@/components/ui/Panel';
import { BottomBar, Screen, ScrollBody } from '@/components/ui/Screen';
import { useBranch } from '@/data/branch';
import { chosenSlot, usePlaceOrder } from '@/data/checkout';
import { useOnline } from '@/data/connection';
import { usePricedCart } from '@/data/priced-cart';
import { useLocale } from '@/i18n/use-locale';

function showOrder({ id }: { id: string }): void {
  router.dismissTo('/orders');
  router.push(`/order/${id}`);
}

export default function ReviewScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const cart = usePricedCart();
  const slot = chosenSlot.useValue();
  const branch = useBranch().data;
  const place = usePlaceOrder();
  const online = useOnline();
  if (!slot) return <Redirect href="/pickup" />;
  const blocker = (!online && t('common.needsConnection')) || (cart.isBlocked && t('cart.overStock'));
  const bar = (
    <BottomBar problem={blocker || place.error?.message}>
      <Button
        label={t('checkout.place')}
        disabled={Boolean(blocker)}
        busy={place.isPending}
        onPress={() => place.mutate({ cart, slot }, { onSuccess: showOrder })}
      />
    </BottomBar>
  );
  return (
    <Screen band={<TitleBand back title={t('checkout.reviewTitle')} />} bar={bar}>
      <ScrollBody>
        <Panel>
          {branch && <PanelRow label={t('checkout.branch')} value={locale.name(branch)} />}
          <PanelRow label={t('checkout.time')} value={locale.slot(slot)} />
          <PanelRow label={t('checkout.payment')} value={t('checkout.cash')} />
          <PanelRow isTotal label={t('common.total')} value={locale.price(cart.total)} />
        </Panel>
      </ScrollBody>
    </Screen>
  );
}
