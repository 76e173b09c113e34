import type { SlotDay, SlotTime } from '@dental/core/api/branch';
import { standingOf } from '@dental/core/orders/pickup';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { PanelRow } from '@/components/ui/Panel';
import { BottomBar } from '@/components/ui/Screen';
import { useOnline } from '@/data/connection';
import { useLocale } from '@/i18n/use-locale';

interface SlotBarProps {
  days: SlotDay[];
  selected: SlotTime | null;
  /** The slot that an order being moved has now. */
  bookedStart?: string;
  action: ButtonProps;
  /** Why the action last failed. */
  failure?: string;
}

/** Goes on with the selected slot, for as long as the live slots say that it can be had. */
export function SlotBar({ days, selected, bookedStart, action, failure }: SlotBarProps): ReactElement {
  const { t, slot } = useLocale();
  const online = useOnline();
  const standing = selected ? standingOf(selected.start, days) : 'chooseSlot';
  const isBooked = selected !== null && selected.start === bookedStart;
  const obstacle = isBooked ? t('orders.sameSlot') : standing !== 'bookable' && t(`checkout.${standing}`);
  return (
    <BottomBar problem={(!online && t('common.needsConnection')) || obstacle || failure}>
      {selected && !obstacle && <PanelRow label={t('checkout.time')} value={slot(selected)} />}
      <Button {...action} disabled={!online || Boolean(obstacle)} />
    </BottomBar>
  );
}
