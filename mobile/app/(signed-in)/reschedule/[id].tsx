import type { SlotTime } from '@dental/core/api/branch';
import type { Order } from '@dental/core/api/orders';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { SlotBar } from '@/components/checkout/SlotBar';
import { SlotPicker } from '@/components/checkout/SlotPicker';
import { TitleBand } from '@/components/ui/Band';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { EmptyState, Loaded } from '@/components/ui/states';
import { showToast } from '@/components/ui/toast';
import { useSlotWeek } from '@/data/branch';
import { useOrder, useReschedule } from '@/data/orders';
import { feelSuccess } from '@/device/haptics';
import { useLocale } from '@/i18n/use-locale';

export default function RescheduleScreen(): ReactElement {
  const { t, slot } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const order = useOrder(id).data;
  const week = useSlotWeek();
  const move = useReschedule();
  const [selected, setSelected] = useState<SlotTime | null>(null);
  const backToOrder = (): void => router.dismissTo(`/order/${id}`);
  const band = <TitleBand back={backToOrder} title={t('checkout.changeTime')} />;

  function select(next: SlotTime): void {
    move.reset();
    setSelected(next);
  }

  function finish(moved: Order): void {
    feelSuccess();
    showToast(t('orders.moved', { slot: slot(moved.slot) }));
    backToOrder();
  }

  function confirm(): void {
    if (selected) move.mutate({ params: { id }, body: { slotStart: selected.start } }, { onSuccess: finish });
  }

  if (order && order.status !== 'placed')
    return (
      <Screen band={band}>
        <EmptyState
          icon="time"
          title={t('orders.tooLateToMove')}
          action={{ label: t('common.back'), onPress: backToOrder }}
        />
      </Screen>
    );
  const bar = week.data && (
    <SlotBar
      days={week.data.days}
      selected={selected}
      bookedStart={order?.slot.start}
      failure={move.error?.message}
      action={{ label: t('orders.move'), busy: move.isPending, onPress: confirm }}
    />
  );
  return (
    <Screen band={band} bar={bar}>
      <Loaded query={week}>
        {({ days }) => (
          <ScrollBody>
            {order && <Notice message={t('orders.moveHelp', { slot: slot(order.slot) })} />}
            <SlotPicker days={days} selected={selected} onSelect={select} />
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
