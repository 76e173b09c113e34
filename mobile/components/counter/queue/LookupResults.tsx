import { useEffect, useState, type ReactElement } from 'react';
import { QueueCard } from '@/components/cards/QueueCard';
import { CardList } from '@/components/ui/CardList';
import { EmptyState, Loaded } from '@/components/ui/states';
import { useLookup } from '@/data/counter';
import { useLocale } from '@/i18n/use-locale';
import type { OpenOrder } from '../arrival';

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
  return (
    <Loaded query={useLookup(settled)}>
      {({ orders, isCode }) => (
        <CardList
          data={orders}
          keyExtractor={(order) => order.id}
          ListEmptyComponent={
            <EmptyState icon="search" title={t('counter.noMatch')} message={t('counter.noMatchHint')} />
          }
          renderItem={({ item }) => (
            <QueueCard
              showsSlot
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
