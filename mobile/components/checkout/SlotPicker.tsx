import type { Slot, SlotDay, SlotTime } from '@dental/core/api/branch';
import { earliestSlot } from '@dental/core/orders/pickup';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/cards/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Heading, Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import { SpecialHours } from '@/components/branch/BranchPanel';
import { DaySlots } from './DaySlots';
import { DayStrip } from './DayStrip';

function EarliestCard({ slot, onPress }: { slot: Slot; onPress: () => void }): ReactElement {
  const locale = useLocale();
  return (
    <Card onPress={onPress} className="flex-row items-center">
      <Icon name="flash" color="deep" />
      <View className="flex-1">
        <Text size="detail" tone="muted">
          {locale.t('checkout.earliest')}
        </Text>
        <Text bold tone="deep">
          {locale.slot(slot)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={20} color="deep" />
    </Card>
  );
}

interface SlotPickerProps {
  days: SlotDay[];
  selected: SlotTime | null;
  onSelect: (slot: Slot) => void;
  /** Called after `onSelect`, where taking the earliest slot should also move on. */
  onEarliest?: () => void;
}

export function SlotPicker({ days, selected, onSelect, onEarliest }: SlotPickerProps): ReactElement {
  const locale = useLocale();
  const [openedDate, setOpenedDate] = useState<string>();
  const earliest = earliestSlot(days);
  const day = [openedDate, selected?.date, earliest?.date, days[0]?.date]
    .map((date) => days.find((candidate) => candidate.date === date))
    .find(Boolean);

  function takeEarliest(slot: Slot): void {
    setOpenedDate(slot.date);
    onSelect(slot);
    onEarliest?.();
  }

  return (
    <>
      {earliest ? (
        <EarliestCard slot={earliest} onPress={() => takeEarliest(earliest)} />
      ) : (
        <Notice kind="warning" message={locale.t('checkout.noSlots')} />
      )}
      {day && (
        <>
          <DayStrip days={days} selected={day.date} onSelect={setOpenedDate} />
          <Heading>{locale.day(day.date)}</Heading>
          {day.closed || day.slots.length === 0 ? (
            <Notice
              message={locale.t(
                day.slots.length === 0 ? 'checkout.closedDay' : 'branch.closedAfterLateNight',
              )}
            />
          ) : (
            <SpecialHours date={day.date} />
          )}
          <DaySlots slots={day.slots} selectedStart={selected?.start} onSelect={onSelect} />
        </>
      )}
    </>
  );
}
