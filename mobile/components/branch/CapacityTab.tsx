import type { Branch, Slot, SlotDay } from '@dental/core/api/branch';
import { weekdayOf } from '@dental/core/calendar';
import { useState, type ReactElement } from 'react';
import { Choice, Choices } from '@/components/ui/Choice';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import { CapacitySheet } from './CapacitySheet';
import { SettingRow } from './SettingRow';

export function CapacityTab({ branch, days }: { branch: Branch; days: SlotDay[] }): ReactElement {
  const { t, number, time, weekday, dayAndMonth } = useLocale();
  const [date, setDate] = useState<string>();
  const [edited, setEdited] = useState<{ slot?: Slot }>();
  const shown = days.find((day) => day.date === date) ?? days[0];
  return (
    <>
      <Panel>
        <SettingRow
          label={t('branch.usualCapacity')}
          value={number(branch.slotCapacity)}
          onPress={() => setEdited({})}
        />
      </Panel>
      <Panel title={t('branch.oneSlot')}>
        <Choices label={t('branch.day')}>
          {days.map((day) => (
            <Choice
              key={day.date}
              label={weekday(weekdayOf(day.date))}
              detail={dayAndMonth(day.date)}
              selected={day === shown}
              onPress={() => setDate(day.date)}
            />
          ))}
        </Choices>
        {shown?.slots.length === 0 && <Text tone="muted">{t('branch.closed')}</Text>}
        {shown?.slots.map((slot) => (
          <SettingRow
            key={slot.start}
            label={time(slot.time)}
            value={t(slot.booked > 0 ? 'branch.bookedOf' : 'branch.noneBooked', {
              booked: slot.booked,
              capacity: slot.capacity,
            })}
            onPress={() => setEdited({ slot })}
          />
        ))}
      </Panel>
      {edited && <CapacitySheet branch={branch} {...edited} onClose={() => setEdited(undefined)} />}
    </>
  );
}
