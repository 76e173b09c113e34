import type { SlotDay } from '@dental/core/api/branch';
import { weekdayOf } from '@dental/core/calendar';
import { dayState } from '@dental/core/orders/pickup';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';

interface DayBoxProps {
  day: SlotDay;
  isToday: boolean;
  selected: boolean;
  onPress: () => void;
}

function DayBox({ day, isToday, selected, onPress }: DayBoxProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const [dayOfMonth, month] = locale.dayAndMonth(day.date).split(' ');
  const state = dayState(day);
  const mark = state === 'open' ? undefined : t(`checkout.${state}`);
  const box = selected ? 'border-accent bg-accent' : mark ? 'border-band bg-band' : 'border-line bg-page';
  const tone = selected ? 'page' : mark ? 'muted' : 'ink';
  const small = {
    size: 'caption',
    tone,
    center: true,
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  } as const;
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      aria-label={locale.list([locale.day(day.date), ...(mark ? [mark] : [])])}
      onPress={() => onPress()}
      className={`min-h-[72px] flex-1 justify-center rounded-box border active:opacity-70 ${box}`}
    >
      <Text {...small}>{isToday ? t('calendar.today') : locale.weekday(weekdayOf(day.date))}</Text>
      <Text center size="heading" tone={tone}>
        {dayOfMonth}
      </Text>
      <Text {...small}>{mark ?? month}</Text>
    </Pressable>
  );
}

interface DayStripProps {
  days: SlotDay[];
  selected: string;
  onSelect: (date: string) => void;
}

/** All seven days side by side, so that a closed or full one is seen without scrolling. */
export function DayStrip({ days, selected, onSelect }: DayStripProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={useLocale().t('checkout.day')} className="flex-row gap-0.5">
      {days.map((day, index) => (
        <DayBox
          key={day.date}
          day={day}
          isToday={index === 0}
          selected={day.date === selected}
          onPress={() => onSelect(day.date)}
        />
      ))}
    </View>
  );
}
