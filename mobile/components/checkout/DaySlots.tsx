import type { Slot } from '@dental/core/api/branch';
import { byPartOfDay, fewPlacesLeft, isFull } from '@dental/core/orders/pickup';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Choice, Choices } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import { useLocale, type Locale } from '@/i18n/use-locale';

function placesIn({ t }: Locale, slot: Slot): string | undefined {
  if (isFull(slot)) return t('checkout.full');
  const left = fewPlacesLeft(slot);
  return left === undefined ? undefined : t('checkout.placesLeft', { left });
}

interface DaySlotsProps {
  slots: Slot[];
  selectedStart?: string;
  onSelect: (slot: Slot) => void;
}

export function DaySlots({ slots, selectedStart, onSelect }: DaySlotsProps): ReactElement[] {
  const locale = useLocale();
  return byPartOfDay(slots).map(([part, group]) => (
    <View key={part} className="gap-2">
      <Text size="detail" bold tone="muted">
        {locale.t(`checkout.${part}`)}
      </Text>
      <Choices label={locale.t(`checkout.${part}`)}>
        {group.map((slot) => (
          <View key={slot.start} className="min-w-[31%]">
            <Choice
              label={locale.time(slot.time)}
              detail={placesIn(locale, slot)}
              disabled={!slot.bookable}
              selected={slot.bookable && slot.start === selectedStart}
              onPress={() => onSelect(slot)}
              className="grow"
            />
          </View>
        ))}
      </Choices>
    </View>
  ));
}
