import type { StrandedSlot } from '@dental/core/api/branch';
import { leftToRight } from '@dental/core/language';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';

const SLOTS_AT_A_TIME = 5;

interface StrandedSlotsProps {
  slots: StrandedSlot[];
  onOpenOrder?: (id: string) => void;
}

export function StrandedSlots({ slots, onOpenOrder }: StrandedSlotsProps): ReactElement {
  const { t, list, slot: slotName } = useLocale();
  const [shown, setShown] = useState(SLOTS_AT_A_TIME);
  return (
    <View className="gap-gap">
      {slots.slice(0, shown).map((slot) => (
        <View key={slot.start}>
          <Text bold>{slotName(slot)}</Text>
          <Text size="detail" tone="warning">
            {slot.reason === 'closed'
              ? t('branch.outsideHours')
              : t('branch.overCapacity', { booked: slot.booked, capacity: slot.capacity })}
          </Text>
          {slot.orders.map(({ id, code, customerName }) =>
            onOpenOrder ? (
              <MenuRow
                key={id}
                icon="receipt-outline"
                label={customerName}
                value={leftToRight(code)}
                onPress={() => onOpenOrder(id)}
              />
            ) : (
              <Text key={id} size="detail">
                {list([leftToRight(code), customerName])}
              </Text>
            ),
          )}
        </View>
      ))}
      {slots.length > shown && (
        <Button
          compact
          look="link"
          label={t('branch.moreSlots', { left: slots.length - shown })}
          onPress={() => setShown(shown + SLOTS_AT_A_TIME)}
        />
      )}
    </View>
  );
}
