import type { SlotTime } from '@dental/core/api/branch';
import { canReschedule, partyOf } from '@dental/core/orders/status';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { SlotBar } from '@/components/checkout/SlotBar';
import { SlotPicker } from '@/components/checkout/SlotPicker';
import { TitleBand } from '@/components/ui/Band';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { EmptyState, Loaded } from '@/components/ui/states';
import { showToast } from '@/components/ui/toast';
import { isUnconfirmed } from '@/data/api-error';
import { useSlotWeek } from '@/data/branch';
import { useOrder, useReschedule } from '@/data/orders';
import { useProfile } from '@/data/session';
import { feelSuccess } from '@/device/haptics';
import { useLocale } from '@/i18n/use-locale';

export default function RescheduleScreen(): ReactElement {
  const { t, slot } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const order = useOrder(id).data;
  const week = useSlotWeek();
  const move = useReschedule();
  const [selected, setSelected] = useState<SlotTime | null>(null);
  const user = useProfile();
  const isOwn = !order || order.userId === user?.id;
  const backToOrder = useCallback(
    () => (isOwn ? router.dismissTo(`/order/${id}`) : router.back()),
    [id, isOwn],
  );
  const band = <TitleBand back={backToOrder} title={t('checkout.changeTime')} />;

  function select(next: SlotTime): void {
    move.reset();
    setSelected(next);
  }

  // Where no reply came, the order itself shows that it has moved.
  const isMoved = move.isSuccess || (isUnconfirmed(move.error) && order?.slot.start === selected?.start);
  const newTime = isMoved && selected && slot(selected);
  useEffect(() => {
    if (!newTime) return;
    feelSuccess();
    showToast(t('orders.moved', { slot: newTime }));
    backToOrder();
  }, [newTime, backToOrder, t]);

  function confirm(): void {
    if (!selected) return;
    const body = { slotStart: selected.start, seenSlotStart: order?.slotStart };
    move.mutate({ params: { id }, body });
  }

  // A move ends the right to move that a closed slot gave, a moment before the screen closes.
  if (order && user && !canReschedule(order, partyOf(user, order)) && !move.isPending && !isMoved)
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
            {order && (
              <Notice
                message={t(isOwn ? 'orders.moveHelp' : 'orders.moveHelpStaff', { slot: slot(order.slot) })}
              />
            )}
            <SlotPicker days={days} selected={selected} onSelect={select} />
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
