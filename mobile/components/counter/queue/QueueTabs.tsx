import { QUEUE_TABS, type QueueTab, type SlotCount } from '@dental/core/api/counter';
import { isSlotStart } from '@dental/core/branch/slots';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { QueueCard } from '@/components/cards/QueueCard';
import { CardList } from '@/components/ui/CardList';
import { EmptyState, Loaded } from '@/components/ui/states';
import { Heading, Text } from '@/components/ui/Text';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useBranch } from '@/data/branch';
import { useQueue } from '@/data/counter';
import { useLocale } from '@/i18n/use-locale';
import type { OpenOrder } from '../arrival';
import { QueueNotices } from './QueueNotices';

function SlotHeading({ slot, orders, today }: SlotCount & { today: string }): ReactElement {
  const { t, list, day, time } = useLocale();
  const branch = useBranch().data;
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-gap">
      <Heading size="body" bold>
        {list([slot.date === today ? t('calendar.today') : day(slot.date), time(slot.time)])}
      </Heading>
      {branch && !isSlotStart(branch, Date.parse(slot.start)) && (
        <Text bold size="detail" tone="danger">
          {t('branch.outsideHours')}
        </Text>
      )}
      <Text size="detail" tone="muted">
        {t('counter.orders', { count: orders })}
      </Text>
    </View>
  );
}

interface QueueTabsProps {
  /** While lookup results show. It stays mounted, to remember its tab. */
  isHidden: boolean;
  selectedId?: string;
  onOpen: OpenOrder;
}

export function QueueTabs({ isHidden, selectedId, onOpen }: QueueTabsProps): ReactElement | null {
  const { t, number } = useLocale();
  const [tab, setTab] = useState<QueueTab>('placed');
  const queue = useQueue(tab);
  if (isHidden) return null;
  const { counts } = queue;
  const tabs = QUEUE_TABS.filter((value) => value !== 'unpack' || value === tab || counts?.unpack).map(
    (value) => {
      const title = value === 'unpack' ? t('counter.unpackTab') : t(`status.${value}`);
      return { value, label: counts ? `${title} (${number(counts[value])})` : title };
    },
  );
  return (
    <>
      <UnderlineTabs tabs={tabs} selected={tab} onSelect={setTab} />
      <Loaded query={queue}>
        {({ orders, slots, shortOfStock, today }) => (
          <CardList
            key={tab}
            data={orders}
            keyExtractor={(order) => order.id}
            onEndReached={queue.readMore}
            onEndReachedThreshold={2}
            ListHeaderComponent={
              <QueueNotices isFromCopies={queue.isFromCopies} shortOfStock={shortOfStock} />
            }
            ListEmptyComponent={
              <EmptyState icon="file-tray" title={t('counter.empty')} message={t(`counter.empty_${tab}`)} />
            }
            renderItem={({ item, index }) => {
              const { slot } = item;
              const count = slots.find((counted) => counted.slot.start === slot.start)?.orders ?? 1;
              return (
                <View className="gap-2">
                  {orders[index - 1]?.slot.start !== slot.start && (
                    <SlotHeading slot={slot} orders={count} today={today} />
                  )}
                  <QueueCard
                    order={item}
                    selected={item.id === selectedId}
                    onPress={() => onOpen(item, 'list')}
                  />
                </View>
              );
            }}
          />
        )}
      </Loaded>
    </>
  );
}
