import type { SlotDay } from '@dental/core/api/branch';
import { weekdayOf } from '@dental/core/calendar';
import { dayState } from '@dental/core/orders/pickup';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EvenGrid } from '@/components/ui/EvenGrid';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useLocale, type Locale } from '@/i18n/use-locale';

interface DayWords {
  date: string;
  weekday: string;
  dayOfMonth: string;
  month: string;
  /** Closed or full, in the month's place. */
  mark?: string;
}

function wordsFor(locale: Locale, day: SlotDay, isToday: boolean): DayWords {
  const [dayOfMonth = '', month = ''] = locale.dayAndMonth(day.date).split(' ');
  const state = dayState(day);
  return {
    date: day.date,
    weekday: isToday ? locale.t('calendar.today') : locale.weekday(weekdayOf(day.date)),
    dayOfMonth,
    month,
    mark: state === 'open' ? undefined : locale.t(`checkout.${state}`),
  };
}

interface DayBoxProps {
  words: DayWords;
  selected: boolean;
  onPress: () => void;
}

function DayBox({ words, selected, onPress }: DayBoxProps): ReactElement {
  const locale = useLocale();
  const { date, weekday, dayOfMonth, month, mark } = words;
  const box = selected ? 'border-accent bg-accent' : mark ? 'border-band bg-band' : 'border-line bg-page';
  const tone = selected ? 'page' : mark ? 'muted' : 'ink';
  const small = { size: 'caption', tone, center: true, numberOfLines: 1 } as const;
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={locale.list([locale.day(date), ...(mark ? [mark] : [])])}
      onPress={onPress}
      className={`min-h-[72px] justify-center rounded-box border active:opacity-70 ${box}`}
    >
      <Text {...small}>{weekday}</Text>
      <Text center size="heading" tone={tone}>
        {dayOfMonth}
      </Text>
      <Text {...small}>{mark ?? month}</Text>
    </Tappable>
  );
}

interface DayStripProps {
  days: SlotDay[];
  selected: string;
  onSelect: (date: string) => void;
}

/** All seven days at once, so that a closed or full one is seen without scrolling. */
export function DayStrip({ days, selected, onSelect }: DayStripProps): ReactElement {
  const locale = useLocale();
  const week = days.map((day, index) => wordsFor(locale, day, index === 0));
  const ruler = (
    <Text size="caption" className="min-w-touch px-px">
      {week.flatMap(({ weekday, month, mark }) => [weekday, mark ?? month]).join('\n')}
    </Text>
  );
  return (
    <View role="radiogroup" aria-label={locale.t('checkout.day')}>
      <EvenGrid columns={[7, 4, 3]} gap={2} ruler={ruler}>
        {week.map((words) => (
          <DayBox
            key={words.date}
            words={words}
            selected={words.date === selected}
            onPress={() => onSelect(words.date)}
          />
        ))}
      </EvenGrid>
    </View>
  );
}
