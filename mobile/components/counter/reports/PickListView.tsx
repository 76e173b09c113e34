import type { PickList } from '@dental/core/api/counter';
import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/cards/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Choice } from '@/components/ui/Choice';
import { EmptyState } from '@/components/ui/states';
import { Heading, Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import { sizes } from '@/theme';
import { ItemToPick, ShelfList } from '../ShelfList';
import { itemName } from '../wording';
import { PrintSlipsButton } from './PrintSlipsButton';

interface PickListViewProps {
  list: PickList;
  slotStart: string | undefined;
  onChooseSlot: (slotStart: string | undefined) => void;
}

export function PickListView({ list, slotStart, onChooseSlot }: PickListViewProps): ReactElement {
  const locale = useLocale();
  const { t, time, number, list: join } = locale;
  // These ticks stay on this screen: they only show one worker what they have fetched. A new quantity clears one.
  const [fetched, setFetched] = useState<Record<string, boolean>>({});
  const tickKey = ({ variantId, qty }: PickList['lines'][number]): string =>
    [slotStart ?? list.date, variantId, qty].join();
  const orders = (count: number): string => t('counter.orders', { count });
  const slots = list.slots.filter(({ slot }) => slot.date === list.date);
  // A mouse can't swipe, so a wide window shows every slot at once.
  const isWide = useWindowDimensions().width >= sizes.wideFrom;
  const slotChoices = (
    <View
      role="radiogroup"
      aria-label={t('counter.pickup')}
      className={`flex-row gap-2 ${isWide ? 'flex-wrap' : ''}`}
    >
      <Choice
        label={t('counter.wholeDay')}
        detail={orders(slots.reduce((sum, slot) => sum + slot.orders, 0))}
        selected={!slotStart}
        onPress={() => onChooseSlot(undefined)}
      />
      {slots.map(({ slot, orders: count }) => (
        <Choice
          key={slot.start}
          label={time(slot.time)}
          detail={orders(count)}
          selected={slot.start === slotStart}
          onPress={() => onChooseSlot(slot.start)}
        />
      ))}
    </View>
  );
  const header = (
    <>
      {isWide ? slotChoices : <ScrollView horizontal>{slotChoices}</ScrollView>}
      {list.orderCount > 0 && <PrintSlipsButton query={{ date: list.date, slotStart }} />}
      {list.lines.length > 0 ? (
        <Heading>{join([orders(list.orderCount), t('common.items', { count: list.lines.length })])}</Heading>
      ) : (
        <EmptyState
          icon="checkmark-done"
          title={t('counter.nothingToPick')}
          message={t('counter.nothingToPickHint')}
        />
      )}
    </>
  );
  return (
    <ShelfList
      lines={list.lines}
      header={header}
      renderLine={(line) => (
        <Card className={`!py-2 ${fetched[tickKey(line)] ? '!bg-band' : ''}`}>
          <Checkbox
            label={join([itemName(locale, line), number(line.qty)])}
            checked={fetched[tickKey(line)] ?? false}
            onChange={(isFetched) => setFetched({ ...fetched, [tickKey(line)]: isFetched })}
          >
            <ItemToPick item={line} qty={line.qty} />
            <Text size="detail" tone="muted">
              {orders(line.orders)}
            </Text>
          </Checkbox>
        </Card>
      )}
    />
  );
}
