import type { Slot } from '@dental/core/api/branch';
import { byPartOfDay, fewPlacesLeft, isFull } from '@dental/core/orders/pickup';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Choice } from '@/components/ui/Choice';
import { EvenGrid } from '@/components/ui/EvenGrid';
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
  // The whole day's times, so that every part of it gets the same columns.
  const ruler = (
    <Text size="detail" bold className="border px-3">
      {slots.map((slot) => locale.time(slot.time)).join('\n')}
    </Text>
  );
  return byPartOfDay(slots).map(([part, group]) => (
    <View key={part} className="gap-2">
      <Text size="detail" bold tone="muted">
        {locale.t(`checkout.${part}`)}
      </Text>
      <View role="radiogroup" aria-label={locale.t(`checkout.${part}`)}>
        <EvenGrid columns={[3, 2, 1]} gap={8} ruler={ruler}>
          {group.map((slot) => (
            <Choice
              key={slot.start}
              label={locale.time(slot.time)}
              detail={placesIn(locale, slot)}
              disabled={!slot.bookable}
              selected={slot.bookable && slot.start === selectedStart}
              onPress={() => onSelect(slot)}
              className="grow"
            />
          ))}
        </EvenGrid>
      </View>
    </View>
  ));
}
