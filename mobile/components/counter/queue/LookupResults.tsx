import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { QueueCard } from '@/components/cards/QueueCard';
import { CardList } from '@/components/ui/CardList';
import { Notice } from '@/components/ui/Notice';
import { EmptyState, Loaded } from '@/components/ui/states';
import { useLookup } from '@/data/counter';
import { useLocale } from '@/i18n/use-locale';
import type { OpenOrder } from '../arrival';
import { QueueNotices } from './QueueNotices';

const TYPING_PAUSE = 250;

interface LookupResultsProps {
  text: string;
  selectedId?: string;
  onOpen: OpenOrder;
}

export function LookupResults({ text, selectedId, onOpen }: LookupResultsProps): ReactElement {
  const { t } = useLocale();
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(setSettled, TYPING_PAUSE, text);
    return () => clearTimeout(timer);
  }, [text]);
  const lookup = useLookup(settled);
  return (
    <Loaded query={lookup}>
      {({ orders, isCode, hasMore }) => (
        <CardList
          data={orders}
          keyExtractor={(order) => order.id}
          ListHeaderComponent={
            <>
              <QueueNotices isFromCopies={lookup.isFromCopies} />
              {hasMore && (
                <View className="pb-gap">
                  <Notice message={t('counter.moreMatch', { shown: orders.length })} />
                </View>
              )}
            </>
          }
          ListEmptyComponent={
            <EmptyState icon="search" title={t('counter.noMatch')} message={t('counter.noMatchHint')} />
          }
          renderItem={({ item }) => (
            <QueueCard
              showsSlot
              soundsAlike={item.soundsAlike}
              order={item}
              selected={item.id === selectedId}
              onPress={() => onOpen(item, isCode ? 'pass' : 'list')}
            />
          )}
        />
      )}
    </Loaded>
  );
}
