import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyCart } from '@/components/cart/EmptyCart';
import { BranchPanel } from '@/components/branch/BranchPanel';
import { LastAttemptNotice } from '@/components/checkout/LastAttemptNotice';
import { SlotBar } from '@/components/checkout/SlotBar';
import { SlotPicker } from '@/components/checkout/SlotPicker';
import { backToCart } from '@/components/checkout/steps-back';
import { AddToOrder } from '@/components/orders/AddToOrder';
import { TitleBand } from '@/components/ui/Band';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/states';
import { useSlotWeek } from '@/data/branch';
import { useCartLines } from '@/data/cart';
import { chosenSlot } from '@/data/checkout';
import { useLocale } from '@/i18n/use-locale';

function review(): void {
  router.navigate('/review');
}

export default function PickupScreen(): ReactElement {
  const { t } = useLocale();
  const week = useSlotWeek();
  const selected = chosenSlot.useValue();
  const band = <TitleBand back={backToCart} title={t('checkout.pickupTitle')} />;
  // A browser's own Back can return here from a placed order.
  if (useCartLines().length === 0)
    return (
      <Screen band={band}>
        <EmptyCart />
      </Screen>
    );
  const bar = week.data && (
    <SlotBar
      days={week.data.days}
      selected={selected}
      action={{ label: t('checkout.review'), onPress: review }}
    />
  );
  return (
    <Screen band={band} bar={bar}>
      <Loaded query={week}>
        {({ days }) => (
          <ScrollBody>
            <LastAttemptNotice />
            <AddToOrder />
            <BranchPanel />
            <SlotPicker days={days} selected={selected} onSelect={chosenSlot.set} onEarliest={review} />
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
