import type { SlotTime } from '@dental/core/api/branch';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { PanelRow } from '@/components/ui/Panel';
import { BottomBar } from '@/components/ui/Screen';
import { Settling } from '@/components/ui/Settling';
import { isRefusal } from '@/data/api-error';
import { usePlaceOrder } from '@/data/checkout';
import { useOnline } from '@/data/connection';
import { acceptPrices, type PricedCart } from '@/data/priced-cart';
import { useLocale } from '@/i18n/use-locale';
import { showPlaced } from '@/components/orders/show-placed';
import { backToOrders, backToPickup } from './steps-back';

function leaveIfSlotIsGone(error: Error): void {
  // Pickup says what happened to the slot, beside the ones that are left.
  if (isRefusal(error, 'slot_full', 'slot_unavailable')) backToPickup();
}

interface PlaceOrderBarProps {
  cart: PricedCart;
  slot: SlotTime | null;
}

export function PlaceOrderBar({ cart, slot }: PlaceOrderBarProps): ReactElement {
  const { t, price } = useLocale();
  const { mutate, reset, error, isPending, variables } = usePlaceOrder(showPlaced);
  const obstacle =
    (!useOnline() && t('common.needsConnection')) ||
    (cart.blocked.length > 0 && t('checkout.resolveFirst')) ||
    (!slot && t('checkout.chooseSlot'));
  // A refusal is about the cart that was sent, and says nothing of one that has changed since.
  const refusal = isRefusal(error) && variables?.cart.total === cart.total ? error : undefined;
  const isRetry = error !== null && !isRefusal(error) && !obstacle;

  function place(): void {
    if (slot) mutate({ cart, slot }, { onError: leaveIfSlotIsGone });
  }

  function accept(): void {
    reset();
    acceptPrices(cart);
  }

  return (
    <BottomBar problem={!isPending && (obstacle || refusal?.message)}>
      {refusal?.body.error === 'too_many_open_orders' && (
        <Button compact look="outline" label={t('checkout.seeOrders')} onPress={backToOrders} />
      )}
      <PanelRow isTotal label={t('common.total')} value={price(cart.total)} />
      <Settling on={cart.total}>
        {cart.repriced.length > 0 && !obstacle && !isPending ? (
          <Button look="outline" label={t('checkout.acceptPrices')} onPress={accept} />
        ) : (
          <Button
            label={t(isRetry ? 'common.retry' : 'checkout.place')}
            disabled={Boolean(obstacle) && !isPending}
            busy={isPending}
            onPress={place}
          />
        )}
      </Settling>
    </BottomBar>
  );
}
